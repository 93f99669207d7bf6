import { test } from './support/fixtures';

async function openNotifications(app) {
  await app.waitForText('home.emptyTitle');
  await app.openTab('settings');
  await app.pressRow(app.t('notifications.title'));
}

test('notifications', async ({ app }) => {
  await app.startWithEmptyLedger();
  await openNotifications(app);
  await app.captureScreen('permission-undetermined');
  await app.pressRow(app.t('notifications.permission.request'));

  await app.pressRow(`${app.t('notifications.closingBell.time')}:`);
  await app.page.getByLabel('time', { exact: true }).fill('21:30');
  await app.captureScreen('time-sheet');
  await app.pressButton('common.done');
  await app.capturePages('bell-in-quiet-hours');

  await app.page.evaluate(() => {
    localStorage.notifications = JSON.stringify({ permission: 'denied' });
  });
  await app.page.reload();
  await openNotifications(app);
  await app.captureScreen('permission-denied');
});
