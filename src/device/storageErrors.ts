import { LedgerError } from '../domain/errors';

/** Native modules report a full disk only in text: SQLite's, Android's and iOS's. */
const FULL_DISK_MESSAGE = /database or disk is full|no space left on device|out of space/i;

export function translateStorageError(error: unknown): unknown {
  return FULL_DISK_MESSAGE.test(String(error))
    ? new LedgerError('storage_full', 'the write failed on a full disk', { cause: error })
    : error;
}
