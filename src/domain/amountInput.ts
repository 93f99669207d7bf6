import { z } from 'zod';

import { evaluateExpression, type AmountInput } from './calculator';
import { PAYMENT_METHODS } from './records';
import { amountSchema } from './validation';

/** Converts what the keypad holds to kobo. */
export const calculatedAmountSchema = z
  .custom<AmountInput>()
  .refine(({ expression }) => expression !== '', 'amount_missing')
  .transform(({ expression }) => evaluateExpression(expression));

export const amountInputSchema = calculatedAmountSchema.pipe(amountSchema);

/** The fields that every form with the amount keypad has. */
export const amountFormSchema = z.object({
  amount: amountInputSchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
});

export type AmountFormValues = z.input<typeof amountFormSchema>;
