import { countPhraseWords } from './matchPhrases.js';
import { LEADING_UNIT_PRICE_PHRASES, MULTIPLICATION_SIGNS, UNIT_PRICE_PHRASES } from './phrases.js';
import type { Token } from './tokenizeMessage.js';

/** Returns the numbers that could multiply the amount. None unless it is marked as a unit price. */
function listFactors(tokens: Token[], amountIndex: number): Token[] {
  const isNumber = ({ kind }: Token) => kind === 'quantity' || kind === 'amount';
  if (countPhraseWords(tokens, amountIndex + 1, MULTIPLICATION_SIGNS) > 0) {
    return tokens.slice(amountIndex + 2).filter(isNumber);
  }
  const isUnitPrice =
    countPhraseWords(tokens, amountIndex - 1, LEADING_UNIT_PRICE_PHRASES) > 0 ||
    countPhraseWords(tokens, amountIndex + 1, UNIT_PRICE_PHRASES) > 0;
  return isUnitPrice ? tokens.toSpliced(amountIndex, 1).filter(isNumber) : [];
}

/**
 * Returns the 3 of `3 bread 800 each` or `800 x 3`, and null when the amount is the total.
 * Any factor other than a single whole quantity is ambiguous.
 */
export function findUnitCount(tokens: Token[], amountIndex: number): number | 'ambiguous' | null {
  const [factor, otherFactor] = listFactors(tokens, amountIndex);
  if (!factor) return null;
  const isWholeQuantity = factor.kind === 'quantity' && /^[1-9]\d*$/.test(factor.keyword);
  return isWholeQuantity && !otherFactor ? Number(factor.keyword) : 'ambiguous';
}
