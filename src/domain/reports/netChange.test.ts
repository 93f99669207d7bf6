import { calculateNetChange } from './netChange';

const createTotals = (netKobo, rowCount = 1) => ({ netKobo, rowCount });

it.each([
  ['a rise', 1_000_00, 1_120_00, 12],
  ['a fall', 1_000_00, 250_00, 75],
  ['a fall to zero', 1_000_00, 0, 100],
  ['no change', 1_000_00, 1_000_00, null],
  ['a change that rounds to 0%', 1_000_00, 1_001_00, null],
  ['a rise above 999%', 10_00, 1_000_00, null],
  ['a rise from zero', 0, 500_00, null],
  ['a rise from below zero', -500_00, 500_00, null],
  ['a fall below zero', 500_00, -500_00, null],
])('describes %s', (_name, previousKobo, currentKobo, percent) => {
  expect(calculateNetChange(createTotals(currentKobo), createTotals(previousKobo))).toEqual({
    differenceKobo: currentKobo - previousKobo,
    percent,
  });
});

it('makes no comparison with a period that has no records', () => {
  expect(calculateNetChange(createTotals(500_00), createTotals(0, 0))).toBeNull();
});
