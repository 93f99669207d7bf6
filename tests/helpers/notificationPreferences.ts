import { openTab, pressControl } from './interactions';
import { parseLocalTime } from './time';

export async function openNotificationPreferences() {
  await openTab('Settings');
  await pressControl('Notifications');
}

/** Answers the time picker of the field `label` with `time`, as HH:mm. */
export async function pickTime(device, label, time) {
  device.datePicker.openDialog.mockResolvedValueOnce(parseLocalTime(`2027-01-09 ${time}`));
  await pressControl(new RegExp(`^${label}:`));
}
