import { test } from './support/fixtures';

async function suggestNote(app, text) {
  await app.fillField('notes.label', text);
  await app.pressButton('notes.suggest');
}

test('notes', async ({ app }) => {
  await app.startWithEmptyLedger();
  await suggestNote(app, '');
  await app.captureScreen('refused');
  await suggestNote(app, '3 tins milk for Bola 4500');
  await app.captureScreen('credit-sale');
  await app.pressButton('entry.saveAmount', { amount: '₦4,500' });
  await app.waitForText('common.undo');
  await app.captureScreen('saved');

  await suggestNote(app, 'bread for Ada 800');
  await app.fillField('entry.customerName', 'Bola');
  await app.pressButton('entry.anotherCustomer', { name: 'Bola' });
  await app.pressButton('entry.saveAmount', { amount: '₦800' });
  await app.waitForText('common.undo');
  await suggestNote(app, 'Bola don pay 500');
  await app.captureScreen('payer-sheet');
  await app.pressRow('₦4,500');
  await app.captureScreen('payment');
});
