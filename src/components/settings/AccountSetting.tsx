export function AccountSetting() {
  return null;
}
