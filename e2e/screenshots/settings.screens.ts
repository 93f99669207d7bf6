import { test } from './support/fixtures';

test('settings', async ({ app, sample }) => {
  await app.startWithEmptyLedger();
  await app.openTab('settings');
  await app.capturePages('menu');

  app.page.once('dialog', (dialog) => dialog.accept());
  await app.pressControl(app.t('lock.title'), 'switch');
  await app.pressRow(app.t('shop.summary'));
  await app.fillField('shop.name', sample.shopName);
  await app.capturePages('shop-details');

  await app.page.reload();
  await app.waitForText('lock.help');
  await app.capturePages('locked');
});
