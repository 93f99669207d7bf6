import { MAX_NOTE_LENGTH, suggestFromNote } from './suggestFromNote';

const ada = { id: 'ada', name: 'Ada', balance: 3_000_00 };
const settledAda = { id: 'settled-ada', name: 'Ada', balance: 0 };
const adaOkafor = { id: 'ada-okafor', name: 'Ada Okafor', balance: 500_00 };

it.each([
  [' \n', 'empty'],
  ['bread for Sani', 'no_amount'],
  ['sweet ₦0.50', 'amount_too_small'],
  ['land 100,000,001', 'amount_too_large'],
  ['Bola paid me 500', 'customer_unknown'],
  ['Ada paid me 500', 'customer_settled'],
])('refuses %j with %s', (text, code) => {
  expect(suggestFromNote(text, [settledAda])).toMatchObject({ kind: 'refusal', code });
});

it.each([
  [MAX_NOTE_LENGTH, { kind: 'entry' }],
  [MAX_NOTE_LENGTH + 1, { kind: 'refusal', code: 'too_long' }],
])('applies the length limit to %i characters', (length, expected) => {
  expect(suggestFromNote('rice 500 '.padEnd(length, 'a'), [])).toMatchObject(expected);
});

it.each([
  ['the exact name before a longer one', [ada, adaOkafor], [ada]],
  ['a longer name when none is exact', [adaOkafor], [adaOkafor]],
  ['only the namesake who owes', [settledAda, ada], [ada]],
])('offers as payer %s', (_description, customers, payers) => {
  expect(suggestFromNote('ada paid me 500', customers)).toMatchObject({ kind: 'payment', payers });
});

it.each([
  ['chooses the only customer with the name', [ada], { kind: 'existing', id: 'ada' }],
  ['leaves the choice between namesakes open', [ada, settledAda], { kind: 'typed' }],
])('for a credit sale, %s', (_description, customers, customer) => {
  expect(suggestFromNote('rice for Ada 500', customers)).toMatchObject({ note: { customer } });
});
