import type { Transaction } from './records';

/** `3 × Bread`, or null without a description. */
export function describeItem({ description, quantity }: Transaction): string | null {
  if (description === '') return null;
  return quantity === null || quantity === 1 ? description : `${quantity} × ${description}`;
}
