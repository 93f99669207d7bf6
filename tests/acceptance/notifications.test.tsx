import { screen } from '@testing-library/react-native';

import { openTab, pressControl, selectOption } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { openNotificationPreferences, pickTime } from '../helpers/notificationPreferences';
import { parseLocalTime } from '../helpers/time';

describe('check 9: language', () => {
  it('shows the notification preferences in Hausa', async () => {
    await launchApp();
    await openTab('Settings');
    await selectOption('Language', 'Hausa');

    await pressControl('Sanarwa');

    expect(screen.getByRole('switch', { name: 'Ƙararrawar tashi' })).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Sanarwar bashi' })).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Rahoton mako' })).toBeVisible();
    expect(screen.getByText('Lokacin shiru')).toBeVisible();
  });
});

describe('check 12: quiet hours', () => {
  it('schedules a 21:30 bell for 07:00', async () => {
    const { device } = await launchApp({ settings: { quietStart: '23:00', quietEnd: '05:00' } });
    await openNotificationPreferences();

    await pickTime(device, 'From', '21:00');
    await pickTime(device, 'To', '07:00');
    await pickTime(device, 'Time', '21:30');

    const [bell] = device.notifications.listPending('closingBell');
    expect(bell.fireAt).toBe(parseLocalTime('2027-01-10 07:00'));
    expect(screen.getByText(/so it will ring at 7:00.am/)).toBeVisible();
  });
});
