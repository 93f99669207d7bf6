import {
  selectBestSellers,
  selectCategoryTotals,
  selectCreditTotals,
  selectTotalsByMethod,
} from '../../database/reportTotals';
import { selectTotals, selectTotalsByRange } from '../../database/totals';
import type { SqlConnection } from '../../device/sqlConnection';
import { isInRange } from '../../domain/dates';
import { PAYMENT_METHODS } from '../../domain/records';
import {
  getComparisonRange,
  getPeriodRange,
  splitIntoBuckets,
  type ReportPeriod,
} from '../../domain/reports/periods';
import type { Report } from '../../domain/reports/report';

/** Reads the report of the period that holds `date`. */
export async function readReport(
  connection: SqlConnection,
  period: ReportPeriod,
  date: number,
  now: number,
): Promise<Report> {
  const range = getPeriodRange(period, date);
  const comparisonRange = getComparisonRange(period, date, now);
  const methods = await selectTotalsByMethod(connection, range);

  return {
    period,
    range,
    isCurrent: isInRange(now, range),
    totals: await selectTotals(connection, { range }),
    previousTotals: await selectTotals(connection, { range: comparisonRange }),
    buckets: await selectTotalsByRange(connection, splitIntoBuckets(period, range)),
    methods: PAYMENT_METHODS.flatMap((method) => methods.filter((row) => row.method === method)),
    credit: await selectCreditTotals(connection, range),
    categories: await selectCategoryTotals(connection, range),
    bestSellers: await selectBestSellers(connection, range),
  };
}
