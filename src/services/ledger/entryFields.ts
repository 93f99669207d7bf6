import type { EntryDraft } from '../../domain/drafts';
import {
  amountSchema,
  descriptionSchema,
  quantitySchema,
  validateInput,
} from '../../domain/validation';

/** Validates a draft and returns the columns that a new and an edited entry set alike. */
export function buildEntryFields(draft: EntryDraft) {
  return {
    type: draft.type,
    amount: validateInput(amountSchema, draft.amountKobo),
    description: validateInput(descriptionSchema, draft.description ?? ''),
    quantity: validateInput(quantitySchema, draft.quantity ?? null),
    category: draft.type === 'expense' ? draft.category : null,
    paymentMethod: draft.type === 'credit_sale' ? null : draft.paymentMethod,
  };
}
