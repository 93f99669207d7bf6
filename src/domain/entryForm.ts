import { z } from 'zod';

import { amountFormSchema } from './amountInput';
import { createPresetAmount, EMPTY_AMOUNT_INPUT } from './calculator';
import type { CustomerChoice, Deposit, EntryDraft } from './drafts';
import { parseQuantity } from './quantity';
import { EXPENSE_CATEGORIES, TRANSACTION_SOURCES, type Transaction } from './records';
import { ENTRY_TYPES, type EntryType } from './transactionKinds';
import { customerNameSchema, descriptionSchema, quantitySchema } from './validation';
import type { VoiceNoteChoice } from './voiceNotes';

const entryFieldsSchema = amountFormSchema.extend({
  type: z.enum(ENTRY_TYPES),
  description: descriptionSchema,
  quantity: z.string().transform(parseQuantity).pipe(quantitySchema),
  /** The price behind a preset amount, so that the amount follows the quantity. */
  unitPriceKobo: z.number().nullable(),
  category: z.enum(EXPENSE_CATEGORIES),
  customer: z.custom<CustomerChoice>(),
  deposit: z.custom<Deposit | null>(),
  dueDate: z.string().nullable(),
  /** Null means the time of the save. */
  occurredAt: z.number().nullable(),
  source: z.enum(TRANSACTION_SOURCES),
  voiceNote: z.custom<VoiceNoteChoice | null>(),
  /** The quick note as typed. It is not saved, but it is input that leaving would lose. */
  noteText: z.string(),
});

export type EntryFormValues = z.input<typeof entryFieldsSchema>;

/** Only a credit sale needs a customer. The other types keep a typed name but ignore it. */
const customerRuleSchema = entryFieldsSchema
  .pick({ type: true, customer: true })
  .superRefine(({ type, customer }, context) => {
    const message = customerNameSchema.safeParse(customer.name).error?.issues[0]?.message;
    if (type === 'credit_sale' && message !== undefined) {
      context.addIssue({ code: 'custom', path: ['customer'], message });
    }
  });

// An intersection reports the customer's error together with those of the other fields.
export const entryFormSchema = entryFieldsSchema
  .and(customerRuleSchema)
  .transform(buildDraft)
  .refine(
    (draft) => draft.type !== 'credit_sale' || (draft.deposit?.amountKobo ?? 0) <= draft.amountKobo,
    { path: ['amount'], error: 'deposit_exceeds_amount' },
  );

function buildDraft(fields: z.output<typeof entryFieldsSchema>): EntryDraft {
  const { type, amount, description, quantity, occurredAt, source, voiceNote } = fields;
  const { paymentMethod, category, customer, deposit, dueDate } = fields;
  const common = { amountKobo: amount, description, quantity, occurredAt, source, voiceNote };
  switch (type) {
    case 'sale':
      return { ...common, type, paymentMethod };
    case 'expense':
      return { ...common, type, paymentMethod, category };
    case 'credit_sale':
      return { ...common, type, customer, deposit, dueDate };
  }
}

export function createBlankEntryValues(type: EntryType): EntryFormValues {
  return {
    type,
    amount: EMPTY_AMOUNT_INPUT,
    paymentMethod: 'cash',
    description: '',
    quantity: '',
    unitPriceKobo: null,
    category: 'other',
    customer: { kind: 'typed', name: '' },
    deposit: null,
    dueDate: null,
    occurredAt: null,
    source: 'manual',
    voiceNote: null,
    noteText: '',
  };
}

export function createStoredEntryValues(
  type: EntryType,
  transaction: Transaction,
): EntryFormValues {
  const { customerId, customerName, voiceNoteId } = transaction;
  const blank = createBlankEntryValues(type);
  return {
    ...blank,
    amount: createPresetAmount(transaction.amount),
    paymentMethod: transaction.paymentMethod ?? blank.paymentMethod,
    description: transaction.description,
    quantity: String(transaction.quantity ?? ''),
    category: transaction.category ?? blank.category,
    customer:
      customerId === null || customerName === null
        ? blank.customer
        : { kind: 'existing', id: customerId, name: customerName },
    occurredAt: transaction.occurredAt,
    voiceNote: voiceNoteId === null ? null : { kind: 'stored', id: voiceNoteId },
  };
}
