import sql from 'sql-template-tag';

import { runTransaction } from './runTransaction';
import { selectSingleRow } from './selectSingleRow';
import type { SqlConnection } from '../device/sqlConnection';
import { LedgerError } from '../domain/errors';

/** Runs each script after the first `user_version` ones, each in its own transaction. */
export async function applyMigrations(connection: SqlConnection, scripts: string[]): Promise<void> {
  const { user_version: version } = await selectSingleRow<{ user_version: number }>(
    connection,
    sql`PRAGMA user_version`,
  );
  if (version > scripts.length) {
    throw new LedgerError(
      'database_too_new',
      `user_version is ${version}, the latest known migration is ${scripts.length}`,
    );
  }
  for (const [index, script] of scripts.entries()) {
    if (index < version) continue;
    await runTransaction(connection, () =>
      connection.executeScript(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}
