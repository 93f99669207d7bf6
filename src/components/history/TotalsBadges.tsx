import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Totals } from '../../domain/listing';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../ui/Badge';

export function TotalsBadges({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <View className="shrink flex-row flex-wrap gap-x-2 gap-y-1">
      <Badge tone="positive" label={`${t('ledger.in')} ${formatAmount(totals.inKobo)}`} />
      <Badge tone="negative" label={`${t('ledger.out')} ${formatAmount(totals.outKobo)}`} />
    </View>
  );
}
