const HOOKED_LETTERS: Record<string, string> = { ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y' };

/** Prepares one line of typed or pasted text for storage: composed, trimmed and single-spaced. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '') // zero-width and direction marks
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns the key for search and name matching: no case, tone marks, under-dots or hooks. */
export function foldText(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[ɓɗƙƴ]/g, (letter) => HOOKED_LETTERS[letter] ?? letter)
    .replace(/[‘’ʼ]/g, "'");
}

/** Counts Unicode code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the first character of each of the first two words, without marks. */
export function getInitials(name: string): string {
  return foldText(name)
    .split(' ', 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
