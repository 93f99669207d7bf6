import sql from 'sql-template-tag';

import { selectSingleRow } from './selectSingleRow';
import { buildFilterCondition } from './transactionFilter';
import type { SqlConnection } from '../device/sqlConnection';
import type { DateRange } from '../domain/dates';
import type { Totals, TransactionFilter } from '../domain/listing';

/** The kobo that one row adds to In. A credit sale or a write-off moves no cash. */
const IN_KOBO = sql`iif(transactions.type IN ('sale', 'payment'), amount, 0)`;
/** The kobo that one row adds to Out. */
const OUT_KOBO = sql`iif(transactions.type = 'expense', amount, 0)`;

const TOTALS_COLUMNS = sql`
  count(amount) AS rowCount,
  coalesce(sum(${IN_KOBO}), 0) AS inKobo,
  coalesce(sum(${OUT_KOBO}), 0) AS outKobo,
  coalesce(sum(${IN_KOBO}) - sum(${OUT_KOBO}), 0) AS netKobo`;

export function selectTotals(
  connection: SqlConnection,
  filter: TransactionFilter,
): Promise<Totals> {
  return selectSingleRow(
    connection,
    sql`SELECT ${TOTALS_COLUMNS} FROM transactions WHERE ${buildFilterCondition(filter)}`,
  );
}

/** Returns the totals of each range, in the order of `ranges`, from one query. */
export function selectTotalsByRange(
  connection: SqlConnection,
  ranges: DateRange[],
  filter: Omit<TransactionFilter, 'range'> = {},
): Promise<(Totals & DateRange)[]> {
  return connection.selectRows(sql`
    SELECT ranges.value ->> 'start' AS start, ranges.value ->> 'end' AS "end", ${TOTALS_COLUMNS}
    FROM json_each(${JSON.stringify(ranges)}) AS ranges
    LEFT JOIN transactions
      ON occurredAt >= ranges.value ->> 'start' AND occurredAt < ranges.value ->> 'end'
      AND ${buildFilterCondition({ ...filter, range: null })}
    GROUP BY ranges.rowid ORDER BY ranges.rowid`);
}
