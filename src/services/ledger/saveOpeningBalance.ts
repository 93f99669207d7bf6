import type { LedgerContext } from './context';
import { buildEntryFields } from './entryFields';
import { resolveCustomer } from './resolveCustomer';
import type { SaveResult } from './undoSave';
import { recomputeBalances } from '../../database/customerBalances';
import { selectCustomer, upsertCustomer } from '../../database/customers';
import { insertTransaction } from '../../database/transactions';
import type { CustomerChoice } from '../../domain/drafts';
import type { TransactionFields } from '../../domain/records';
import { optionalPhoneSchema, validateInput } from '../../domain/validation';

interface OpeningBalanceDraft {
  customer: CustomerChoice;
  amountKobo: number;
  /** Stored only on a customer who has no phone number. */
  phone: string | null;
}

/** Saves a debt from the paper book, with its customer and phone number, in one transaction. */
export function saveOpeningBalance(
  context: LedgerContext,
  draft: OpeningBalanceDraft,
): Promise<SaveResult> {
  return context.database.write(async (connection) => {
    const now = context.getCurrentTime();
    const phone = validateInput(optionalPhoneSchema, draft.phone ?? '');
    const { id, isNew } = await resolveCustomer(context, connection, draft.customer);
    const customer = await selectCustomer(connection, id);
    const isPhoneNew = phone !== null && customer.phone === null;
    if (isPhoneNew) await upsertCustomer(connection, { ...customer, phone }, now);

    const openingBalance: TransactionFields = {
      ...buildEntryFields({ ...draft, type: 'credit_sale' }),
      id: context.generateId(),
      customerId: id,
      occurredAt: now,
      voiceNoteId: null,
      source: 'opening_balance',
    };
    await insertTransaction(connection, openingBalance, now);
    await recomputeBalances(connection, [id], now);

    return {
      transactionIds: [openingBalance.id],
      customer: { id, isNew, isPhoneNew, previousDueDate: customer.dueDate },
    };
  });
}
