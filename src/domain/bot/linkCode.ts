const CODE_LENGTH = 8;
const CODE_IN_MESSAGE = /\b[A-Z\d]{4}[ -]?[A-Z\d]{4}\b/;

/** Reads a code typed in any case or spacing, or inside the bot's whole reply. Null without one. */
export function parseLinkCode(text: string): string | null {
  const code = (CODE_IN_MESSAGE.exec(text)?.[0] ?? text).toUpperCase().replace(/[^A-Z\d]/g, '');
  return code.length === CODE_LENGTH ? code : null;
}
