import { test } from './support/fixtures';

test('history', async ({ app, sample }) => {
  await app.startWithSampleLedger();
  await app.openTab('history');
  await app.capturePages('list', 2);
  await app.chooseOption('history.types.expense');
  await app.pressButton('history.chooseDates');
  await app.chooseOption('dates.thisMonth');
  await app.captureScreen('dates-sheet');
  await app.pressButton('history.showRecords');
  await app.captureScreen('filtered');
  await app.fillField('history.search', 'zzz');
  await app.waitForText('common.noMatchTitle');
  await app.captureScreen('no-match');
  await app.pressButton('common.showAll');

  await app.pressRow(sample.customerName);
  await app.capturePages('record');
  await app.pressButton('common.edit');
  await app.captureScreen('edit-record');
  await app.goBack();
  await app.pressButton('common.delete');
  await app.captureScreen('delete-sheet');
  await app.pressButton('common.delete');

  await app.openTab('settings');
  await app.pressButton('deletedRecords.title');
  await app.captureScreen('deleted-records');
  await app.pressRow(sample.customerName);
  await app.captureScreen('undelete-sheet');
});
