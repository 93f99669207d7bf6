import sql from 'sql-template-tag';

import { selectSingleRow } from './selectSingleRow';
import { buildFilterCondition } from './transactionFilter';
import type { SqlConnection } from '../device/sqlConnection';
import type { DateRange } from '../domain/dates';
import type { Totals, TransactionFilter } from '../domain/listing';

/** The kobo that one row adds to In. A credit sale or a write-off moves no cash. */
export const IN_KOBO = sql`iif(transactions.type IN ('sale', 'payment'), amount, 0)`;
/** The kobo that one row adds to Out. */
export const OUT_KOBO = sql`iif(transactions.type = 'expense', amount, 0)`;

export const TOTALS_COLUMNS = sql`
  count(amount) AS rowCount,
  coalesce(sum(${IN_KOBO}), 0) AS inKobo,
  coalesce(sum(${OUT_KOBO}), 0) AS outKobo,
  coalesce(sum(${IN_KOBO}) - sum(${OUT_KOBO}), 0) AS netKobo`;

const ALL_TIME: DateRange = { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };

export function selectTotals(
  connection: SqlConnection,
  filter: TransactionFilter,
): Promise<Totals> {
  return selectSingleRow(
    connection,
    sql`SELECT ${TOTALS_COLUMNS} FROM transactions WHERE ${buildFilterCondition(filter)}`,
  );
}

/** Returns the totals of the rows that match `filter` in each of `ranges`, in that order. */
export function selectTotalsByRange(
  connection: SqlConnection,
  ranges: DateRange[],
  filter: TransactionFilter = {},
): Promise<(Totals & DateRange)[]> {
  // One lower and one upper bound per range, so that the index scan uses the narrower of each.
  const bounds = filter.range ?? ALL_TIME;
  return connection.selectRows(sql`
    SELECT ranges.value ->> 'start' AS start, ranges.value ->> 'end' AS "end", ${TOTALS_COLUMNS}
    FROM json_each(${JSON.stringify(ranges)}) AS ranges
    LEFT JOIN transactions
      ON occurredAt >= max(ranges.value ->> 'start', ${bounds.start})
      AND occurredAt < min(ranges.value ->> 'end', ${bounds.end})
      AND ${buildFilterCondition({ ...filter, range: null })}
    GROUP BY ranges.rowid ORDER BY ranges.rowid`);
}
