import { en } from './en';
import { ha } from './ha';
import { ig } from './ig';
import { pcm } from './pcm';
import { yo } from './yo';
import { expandPhrases } from '../phraseIndex';
import { tokenize } from '../tokenize';

it.each(Object.entries({ en, pcm, ha, ig, yo }))(
  'spells every %s phrase as the tokenizer does',
  (_language, { roles, categories, paymentMethods, numbers }) => {
    const phrases = [roles, categories, paymentMethods, numbers.values, numbers.scales]
      .flatMap(Object.values)
      .flatMap(expandPhrases);

    const tokenKeys = phrases.map((words) => tokenize(words.join(' ')).map(({ key }) => key));

    expect(tokenKeys).toEqual(phrases);
  },
);
