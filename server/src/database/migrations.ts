import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Client } from 'pg';
import { StartupError } from '../startup.js';
import { runWithClient } from './connection.js';
import { getPostgresError } from './errors.js';

const UNDEFINED_TABLE = '42P01';
const migrationConfig = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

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
