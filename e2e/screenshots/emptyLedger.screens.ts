import { test } from './support/fixtures';

test('empty', async ({ app, sample }) => {
  await app.capturePages('language');
  await app.startWithEmptyLedger();
  await app.waitForText('home.emptyTitle');
  await app.capturePages('home');
  await app.pressButton('ledger.actions.payment');
  await app.captureScreen('debtors');
  await app.goBack();

  for (const tab of ['history', 'customers', 'reports']) {
    await app.openTab(tab);
    await app.capturePages(tab);
  }
  await app.pressButton('reports.week.previous');
  await app.captureScreen('past-report');

  await app.openTab('settings');
  await app.pressButton('csvExport.title');
  await app.capturePages('export');
  await app.goBack();
  await app.pressButton('deletedRecords.title');
  await app.captureScreen('deleted-records');
  await app.goBack();

  await app.openTab('customers');
  await app.pressButton('customers.add');
  await app.fillField('customers.name', sample.customerName);
  await app.pressButton('common.save');
  await app.pressButton('common.more');
  await app.pressRow(app.t('customerMerge.hint'));
  await app.captureScreen('merge');
});
