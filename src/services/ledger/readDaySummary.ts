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
  return {
    totals: await selectTotals(connection, { range: getDayRange(day) }),
    debts: summarizeDebts(await selectDebtors(connection), debtAlertDays, day),
    latestTransactions: await selectTransactionPage(connection, {}, request),
  };
}
