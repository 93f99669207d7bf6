import type { Sql } from 'sql-template-tag';

import type { SqlConnection } from '../device/sqlConnection';
import { LedgerError } from '../domain/errors';

/** Returns the row of an aggregate or of a look-up by key. */
export async function selectSingleRow<Row>(
  connection: SqlConnection,
  statement: Sql,
): Promise<Row> {
  const [row] = await connection.selectRows<Row>(statement);
  if (row === undefined) {
    throw new LedgerError(
      'record_not_found',
      `expected one row for values ${JSON.stringify(statement.values)}, received none`,
    );
  }
  return row;
}
