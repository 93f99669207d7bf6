import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool } from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup.js';
import { isDatabaseUnavailable } from './errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: Pool };
/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseConfig {
  url: string;
  poolSize: number;
}

export function createDatabase({ url, poolSize }: DatabaseConfig, logger: Logger): Database {
  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of an instance that crashed without closing its connections.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool listens only to its idle
  // clients and re-emits their errors, so each client gets a listener of its own.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return drizzle(pool);
}

/** Use in place of `database.transaction`, which leaks its pooled client when BEGIN fails. */
export async function runTransaction<T>(
  database: Database,
  callback: (transaction: Executor) => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect();
  let shouldDestroyClient = false;
  try {
    return await drizzle(client).transaction(callback);
  } catch (error) {
    shouldDestroyClient = isDatabaseUnavailable(error);
    throw error;
  } finally {
    client.release(shouldDestroyClient);
  }
}

async function connectClient(databaseUrl: string): Promise<Client> {
  try {
    // The constructor throws too: it reads the certificate files that `databaseUrl` names.
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or correct DATABASE_URL.`,
    );
  }
}

/** Runs `callback` on a connection outside the pool, without a query timeout. */
export async function runWithClient<T>(
  databaseUrl: string,
  callback: (client: Client) => Promise<T>,
): Promise<T> {
  const client = await connectClient(databaseUrl);
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
