import type { Executor } from '../database/connection.js';
import { ApiError } from '../errors.js';
import { incrementCounter } from '../rateLimit/queries.js';
import { MILLISECONDS_PER_HOUR } from '../time.js';

/**
 * Counts one SMS against the current clock hour, across all instances. The per-number and
 * per-address limits alone leave the total cost unbounded.
 */
export async function consumeSmsQuota(transaction: Executor, hourlyLimit: number, now: Date) {
  const hourIndex = Math.floor(now.getTime() / MILLISECONDS_PER_HOUR);
  const hourEndsAt = new Date((hourIndex + 1) * MILLISECONDS_PER_HOUR);
  const smsCount = await incrementCounter(transaction, `smsQuota:${hourIndex}`, hourEndsAt);
  if (smsCount > hourlyLimit) {
    throw new ApiError('sms_unavailable', `SMS_HOURLY_LIMIT (${hourlyLimit}) is reached`);
  }
}
