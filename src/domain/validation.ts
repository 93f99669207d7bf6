import { z } from 'zod';

import { isLedgerErrorCode, LedgerError, type LedgerErrorCode } from './errors';
import { MAX_AMOUNT_KOBO, MIN_AMOUNT_KOBO, parseNaira } from './money';
import { parsePhone } from './phone';
import { countCharacters, normalizeText } from './text';

// The rules of each input, shared by forms and services. An issue's message is a LedgerErrorCode.

export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 140;
export const MAX_PAYMENT_INSTRUCTIONS_LENGTH = 200;
export const MAX_QUANTITY = 1_000_000;

export function createTextSchema(maxLength: number, code: LedgerErrorCode) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) <= maxLength, code);
}

function createAmountSchema(minimumKobo: number) {
  return z
    .number()
    .min(minimumKobo, 'amount_too_small')
    .max(MAX_AMOUNT_KOBO, 'amount_too_large')
    .int('amount_too_many_decimals');
}

export const amountSchema = createAmountSchema(MIN_AMOUNT_KOBO);

/** Converts an amount typed in a text field to kobo. */
export const amountTextSchema = z
  .string()
  .trim()
  .min(1, 'amount_missing')
  .transform((text, context) => {
    const parsed = parseNaira(text);
    if (parsed.ok) return parsed.amountKobo;
    context.addIssue(parsed.code);
    return z.NEVER;
  })
  .pipe(amountSchema);

/** A balance below the entry minimum can be settled in full; otherwise it could never reach zero. */
export function createSettlementAmountSchema(limitKobo: number) {
  return limitKobo > 0 && limitKobo < MIN_AMOUNT_KOBO
    ? createAmountSchema(limitKobo)
    : amountSchema;
}

export const quantitySchema = z
  .number('quantity_invalid')
  .positive('quantity_invalid')
  .max(MAX_QUANTITY, 'quantity_invalid')
  .nullable();

export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH, 'description_too_long');

export const customerNameSchema = createTextSchema(MAX_NAME_LENGTH, 'name_too_long').min(
  1,
  'customer_missing',
);

/** Converts a number as typed to E.164, and blank text to null. */
export const optionalPhoneSchema = z
  .string()
  .overwrite(normalizeText)
  .refine((text) => text === '' || parsePhone(text) !== null, 'phone_invalid')
  .transform(parsePhone);

export const phoneFormSchema = z.object({
  phone: optionalPhoneSchema.pipe(z.string('phone_invalid')),
});

/** Returns the parsed value, or throws the first issue as a LedgerError. */
export function validateInput<Output, Input>(
  schema: z.ZodType<Output, Input>,
  value: NoInfer<Input>,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const code = result.error.issues[0]?.message;
  if (!isLedgerErrorCode(code)) throw result.error;
  throw new LedgerError(code, `value failed rule ${code}, received ${JSON.stringify(value)}`);
}
