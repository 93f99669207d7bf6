import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION = '23505';

/** Connection exception, insufficient resources, operator intervention, read-only standby. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006)/;
const NETWORK_ERROR_CODES = new Set<unknown>([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
/** pg and pg-pool report these conditions as plain errors without a code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client .* is not queryable|Query read timeout|timeout (expired|exceeded))/;

/** Drizzle's wrapper carries the query's parameters, so only its cause is safe to report. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getPostgresError(error: unknown): DatabaseError | null {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause : null;
}

export function isUniqueViolation(error: unknown): boolean {
  return getPostgresError(error)?.code === UNIQUE_VIOLATION;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? NETWORK_ERROR_CODES.has(cause.code)
    : DRIVER_MESSAGE_PATTERN.test(cause.message);
}
