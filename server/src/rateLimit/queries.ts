import { lte, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/connection.js';
import { rateLimits } from './tables.js';

/** Returns the new count. */
export async function incrementCounter(
  executor: Executor,
  key: string,
  expiresAt: Date,
): Promise<number> {
  const rows = await executor
    .insert(rateLimits)
    .values({ key, points: 1, expire: expiresAt.getTime() })
    .onConflictDoUpdate({ target: rateLimits.key, set: { points: sql`${rateLimits.points} + 1` } })
    .returning({ points: rateLimits.points });
  return getOnlyRow(rows).points;
}

export async function deleteExpiredRateLimits(executor: Executor, now: Date) {
  await executor.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
