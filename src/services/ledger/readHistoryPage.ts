import { selectTotalsByRange } from '../../database/totals';
import { selectTransactionPage } from '../../database/transactionPages';
import type { SqlConnection } from '../../device/sqlConnection';
import { getDayRange, getDayStart } from '../../domain/dates';
import {
  createPage,
  type Page,
  type PageRequest,
  type Totals,
  type TransactionFilter,
  type ListedTransaction,
} from '../../domain/listing';

export interface HistoryPage extends Page<ListedTransaction> {
  filter: TransactionFilter;
  /** For each day on this page, its start and the totals of all its matching rows on any page. */
  dayTotals: [number, Totals][];
}

export async function readHistoryPage(
  connection: SqlConnection,
  filter: TransactionFilter,
  request: PageRequest,
): Promise<HistoryPage> {
  const rows = await selectTransactionPage(connection, filter, request);
  const days = new Set(rows.map((row) => getDayStart(row.occurredAt)));
  const dayRanges = Array.from(days, (day) => getDayRange(day));
  const totalsByDay = await selectTotalsByRange(connection, dayRanges, filter);
  return {
    ...createPage(rows, request.limit),
    filter,
    dayTotals: totalsByDay.map((totals) => [totals.start, totals]),
  };
}
