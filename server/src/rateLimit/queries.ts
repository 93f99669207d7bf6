import { lte } from 'drizzle-orm';
import type { Executor } from '../database/connection.js';
import { rateLimits } from './tables.js';

export async function deleteExpiredRateLimits(executor: Executor, now: Date) {
  await executor.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
