import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { describeBucket } from './describeBucket';
import type { ReportPeriod } from '../../domain/reports/periods';
import type { BucketTotals } from '../../domain/reports/report';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';

interface Props {
  period: ReportPeriod;
  bucket: BucketTotals;
  plotHeight: number;
  onPress: () => void;
}

/** One bucket's touch target, spoken figures and axis label. */
export function ChartColumn({ period, bucket, plotHeight, onPress }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { name, axisLabel } = describeBucket(t, period, bucket);
  const hasRecords = bucket.rowCount > 0;

  return (
    <Pressable
      role="button"
      aria-label={t('reports.chartColumn', {
        name,
        inAmount: formatAmount(bucket.inKobo),
        outAmount: formatAmount(bucket.outKobo),
      })}
      disabled={!hasRecords}
      onPress={onPress}
      className="flex-1 gap-1 rounded-lg active:bg-slate-500/20"
    >
      <View className="border-b border-border" style={{ height: plotHeight + 1 }} />
      <AppText
        variant="caption"
        weight={hasRecords ? 'medium' : 'regular'}
        color={hasRecords ? 'secondary' : 'hint'}
        maxFontSizeMultiplier={1}
        className="text-center"
      >
        {axisLabel}
      </AppText>
    </Pressable>
  );
}
