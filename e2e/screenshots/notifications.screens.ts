import { test } from './support/fixtures';

async function openNotifications(app) {
  await app.openTab('settings');
  await app.pressRow(app.t('notifications.title'));
}

test('notifications', async ({ app }) => {
  await app.startWithEmptyLedger();
  await app.saveSale('500');
  await app.waitForToastToHide();
  await app.pressButton('common.notNow');
  await app.scrollToText('home.latest');
  await app.captureScreen('home-prompt');

  await openNotifications(app);
  await app.captureScreen('permission-undetermined');
  await app.pressRow(app.t('notifications.permission.request'));

  await app.pressRow(`${app.t('notifications.closingBell.time')}:`);
  await app.page.getByLabel('time', { exact: true }).fill('21:30');
  await app.captureScreen('time-sheet');
  await app.pressButton('common.done');
  await app.capturePages('bell-in-quiet-hours');

  await app.setSqliteMode('failing');
  await app.pressControl(app.t('notifications.weeklySummary.name'), 'switch');
  await app.scrollToText('notifications.scheduleFailed');
  await app.captureScreen('schedule-error');
  await app.setSqliteMode('normal');

  await app.page.evaluate(() => {
    localStorage.notifications = JSON.stringify({ permission: 'denied' });
  });
  await app.page.reload();
  await openNotifications(app);
  await app.captureScreen('permission-denied');
});
