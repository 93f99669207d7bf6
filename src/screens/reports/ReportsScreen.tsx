import { useTranslation } from 'react-i18next';

import { PeriodStepper } from '../../components/reports/PeriodStepper';
import { ReportBody } from '../../components/reports/ReportBody';
import { ShareReportButton } from '../../components/reports/ShareReportButton';
import { createOptions } from '../../components/ui/options';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { isInRange } from '../../domain/dates';
import { getPeriodRange, REPORT_PERIODS, type ReportPeriod } from '../../domain/reports/periods';
import { useReport } from '../../hooks/reportQueries';
import type { TabScreenProps } from '../../navigation/routes';
import { useToday } from '../../providers/TodayProvider';

/** The period lives in the route's parameters, so that a notification can open any report. */
export function ReportsScreen({ navigation, route }: TabScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { period = 'week', date = today } = route.params ?? {};
  const reportQuery = useReport(period, date);

  function changePeriod(newPeriod: ReportPeriod) {
    const isCurrent = isInRange(today, getPeriodRange(period, date));
    navigation.setParams({ period: newPeriod, date: isCurrent ? today : date });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('tabs.reports')}
        actions={reportQuery.isSuccess && <ShareReportButton report={reportQuery.data} />}
      >
        <SegmentedControl
          options={createOptions(REPORT_PERIODS, (option) => t(`reports.${option}.name`))}
          value={period}
          onChange={changePeriod}
        />
      </ScreenHeader>
      <PeriodStepper
        period={period}
        date={date}
        onChange={(newDate) => navigation.setParams({ period, date: newDate })}
      />
      <QueryView query={reportQuery}>{(report) => <ReportBody report={report} />}</QueryView>
    </Screen>
  );
}
