import { describe, expect, it } from 'vitest';
import { applyMigrations, assertMigrated } from '../src/database/migrations.js';
import { createUnmigratedDatabase } from './helpers/resources.js';

describe('migrations', () => {
  it('are reported as pending on an empty database', async () => {
    const databaseUrl = await createUnmigratedDatabase();

    await expect(assertMigrated(databaseUrl)).rejects.toThrow('npm run migrate');
  });

  it('can be applied by two deployments at once', async () => {
    const databaseUrl = await createUnmigratedDatabase();

    await Promise.all([applyMigrations(databaseUrl), applyMigrations(databaseUrl)]);

    await expect(assertMigrated(databaseUrl)).resolves.toBeUndefined();
  });
});
