import { beforeEach, inject } from 'vitest';
import { runWithClient } from '../../src/database/migrations.js';
import { listTableNames } from './dumpDatabase.js';

beforeEach(() =>
  runWithClient(inject('databaseUrl'), async (client) => {
    const tableNames = await listTableNames(client);
    await client.query(tableNames.map((name) => `delete from ${name};`).join(''));
  }),
);
