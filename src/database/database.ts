import { Mutex } from 'async-mutex';

import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';
import type { SqlConnection } from '../device/sqlConnection';
import { translateStorageError } from '../device/storageErrors';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One connection behind a queue, so that no statement joins another caller's transaction.
 * An operation uses the connection that it receives; calling the Database from it deadlocks.
 */
export interface Database {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs one durable transaction, then notifies subscribers. */
  write: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Like `write`, without the notification. For bookkeeping that changes no record. */
  writeSilently: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Calls `listener` after each committed `write`. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  close: () => Promise<void>;
}

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  -- Up to 16 MB. A restore inserts ids into their index in random order, and the default is 2 MB.
  PRAGMA cache_size = -16000;
`;

/** Opens, configures and migrates the ledger. A failure leaves the file as it was. */
export async function openDatabase(
  openConnection: () => Promise<SqlConnection>,
): Promise<Database> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openConnection();
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection, MIGRATIONS);
    return createDatabase(connection);
  } catch (error) {
    await connection?.close();
    throw translateStorageError(error);
  }
}

function createDatabase(connection: SqlConnection): Database {
  const queue = new Mutex();
  const listeners = new Set<() => void>();

  const writeSilently: Database['writeSilently'] = (operation) =>
    queue.runExclusive(() => runTransaction(connection, () => operation(connection)));

  return {
    read: (operation) => queue.runExclusive(() => operation(connection)),
    writeSilently,
    async write(operation) {
      const result = await writeSilently(operation);
      for (const listener of listeners) listener();
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => queue.runExclusive(() => connection.close()),
  };
}
