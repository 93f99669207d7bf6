import { test } from './support/fixtures';

test('reports', async ({ app }) => {
  await app.startWithSampleLedger();
  await app.openTab('reports');
  for (const period of ['day', 'month', 'year']) {
    await app.chooseOption(`reports.${period}.name`);
    await app.waitForText(`reports.${period}.currentNet`);
    await app.captureScreen(period);
  }
  await app.chooseOption('reports.week.name');
  await app.pressButton('reports.week.previous');
  await app.captureScreen('previous-week');
  await app.pressRow(app.t('dates.weekdays.1'));
  await app.captureScreen('records-of-a-bar');
  await app.goBack();
  await app.pressButton('reports.week.next');
  await app.waitForText('reports.week.currentNet');
  await app.capturePages('week');

  await app.pressButton('reports.exportRecords');
  await app.capturePages('export');
  await app.setSqliteMode('paused');
  await app.pressButton('csvExport.share');
  await app.captureScreen('export-in-progress');
});
