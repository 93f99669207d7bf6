import { createPresetAmount, evaluateExpression } from './calculator';
import type { EntryFormValues } from './entryForm';
import type { FrequentItem } from './listing';
import { parseQuantity, roundQuantity } from './quantity';
import { foldText } from './text';
import { quantitySchema } from './validation';

export function isItemSelected(description: string, item: FrequentItem): boolean {
  return foldText(description) === foldText(item.description);
}

/**
 * Returns the changes for a tap on an item's chip. The first tap names the item and, unless the
 * merchant has typed an amount, takes its last price. Each further tap adds one more.
 */
export function applyItem(values: EntryFormValues, item: FrequentItem): Partial<EntryFormValues> {
  const amountKobo = evaluateExpression(values.amount.expression);
  const quantity = readValidQuantity(values.quantity) ?? 1;

  if (isItemSelected(values.description, item) && amountKobo > 0) {
    return priceQuantity(Math.round(amountKobo / quantity), roundQuantity(quantity + 1));
  }
  const details = { description: item.description, category: item.category ?? values.category };
  const isAmountTyped = amountKobo > 0 && !values.amount.isPreset;
  if (isAmountTyped) return details;

  const replacesItem = values.unitPriceKobo !== null;
  return { ...details, ...priceQuantity(item.unitPriceKobo, replacesItem ? 1 : quantity) };
}

/** Returns the changes for a typed quantity. An amount that came from a chip follows it. */
export function applyQuantity(values: EntryFormValues, text: string): Partial<EntryFormValues> {
  if (values.unitPriceKobo === null || !values.amount.isPreset) return { quantity: text };
  return { ...priceQuantity(values.unitPriceKobo, readValidQuantity(text) ?? 1), quantity: text };
}

function readValidQuantity(text: string): number | null {
  return quantitySchema.safeParse(parseQuantity(text)).data ?? null;
}

function priceQuantity(unitPriceKobo: number, quantity: number) {
  return {
    unitPriceKobo,
    quantity: String(quantity),
    amount: createPresetAmount(unitPriceKobo, quantity),
  };
}
