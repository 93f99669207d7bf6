const LONG_LABEL = /^(.{22}).{3,}$/u;

/** Shortens a long name, so that the amount after it and the next chip stay on screen. */
export function shortenChipLabel(label: string): string {
  return label.replace(LONG_LABEL, '$1…');
}
