import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { DebtSummary } from '../../domain/debtSummary';
import { useFormatters } from '../../hooks/useFormatters';
import type { TabScreenProps } from '../../navigation/routes';
import { describeDebtors } from '../customers/describeDebtors';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { RowContent } from '../ui/RowContent';

export const TotalOwedCard = memo(function TotalOwedCard({ summary }: { summary: DebtSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const { formatAmount } = useFormatters();
  const overdueBadge = summary.overdueCount > 0 && (
    <Badge tone="negative" label={t('home.lateCount', { lateCount: summary.overdueCount })} />
  );

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Customers', { filter: 'all' })}
      className="active:opacity-70"
    >
      <Card className="flex-row items-center gap-3 px-3.5 py-2.5">
        <IconTile icon="people" tone="warning" />
        <RowContent value={overdueBadge}>
          <AppText variant="caption" color="hint">
            {describeDebtors(t, summary.debtorCount)}
          </AppText>
          <FittedText text={formatAmount(summary.totalOwedKobo)} variant="heading" />
        </RowContent>
        <Icon name="chevron-forward" color="hint" size={16} />
      </Card>
    </Pressable>
  );
});
