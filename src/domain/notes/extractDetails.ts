import { hasRole, isContentWord, joinTerms, type Term } from './terms';
import type { ExpenseCategory, PaymentMethod } from '../records';

/** A specific category wins over a general word: "NEPA bill" is power, not other. */
export function extractCategory(terms: Term[]): ExpenseCategory | null {
  const categories = terms.flatMap((term) => term.category ?? []);
  return categories.find((category) => category !== 'other') ?? categories[0] ?? null;
}

export function extractPaymentMethod(terms: Term[]): PaymentMethod | null {
  return (
    terms.findLast((term) => term.paymentMethod && !isItemPart(terms, term))?.paymentMethod ?? null
  );
}

/** Returns the words that no other field took, and the short words that connect them. */
export function extractDescription(terms: Term[], name: Term[]): string | null {
  const isKept = (term: Term | undefined) =>
    term !== undefined && !name.includes(term) && isItemPart(terms, term);
  const isConnector = (term: Term) =>
    (term.kind === 'symbol' || hasRole(term, 'stopWord', 'for', 'to', 'from')) &&
    isKept(terms[term.index - 1]) &&
    isKept(terms[term.index + 1]);

  return joinTerms(terms.filter((term) => isKept(term) || isConnector(term)));
}

function isItemPart(terms: Term[], term: Term): boolean {
  const previous = terms[term.index - 1];
  const next = terms[term.index + 1];
  if (term.number) return hasRole(previous, 'label');
  // "POS paper" and "POS charges" are items.
  if (term.paymentMethod === 'pos') return isContentWord(next) || next?.category !== undefined;
  return (
    isContentWord(term) ||
    term.kind === 'measure' ||
    term.category !== undefined ||
    hasRole(term, 'unit', 'noun', 'money', 'label', 'honorific')
  );
}
