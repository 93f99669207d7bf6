import { test } from './support/fixtures';

test('customers', async ({ app, sample }) => {
  await app.startWithSampleLedger();
  await app.openTab('customers');
  await app.capturePages('list', 3);
  await app.fillField('customers.search', 'zzz');
  await app.captureScreen('no-match');

  await app.fillField('customers.search', 'Ada');
  await app.pressRow('Ada Okafor');
  await app.captureScreen('detail-with-due-date');
  await app.pressRow(app.t('credit.promisedDate'));
  await app.captureScreen('due-date-sheet');
  await app.closeSheet();
  await app.goBack();
  await app.pressButton('common.clearSearch');
  await app.page.getByRole('radio', { name: app.t('customers.filters.overdue') }).click();
  await app.captureScreen('overdue');
  await app.pressRow(app.t('customers.late'));
  await app.captureScreen('detail-overdue');
  await app.goBack();
  await app.fillField('customers.search', sample.customerName);
  await app.captureScreen('filter-no-match');
  await app.pressButton('common.showAll');

  await app.pressRow(sample.customerName);
  await app.capturePages('detail');
  await app.pressButton('reminder.remind');
  await app.capturePages('reminder-sheet');
  await app.closeSheet();
  await app.pressButton('reminder.call');
  await app.captureScreen('phone-sheet');
  await app.closeSheet();
  await app.pressButton('statement.title');
  await app.capturePages('statement-sheet');
  await app.closeSheet();

  await app.pressButton('common.more');
  await app.capturePages('menu-sheet');
  await app.pressButton('customers.edit');
  await app.captureScreen('edit');
  await app.goBack();
  await app.pressButton('common.more');
  await app.pressRow(app.t('customerMerge.hint'));
  await app.captureScreen('merge');
  await app.fillField('customers.search', 'zzz');
  await app.captureScreen('merge-no-match');
  await app.fillField('customers.search', 'Musa');
  await app.pressRow('Alhaji Musa');
  await app.capturePages('merge-sheet');
  await app.closeSheet();
  await app.goBack();
  await app.goBack();

  await app.pressButton('customers.add');
  await app.capturePages('new-namesake');
  await app.fillField('customers.optionalPhone', '0803');
  await app.pressButton('common.save');
  await app.scrollToText('errors.phone_invalid');
  await app.captureScreen('new-invalid');
  await app.fillField('customers.optionalPhone', '');
  await app.pressButton('common.save');
  await app.waitForText('customers.noRecordsMessage');
  await app.captureScreen('detail-empty');
  await app.pressButton('common.more');
  await app.pressButton('customers.delete');
  await app.captureScreen('delete-sheet');
});
