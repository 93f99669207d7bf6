export function DeletedRecordsScreen() {
  return null;
}
