import { parseQuantity } from './quantity';

it.each([
  ['3', 3],
  [' x3 ', 3],
  ['1.5', 1.5],
  ['1,000', 1000],
  ['1/2', 0.5],
  ['2½', 2.5],
  ['', null],
  ['1,5', NaN],
  ['-2', NaN],
  ['three', NaN],
])('parseQuantity reads %j as %p', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});
