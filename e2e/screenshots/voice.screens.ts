import { test } from './support/fixtures';

test('voice', async ({ app }) => {
  const recordButton = app.getControl(app.t('voice.record'));
  await app.startWithEmptyLedger();
  await app.pressButton('ledger.actions.sale');
  await app.pressKeys('500');

  // Granting an empty list denies every permission.
  await app.page.context().grantPermissions([]);
  await recordButton.click({ delay: 100 });
  await app.waitForText('voice.denied');
  await app.captureScreen('denied');

  await app.page.context().grantPermissions(['microphone']);
  await recordButton.hover();
  await app.page.mouse.down();
  await app.page.getByText(/^0:(?!0[01])\d\d \/ 1:00/).waitFor();
  await app.captureScreen('recording');
  await app.page.mouse.up();
  await app.waitForText('voice.title');
  await app.captureScreen('recorded');

  await app.pressButton('entry.saveAmount', { amount: '₦500' });
  await app.pressRow('+₦500');
  await app.capturePages('record');
  await app.pressButton('voice.delete');
  await app.captureScreen('delete-sheet');
});
