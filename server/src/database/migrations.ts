import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Client } from 'pg';
import { StartupError } from '../startup.js';
import { getOnlyRow, runWithClient } from './connection.js';
import { getPostgresError } from './errors.js';

const UNDEFINED_TABLE = '42P01';
const migrationConfig = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** With another encoding, every backup page that holds a letter such as ọ would fail. */
async function assertUnicodeEncoding(client: Client) {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = getOnlyRow(rows).server_encoding;
  // SQL_ASCII, the default under the C locale, stores UTF-8 bytes unchanged.
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII') {
    throw new StartupError(`The database at DATABASE_URL must use UTF8, but uses ${encoding}.`);
  }
}

export function applyMigrations(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    await assertUnicodeEncoding(client);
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
