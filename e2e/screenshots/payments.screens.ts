import { test } from './support/fixtures';

test('payments', async ({ app, sample }) => {
  await app.startWithSampleLedger();
  await app.openTab('home');
  await app.pressButton('ledger.actions.payment');
  await app.captureScreen('debtors');
  await app.fillField('customers.search', 'zzz');
  await app.captureScreen('debtors-no-match');
  await app.pressButton('common.clearSearch');

  await app.pressRow(sample.customerName);
  await app.capturePages('form');
  await app.pressKeys(['5', '000']);
  await app.pressButton('settlement.save.payment');
  await app.waitForText('common.undo');
  await app.captureScreen('saved');

  await app.pressButton('common.more');
  await app.pressRow(app.t('customers.writeOffHint'));
  await app.captureScreen('write-off');
  await app.pressKeys('99999999');
  await app.pressButton('settlement.save.write_off');
  await app.captureScreen('more-than-owed');
  await app.waitForToastToHide();
  await app.goBack();
  await app.pressButton('common.discard');

  await app.pressRow('+₦5,000');
  await app.pressButton('common.edit');
  await app.captureScreen('edit');
  await app.goBack();
  await app.goBack();

  await app.pressRow(sample.item);
  await app.pressButton('common.edit');
  await app.pressKeys('5');
  await app.pressButton('entry.saveAmount', { amount: '₦5' });
  await app.waitForText('transaction.confirmEdit');
  await app.capturePages('edit-overpayment-sheet');
  await app.closeSheet();
  await app.goBack();
  await app.pressButton('common.discard');
  await app.pressButton('common.delete');
  await app.capturePages('delete-overpayment-sheet');
  await app.pressButton('common.delete');
  await app.waitForText('ledger.actions.refund');
  await app.captureScreen('overpaid-customer');
  await app.pressButton('ledger.actions.refund');
  await app.captureScreen('refund');
});
