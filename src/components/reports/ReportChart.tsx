import { View } from 'react-native';

import { ChartBars } from './ChartBars';
import { ChartColumn } from './ChartColumn';
import type { DateRange } from '../../domain/dates';
import type { ReportPeriod } from '../../domain/reports/periods';
import type { BucketTotals } from '../../domain/reports/report';

const MONTHS_PER_ROW = 6;
const PLOT_HEIGHT = 112;
const HALF_YEAR_PLOT_HEIGHT = 72;

interface Props {
  period: ReportPeriod;
  buckets: BucketTotals[];
  onSelectRange: (range: DateRange) => void;
}

function listHalfYearsWithRecords(months: BucketTotals[]): BucketTotals[][] {
  const halfYears = [months.slice(0, MONTHS_PER_ROW), months.slice(MONTHS_PER_ROW)];
  return halfYears.filter((halfYear) => halfYear.some((month) => month.rowCount > 0));
}

/** In and Out per bucket. A year has a row per half, on one scale, to keep months wide enough to tap. */
export function ReportChart({ period, buckets, onSelectRange }: Props) {
  const rows = period === 'year' ? listHalfYearsWithRecords(buckets) : [buckets];
  const plotHeight = rows.length > 1 ? HALF_YEAR_PLOT_HEIGHT : PLOT_HEIGHT;
  const maxKobo = Math.max(1, ...buckets.flatMap((bucket) => [bucket.inKobo, bucket.outKobo]));

  return rows.map((rowBuckets, rowIndex) => (
    <View key={rowIndex} className="mx-1.5 mt-1 flex-row">
      <ChartBars buckets={rowBuckets} maxKobo={maxKobo} height={plotHeight} />
      {rowBuckets.map((bucket) => (
        <ChartColumn
          key={bucket.start}
          period={period}
          bucket={bucket}
          plotHeight={plotHeight}
          onPress={() => onSelectRange({ start: bucket.start, end: bucket.end })}
        />
      ))}
    </View>
  ));
}
