import { test } from './support/fixtures';

test('entry', async ({ app, sample }) => {
  await app.startWithSampleLedger();
  await app.openTab('home');
  await app.capturePages('home');
  await app.pressButton('home.hideAmounts');
  await app.captureScreen('home-hidden-amounts');
  await app.pressButton('home.showAmounts');

  await app.pressButton('ledger.actions.sale');
  await app.capturePages('sale');
  await app.pressKeys(['3', app.t('entry.keys.times'), '8', '000']);
  await app.captureScreen('calculation');
  await app.chooseOption('ledger.actions.expense');
  await app.captureScreen('expense');
  await app.pressRow(`${app.t('entry.date')}:`);
  await app.captureScreen('date-sheet');
  await app.closeSheet();
  await app.goBack();
  await app.captureScreen('discard-sheet');
  await app.pressButton('common.discard');

  await app.pressButton('ledger.actions.credit_sale');
  await app.captureScreen('credit-sale');
  await app.pressButton('common.save');
  await app.captureScreen('credit-sale-invalid');
  await app.pressKeys(sample.amount);
  await app.fillField('entry.customerName', sample.customerName);
  await app.waitForToastToHide();
  await app.captureScreen('credit-sale-filled');
  await app.pressButton('credit.paidNow');
  await app.capturePages('deposit-sheet');
  await app.closeSheet();
  await app.pressButton('credit.promisedDate');
  await app.captureScreen('due-date-sheet');
  await app.pressButton('credit.inOneWeek');
  await app.pressButton('credit.paidNow');
  await app.pressKeys(['5', '000']);
  await app.pressButton('common.done');
  await app.captureScreen('credit-terms');
});
