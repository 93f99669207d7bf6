import { findSubject, type Clause } from './clauses';
import { isMarkedAsName, readNameFrom } from './names';
import { containsRole, hasRole, isCapitalized, isContentWord, takeFrom, type Term } from './terms';
import type { Role } from './vocabulary/types';

export interface CustomerMention {
  /** How the note introduces the name. A `guess` has no bearing on the note's type. */
  position: 'subject' | 'for' | 'to' | 'from' | 'heading' | 'guess';
  name: Term[];
}

/** Returns the first name found, trying the most reliable position first. */
export function extractCustomer(terms: Term[], clause: Clause | null): CustomerMention | null {
  const mentions: CustomerMention[] = [
    { position: 'subject', name: clause?.subject.name ?? [] },
    { position: 'from', name: findNameAfter(terms, 'from') },
    { position: 'to', name: findNameAfter(terms, 'to', 'give') },
    { position: 'subject', name: findDebtor(terms, 'owe', 'repay') },
    { position: 'for', name: findBeneficiary(terms) },
    { position: 'subject', name: findDebtor(terms, 'unpaid') },
    { position: 'heading', name: findHeading(terms) },
    { position: 'guess', name: guessName(terms) },
  ];
  return mentions.find(({ name }) => name.length > 0) ?? null;
}

function listNamesAfter(terms: Term[], roles: Role[]): Term[][] {
  const isSkipped = (term: Term) => term.kind === 'symbol' || hasRole(term, 'anonymous');
  return terms
    .filter((term) => hasRole(term, ...roles))
    .map(({ index }) =>
      readNameFrom(terms, index + 1 + takeFrom(terms, index + 1, isSkipped).length),
    )
    .filter((name) => name.length > 0);
}

function findNameAfter(terms: Term[], ...roles: Role[]): Term[] {
  const names = listNamesAfter(terms, roles);
  return names.find(([first]) => isMarkedAsName(first)) ?? names[0] ?? [];
}

/** "For" names a customer in "rice for bola 500", and the item in "500 for rice". */
function findBeneficiary(terms: Term[]): Term[] {
  const name = findNameAfter(terms, 'for');
  const [first] = name;
  if (hasRole(first, 'weekday') && containsRole(terms, 'sell')) return [];
  if (!first || isMarkedAsName(first)) return name;
  if (first.index === 1) return isFollowedByItem(terms, name) ? name : [];

  const precedingTerms = terms.slice(0, first.index);
  if (containsRole(precedingTerms, 'unpaid')) return [];
  const followsItem = precedingTerms.some(
    (term) =>
      isContentWord(term) ||
      term.kind === 'measure' ||
      term.category ||
      hasRole(term, 'unit', 'onCredit', 'debt'),
  );
  return followsItem ? name : [];
}

function findDebtor(terms: Term[], ...roles: Role[]): Term[] {
  const verb = terms.find((term) => hasRole(term, ...roles));
  return verb ? findSubject(terms, verb).name : [];
}

/** A line of a debt book: "Mama Nkechi 2 paint garri 6400". "Mama Gold rice" is a product. */
function findHeading(terms: Term[]): Term[] {
  const name = readNameFrom(terms, 0);
  const isTitled = hasRole(name[0], 'honorific') && !isContentWord(terms[name.length]);
  return isTitled || name[0]?.customerName !== undefined ? name : [];
}

function guessName(terms: Term[]): Term[] {
  const certainStart = terms.find((term) => term.customerName ?? hasRole(term, 'honorific'));
  if (certainStart) return readNameFrom(terms, certainStart.index);

  // Phone keyboards capitalize the first word, so only a later capital marks a name.
  const leadingName = readNameFrom(terms, 0);
  const capitalized = terms
    .slice(Math.max(1, leadingName.length))
    .find((term) => isContentWord(term) && isCapitalized(term));
  if (capitalized) return readNameFrom(terms, capitalized.index);

  const debtor = findNameAfter(terms, 'debt', 'repay', 'onCredit');
  if (debtor.length > 0) return debtor;

  const indirectObject = findNameAfter(terms, 'sell', 'take');
  const name = leadingName.length > 0 ? leadingName : indirectObject;
  const isOnlyAboutDebt =
    containsRole(terms, 'debt', 'repay', 'pay') && !containsRole(terms, 'sell');
  return isFollowedByItem(terms, name) || isOnlyAboutDebt ? name : [];
}

function isFollowedByItem(terms: Term[], name: Term[]): boolean {
  return terms.slice((name.at(-1)?.index ?? 0) + 1).some(isContentWord);
}
