import { rankLexicons, type Lexicon } from './lexicons';
import {
  createPhraseIndex,
  insertPhrase,
  matchPhrase,
  selectLongestMatch,
  type Match,
  type PhraseIndex,
} from './phraseIndex';
import { readNumber } from './readNumber';
import { isNoun, type Term, type TermMeaning } from './terms';
import { tokenize, type Token } from './tokenize';
import { foldText } from '../text';

/** Groups the note's tokens into customer names, known phrases, numbers and unknown words. */
export function readTerms(text: string, customerNames: readonly string[]): Term[] {
  const tokens = tokenize(text);
  const lexicons = rankLexicons(tokens);
  const customers = indexCustomers(text, customerNames);
  const terms: Term[] = [];
  let nextTokenIndex = 0;
  let previousEndOffset = 0;

  tokens.forEach((token, tokenIndex) => {
    if (tokenIndex < nextTokenIndex) return;
    const match = matchTerm(lexicons, customers, tokens, tokenIndex);
    nextTokenIndex = match?.end ?? tokenIndex + 1;
    const lastToken = tokens[nextTokenIndex - 1] ?? token;
    const endOffset = lastToken.offset + lastToken.text.length;
    terms.push({
      ...(match?.value ?? { kind: token.kind, roles: [] }),
      index: terms.length,
      text: text.slice(token.offset, endOffset),
      separator: text.slice(previousEndOffset, token.offset),
    });
    previousEndOffset = endOffset;
  });
  return terms;
}

/** Tokenizes only the names that occur in `text`, which are few even in a large ledger. */
function indexCustomers(text: string, customerNames: readonly string[]): PhraseIndex<string> {
  const foldedText = foldText(text);
  const index = createPhraseIndex<string>();
  for (const name of customerNames) {
    if (!foldedText.includes(foldText(name))) continue;
    const tokens = tokenize(name);
    const keys = tokens.map(({ key }) => key);
    if (tokens.some(({ kind }) => kind === 'word')) insertPhrase(index, keys).value ??= name;
  }
  return index;
}

function matchTerm(
  lexicons: Lexicon[],
  customers: PhraseIndex<string>,
  tokens: Token[],
  start: number,
): Match<TermMeaning> | null {
  const known = matchVocabulary(lexicons, tokens, start);
  const name = matchPhrase(customers, tokens, start);
  if (!name) return known;

  const customer: Match<TermMeaning> = {
    value: { kind: 'word', roles: [], customerName: name.value },
    end: name.end,
  };
  // A customer called Don must not hide the "don" of "Ada don pay".
  const isGrammar = known?.value.kind === 'phrase' && !isNoun(known.value);
  return selectLongestMatch(isGrammar ? [known, customer] : [customer, known]);
}

function matchVocabulary(
  lexicons: Lexicon[],
  tokens: Token[],
  start: number,
): Match<TermMeaning> | null {
  const number = readNumber(lexicons, tokens, start);
  const numberTerm: Match<TermMeaning> | null = number && {
    value: { kind: 'number', roles: [], number: number.value },
    end: number.end,
  };

  // In the order of the lexicons, because "kan" is "one" in Yoruba and "at" in Hausa.
  const matches = lexicons.flatMap(({ phrases, numberWords }): (Match<TermMeaning> | null)[] => {
    const phrase = matchPhrase(phrases, tokens, start);
    return [
      phrase && { value: { kind: 'phrase', ...phrase.value }, end: phrase.end },
      matchPhrase(numberWords, tokens, start) && numberTerm,
    ];
  });
  return selectLongestMatch([...matches, numberTerm]);
}
