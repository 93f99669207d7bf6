import type { Language } from '../languages.js';

/** Model-written, and spelled as `foldText` returns them. A message may mix the languages. */
export type Phrases = Partial<Record<Language, string[]>>;

/** "Owes me" before the name. */
export const LEADING_DEBT_PHRASES: Phrases = { ha: ['ina bin', 'ana bin'] };

/** "Owes me" after the name. It belongs to neither the name nor the note. */
export const DEBT_PHRASES: Phrases = {
  pcm: ['dey owe', 'dey owe me', 'still dey owe', 'still dey owe me', 'owe', 'owe me'],
  en: ['owes', 'owes me', 'still owes', 'still owes me', 'owing', 'is owing', 'is owing me'],
  ha: ['bashi', 'bashin'],
  ig: ['ji m', 'ji m ugwo', 'ji ugwo'],
  yo: ['je mi', 'je mi ni', 'je mi lowo', 'je gbese', 'gbese'],
};

/** "Bought", "took", "has not" or "will pay", which ends the name and starts the note. */
export const NOTE_PHRASES: Phrases = {
  pcm: ['buy', 'take', 'collect', 'carry', 'never', 'neva', 'no pay', 'go pay'],
  en: ['bought', 'took', 'collected', 'has not', 'hasnt', 'did not', 'didnt', 'will pay', 'to pay'],
  ha: [
    'ya sayi',
    'ta sayi',
    'ya karbi',
    'ta karbi',
    'ya dauki',
    'ta dauki',
    'bai',
    'ba ta',
    'zai biya',
    'za ta biya',
  ],
  ig: ['zuru', 'weere', 'akwubeghi'],
  yo: ['ra', 'gba', 'ko ti', 'ko tii', 'maa san'],
};

export const PAYMENT_PHRASES: Phrases = {
  pcm: ['don pay', 'pay me', 'pay back', 'don settle', 'don balance'],
  en: ['paid', 'repaid', 'settled'],
  ha: ['ya biya', 'ta biya', 'rage bashi'],
  ig: ['kwuru', 'kwughachiri', 'akwuola', 'akwuchaala'],
  yo: ['ti san', 'sanwo', 'san owo', 'san gbese'],
};

/** A negation or a future tense, after which a payment phrase describes a debt. */
export const UNPAID_PHRASES: Phrases = {
  pcm: ['never', 'neva', 'no', 'go'],
  en: ['not', 'hasnt', 'didnt', 'will', 'to'],
  ha: ['ba', 'za'],
  yo: ['ko', 'ma', 'maa'],
};

export const MULTIPLICATION_SIGNS: Phrases = { en: ['x', '×'] };

/** "Times" or "each" before a unit price. */
export const LEADING_UNIT_PRICE_PHRASES: Phrases = { en: ['x', '×', '@'], ha: ['kowanne'] };

/** "Each" after a unit price. */
export const UNIT_PRICE_PHRASES: Phrases = {
  en: ['each'],
  ha: ['kowanne'],
  ig: ['nke o bula'],
  yo: ['ikookan'],
};
