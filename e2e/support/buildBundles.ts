import { chromium } from '@playwright/test';

const FIRST_BUILD_TIMEOUT_MS = 300_000;

/** Loads the app once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundles(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  page.setDefaultTimeout(FIRST_BUILD_TIMEOUT_MS);

  const [bundle] = await Promise.all([page.waitForResponse(/\.bundle/), page.goto(baseURL)]);
  if (!bundle.ok()) throw new Error(`Metro failed to build the app: ${await bundle.text()}`);
  await page.getByRole('heading').first().waitFor();
  await browser.close();
}
