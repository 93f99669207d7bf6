import { convertDecimalToKobo, formatPlainNaira, groupDigits, KOBO_PER_NAIRA } from './money';

type Operator = '+' | '−' | '×';
type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '000' | '.';
export type CalculatorKey = DigitKey | Operator | 'backspace' | 'clear';

export interface AmountInput {
  /** Operands and operators without spaces: `3×800+250`. */
  expression: string;
  /** True while the expression was filled in by the app. The next digit then replaces it. */
  isPreset: boolean;
}

export const EMPTY_AMOUNT_INPUT: AmountInput = { expression: '', isPreset: false };

const OPERATOR = /[+−×]/;
const TRAILING_OPERATOR = /[+−×]$/;
const TRAILING_OPERAND = /[\d.]*$/;
/** Longer than any valid amount, so that too many digits get the limit's message. */
const OPERAND_PREFIX = /^\d{0,12}(?:\.\d{0,2})?/;
const MAX_RESULT_KOBO = BigInt(Number.MAX_SAFE_INTEGER);

export function createPresetAmount(unitPriceKobo: number, quantity = 1): AmountInput {
  // An operand has two decimals and a quantity may have three, so only a whole one is shown.
  const expression =
    Number.isInteger(quantity) && quantity > 1
      ? `${quantity}×${formatPlainNaira(unitPriceKobo)}`
      : formatPlainNaira(Math.round(unitPriceKobo * quantity));
  return { expression, isPreset: true };
}

export function applyCalculatorKey(input: AmountInput, key: CalculatorKey): AmountInput {
  return { expression: getNextExpression(input, key), isPreset: false };
}

function getNextExpression({ expression, isPreset }: AmountInput, key: CalculatorKey): string {
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return expression.slice(0, -1);
    case '+':
    case '−':
    case '×':
      return expression === '' ? '' : expression.replace(TRAILING_OPERATOR, '') + key;
    default:
      return (isPreset ? '' : expression).replace(TRAILING_OPERAND, (operand) =>
        extendOperand(operand, key),
      );
  }
}

function extendOperand(operand: string, key: DigitKey): string {
  const withOneLeadingDigit = `0${operand}${key}`.replace(/^0+(?=\d)/, '');
  return OPERAND_PREFIX.exec(withOneLeadingDigit)?.[0] ?? operand;
}

export function hasOperator(expression: string): boolean {
  return OPERATOR.test(expression);
}

/**
 * Returns the value in kobo. Multiplication binds first and a trailing operator is ignored.
 * A result outside the safe integer range saturates, which is far past the entry limits.
 */
export function evaluateExpression(expression: string): number {
  const terms = expression.replace(TRAILING_OPERATOR, '').match(/−?[^+−]+/g) ?? [];
  let totalKobo = 0n;
  for (const term of terms) {
    const productKobo = multiplyOperands(term.replace('−', '').split('×'));
    totalKobo += term.startsWith('−') ? -productKobo : productKobo;
  }
  if (totalKobo > MAX_RESULT_KOBO) return Number.MAX_SAFE_INTEGER;
  if (totalKobo < -MAX_RESULT_KOBO) return Number.MIN_SAFE_INTEGER;
  return Number(totalKobo);
}

/** Multiplies exactly, then rounds half up to a whole kobo. */
function multiplyOperands(operands: string[]): bigint {
  let product = 1n;
  let divisor = 1n;
  for (const [index, operand] of operands.entries()) {
    product *= BigInt(convertDecimalToKobo(operand));
    if (index > 0) divisor *= BigInt(KOBO_PER_NAIRA);
  }
  return (product + divisor / 2n) / divisor;
}

/** Spaces the operators and groups the digits: `3 × 1,800 + 250`. */
export function formatExpression(expression: string): string {
  return groupDigits(expression).replace(/[+−×]/g, ' $& ').trim();
}
