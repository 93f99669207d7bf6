export function BackupStatusButton() {
  return null;
}
