export function BackupFileSetting() {
  return null;
}
