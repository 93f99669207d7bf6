import sql from 'sql-template-tag';

import { OLDEST_FIRST } from './ledgerOrder';
import { selectSingleRow } from './selectSingleRow';
import { buildFilterCondition } from './transactionFilter';
import { TRANSACTION_COLUMNS } from './transactions';
import type { SqlConnection } from '../device/sqlConnection';
import type { DateRange } from '../domain/dates';
import type { Statement, StatementRow } from '../domain/statement';

/** Returns a customer's balance before `range` and the rows in it. Null means all dates. */
export async function selectStatementRows(
  connection: SqlConnection,
  customerId: string,
  range: DateRange | null,
): Promise<Pick<Statement, 'openingKobo' | 'rows'>> {
  const openingKobo = range ? await selectBalanceBefore(connection, customerId, range.start) : 0;
  const rows = await connection.selectRows<StatementRow>(sql`
    SELECT ${TRANSACTION_COLUMNS},
      ${openingKobo} + sum(balanceChange) OVER (ORDER BY ${OLDEST_FIRST}) AS runningBalance
    FROM transactions WHERE customerId = ${customerId} AND ${buildFilterCondition({ range })}
    ORDER BY ${OLDEST_FIRST}`);
  return { openingKobo, rows };
}

async function selectBalanceBefore(connection: SqlConnection, customerId: string, instant: number) {
  const { balance } = await selectSingleRow<{ balance: number }>(
    connection,
    sql`
      SELECT coalesce(sum(balanceChange), 0) AS balance FROM transactions
      WHERE customerId = ${customerId} AND deletedAt IS NULL AND occurredAt < ${instant}`,
  );
  return balance;
}
