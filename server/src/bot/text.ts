/** From the first to the last character that is not a space or separating punctuation. */
const CONTENT_PATTERN = /[^ ,;:=/.!?\p{Pd}](.*[^ ,;:=/.!?\p{Pd}])?/u;

/** Removes bold markers, invisible characters, and those that PostgreSQL cannot store. */
function normalizeLine(line: string): string {
  return line
    .toWellFormed()
    .normalize('NFC')
    .replace(/[*\p{Cf}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ');
}

export function trimPunctuation(text: string): string {
  return CONTENT_PATTERN.exec(text)?.[0] ?? '';
}

/** Returns one line with single spaces, in which each line break has become a comma. */
export function normalizeMessage(text: string): string {
  return text.split('\n').map(normalizeLine).map(trimPunctuation).filter(Boolean).join(', ');
}

/** Lower case, without tone marks, under-dots, hooks or apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .replaceAll('ɓ', 'b')
    .replaceAll('ɗ', 'd')
    .replaceAll('ƙ', 'k')
    .replaceAll('ƴ', 'y');
}
