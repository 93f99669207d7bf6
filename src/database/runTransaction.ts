import type { SqlConnection } from '../device/sqlConnection';
import { translateStorageError } from '../device/storageErrors';

/** Commits everything that `operation` wrote, or nothing. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not hide the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw translateStorageError(error);
  }
}
