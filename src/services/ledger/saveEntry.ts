import type { LedgerContext } from './context';
import { buildEntryFields } from './entryFields';
import { resolveCustomer } from './resolveCustomer';
import type { SaveResult } from './undoSave';
import { recomputeBalances } from '../../database/customerBalances';
import { selectCustomer, setCustomerDueDate } from '../../database/customers';
import { insertTransaction } from '../../database/transactions';
import type { Deposit, EntryDraft } from '../../domain/drafts';
import { LedgerError } from '../../domain/errors';
import type { TransactionFields } from '../../domain/records';
import { amountSchema, validateInput } from '../../domain/validation';
import { replaceVoiceNote } from '../voice/saveVoiceNote';

/** Saves a new sale, expense or credit sale, with its customer and deposit, in one transaction. */
export function saveEntry(context: LedgerContext, draft: EntryDraft): Promise<SaveResult> {
  return context.database.write(async (connection) => {
    const now = context.getCurrentTime();
    const entry: TransactionFields = {
      ...buildEntryFields(draft),
      id: context.generateId(),
      customerId: null,
      occurredAt: draft.occurredAt ?? now,
      voiceNoteId: await replaceVoiceNote(connection, null, draft.voiceNote, now),
      source: draft.source ?? 'manual',
    };
    if (draft.type !== 'credit_sale') {
      await insertTransaction(connection, entry, now);
      return { transactionIds: [entry.id], customer: null };
    }

    const customer = await resolveCustomer(context, connection, draft.customer);
    const { dueDate: previousDueDate } = await selectCustomer(connection, customer.id);
    const creditSale = { ...entry, customerId: customer.id };
    const rows = draft.deposit
      ? [creditSale, buildDeposit(creditSale, draft.deposit, context.generateId())]
      : [creditSale];

    for (const row of rows) await insertTransaction(connection, row, now);
    await recomputeBalances(connection, [customer.id], now);
    if (draft.dueDate) await setCustomerDueDate(connection, customer.id, draft.dueDate, now);

    return {
      transactionIds: rows.map((row) => row.id),
      customer: { ...customer, previousDueDate },
    };
  });
}

function buildDeposit(
  creditSale: TransactionFields,
  deposit: Deposit,
  id: string,
): TransactionFields {
  if (deposit.amountKobo > creditSale.amount) {
    throw new LedgerError(
      'deposit_exceeds_amount',
      `deposit.amountKobo must be at most ${creditSale.amount}, received ${deposit.amountKobo}`,
    );
  }
  return {
    ...creditSale,
    id,
    type: 'payment',
    amount: validateInput(amountSchema, deposit.amountKobo),
    paymentMethod: deposit.paymentMethod,
    description: '',
    quantity: null,
    voiceNoteId: null,
  };
}
