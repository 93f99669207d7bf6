import type { Token } from './tokenize';
import type { PhraseList } from './vocabulary/types';

/** A trie keyed by word, so that a lookup costs the same however many phrases there are. */
export interface PhraseIndex<Value> {
  value?: Value;
  children: Map<string, PhraseIndex<Value>>;
}

export interface Match<Value> {
  value: Value;
  /** The index of the first token after the match. */
  end: number;
}

export function createPhraseIndex<Value>(): PhraseIndex<Value> {
  return { children: new Map() };
}

/** Returns the node of `keys`, which it creates if needed. */
export function insertPhrase<Value>(root: PhraseIndex<Value>, keys: string[]): PhraseIndex<Value> {
  return keys.reduce((node, key) => {
    const child = node.children.get(key) ?? createPhraseIndex<Value>();
    node.children.set(key, child);
    return child;
  }, root);
}

/** Returns the longest phrase that begins at `tokens[start]`. */
export function matchPhrase<Value>(
  root: PhraseIndex<Value>,
  tokens: Token[],
  start: number,
): Match<Value> | null {
  let match: Match<Value> | null = null;
  let node: PhraseIndex<Value> | undefined = root;
  for (let index = start; node && index < tokens.length; index++) {
    node = node.children.get(tokens[index]?.key ?? '');
    if (node?.value !== undefined) match = { value: node.value, end: index + 1 };
  }
  return match;
}

/** Returns the longest match, and the first of those on a tie. */
export function selectLongestMatch<Value>(matches: (Match<Value> | null)[]): Match<Value> | null {
  return matches.reduce(
    (best, match) => (match && match.end > (best?.end ?? 0) ? match : best),
    null,
  );
}

/** Returns the words of every phrase that `phraseList` describes. */
export function expandPhrases(phraseList: PhraseList): string[][] {
  return phraseList
    .split(',')
    .flatMap((pattern) => pattern.trim().split(/\s+/).reduce(appendAlternatives, [[]]));
}

function appendAlternatives(phrases: string[][], wordPattern: string): string[][] {
  const words = wordPattern.replace('?', '').split('|');
  const extended = phrases.flatMap((phrase) => words.map((word) => [...phrase, word]));
  return wordPattern.endsWith('?') ? [...phrases, ...extended] : extended;
}
