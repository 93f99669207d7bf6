import type { Meaning } from './lexicons';
import type { NoteNumber } from './readNumber';
import type { TokenKind } from './tokenize';
import type { Role } from './vocabulary/types';

export interface TermMeaning extends Meaning {
  /** A `word` is in no vocabulary, so it is part of an item or of a name. */
  kind: TokenKind | 'phrase' | 'number';
  number?: NoteNumber;
  /** The stored spelling, when the term is the name of an existing customer. */
  customerName?: string;
}

/** One or more tokens with one meaning: "paid back", "dubu biyar", "rice". */
export interface Term extends TermMeaning {
  /** The index of the term among the note's terms. */
  index: number;
  text: string;
  /** The characters between the previous term and this one. */
  separator: string;
}

export function hasRole(term: Meaning | undefined, ...roles: Role[]): boolean {
  return term !== undefined && term.roles.some((role) => roles.includes(role));
}

export function containsRole(terms: Term[], ...roles: Role[]): boolean {
  return terms.some((term) => hasRole(term, ...roles));
}

/** True for a word that only its position shows to be part of an item or of a name. */
export function isContentWord(term: Term | undefined): boolean {
  return term?.kind === 'word' || hasRole(term, 'content', 'namePrefix');
}

/** True for a known phrase with no grammatical function, which can also be part of a name. */
export function isNoun(term: Meaning | undefined): boolean {
  return term?.category !== undefined || hasRole(term, 'noun', 'weekday', 'honorific');
}

/** True for "Bola". Neither "bola" nor "BOLA" says whether the word is a name. */
export function isCapitalized(term: Term | undefined): boolean {
  return term !== undefined && /^\p{Lu}.*\p{Ll}/u.test(term.text);
}

/** Returns the consecutive terms from `start` that satisfy `predicate`. */
export function takeFrom(terms: Term[], start: number, predicate: (term: Term) => boolean): Term[] {
  const end = terms.findIndex((term) => term.index >= start && !predicate(term));
  return terms.slice(start, end === -1 ? terms.length : end);
}

/** Returns the consecutive terms before `end` that satisfy `predicate`. */
export function takeBefore(terms: Term[], end: number, predicate: (term: Term) => boolean): Term[] {
  const start = terms.findLastIndex((term) => term.index < end && !predicate(term)) + 1;
  return terms.slice(start, end);
}

/** Returns the terms as they were typed, with a space where others are left out. */
export function joinTerms(terms: Term[]): string | null {
  const parts = terms.map((term, index) => {
    const isAdjacent = terms[index - 1]?.index === term.index - 1;
    return (isAdjacent ? term.separator : ' ') + term.text;
  });
  return parts.join('').trim() || null;
}
