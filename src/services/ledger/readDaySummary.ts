import { selectDebtors } from '../../database/customers';
import { selectTotals } from '../../database/totals';
import { selectTransactionPage } from '../../database/transactionPages';
import type { SqlConnection } from '../../device/sqlConnection';
import { getDayRange } from '../../domain/dates';
import { summarizeDebts } from '../../domain/debtSummary';

const LATEST_ROW_COUNT = 5;

/** Reads everything that Home shows together, so that its figures agree with each other. */
export async function readDaySummary(
  connection: SqlConnection,
  day: number,
  debtAlertDays: number,
) {
  const request = { cursor: null, limit: LATEST_ROW_COUNT };
  const [totals, debtors, latestTransactions] = await Promise.all([
    selectTotals(connection, { range: getDayRange(day) }),
    selectDebtors(connection),
    selectTransactionPage(connection, {}, request),
  ]);
  return { totals, debts: summarizeDebts(debtors, debtAlertDays, day), latestTransactions };
}
