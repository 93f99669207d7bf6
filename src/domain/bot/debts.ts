import { v5 as generateUuidV5 } from 'uuid';
import { z } from 'zod';

import { parsePhone } from '../phone';
import { amountSchema, customerNameSchema, descriptionSchema } from '../validation';

/** Every imported id derives from it. With another value, a debt could be imported twice. */
const UUID_NAMESPACE = '6f1d7c52-3b0e-4a8f-9c47-e25a81d0b6f3';

export const botDebtSchema = z.object({
  externalId: z.string().min(1),
  customerName: customerNameSchema,
  /** E.164. A number that the app cannot read is dropped, and the debt is kept. */
  phone: z
    .string()
    .nullish()
    .transform((text) => parsePhone(text ?? '')),
  amount: amountSchema,
  note: descriptionSchema,
  createdAt: z.iso.datetime().transform((text) => Date.parse(text)),
});

export type BotDebt = z.infer<typeof botDebtSchema>;

/** The id of the debt's credit sale, which is the same on every phone. */
export function deriveTransactionId({ externalId }: BotDebt): string {
  return generateUuidV5(externalId, UUID_NAMESPACE);
}

/** The id of a customer that the debt creates, which is the same on every phone. */
export function deriveCustomerId({ externalId }: BotDebt): string {
  return generateUuidV5(`customer:${externalId}`, UUID_NAMESPACE);
}
