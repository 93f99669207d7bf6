import { expect, test } from './support/fixtures';

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: 'Africa/Lagos',
});

/** Reads the schedule from the browser stand-in. */
async function listPending(page, kind) {
  const { pending } = await page.evaluate(() => JSON.parse(localStorage.notifications));
  return pending.filter((request) => request.target.kind === kind);
}

async function listBellTimes(page) {
  const bells = await listPending(page, 'closingBell');
  return [...new Set(bells.map((bell) => TIME_FORMAT.format(bell.fireAt)))];
}

async function allowNotifications(app) {
  await app.openTab('Settings');
  await app.pressControl(/Notifications/);
  await app.pressControl(/Tap to allow them/);
}

async function pickTime(app, label, time) {
  await app.pressControl(new RegExp(`^${label}:`));
  await app.page.getByLabel('time', { exact: true }).fill(time);
  await app.pressControl('Done');
}

test('check 9: the notification preferences are in Hausa', async ({ app }) => {
  await app.openTab('Settings');
  await app.getControl('Language', 'combobox').selectOption('Hausa');

  await app.pressControl(/Sanarwa/);

  await expect(app.getControl('Ƙararrawar tashi', 'switch')).toBeVisible();
  await expect(app.page.getByText('Lokacin shiru')).toBeVisible();
});

test('check 12: quiet hours move a 21:30 bell to 07:00', async ({ app }) => {
  await allowNotifications(app);

  await pickTime(app, 'From', '21:00');
  await pickTime(app, 'To', '07:00');
  await pickTime(app, 'Time', '21:30');

  await expect(app.page.getByText('so it will ring at 7:00 am')).toBeVisible();
  await expect.poll(() => listBellTimes(app.page)).toEqual(['07:00']);
});

test('a tap on a debt alert opens the overdue customers', async ({ app }) => {
  await app.saveEntry('Credit sale', '3000', 'Ada');
  await allowNotifications(app);
  await expect.poll(() => listPending(app.page, 'debtAlerts')).not.toEqual([]);
  const [alert] = await listPending(app.page, 'debtAlerts');

  await app.page.evaluate(
    (id) => dispatchEvent(new CustomEvent('notificationtap', { detail: id })),
    alert.id,
  );

  await expect(app.getControl(/^Late/, 'radio')).toBeChecked();
});
