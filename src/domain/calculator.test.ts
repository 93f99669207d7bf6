import {
  applyCalculatorKey,
  createPresetAmount,
  EMPTY_AMOUNT_INPUT,
  evaluateExpression,
  formatExpression,
} from './calculator';

describe('applyCalculatorKey', () => {
  it.each([
    ['5 000', '5000'],
    ['0 0 7', '7'],
    ['000', '0'],
    ['. 5', '0.5'],
    ['1 . . 5', '1.5'],
    ['1 . 2 3 4', '1.23'],
    ['1 . 000', '1.00'],
    ['+ 5', '5'],
    ['5 + × 2', '5×2'],
    ['5 + 0 3', '5+3'],
    ['5 0 backspace', '5'],
    ['5 + 2 clear', ''],
  ])('turns the keys %s into %j', (keys, expected) => {
    expect(keys.split(' ').reduce(applyCalculatorKey, EMPTY_AMOUNT_INPUT).expression).toBe(
      expected,
    );
  });

  it('replaces a preset amount with the first digit', () => {
    expect(applyCalculatorKey(createPresetAmount(2_000_00), '5').expression).toBe('5');
  });

  it('continues a preset amount with an operator', () => {
    expect(applyCalculatorKey(createPresetAmount(2_000_00), '−').expression).toBe('2000−');
  });
});

describe('evaluateExpression', () => {
  it.each([
    ['', 0],
    ['19.99', 1999],
    ['0.1+0.2', 30],
    ['250+3×800', 265000],
    ['1000−2×300', 40000],
    ['100−250', -15000],
    ['500×', 50000],
    ['1.5×333.33', 50000],
  ])('evaluates %j to %i kobo', (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });

  it('saturates instead of losing precision', () => {
    expect(evaluateExpression('999999999999×999999999999')).toBe(Number.MAX_SAFE_INTEGER);
  });
});

describe('formatExpression', () => {
  it('groups digits and spaces operators', () => {
    expect(formatExpression('3×1800.50+25000')).toBe('3 × 1,800.50 + 25,000');
  });
});
