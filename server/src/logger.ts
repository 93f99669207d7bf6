import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { unwrapQueryError } from './database/errors.js';

interface SerializedError {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string;
  cause?: SerializedError;
}

/**
 * Copies a fixed set of fields. pino's own serializer copies every property, and those of a
 * database or body-parser error hold query parameters and request bodies.
 */
export function serializeError(thrownValue: unknown): SerializedError {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) return { type: typeof error };
  // PostgreSQL quotes the offending value in the message of a data exception (class 22).
  if (error instanceof DatabaseError && error.code?.startsWith('22')) {
    return { type: 'DatabaseError', code: error.code };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
