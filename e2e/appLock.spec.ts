import { expect, test } from './support/fixtures';

test('the app lock hides the ledger after a restart', async ({ app }) => {
  await app.openTab('Settings');
  app.page.once('dialog', (dialog) => dialog.accept());
  await app.pressControl('App lock', 'switch');
  await expect(app.getControl('App lock', 'switch')).toBeChecked();

  await app.page.reload();

  await expect(app.getControl('Your book is locked', 'heading')).toBeVisible();
  await expect(app.getControl('Money In')).toHaveCount(0);
});
