import { readNameBefore } from './names';
import { containsRole, hasRole, isContentWord, takeBefore, type Term } from './terms';

/** A phrase with several of these roles acts as the first. */
const VERBS = ['repay', 'owe', 'spend', 'sell', 'give', 'buy', 'take', 'pay', 'bring'] as const;

export interface Subject {
  /** A `payee` is someone or something that the merchant pays: "landlord", "NEPA bill". */
  kind: 'merchant' | 'payee' | 'named' | 'pronoun' | 'anonymous' | 'omitted';
  name: Term[];
}

export interface Clause {
  verb: (typeof VERBS)[number];
  term: Term;
  subject: Subject;
}

/** Returns the note's first verb with its subject. */
export function findMainClause(terms: Term[]): Clause | null {
  for (const term of terms) {
    const verb = VERBS.find((role) => hasRole(term, role));
    if (!verb) continue;
    const subject = findSubject(terms, term);
    if (!isMethodOnly(terms, term, subject)) return { verb, term, subject };
  }
  return null;
}

export function findSubject(terms: Term[], verb: Term): Subject {
  const skipped = takeBefore(
    terms,
    verb.index,
    (term) =>
      term.kind === 'symbol' ||
      term.kind === 'reference' ||
      hasRole(term, 'modifier', 'thirdPerson', 'debt'),
  );
  const end = verb.index - skipped.length;
  const previous = terms[end - 1];
  if (hasRole(previous, 'firstPerson')) return { kind: 'merchant', name: [] };

  const name = canHaveNamedSubject(terms, verb) ? readNameBefore(terms, end) : [];
  if (name.length > 0) return { kind: 'named', name };
  if (hasRole(previous, 'anonymous')) return { kind: 'anonymous', name };
  if (previous?.category) return { kind: 'payee', name };
  return { kind: containsRole(skipped, 'thirdPerson') ? 'pronoun' : 'omitted', name };
}

/** The word before the verb is the item in "rice sold 500" and in "rice bought 500". */
function canHaveNamedSubject(terms: Term[], verb: Term): boolean {
  if (hasRole(verb, 'sell', 'to', 'from')) return false;
  if (!hasRole(verb, 'buy')) return true;
  const hasObject = terms.slice(verb.index).some((term) => isContentWord(term) || term.category);
  return hasObject || containsRole(terms, 'honorific', 'onCredit', 'unpaid', 'debt');
}

/** "Transfer" is a verb in "Ada don transfer 500", and only the method in "rice 500 transfer". */
function isMethodOnly(terms: Term[], verb: Term, subject: Subject): boolean {
  if (verb.text.toLowerCase() !== verb.paymentMethod || subject.kind === 'merchant') return false;
  const isVerbContext =
    hasRole(terms[verb.index - 1], 'modifier') || containsRole(terms, 'debt', 'honorific');
  return subject.kind !== 'named' || !(isVerbContext || subject.name[0]?.customerName);
}
