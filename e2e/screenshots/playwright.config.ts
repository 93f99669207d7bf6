import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { LARGEST_SAMPLE, TYPICAL_SAMPLE } from './support/samples';
import baseConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const TYPICAL_PHONE = { viewport: { width: 360, height: 800 }, sample: TYPICAL_SAMPLE };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, sample: LARGEST_SAMPLE };

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  // Not `.spec.ts`, so that the browser tests leave these files out.
  testMatch: '*.screens.ts',
  globalSetup: '../support/buildBundles.ts',
  // A scenario is often idle, waiting for a toast to hide or a screen to settle.
  workers: 3,
  timeout: 240_000,
  use: {
    ...baseConfig.use,
    actionTimeout: 15_000,
    navigationTimeout: 60_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      ...baseConfig.use.launchOptions,
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'light', use: { ...TYPICAL_PHONE, language: 'en' } },
    { name: 'dark', use: { ...TYPICAL_PHONE, language: 'en', colorScheme: 'dark' } },
    { name: 'yoruba', use: { ...SMALL_PHONE, language: 'yo' } },
    { name: 'hausa', use: { ...SMALL_PHONE, language: 'ha' } },
  ],
  webServer: baseConfig.webServer.map((server) => ({ ...server, cwd: ROOT_DIRECTORY })),
});
