import type { ExpenseCategory, PaymentMethod, TransactionSource } from './records';
import type { SettlementKind } from './transactionKinds';
import type { VoiceNoteChoice } from './voiceNotes';

// A draft is what a form hands to a service. An omitted `occurredAt` means the time of the save.

export type CustomerChoice =
  /** A typed name: the one customer who has it, or else a new one. */
  | { kind: 'typed'; name: string }
  | { kind: 'existing'; name: string; id: string }
  /** A new customer, even when another has the same name. */
  | { kind: 'new'; name: string };

interface DraftBase {
  amountKobo: number;
  occurredAt?: number | null;
  description?: string;
  source?: TransactionSource;
}

interface EntryDraftBase extends DraftBase {
  quantity?: number | null;
  /** An edit that omits it keeps the stored note. */
  voiceNote?: VoiceNoteChoice | null;
}

interface SaleDraft extends EntryDraftBase {
  type: 'sale';
  paymentMethod: PaymentMethod;
}

interface ExpenseDraft extends EntryDraftBase {
  type: 'expense';
  paymentMethod: PaymentMethod;
  category: ExpenseCategory;
}

export interface Deposit {
  amountKobo: number;
  paymentMethod: PaymentMethod;
}

interface CreditSaleDraft extends EntryDraftBase {
  type: 'credit_sale';
  customer: CustomerChoice;
  /** Money paid at the time of the sale, saved as a payment. */
  deposit?: Deposit | null;
  /** Replaces the customer's due date. */
  dueDate?: string | null;
}

export type EntryDraft = SaleDraft | ExpenseDraft | CreditSaleDraft;

export interface SettlementDraft extends DraftBase {
  kind: SettlementKind;
  customerId: string;
  /** Ignored for a write-off, which moves no money. */
  paymentMethod: PaymentMethod;
}
