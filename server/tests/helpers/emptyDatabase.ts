import { Pool } from 'pg';
import { afterAll, beforeEach, inject } from 'vitest';
import { listTableNames } from './dumpDatabase.js';

const pool = new Pool({ connectionString: inject('databaseUrl') });

beforeEach(async () => {
  const tableNames = await listTableNames(pool);
  await pool.query(tableNames.map((name) => `delete from ${name};`).join(''));
});

afterAll(() => pool.end());
