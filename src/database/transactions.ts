import sql, { empty } from 'sql-template-tag';

import { markChanged } from './changeTracking';
import { selectSingleRow } from './selectSingleRow';
import { buildFilterCondition } from './transactionFilter';
import type { SqlConnection } from '../device/sqlConnection';
import type { DateRange } from '../domain/dates';
import type { Transaction, TransactionFields } from '../domain/records';
import { foldText } from '../domain/text';

/** The properties of a `Transaction`, for a query on the `transactions` table. */
export const TRANSACTION_COLUMNS = sql`
  id, type, amount, description, quantity, category, paymentMethod, customerId, occurredAt,
  voiceNoteId, source, createdAt, updatedAt, deletedAt, balanceChange,
  (SELECT name FROM customers WHERE customers.id = customerId) AS customerName`;

/** Returns the transaction, deleted or not. */
export function selectTransaction(connection: SqlConnection, id: string): Promise<Transaction> {
  return selectSingleRow(
    connection,
    sql`SELECT ${TRANSACTION_COLUMNS} FROM transactions WHERE id = ${id}`,
  );
}

/** Returns the earliest `occurredAt` of the ledger or of one customer, or null without rows. */
export async function selectFirstOccurrence(connection: SqlConnection, customerId?: string) {
  const { occurredAt } = await selectSingleRow<{ occurredAt: number | null }>(
    connection,
    sql`
      SELECT min(occurredAt) AS occurredAt FROM transactions
      WHERE deletedAt IS NULL ${customerId ? sql`AND customerId = ${customerId}` : empty}`,
  );
  return occurredAt;
}

/** Returns the latest `occurredAt` of a customer's rows in `range`, or null without any. */
export async function selectLastOccurrence(
  connection: SqlConnection,
  customerId: string,
  range: DateRange,
): Promise<number | null> {
  const row = await selectSingleRow<{ occurredAt: number | null }>(
    connection,
    sql`
      SELECT max(occurredAt) AS occurredAt FROM transactions
      WHERE customerId = ${customerId} AND ${buildFilterCondition({ range })}`,
  );
  return row.occurredAt;
}

/** Returns the kobo paid together with a credit sale. A deposit has the timestamps of its sale. */
export async function selectDepositAmount(
  connection: SqlConnection,
  { customerId, occurredAt, createdAt }: Transaction,
): Promise<number> {
  const [deposit] = await connection.selectRows<{ amount: number }>(sql`
    SELECT amount FROM transactions
    WHERE customerId = ${customerId} AND deletedAt IS NULL AND type = 'payment'
      AND occurredAt = ${occurredAt} AND createdAt = ${createdAt}`);
  return deposit?.amount ?? 0;
}

export async function insertTransaction(
  connection: SqlConnection,
  fields: TransactionFields,
  now: number,
): Promise<void> {
  await connection.runStatement(sql`
    INSERT INTO transactions (
      id, type, amount, description, searchKey, quantity, category, paymentMethod, customerId,
      occurredAt, voiceNoteId, source, createdAt, updatedAt
    ) VALUES (
      ${fields.id}, ${fields.type}, ${fields.amount}, ${fields.description},
      ${foldText(fields.description)}, ${fields.quantity}, ${fields.category},
      ${fields.paymentMethod}, ${fields.customerId}, ${fields.occurredAt}, ${fields.voiceNoteId},
      ${fields.source}, ${now}, ${now}
    )`);
}

export async function updateTransaction(
  connection: SqlConnection,
  fields: TransactionFields,
  now: number,
): Promise<void> {
  await connection.runStatement(sql`
    UPDATE transactions SET
      type = ${fields.type}, amount = ${fields.amount}, description = ${fields.description},
      searchKey = ${foldText(fields.description)}, quantity = ${fields.quantity},
      category = ${fields.category}, paymentMethod = ${fields.paymentMethod},
      customerId = ${fields.customerId}, occurredAt = ${fields.occurredAt},
      voiceNoteId = ${fields.voiceNoteId}, source = ${fields.source}, ${markChanged(now)}
    WHERE id = ${fields.id}`);
}

export async function setTransactionDeleted(
  connection: SqlConnection,
  id: string,
  isDeleted: boolean,
  now: number,
): Promise<void> {
  await connection.runStatement(sql`
    UPDATE transactions SET deletedAt = ${isDeleted ? now : null}, ${markChanged(now)}
    WHERE id = ${id}`);
}

/** Moves deleted rows too, so that one which is brought back joins the target's ledger. */
export async function moveTransactions(
  connection: SqlConnection,
  sourceCustomerId: string,
  targetCustomerId: string,
  now: number,
): Promise<void> {
  await connection.runStatement(sql`
    UPDATE transactions SET customerId = ${targetCustomerId}, ${markChanged(now)}
    WHERE customerId = ${sourceCustomerId}`);
}
