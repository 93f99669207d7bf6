import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../dev/databases.js';
import { runWithClient } from '../src/database/connection.js';
import { applyMigrations, assertMigrated } from '../src/database/migrations.js';
import { createUnmigratedDatabase } from './helpers/resources.js';

async function createLatin1Database(): Promise<string> {
  const url = new URL(inject('databaseUrl'));
  url.pathname += '_latin1';
  await runWithClient(inject('databaseUrl'), (client) =>
    client.query(
      `create database ${url.pathname.slice(1)} encoding LATIN1 locale 'C' template template0`,
    ),
  );
  onTestFinished(() => dropDatabase(url.href));
  return url.href;
}

describe('migrations', () => {
  it('are reported as pending on an empty database', async () => {
    const databaseUrl = await createUnmigratedDatabase();

    await expect(assertMigrated(databaseUrl)).rejects.toThrow('npm run migrate');
  });

  it('refuse a database that cannot store the five languages', async () => {
    await expect(applyMigrations(await createLatin1Database())).rejects.toThrow('uses LATIN1');
  });

  it('can be applied by two deployments at once', async () => {
    const databaseUrl = await createUnmigratedDatabase();

    await Promise.all([applyMigrations(databaseUrl), applyMigrations(databaseUrl)]);

    await expect(assertMigrated(databaseUrl)).resolves.toBeUndefined();
  });
});
