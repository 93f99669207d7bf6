import { LedgerError } from '../domain/errors';

/** expo-sqlite reports SQLITE_FULL only through the text of its error. */
export function translateStorageError(error: unknown): unknown {
  return String(error).includes('database or disk is full')
    ? new LedgerError('storage_full', 'SQLite reported SQLITE_FULL', { cause: error })
    : error;
}
