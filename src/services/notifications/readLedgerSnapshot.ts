import { selectDebtors } from '../../database/customers';
import { selectTotalsByRange } from '../../database/totals';
import type { SqlConnection } from '../../device/sqlConnection';
import { listSummaryRanges, type LedgerSnapshot } from '../../domain/notifications/schedule';

export async function readLedgerSnapshot(
  connection: SqlConnection,
  now: number,
): Promise<LedgerSnapshot> {
  const { days, weeks } = listSummaryRanges(now);
  return {
    days: await selectTotalsByRange(connection, days),
    weeks: await selectTotalsByRange(connection, weeks),
    debtors: await selectDebtors(connection),
  };
}
