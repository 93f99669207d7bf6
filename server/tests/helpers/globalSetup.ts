import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { loadDevelopmentEnvironment } from '../../dev/environment.js';
import { loadDatabaseConfig } from '../../src/config.js';
import { applyMigrations } from '../../src/database/migrations.js';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

export default async function createTestDatabase(project: TestProject) {
  loadDevelopmentEnvironment();
  const databaseUrl = await createTemporaryDatabase(loadDatabaseConfig(process.env).url, 'test');
  await applyMigrations(databaseUrl);
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
