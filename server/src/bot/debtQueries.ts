import { and, desc, eq, inArray, lte } from 'drizzle-orm';
import { selectIsoInstant } from '../database/columns.js';
import type { Executor } from '../database/connection.js';
import type { BotDebt } from './schemas.js';
import { botDebts } from './tables.js';

const debtColumns = {
  externalId: botDebts.externalId,
  customerName: botDebts.customerName,
  phone: botDebts.phone,
  amount: botDebts.amount,
  note: botDebts.note,
  createdAt: selectIsoInstant(botDebts.createdAt),
};

export async function insertDebt(executor: Executor, debt: typeof botDebts.$inferInsert) {
  await executor.insert(botDebts).values(debt);
}

export function countDebts(executor: Executor, senderId: string): Promise<number> {
  return executor.$count(botDebts, eq(botDebts.senderId, senderId));
}

export function listDebts(executor: Executor, senderId: string): Promise<BotDebt[]> {
  return executor
    .select(debtColumns)
    .from(botDebts)
    .where(eq(botDebts.senderId, senderId))
    .orderBy(botDebts.createdAt, botDebts.sequenceNumber);
}

/** Deliveries are unordered, so debts that were sent after `notAfter` are left alone. */
export async function deleteLastDebt(
  executor: Executor,
  senderId: string,
  notAfter: Date,
): Promise<BotDebt | null> {
  const [debt] = await executor
    .select(debtColumns)
    .from(botDebts)
    .where(and(eq(botDebts.senderId, senderId), lte(botDebts.createdAt, notAfter)))
    .orderBy(desc(botDebts.createdAt), desc(botDebts.sequenceNumber))
    .limit(1);
  if (!debt) return null;
  await deleteDebts(executor, senderId, [debt.externalId]);
  return debt;
}

export async function deleteDebts(executor: Executor, senderId: string, externalIds: string[]) {
  await executor
    .delete(botDebts)
    .where(and(eq(botDebts.senderId, senderId), inArray(botDebts.externalId, externalIds)));
}
