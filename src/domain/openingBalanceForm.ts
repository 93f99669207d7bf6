import type { z } from 'zod';

import { customerFormSchema } from './customerForm';
import { amountTextSchema } from './validation';

export const openingBalanceFormSchema = customerFormSchema.extend({ amount: amountTextSchema });

export type OpeningBalanceFormValues = z.input<typeof openingBalanceFormSchema>;
export type OpeningBalanceDetails = z.output<typeof openingBalanceFormSchema>;
