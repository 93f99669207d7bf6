import {
  selectBestSellers,
  selectCategoryTotals,
  selectCreditTotals,
  selectTotalsByMethod,
} from '../../database/reportTotals';
import { selectTotals, selectTotalsByRange } from '../../database/totals';
import type { SqlConnection } from '../../device/sqlConnection';
import { isInRange } from '../../domain/dates';
import { addTotals } from '../../domain/listing';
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
  const buckets = await selectTotalsByRange(connection, splitIntoBuckets(period, range));
  const methods = await selectTotalsByMethod(connection, range);

  return {
    period,
    range,
    isCurrent: isInRange(now, range),
    // The buckets cover the range, so adding them saves a second scan of its rows.
    totals: addTotals(buckets),
    previousTotals: await selectTotals(connection, { range: comparisonRange }),
    buckets,
    methods: PAYMENT_METHODS.flatMap((method) => methods.filter((row) => row.method === method)),
    credit: await selectCreditTotals(connection, range),
    categories: await selectCategoryTotals(connection, range),
    bestSellers: await selectBestSellers(connection, range),
  };
}
