import type { ParsedNote } from './parsedNote';
import { parseNote } from './parseNote';
import type { CustomerChoice } from '../drafts';
import { MAX_AMOUNT_KOBO, MIN_AMOUNT_KOBO } from '../money';
import type { Customer } from '../records';
import { countCharacters, foldText, normalizeText } from '../text';
import type { EntryType } from '../transactionKinds';

export const MAX_NOTE_LENGTH = 1000;

export type NoteRefusal =
  | { code: 'empty' | 'too_long' | 'no_amount' | 'amount_too_small' | 'amount_too_large' }
  | { code: 'customer_unknown' | 'customer_settled'; name: string };

export interface EntryNote extends ParsedNote {
  type: EntryType;
  amountKobo: number;
  customer: CustomerChoice | null;
}

export interface PaymentSuggestion extends Pick<ParsedNote, 'paymentMethod'> {
  kind: 'payment';
  amountKobo: number;
  /** The debtors whom the name can mean. Empty when the note names no one. */
  payers: Customer[];
}

export type NoteSuggestion =
  { kind: 'entry'; note: EntryNote } | PaymentSuggestion | ({ kind: 'refusal' } & NoteRefusal);

/** Decides what Suggest does with `text`: which form it fills, or why it cannot fill one. */
export function suggestFromNote(text: string, customers: Customer[]): NoteSuggestion {
  const length = countCharacters(normalizeText(text));
  if (length === 0) return { kind: 'refusal', code: 'empty' };
  if (length > MAX_NOTE_LENGTH) return { kind: 'refusal', code: 'too_long' };

  const customerNames = customers.map(({ name }) => name);
  const note = parseNote(text, customerNames);
  const { type, amountKobo, customerName: name, paymentMethod } = note;
  if (amountKobo === null) return { kind: 'refusal', code: 'no_amount' };
  if (amountKobo < MIN_AMOUNT_KOBO) return { kind: 'refusal', code: 'amount_too_small' };
  if (amountKobo > MAX_AMOUNT_KOBO) return { kind: 'refusal', code: 'amount_too_large' };
  if (type !== 'payment') {
    const customer = name === null ? null : chooseCustomer(name, customers);
    return { kind: 'entry', note: { ...note, type, amountKobo, customer } };
  }

  if (name === null) return { kind: 'payment', amountKobo, paymentMethod, payers: [] };

  const matches = matchCustomers(name, customers);
  if (matches.length === 0) return { kind: 'refusal', code: 'customer_unknown', name };
  const payers = matches.filter(({ balance }) => balance > 0);
  if (payers.length === 0) return { kind: 'refusal', code: 'customer_settled', name };
  return { kind: 'payment', amountKobo, paymentMethod, payers };
}

function findNamesakes(name: string, customers: Customer[]): Customer[] {
  const nameKey = foldText(name);
  return customers.filter((customer) => foldText(customer.name) === nameKey);
}

/** A name that is not exactly one customer's stays typed, so that the form offers its matches. */
function chooseCustomer(name: string, customers: Customer[]): CustomerChoice {
  const [first, second] = findNamesakes(name, customers);
  return first && !second
    ? { kind: 'existing', id: first.id, name: first.name }
    : { kind: 'typed', name };
}

/** Returns the customers with exactly this name, or else those with a longer form: Ada Okafor. */
function matchCustomers(name: string, customers: Customer[]): Customer[] {
  const namesakes = findNamesakes(name, customers);
  if (namesakes.length > 0) return namesakes;

  const words = foldText(name).split(/[ .]+/);
  return customers.filter((customer) => {
    const customerWords = foldText(customer.name).split(/[ .]+/);
    return words.every((word) => customerWords.includes(word));
  });
}
