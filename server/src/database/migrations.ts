import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { StartupError } from '../startup.js';
import { CONNECTION_TIMEOUT_MS } from './connection.js';
import { getPostgresError } from './errors.js';

const UNDEFINED_TABLE = '42P01';
const migrationConfig = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** Runs `callback` on a connection outside the pool, without a query timeout. */
export async function runWithClient<T>(
  databaseUrl: string,
  callback: (client: Client) => Promise<T>,
): Promise<T> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it, or correct DATABASE_URL.`,
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export function applyMigrations(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    // Serializes concurrent deployments. Closing the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('jarabook_migrations'))");
    await migrate(drizzle(client), migrationConfig);
  });
}

async function countAppliedMigrations(client: Client): Promise<number> {
  try {
    const { rows } = await client.query('select id from drizzle.__drizzle_migrations');
    return rows.length;
  } catch (error) {
    if (getPostgresError(error)?.code === UNDEFINED_TABLE) return 0;
    throw error;
  }
}

export async function assertMigrated(databaseUrl: string) {
  const appliedCount = await runWithClient(databaseUrl, countAppliedMigrations);
  if (appliedCount < readMigrationFiles(migrationConfig).length) {
    throw new StartupError(
      'The database at DATABASE_URL has pending migrations. Run `npm run migrate`.',
    );
  }
}
