import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Totals } from '../../domain/listing';
import type { CreditTotals } from '../../domain/reports/report';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow } from '../ui/DetailRow';
import { EmptyMessage } from '../ui/EmptyView';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function ExportPreview({ totals, credit }: { totals: Totals; credit: CreditTotals }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const formatTotal = (sign: string, totalKobo: number) =>
    (totalKobo === 0 ? '' : sign) + formatAmount(totalKobo);

  if (totals.rowCount === 0) {
    return (
      <View className="grow justify-center py-3">
        <EmptyMessage
          icon="document-text"
          title={t('csvExport.emptyTitle')}
          message={t('csvExport.emptyMessage')}
        />
      </View>
    );
  }

  return (
    <ListCard isOutlined>
      <ListRow
        leading={<IconTile icon="document-text" />}
        title={t('csvExport.recordCount', { count: totals.rowCount })}
        subtitle={t('csvExport.fileDescription')}
      />
      <DetailRow label={t('ledger.in')} color="positive">
        {formatTotal('+', totals.inKobo)}
      </DetailRow>
      <DetailRow label={t('ledger.out')} color="negative">
        {formatTotal('−', totals.outKobo)}
      </DetailRow>
      <DetailRow label={t('reports.creditGiven')} color="warning">
        {formatAmount(credit.givenKobo)}
      </DetailRow>
    </ListCard>
  );
}
