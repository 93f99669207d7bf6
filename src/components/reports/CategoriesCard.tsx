import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ReportSection } from './ReportSection';
import type { ExpenseCategory } from '../../domain/records';
import type { CategoryTotal } from '../../domain/reports/report';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { NumericText } from '../ui/NumericText';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  categories: CategoryTotal[];
  /** The sum of all categories. Each bar shows its share of this. */
  outKobo: number;
  onSelect: (category: ExpenseCategory) => void;
}

export function CategoriesCard({ categories, outKobo, onSelect }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  return (
    <ReportSection title={t('reports.categoriesTitle')}>
      {categories.map(({ category, amountKobo }) => {
        const label = t(`ledger.categories.${category}`);
        const amount = formatAmount(amountKobo);
        return (
          <Pressable
            key={category}
            role="button"
            aria-label={`${label} ${amount}`}
            onPress={() => onSelect(category)}
            className="min-h-12 flex-row items-center gap-2 py-1.5 pl-3.5 pr-2.5 active:opacity-60"
          >
            <View aria-hidden className="flex-1 gap-1">
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <AppText variant="small" className="shrink">
                  {label}
                </AppText>
                <NumericText variant="small">{amount}</NumericText>
              </View>
              <ProgressBar label={label} fraction={amountKobo / outKobo} tone="negative" />
            </View>
            <Icon name="chevron-forward" color="hint" size={16} />
          </Pressable>
        );
      })}
    </ReportSection>
  );
}
