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

/** "Bought", "took" or "has not", which ends the name and starts the note. */
export const NOTE_PHRASES: Phrases = {
  pcm: ['buy', 'take', 'collect', 'carry', 'never'],
  en: ['bought', 'took', 'collected', 'has not'],
  ha: ['ya sayi', 'ta sayi', 'ya karbi', 'ta karbi', 'ya dauki', 'ta dauki', 'bai', 'ba ta'],
  ig: ['zuru', 'weere', 'akwubeghi'],
  yo: ['ra', 'gba', 'ko ti', 'ko tii'],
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
  pcm: ['never', 'no', 'go'],
  en: ['not', "hasn't", 'will', 'to'],
  ha: ['ba', 'za'],
  yo: ['ko', 'ma', 'maa'],
};
