import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateNetChange } from '../../domain/reports/netChange';
import type { Report } from '../../domain/reports/report';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';

/** How Net has changed, and the earlier figure that it is compared with. */
export function NetComparison({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { period, isCurrent, totals, previousTotals } = report;
  const netChange = calculateNetChange(totals, previousTotals);
  if (netChange === null) return null;

  const { differenceKobo, percent } = netChange;
  const change = percent === null ? formatAmount(Math.abs(differenceKobo)) : `${percent}%`;

  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {differenceKobo > 0 && <Badge tone="positive" label={t('reports.increase', { change })} />}
      {differenceKobo < 0 && <Badge tone="negative" label={t('reports.decrease', { change })} />}
      {differenceKobo === 0 && <Badge tone="brand" label={t('reports.noChange')} />}
      <AppText variant="caption" color="hint" className="shrink">
        {t(`reports.${period}.${isCurrent ? 'partialComparison' : 'wholeComparison'}`, {
          amount: formatAmount(previousTotals.netKobo),
        })}
      </AppText>
    </View>
  );
}
