import { lte } from 'drizzle-orm';
import type { Executor } from '../database/connection.js';
import { botMessages } from './tables.js';

/** Returns false when the id is already recorded. */
export async function recordMessageId(
  executor: Executor,
  id: string,
  expiresAt: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(botMessages)
    .values({ id, expiresAt })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function deleteExpiredMessageIds(executor: Executor, now: Date) {
  await executor.delete(botMessages).where(lte(botMessages.expiresAt, now));
}
