import { test } from './support/fixtures';

test('render failure', async ({ app }) => {
  await app.startWithEmptyLedger();
  await app.waitForText('home.emptyTitle');

  // `formatNaira` throws when `amountKobo` is not a safe integer, and Customers formats 0.
  await app.page.evaluate(() => {
    Number.isSafeInteger = (value) => value !== 0;
  });
  await app.openTab('customers');
  await app.waitForText('errors.renderFailedTitle');
  await app.captureScreen('error');
});
