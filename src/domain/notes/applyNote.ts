import type { EntryNote } from './suggestFromNote';
import { createPresetAmount } from '../calculator';
import type { EntryFormValues } from '../entryForm';

/** Returns the fields that a note fills. Where the note says nothing, `values` stands. */
export function applyNote(values: EntryFormValues, note: EntryNote) {
  const { amountKobo, unitPriceKobo, quantity, customer } = note;
  // A note cannot tell two namesakes apart, so the one already chosen stays.
  const keepsCustomer = customer === null || customer.name === values.customer.name;

  return {
    type: note.isTypeStated ? note.type : values.type,
    amount:
      unitPriceKobo !== null && quantity !== null
        ? createPresetAmount(unitPriceKobo, quantity)
        : createPresetAmount(amountKobo),
    unitPriceKobo,
    quantity: String(quantity ?? values.quantity),
    description: note.description ?? values.description,
    customer: keepsCustomer ? values.customer : customer,
    category: note.category ?? values.category,
    paymentMethod: note.paymentMethod ?? values.paymentMethod,
    source: 'note',
  } satisfies Partial<EntryFormValues>;
}
