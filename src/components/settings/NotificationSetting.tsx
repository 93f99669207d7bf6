export function NotificationSetting() {
  return null;
}
