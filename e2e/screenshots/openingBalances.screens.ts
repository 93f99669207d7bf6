import { test } from './support/fixtures';

async function saveOpeningBalance(app, { customerName, amount }) {
  await app.fillField('customers.name', customerName);
  await app.fillField('openingBalances.amount', amount);
  await app.pressButton('openingBalances.saveAndNext');
}

test('opening balances', async ({ app, sample }) => {
  await app.startWithEmptyLedger();
  await app.openTab('customers');
  await app.pressButton('openingBalances.title');
  await app.captureScreen('form');
  await saveOpeningBalance(app, sample);
  await app.waitForText('common.undo');
  await app.capturePages('saved');
  await app.pressButton('openingBalances.saveAndNext');
  await app.captureScreen('invalid');
  await saveOpeningBalance(app, sample);
  await app.capturePages('namesake-sheet');
});
