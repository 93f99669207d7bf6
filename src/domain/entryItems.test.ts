import { evaluateExpression } from './calculator';
import { createBlankEntryValues } from './entryForm';
import { applyItem, applyQuantity } from './entryItems';

const BLANK = createBlankEntryValues('sale');
const BREAD = { description: 'Bread', category: null, unitPriceKobo: 800_00 };
const MILK = { description: 'Milk', category: null, unitPriceKobo: 1_500_00 };
const TYPED_900 = { ...BLANK, amount: { expression: '900', isPreset: false } };

const tapItems = (initialValues, items) =>
  items.reduce((values, item) => ({ ...values, ...applyItem(values, item) }), initialValues);
const getAmountKobo = (values) => evaluateExpression(values.amount.expression);

describe('applyItem', () => {
  it('keeps an amount that the merchant typed', () => {
    expect(getAmountKobo(tapItems(TYPED_900, [BREAD]))).toBe(900_00);
  });

  it('multiplies a typed price on the second tap', () => {
    expect(getAmountKobo(tapItems(TYPED_900, [BREAD, BREAD]))).toBe(1_800_00);
  });

  it('starts again from one when another item is tapped', () => {
    const values = tapItems(BLANK, [BREAD, BREAD, MILK]);

    expect([values.description, getAmountKobo(values)]).toEqual(['Milk', 1_500_00]);
  });

  it('prices a quantity that was typed first', () => {
    expect(getAmountKobo(tapItems({ ...BLANK, quantity: '5' }, [BREAD]))).toBe(4_000_00);
  });
});

describe('applyQuantity', () => {
  it('reprices an amount that came from a chip', () => {
    expect(getAmountKobo(applyQuantity(tapItems(BLANK, [BREAD]), '2.5'))).toBe(2_000_00);
  });

  it('does not change a typed amount', () => {
    expect(applyQuantity(TYPED_900, '3')).toEqual({ quantity: '3' });
  });
});
