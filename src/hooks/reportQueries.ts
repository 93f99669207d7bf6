import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useLedgerQuery } from './useLedgerQuery';
import { selectCreditTotals } from '../database/reportTotals';
import { selectTotals } from '../database/totals';
import type { DateRange } from '../domain/dates';
import type { ReportPeriod } from '../domain/reports/periods';
import { LEDGER_QUERY_KEY, useRuntime } from '../providers/runtime';
import { useToday } from '../providers/TodayProvider';
import { readReport } from '../services/reports/readReport';

/**
 * Reads only while its screen has focus, so that no save waits behind a year's report. It reads
 * again on each return, because the comparison with the previous period moves with the clock.
 */
export function useReport(period: ReportPeriod, date: number) {
  const { database, getCurrentTime } = useRuntime();
  const today = useToday();
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'report', period, date, today],
    queryFn: () =>
      database.read((connection) => readReport(connection, period, date, getCurrentTime())),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

export function useExportPreview(range: DateRange | null) {
  return useLedgerQuery(
    ['exportPreview', range],
    async (connection) => ({
      totals: await selectTotals(connection, { range }),
      credit: await selectCreditTotals(connection, range),
    }),
    { keepsPreviousData: true },
  );
}
