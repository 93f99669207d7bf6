import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { loadDevelopmentEnvironment } from '../../dev/environment.js';
import { loadDatabaseConfig } from '../../src/config.js';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

export default async function createTestDatabase(project: TestProject) {
  loadDevelopmentEnvironment();
  const databaseUrl = await createTemporaryDatabase(loadDatabaseConfig(process.env).url, 'test');
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
