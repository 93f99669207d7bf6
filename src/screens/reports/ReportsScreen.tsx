import { useTranslation } from 'react-i18next';

import { PeriodStepper } from '../../components/reports/PeriodStepper';
import { ReportBody } from '../../components/reports/ReportBody';
import { ShareReportButton } from '../../components/reports/ShareReportButton';
import { createOptions } from '../../components/ui/options';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Skeleton } from '../../components/ui/Skeleton';
import { isInRange } from '../../domain/dates';
import { getPeriodRange, REPORT_PERIODS, type ReportPeriod } from '../../domain/reports/periods';
import { useReport } from '../../hooks/reportQueries';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { TabScreenProps } from '../../navigation/routes';
import { useToday } from '../../providers/TodayProvider';

/** How long the previous report may stay on screen, under the new period's heading. */
const SLOW_READ_MS = 300;

/** The period lives in the route's parameters, so that a notification can open any report. */
export function ReportsScreen({ navigation, route }: TabScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { period = 'week', date = today } = route.params ?? {};
  const reportQuery = useReport(period, date);
  const { isPlaceholderData } = reportQuery;
  const isReadSlow = useDebouncedValue(isPlaceholderData, SLOW_READ_MS) && isPlaceholderData;

  /** The current period is stored without a date, so that it moves on at midnight. */
  function showReport(newPeriod: ReportPeriod, newDate: number) {
    const isCurrent = isInRange(today, getPeriodRange(period, newDate));
    navigation.setParams({ period: newPeriod, date: isCurrent ? undefined : newDate });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('tabs.reports')}
        actions={
          reportQuery.isSuccess && !isReadSlow && <ShareReportButton report={reportQuery.data} />
        }
      >
        <SegmentedControl
          options={createOptions(REPORT_PERIODS, (option) => t(`reports.${option}.name`))}
          value={period}
          onChange={(newPeriod) => showReport(newPeriod, date)}
        />
      </ScreenHeader>
      <PeriodStepper
        period={period}
        date={date}
        onChange={(newDate) => showReport(period, newDate)}
      />
      {isReadSlow ? (
        <Skeleton />
      ) : (
        <QueryView query={reportQuery}>{(report) => <ReportBody report={report} />}</QueryView>
      )}
    </Screen>
  );
}
