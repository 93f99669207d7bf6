import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connection.js';
import { ApiError } from '../errors.js';
import { hashToken } from '../secrets.js';
import { rateLimits } from './tables.js';

/**
 * Requests (`points`) per `duration` seconds. They are generous because a mobile carrier puts
 * thousands of phones behind one address.
 */
const ADDRESS_LIMITS = {
  sms: { points: 600, duration: 600 },
  signIn: { points: 3000, duration: 600 },
  botLink: { points: 30, duration: 60 },
};

export function limitByAddress(
  database: Database,
  limitName: keyof typeof ADDRESS_LIMITS,
): RequestHandler {
  const { points, duration } = ADDRESS_LIMITS[limitName];
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points,
    duration,
  });

  return async (request, _response, next) => {
    try {
      // Hashing bounds the key's length: behind a proxy, `request.ip` comes from a header.
      await limiter.consume(hashToken(request.ip ?? ''));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        'rate_limited',
        `An address is limited to ${points} requests in ${duration} s`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
      );
    }
    next();
  };
}
