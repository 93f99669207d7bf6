import type { z } from 'zod';

import { customerFormSchema } from './customerForm';
import { amountTextSchema } from './validation';

export const openingBalanceFormSchema = customerFormSchema.extend({ amount: amountTextSchema });

export type OpeningBalanceInput = z.input<typeof openingBalanceFormSchema>;
export type OpeningBalanceValues = z.output<typeof openingBalanceFormSchema>;
