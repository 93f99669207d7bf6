import { amountTextSchema } from './validation';

it.each([
  ['4500', 4_500_00],
  [' ₦4,500.50 ', 4_500_50],
  ['50.000', 50_000_00],
])('reads the typed amount "%s"', (text, expectedKobo) => {
  expect(amountTextSchema.parse(text)).toBe(expectedKobo);
});

it.each([
  [' ', 'amount_missing'],
  ['0', 'amount_too_small'],
  ['100,000,001', 'amount_too_large'],
  ['45,50', 'amount_misplaced_comma'],
  ['-500', 'amount_unreadable'],
])('refuses the typed amount "%s" with %s', (text, expectedCode) => {
  expect(amountTextSchema.safeParse(text).error.issues).toMatchObject([{ message: expectedCode }]);
});
