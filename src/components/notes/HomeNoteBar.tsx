export function HomeNoteBar() {
  return null;
}
