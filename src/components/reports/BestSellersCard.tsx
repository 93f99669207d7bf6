import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSection } from './ReportSection';
import type { ItemTotal } from '../../domain/reports/report';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { NumericText } from '../ui/NumericText';

export function BestSellersCard({ items }: { items: ItemTotal[] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  return (
    <ReportSection title={t('reports.bestSellersTitle')}>
      {items.map(({ description, quantity, amountKobo }, index) => (
        <ListRow
          key={description}
          leading={<RankTile rank={index + 1} />}
          title={description}
          subtitle={t('reports.quantitySold', { quantity })}
          value={<NumericText>{formatAmount(amountKobo)}</NumericText>}
        />
      ))}
    </ReportSection>
  );
}

function RankTile({ rank }: { rank: number }) {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-brand-tint">
      <AppText variant="small" weight="bold" color="brand" maxFontSizeMultiplier={1.3}>
        {rank}
      </AppText>
    </View>
  );
}
