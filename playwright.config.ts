import { defineConfig } from '@playwright/test';
import which from 'which';

// Not the ports of `npm run dev`, so that tests never write to a developer's own data.
const APP_PORT = process.env.E2E_APP_PORT ?? '8091';
const SERVER_PORT = process.env.E2E_SERVER_PORT ?? '3091';

export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432');
databaseUrl.pathname = `jarabook_e2e_${SERVER_PORT}`;

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const [executablePath] = commands.flatMap((name) => which.sync(name, { nothrow: true }) ?? []);
  if (executablePath === undefined) {
    throw new Error(
      `None of ${commands.join(', ')} was found. Set CHROMIUM_PATH to a Chromium executable.`,
    );
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildBundles.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 360, height: 800 },
    timezoneId: 'Africa/Lagos',
    locale: 'en-NG',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'npm run dev --prefix server',
      url: `${SERVER_URL}/ready`,
      timeout: 120_000,
      env: { HOST: '127.0.0.1', PORT: SERVER_PORT, DATABASE_URL: databaseUrl.href },
    },
    {
      command: `npm exec -w dev -- expo start --localhost --port ${APP_PORT}`,
      url: `http://localhost:${APP_PORT}/status`,
      timeout: 120_000,
      env: {
        EXPO_PUBLIC_API_URL: SERVER_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
});
