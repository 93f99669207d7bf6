import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTodaySummary } from '../../hooks/transactionQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { HeaderFigure } from '../ui/HeaderFigure';
import { Icon, type IconName } from '../ui/Icon';

export function TodayTotals() {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const summaryQuery = useTodaySummary();
  const totals = summaryQuery.isSuccess ? summaryQuery.data.totals : undefined;

  return (
    <>
      <HeaderFigure label={t('home.netToday')} value={formatAmount(totals?.netKobo)} />
      <View className="-mt-1 flex-row gap-2.5">
        <TotalTile
          icon="arrow-down-circle"
          label={t('ledger.in')}
          value={formatAmount(totals?.inKobo)}
        />
        <TotalTile
          icon="arrow-up-circle"
          label={t('ledger.out')}
          value={formatAmount(totals?.outKobo)}
        />
      </View>
    </>
  );
}

function TotalTile({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View className="flex-1 flex-row items-center gap-1.5 rounded-field bg-black/20 px-2 py-1.5">
      <Icon name={icon} color="inverse" size={24} />
      <View className="flex-1">
        <HeaderFigure size="small" label={label} value={value} />
      </View>
    </View>
  );
}
