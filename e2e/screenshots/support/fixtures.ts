import { rm } from 'node:fs/promises';
import path from 'node:path';

import { test as base } from '@playwright/test';

import { TYPICAL_SAMPLE } from './samples';
import { createScreenshotPage } from './screenshotPage';
import { interceptSqliteWorker } from './sqliteFaults';

const SCREENSHOTS_DIRECTORY = path.join(__dirname, '../../../screenshots');

export const test = base.extend({
  language: ['en', { option: true }],
  sample: [TYPICAL_SAMPLE, { option: true }],
  locale: ({ language }, provide) => provide(`${language}-NG`),

  /** A fresh install on its first screen. It saves to `screenshots/<project>/<test title>/`. */
  app: async ({ page, language, sample }, provide, { project, title }) => {
    const outputDirectory = path.join(
      SCREENSHOTS_DIRECTORY,
      project.name,
      title.replaceAll(' ', '-'),
    );
    const app = createScreenshotPage(page, { language, sample, outputDirectory });
    await rm(outputDirectory, { recursive: true, force: true });

    // Metro watches the output directory, and each new file would show the Fast Refresh indicator.
    await page.routeWebSocket(/\/hot/, () => undefined);
    await page.addInitScript(interceptSqliteWorker);
    await page.goto('/');
    await app.waitForText('language.choose');
    await provide(app);
  },
});
