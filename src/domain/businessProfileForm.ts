import { z } from 'zod';

import { formatPhone } from './phone';
import type { BusinessProfile } from './records';
import {
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_PAYMENT_INSTRUCTIONS_LENGTH,
  optionalPhoneSchema,
} from './validation';

const convertBlankToNull = (text: string) => (text === '' ? null : text);

export const businessProfileFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, 'name_too_long').transform(convertBlankToNull),
  phone: optionalPhoneSchema,
  paymentInstructions: createTextSchema(
    MAX_PAYMENT_INSTRUCTIONS_LENGTH,
    'payment_instructions_too_long',
  ).transform(convertBlankToNull),
});

export function createBusinessProfileValues({ name, phone, paymentInstructions }: BusinessProfile) {
  return {
    name: name ?? '',
    phone: phone === null ? '' : formatPhone(phone),
    paymentInstructions: paymentInstructions ?? '',
  };
}
