import { randomBytes } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { runWithClient } from '../src/database/connection.js';

const MAINTENANCE_DATABASE = 'postgres';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1)) || MAINTENANCE_DATABASE;
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  const name = getDatabaseName(databaseUrl);
  await runWithClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(name)}`);
  });
}

export async function dropDatabase(databaseUrl: string) {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runWithClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}

/** Creates a uniquely named, empty database on the server that `databaseUrl` points to. */
export async function createTemporaryDatabase(
  databaseUrl: string,
  purpose: string,
): Promise<string> {
  const temporaryUrl = replaceDatabaseName(
    databaseUrl,
    `jarabook_${purpose}_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(temporaryUrl);
  return temporaryUrl;
}
