import { z } from 'zod';

import { amountFormSchema, calculatedAmountSchema } from './amountInput';
import { createSettlementAmountSchema } from './validation';

/** The service refuses an amount above `limitKobo`, against the balance at the time of the save. */
export function createSettlementFormSchema(limitKobo: number) {
  return amountFormSchema.extend({
    amount: calculatedAmountSchema.pipe(createSettlementAmountSchema(limitKobo)),
    /** Null means the time of the save. */
    occurredAt: z.number().nullable(),
  });
}
