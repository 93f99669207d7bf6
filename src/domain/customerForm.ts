import { z } from 'zod';

import { customerNameSchema, optionalPhoneSchema } from './validation';

export const customerFormSchema = z.object({
  name: customerNameSchema,
  phone: optionalPhoneSchema,
});

export type CustomerFormValues = z.input<typeof customerFormSchema>;
export type CustomerDetails = z.output<typeof customerFormSchema>;

/** A reminder can go without a number, because the messaging app then asks for the recipient. */
export const reminderFormSchema = z.object({ phone: optionalPhoneSchema });
