import {
  hasRole,
  isCapitalized,
  isNoun,
  isContentWord,
  takeBefore,
  takeFrom,
  type Term,
} from './terms';

/** Honorifics aside. */
const MAX_NAME_WORD_COUNT = 3;
const MAX_UNCAPITALIZED_WORD_COUNT = 2;

/** True when the term itself, and not only its position, shows that it begins a name. */
export function isMarkedAsName(term: Term | undefined): boolean {
  return term?.customerName !== undefined || hasRole(term, 'honorific') || isCapitalized(term);
}

/** True for an honorific, and for the full stop of "Mr." */
function isTitle(terms: Term[], term: Term | undefined): boolean {
  if (term?.text !== '.') return hasRole(term, 'honorific', 'namePrefix');
  const next = terms[term.index + 1];
  return hasRole(terms[term.index - 1], 'honorific') && (isContentWord(next) || isNoun(next));
}

function canBeInName(terms: Term[], term: Term): boolean {
  if (isContentWord(term) || isTitle(terms, term)) return true;
  return isNoun(term) && isTitle(terms, terms[term.index - 1]);
}

/** Returns the name that begins at `start`, without an item that follows it: "Femi drinks". */
export function readNameFrom(terms: Term[], start: number): Term[] {
  if (hasRole(terms[start], 'weekday')) return terms.slice(start, start + 1);
  const titles = takeFrom(terms, start, (term) => isTitle(terms, term));
  const [first, ...rest] = takeFrom(terms, start + titles.length, (term) =>
    canBeInName(terms, term),
  );
  if (!first) return titles;

  if (isMarkedAsName(first)) {
    const surnames = takeFrom(
      terms,
      first.index + 1,
      (term) => isContentWord(term) && isCapitalized(term),
    );
    return [...titles, ...[first, ...surnames].slice(0, MAX_NAME_WORD_COUNT)];
  }
  const followsItem = terms.slice(0, start).some(isContentWord);
  const wordCount = followsItem && titles.length === 0 ? MAX_UNCAPITALIZED_WORD_COUNT : 1;
  return [...titles, ...[first, ...rest].slice(0, wordCount)];
}

/** Returns the name that ends before `end`, without an item that precedes it: "rice Ada". */
export function readNameBefore(terms: Term[], end: number): Term[] {
  const words = takeBefore(terms, end, (term) => canBeInName(terms, term));
  const [first] = words;
  if (!first) return hasRole(terms[end - 1], 'weekday') ? terms.slice(end - 1, end) : [];

  const previous = terms[first.index - 1];
  const isAfterCount = previous?.number !== undefined && previous.index === 0;
  const beginsWithItem = words.length > 1 && (isAfterCount || hasRole(previous, 'unit', 'sell'));
  const candidates = beginsWithItem ? words.slice(1) : words;
  const start =
    words.find((term) => isTitle(terms, term)) ??
    candidates.slice(-MAX_NAME_WORD_COUNT).find(isMarkedAsName);
  return start ? terms.slice(start.index, end) : candidates.slice(-MAX_UNCAPITALIZED_WORD_COUNT);
}
