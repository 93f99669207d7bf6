import { assertWithinBalance } from './balanceRules';
import type { LedgerContext } from './context';
import type { SaveResult } from './undoSave';
import { recomputeBalances } from '../../database/customerBalances';
import { selectCustomer } from '../../database/customers';
import {
  insertTransaction,
  selectLastOccurrence,
  selectTransaction,
  updateTransaction,
} from '../../database/transactions';
import type { SqlConnection } from '../../device/sqlConnection';
import { getDayRange } from '../../domain/dates';
import type { SettlementDraft } from '../../domain/drafts';
import type { TransactionFields } from '../../domain/records';
import { descriptionSchema, validateInput } from '../../domain/validation';

/** Saves a new payment, write-off or refund, and returns the customer's new balance with it. */
export function saveSettlement(
  { database, getCurrentTime, generateId }: LedgerContext,
  draft: SettlementDraft,
): Promise<SaveResult & { balanceKobo: number }> {
  return database.write(async (connection) => {
    const now = getCurrentTime();
    const settlement: TransactionFields = {
      ...buildSettlementFields(draft),
      id: generateId(),
      quantity: null,
      occurredAt: await orderWithinDay(connection, draft.customerId, draft.occurredAt ?? now),
      voiceNoteId: null,
      source: draft.source ?? 'manual',
    };
    const { id, dueDate: previousDueDate } = await selectCustomer(connection, draft.customerId);
    await assertWithinBalance(connection, settlement);
    await insertTransaction(connection, settlement, now);
    await recomputeBalances(connection, [id], now);

    return {
      transactionIds: [settlement.id],
      customer: { id, isNew: false, previousDueDate },
      balanceKobo: (await selectCustomer(connection, id)).balance,
    };
  });
}

/** Rewrites a payment, write-off or refund. An omitted `occurredAt` keeps the stored one. */
export function editSettlement(
  { database, getCurrentTime }: LedgerContext,
  transactionId: string,
  draft: SettlementDraft,
): Promise<void> {
  return database.write(async (connection) => {
    const now = getCurrentTime();
    const previous = await selectTransaction(connection, transactionId);
    const requestedAt = draft.occurredAt ?? previous.occurredAt;
    const occurredAt =
      requestedAt === previous.occurredAt
        ? requestedAt
        : await orderWithinDay(connection, draft.customerId, requestedAt);
    const edited = { ...previous, ...buildSettlementFields(draft), occurredAt };

    await assertWithinBalance(connection, edited, previous);
    await updateTransaction(connection, edited, now);
    await recomputeBalances(connection, [previous.customerId, edited.customerId], now);
  });
}

function buildSettlementFields({ kind, ...draft }: SettlementDraft) {
  return {
    type: kind === 'refund' ? ('expense' as const) : kind,
    category: kind === 'refund' ? kind : null,
    amount: draft.amountKobo,
    description: validateInput(descriptionSchema, draft.description ?? ''),
    paymentMethod: kind === 'write_off' ? null : draft.paymentMethod,
    customerId: draft.customerId,
  };
}

/**
 * The merchant gives a settlement a day, not a time. It follows the customer's other rows of
 * that day, so that a running balance never shows a repayment before its debt.
 */
async function orderWithinDay(connection: SqlConnection, customerId: string, occurredAt: number) {
  const lastOccurredAt = await selectLastOccurrence(
    connection,
    customerId,
    getDayRange(occurredAt),
  );
  return Math.max(occurredAt, lastOccurredAt ?? occurredAt);
}
