import type { Pool } from 'pg';
import type { Database } from '../../src/database/connection.js';

export async function listTableNames(pool: Pool): Promise<string[]> {
  const { rows } = await pool.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  return rows.map(({ tablename }) => tablename);
}

/** Returns every row as text, except the rate limit counters that any request changes. */
export async function dumpDatabase({ $client }: Database): Promise<string> {
  const selects = (await listTableNames($client))
    .filter((name) => name !== 'rate_limits')
    .map((name) => `select '${name} ' || to_json(${name}) as line from ${name}`);
  const { rows } = await $client.query<{ line: string }>(
    `${selects.join(' union all ')} order by 1`,
  );
  return rows.map(({ line }) => line).join('\n');
}
