import {
  createPhraseIndex,
  expandPhrases,
  insertPhrase,
  matchPhrase,
  type PhraseIndex,
} from './phraseIndex';
import type { Token } from './tokenize';
import type { ExpenseCategory, PaymentMethod } from '../records';
import { en } from './vocabulary/en';
import { ha } from './vocabulary/ha';
import { ig } from './vocabulary/ig';
import { pcm } from './vocabulary/pcm';
import type { NumberVocabulary, PhraseList, Role, Vocabulary } from './vocabulary/types';
import { yo } from './vocabulary/yo';

export interface Meaning {
  roles: Role[];
  category?: ExpenseCategory;
  paymentMethod?: PaymentMethod;
}

export interface NumberWord {
  value: number;
  isScale: boolean;
}

/** One language's vocabulary, indexed for lookup. */
export interface Lexicon {
  phrases: PhraseIndex<Meaning>;
  numberWords: PhraseIndex<NumberWord>;
  conjunctions: PhraseIndex<true>;
  multiplierPosition: NumberVocabulary['multiplierPosition'];
}

const LEXICONS = [en, pcm, ha, ig, yo].map(buildLexicon);

/**
 * Returns every lexicon, the one that knows most of the tokens first. The order settles a word
 * that two languages share: "ta" is "she" in Hausa and "sell" in Yoruba.
 */
export function rankLexicons(tokens: Token[]): Lexicon[] {
  const countKnownTokens = ({ phrases, numberWords }: Lexicon) =>
    tokens.filter(
      (_, index) => matchPhrase(phrases, tokens, index) ?? matchPhrase(numberWords, tokens, index),
    ).length;

  return LEXICONS.map((lexicon, index) => ({ lexicon, index, count: countKnownTokens(lexicon) }))
    .sort((first, second) => second.count - first.count || first.index - second.index)
    .map(({ lexicon }) => lexicon);
}

function buildLexicon(vocabulary: Vocabulary): Lexicon {
  const { numbers } = vocabulary;
  const conjunctions = createPhraseIndex<true>();
  for (const words of expandPhrases(numbers.conjunctions)) {
    insertPhrase(conjunctions, words).value = true;
  }
  return {
    phrases: indexMeanings(vocabulary),
    numberWords: indexNumberWords(numbers),
    conjunctions,
    multiplierPosition: numbers.multiplierPosition,
  };
}

function indexMeanings({ roles, categories, paymentMethods }: Vocabulary): PhraseIndex<Meaning> {
  const index = createPhraseIndex<Meaning>();
  const getMeaning = (words: string[]): Meaning =>
    (insertPhrase(index, words).value ??= { roles: [] });

  for (const [role, words] of listPhrases(roles)) getMeaning(words).roles.push(role);
  for (const [category, words] of listPhrases(categories)) getMeaning(words).category = category;
  for (const [method, words] of listPhrases(paymentMethods)) {
    getMeaning(words).paymentMethod = method;
  }
  return index;
}

function indexNumberWords({ values, scales }: NumberVocabulary): PhraseIndex<NumberWord> {
  const index = createPhraseIndex<NumberWord>();
  for (const [value, words] of listPhrases<string>({ ...values, ...scales })) {
    insertPhrase(index, words).value = { value: Number(value), isScale: value in scales };
  }
  return index;
}

function listPhrases<Key extends string>(lists: Partial<Record<Key, PhraseList>>) {
  return (Object.entries(lists) as [Key, PhraseList][]).flatMap(([key, phraseList]) =>
    expandPhrases(phraseList).map((words) => [key, words] as const),
  );
}
