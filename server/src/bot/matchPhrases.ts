import type { Phrases } from './phrases.js';
import type { Token } from './tokenizeMessage.js';

/** Returns the word count of the longest of `phrases` that starts at `startIndex`, or 0. */
export function countPhraseWords(tokens: Token[], startIndex: number, phrases: Phrases): number {
  const wordCounts = Object.values(phrases)
    .flat()
    .map((phrase) => phrase.split(' '))
    .filter((words) => words.every((word, offset) => tokens[startIndex + offset]?.keyword === word))
    .map((words) => words.length);
  return Math.max(0, ...wordCounts);
}

/** Returns the index of the first token that starts one of `phrases`, or -1. */
export function findPhraseIndex(tokens: Token[], phrases: Phrases): number {
  return tokens.findIndex((_token, index) => countPhraseWords(tokens, index, phrases) > 0);
}
