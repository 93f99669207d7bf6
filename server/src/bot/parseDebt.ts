import { MAX_AMOUNT_KOBO, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import { countPhraseWords, findPhraseIndex } from './matchPhrases.js';
import {
  DEBT_PHRASES,
  LEADING_DEBT_PHRASES,
  NOTE_PHRASES,
  PAYMENT_PHRASES,
  UNPAID_PHRASES,
} from './phrases.js';
import type { BotDebt } from './schemas.js';
import { trimPunctuation } from './text.js';
import { tokenizeMessage, type Token } from './tokenizeMessage.js';
import { findUnitCount } from './unitPrices.js';

const TRAILING_SEPARATOR_PATTERN = /[,;:=\p{Pd}]$/u;

export type DebtDetails = Pick<BotDebt, 'customerName' | 'phone' | 'amount' | 'note'>;
export type DebtRefusal =
  | 'payment'
  | 'multipleDebts'
  | 'ambiguousTotal'
  | 'invalidPhone'
  | 'nameTooLong'
  | 'amountTooLarge'
  | 'noteTooLong';
export type DebtResult =
  { kind: 'debt'; debt: DebtDetails } | { kind: 'refusal'; reason: DebtRefusal };

function joinTokens(tokens: Token[]): string {
  return trimPunctuation(tokens.map(({ text }) => text).join(' '));
}

/** The name ends at the first number, separator or verb phrase. */
function findNameEndIndex(tokens: Token[]): number {
  for (const [index, { kind, text }] of tokens.entries()) {
    const startsPhrase = [DEBT_PHRASES, NOTE_PHRASES].some(
      (phrases) => countPhraseWords(tokens, index, phrases) > 0,
    );
    if (kind !== 'word' || startsPhrase) return index;
    if (TRAILING_SEPARATOR_PATTERN.test(text)) return index + 1;
  }
  return tokens.length;
}

function splitName(messageTokens: Token[]) {
  const tokens = messageTokens.slice(countPhraseWords(messageTokens, 0, LEADING_DEBT_PHRASES));
  const endIndex = findNameEndIndex(tokens);
  return {
    customerName: joinTokens(tokens.slice(0, endIndex)),
    remainingTokens: tokens.slice(endIndex + countPhraseWords(tokens, endIndex, DEBT_PHRASES)),
  };
}

function isPayment(tokens: Token[]): boolean {
  const paymentIndex = findPhraseIndex(tokens, PAYMENT_PHRASES);
  return (
    paymentIndex !== -1 && findPhraseIndex(tokens.slice(0, paymentIndex), UNPAID_PHRASES) === -1
  );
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
 * The name comes first. The amount is the last number of ₦50 or more that is not a phone number.
 * The remaining words, and a unit price, are the note. Null without a name or an amount.
 */
export function parseDebt(text: string): DebtResult | null {
  const tokens = tokenizeMessage(text);
  const amountToken = tokens.findLast((token) => token.kind === 'amount');
  const phoneToken = tokens.find((token) => token.kind === 'phone');
  const { customerName, remainingTokens } = splitName(tokens);
  if (!amountToken || !/\p{L}/u.test(customerName)) return null;
  const amountIndex = tokens.indexOf(amountToken);
  // After the amount, "paid" is free text: `Ada 3000 balance after she paid half`.
  if (isPayment(tokens.slice(0, amountIndex))) {
    return { kind: 'refusal', reason: 'payment' };
  }

  const unitCount = findUnitCount(tokens, amountIndex);
  if (unitCount === 'ambiguous') return { kind: 'refusal', reason: 'ambiguousTotal' };
  const extractedTokens: (Token | undefined)[] =
    unitCount === null ? [phoneToken, amountToken] : [phoneToken];
  const noteTokens = remainingTokens.filter((token) => !extractedTokens.includes(token));
  const debt = {
    customerName,
    phone: phoneToken?.phone ?? null,
    amount: amountToken.amountKobo * (unitCount ?? 1),
    note: joinTokens(noteTokens),
  };
  const reason = findRefusal(debt, tokens);
  return reason ? { kind: 'refusal', reason } : { kind: 'debt', debt };
}
