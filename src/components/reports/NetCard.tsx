import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NetComparison } from './NetComparison';
import { ReportChart } from './ReportChart';
import { ReportFigure } from './ReportFigure';
import type { DateRange } from '../../domain/dates';
import type { Report } from '../../domain/reports/report';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { TotalsBadges } from '../history/TotalsBadges';
import { Card } from '../ui/Card';

interface Props {
  report: Report;
  onSelectRange: (range: DateRange) => void;
}

export function NetCard({ report, onSelectRange }: Props) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const { period, isCurrent, totals } = report;

  return (
    // At 320 dp, seven columns of 44 dp need the whole width of the screen.
    <Card isFullWidth={isNarrowScreen} className="gap-2 py-3">
      <View className={isNarrowScreen ? 'px-4' : 'px-3.5'}>
        <ReportFigure
          variant="figure"
          label={t(isCurrent ? `reports.${period}.currentNet` : 'reports.net')}
          amountKobo={totals.netKobo}
        />
        <NetComparison report={report} />
      </View>
      <ReportChart period={period} buckets={report.buckets} onSelectRange={onSelectRange} />
      <View className="flex-row justify-center px-3.5">
        <TotalsBadges totals={totals} />
      </View>
    </Card>
  );
}
