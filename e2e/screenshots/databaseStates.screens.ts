import { test } from './support/fixtures';

const TABS = ['home', 'history', 'customers', 'reports'];

test('database', async ({ app }) => {
  await app.setSqliteMode('paused');
  await app.startWithEmptyLedger();
  for (const tab of TABS) {
    await app.openTab(tab);
    await app.captureLoadingScreen(`${tab}-loading`);
  }

  await app.setSqliteMode('failing');
  for (const tab of TABS) {
    await app.openTab(tab);
    await app.capturePages(`${tab}-error`);
  }

  await app.openTab('settings');
  await app.captureLoadingAndError('shop-details', () => app.pressRow(app.t('shop.summary')));

  await app.setSqliteMode('failing');
  await app.openTab('home');
  await app.pressButton('ledger.actions.sale');
  await app.pressKeys('5');
  await app.pressButton('entry.saveAmount', { amount: '₦5' });
  await app.captureScreen('save-error');

  await app.page.reload();
  await app.waitForText('errors.openFailedTitle');
  await app.captureScreen('startup-error');
});

test('database on stack screens', async ({ app, sample }) => {
  const pressCustomerRow = () => app.pressRow(sample.customerName);
  await app.startWithEmptyLedger();
  await app.pressButton('ledger.actions.credit_sale');
  await app.pressKeys('500');
  await app.fillField('entry.customerName', sample.customerName);
  await app.pressButton('entry.saveAmount', { amount: '₦500' });
  await app.waitForText('home.latest');
  await app.waitForToastToHide();

  await app.captureLoadingAndError('record', pressCustomerRow);
  await app.captureLoadingAndError('debtors', () => app.pressButton('ledger.actions.payment'));
  await app.pressButton('ledger.actions.payment');
  await app.waitForText('customers.bought.today');
  await app.captureLoadingAndError('payment', pressCustomerRow);

  await app.openTab('customers');
  await app.waitForText('customers.bought.today');
  await app.captureLoadingAndError('customer', pressCustomerRow);
  await app.captureLoadingAndError('old-debts', () => app.pressButton('openingBalances.title'));

  await app.openTab('settings');
  await app.captureLoadingAndError('export', () => app.pressButton('csvExport.title'));
  await app.captureLoadingAndError('deleted', () => app.pressButton('deletedRecords.title'));
});
