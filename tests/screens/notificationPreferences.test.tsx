import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../fakes/notifications';
import { pressControl, runAndFlush, selectOption } from '../helpers/interactions';
import { launchApp, restartApp } from '../helpers/launchApp';
import { openNotificationPreferences } from '../helpers/notificationPreferences';
import { parseLocalTime } from '../helpers/time';

const PROMPT_TITLE = 'Let Jarabook remind you';

async function launchWithDebt(fakeOptions = {}) {
  const { device } = await launchApp({
    seed: (ledger) => ledger.addCreditSale('Ada', 3_000_00),
    settings: { isBackupPromptDismissed: true },
    dependencies: { notifications: createFakeNotifications(fakeOptions) },
  });
  return device;
}

describe('the preferences', () => {
  it('cancel the closing bell when it is turned off', async () => {
    const { notifications } = await launchWithDebt();
    await openNotificationPreferences();

    await pressControl('Closing bell', 'switch');

    expect(notifications.listPending('closingBell')).toEqual([]);
  });

  it('move the debt alert with its day count', async () => {
    const { notifications } = await launchWithDebt();
    await openNotificationPreferences();

    await selectOption('Late after', '3 days');

    const [alert] = notifications.listPending('debtAlerts');
    expect(alert.fireAt).toBe(parseLocalTime('2027-01-12 09:00'));
  });

  it('mention Auto-start on Android', async () => {
    await launchWithDebt();

    await openNotificationPreferences();

    expect(screen.getByText(/Phone Master > Auto-start/)).toBeVisible();
  });

  it('offer a retry after scheduling failed', async () => {
    const { notifications } = await launchWithDebt();
    await openNotificationPreferences();
    notifications.schedule.mockRejectedValueOnce(new Error('Failed to schedule'));
    await pressControl('Weekly summary', 'switch');

    await pressControl('Try again');

    expect(notifications.listPending('weeklySummary')).toHaveLength(5);
  });

  it('ask for permission when a notification is turned on', async () => {
    const { notifications } = await launchWithDebt({ permission: 'undetermined' });
    await openNotificationPreferences();

    await pressControl('Weekly summary', 'switch');

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('open system settings after the permission is refused', async () => {
    const { links } = await launchWithDebt({ permission: 'undetermined', promptResult: 'denied' });
    await openNotificationPreferences();
    await pressControl('Tap to allow them');

    await pressControl('Turn on in system settings');

    expect(links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('recheck the permission on return from system settings', async () => {
    const { appState, notifications } = await launchWithDebt({ permission: 'denied' });
    await openNotificationPreferences();

    notifications.setPermission('granted');
    await runAndFlush(() => appState.emitState('active'));

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(notifications.listPending()).not.toEqual([]);
  });
});

describe('the Home card', () => {
  it('does not ask before the first record', async () => {
    const notifications = createFakeNotifications({ permission: 'undetermined' });

    await launchApp({ dependencies: { notifications } });

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('turns notifications on', async () => {
    const { notifications } = await launchWithDebt({ permission: 'undetermined' });

    await pressControl('Turn on');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(notifications.listPending()).not.toEqual([]);
  });

  it('stays dismissed after a restart', async () => {
    const device = await launchWithDebt({ permission: 'undetermined' });

    await pressControl('Not now');
    await restartApp(device);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});
