/** Shortens a long name, so that the amount after it and the next chip stay on screen. */
export function shortenChipLabel(label: string, maxLength = 24): string {
  const characters = Array.from(label);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 2).join('')}…` : label;
}
