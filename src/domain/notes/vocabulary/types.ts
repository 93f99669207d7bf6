import type { ExpenseCategory, PaymentMethod } from '../../records';

/** What a phrase does in a note. A phrase may have several roles. */
export type Role =
  // Verbs. For buy, take, pay and bring, the subject decides which way the money moves.
  | 'sell'
  | 'buy'
  | 'take'
  | 'give'
  | 'pay'
  | 'bring'
  | 'repay'
  | 'owe'
  | 'spend'
  // Signs of a debt.
  | 'unpaid' // "will pay"
  | 'onCredit'
  | 'debt'
  | 'remainder' // precedes what is left, which is not the amount paid
  // People.
  | 'firstPerson'
  | 'thirdPerson'
  | 'anonymous' // "a customer"
  | 'honorific'
  | 'namePrefix' // begins names and items alike: "Dan Ladi", "dan kunne"
  // Prepositions that can precede a name.
  | 'for'
  | 'to'
  | 'from'
  // Context of a number.
  | 'unit'
  | 'each'
  | 'times'
  | 'duration' // follows a number that is not a quantity: "2 weeks"
  | 'label' // precedes a number that is not a quantity: "size 42"
  // An item or a name that would otherwise be read as another role: "take away".
  | 'content'
  // Other words that are not names.
  | 'money'
  | 'noun' // a location or an occasion: "for market", "for christmas"
  | 'weekday' // a day that is also a given name: "Sunday owes 500"
  | 'modifier' // can stand between a subject and its verb: "has", "finally"
  | 'stopWord';

/**
 * Phrases separated by commas, in lower case, without diacritics or apostrophes. `|` separates
 * the alternatives for one word, and a final `?` makes it optional: `paid|pay me? back`.
 */
export type PhraseList = string;

export interface NumberVocabulary {
  /** Whether "five" precedes "thousand", as in English, or follows it, as in "dubu biyar". */
  multiplierPosition: 'before' | 'after';
  values: Record<number, PhraseList>;
  /** The numbers that take a multiplier. */
  scales: Record<number, PhraseList>;
  /** Adds the next part: "hundred and fifty". */
  conjunctions: PhraseList;
}

export interface Vocabulary {
  roles: Partial<Record<Role, PhraseList>>;
  /** Each of these phrases also suggests an expense when the note has no verb. */
  categories: Partial<Record<ExpenseCategory, PhraseList>>;
  paymentMethods: Partial<Record<PaymentMethod, PhraseList>>;
  numbers: NumberVocabulary;
}
