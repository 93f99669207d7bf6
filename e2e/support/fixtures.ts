import { test as base, expect } from '@playwright/test';

import { createAppPage } from './appPage';

export { expect };

export const test = base.extend({
  /** Starts a fresh install in English on a new phone. A console error on any fails the test. */
  installApp: async ({ browser }, provide) => {
    const contexts = [];
    const errors = [];

    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });

      const app = createAppPage(page);
      await page.goto('/');
      await app.pressControl(/English/);
      return app;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  app: async ({ installApp }, provide) => provide(await installApp()),
});
