import { MAX_AMOUNT_KOBO, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import type { BotDebt } from './schemas.js';
import { tokenizeMessage, trimPunctuation, type Token } from './tokenizeMessage.js';

const TRAILING_OWES_PATTERN = / (dey owe|is owing|owes?)( me)?$/i;

export type DebtDetails = Pick<BotDebt, 'customerName' | 'phone' | 'amount' | 'note'>;
export type DebtRefusal = 'invalidPhone' | 'nameTooLong' | 'amountTooLarge' | 'noteTooLong';
export type DebtResult =
  { kind: 'debt'; debt: DebtDetails } | { kind: 'refusal'; reason: DebtRefusal };

function joinTokens(tokens: Token[]): string {
  return trimPunctuation(tokens.map(({ text }) => text).join(' '));
}

function findRefusal(
  { customerName, amount, note }: DebtDetails,
  tokens: Token[],
): DebtRefusal | null {
  if (tokens.some(({ kind }) => kind === 'invalidPhone')) return 'invalidPhone';
  if ([...customerName].length > MAX_NAME_LENGTH) return 'nameTooLong';
  if (amount > MAX_AMOUNT_KOBO) return 'amountTooLarge';
  if ([...note].length > MAX_DESCRIPTION_LENGTH) return 'noteTooLong';
  return null;
}

/**
 * The name is the words before the first number. The amount is the last number of ₦50 or more
 * that is not a phone number. The remaining words are the note. Null without a name or an amount.
 */
export function parseDebt(text: string): DebtResult | null {
  const tokens = tokenizeMessage(text);
  const amountToken = tokens.findLast((token) => token.kind === 'amount');
  const phoneToken = tokens.find((token) => token.kind === 'phone');
  const firstNumberIndex = tokens.findIndex(({ kind }) => kind !== 'word');
  const customerName = joinTokens(tokens.slice(0, firstNumberIndex)).replace(
    TRAILING_OWES_PATTERN,
    '',
  );
  if (!amountToken || !/\p{L}/u.test(customerName)) return null;

  const noteTokens = tokens
    .slice(firstNumberIndex)
    .filter((token) => token !== amountToken && token !== phoneToken);
  const debt = {
    customerName,
    phone: phoneToken?.phone ?? null,
    amount: amountToken.amountKobo,
    note: joinTokens(noteTokens),
  };
  const reason = findRefusal(debt, tokens);
  return reason ? { kind: 'refusal', reason } : { kind: 'debt', debt };
}
