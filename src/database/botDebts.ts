import sql from 'sql-template-tag';

import type { SqlConnection } from '../device/sqlConnection';
import { deriveTransactionId, type BotDebt } from '../domain/bot/debts';

/** Returns the debts that wait for the merchant, oldest first. */
export function selectPendingBotDebts(connection: SqlConnection): Promise<BotDebt[]> {
  return connection.selectRows(sql`
    SELECT externalId, customerName, phone, amount, note, createdAt FROM botDebts
    WHERE status = 'pending' ORDER BY createdAt, rowid`);
}

/** Returns the imported and skipped debts that were in the server's latest list. */
export async function selectHandledBotDebtIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.selectRows<{ externalId: string }>(
    sql`SELECT externalId FROM botDebts WHERE status <> 'pending'`,
  );
  return rows.map((row) => row.externalId);
}

/**
 * Stores the server's list. A known debt keeps its status, and one whose credit sale is already
 * in the ledger, deleted or not, counts as imported.
 */
export async function replaceBotDebts(connection: SqlConnection, debts: BotDebt[]): Promise<void> {
  const externalIds = JSON.stringify(debts.map((debt) => debt.externalId));
  await connection.runStatement(
    sql`DELETE FROM botDebts WHERE externalId NOT IN (SELECT value FROM json_each(${externalIds}))`,
  );
  for (const debt of debts) {
    const isImported = sql`EXISTS (SELECT 1 FROM transactions WHERE id = ${deriveTransactionId(debt)})`;
    await connection.runStatement(sql`
      INSERT INTO botDebts (externalId, customerName, phone, amount, note, createdAt, status)
      VALUES (
        ${debt.externalId}, ${debt.customerName}, ${debt.phone}, ${debt.amount}, ${debt.note},
        ${debt.createdAt}, iif(${isImported}, 'imported', 'pending')
      )
      ON CONFLICT (externalId) DO UPDATE SET status = excluded.status WHERE status = 'pending'`);
  }
}

export async function setBotDebtStatus(
  connection: SqlConnection,
  externalId: string,
  status: 'imported' | 'skipped',
): Promise<void> {
  await connection.runStatement(
    sql`UPDATE botDebts SET status = ${status} WHERE externalId = ${externalId}`,
  );
}

export async function deletePendingBotDebts(connection: SqlConnection): Promise<void> {
  await connection.runStatement(sql`DELETE FROM botDebts WHERE status = 'pending'`);
}
