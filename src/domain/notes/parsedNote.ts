import type { ExpenseCategory, PaymentMethod } from '../records';
import type { EntryType } from '../transactionKinds';

export type NoteType = EntryType | 'payment';

/** What a note says. A field is null where it says nothing. */
export interface ParsedNote {
  type: NoteType;
  /** False when `type` is only the default, a sale. */
  isTypeStated: boolean;
  /** A positive integer, which may be outside the entry limits. */
  amountKobo: number | null;
  /** Set when `amountKobo` is this price times `quantity`. */
  unitPriceKobo: number | null;
  quantity: number | null;
  /** Only for a credit sale or a payment. An existing customer's name has its stored spelling. */
  customerName: string | null;
  description: string | null;
  category: ExpenseCategory | null;
  paymentMethod: PaymentMethod | null;
}
