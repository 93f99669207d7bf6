import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RangeChip } from './RangeChip';
import type { TransactionFilter } from '../../domain/listing';
import { EXPENSE_CATEGORIES, TRANSACTION_TYPES } from '../../domain/records';
import { ChipRow } from '../ui/ChipRow';
import { OptionChips } from '../ui/OptionChips';
import { createOptions } from '../ui/options';
import { SelectChip } from '../ui/SelectChip';

interface Props {
  filter: TransactionFilter;
  onChange: (changes: TransactionFilter) => void;
}

export function HistoryFilterChips({ filter: { type, category, range }, onChange }: Props) {
  const { t } = useTranslation();
  const typeOptions = createOptions([null, ...TRANSACTION_TYPES], (option) =>
    t(`history.types.${option ?? 'all'}`),
  );
  const categoryOptions = createOptions(['all', ...EXPENSE_CATEGORIES] as const, (option) =>
    option === 'all' ? t('history.allCategories') : t(`ledger.categories.${option}`),
  );

  return (
    <View className="px-4 pt-2.5">
      <ChipRow>
        <OptionChips
          options={typeOptions}
          value={type ?? null}
          onChange={(option) => onChange({ type: option, category: null })}
        />
      </ChipRow>
      {(type === 'expense' || Boolean(range)) && (
        <ChipRow>
          {type === 'expense' && (
            <SelectChip
              label={t('entry.category')}
              options={categoryOptions}
              value={category ?? 'all'}
              defaultValue="all"
              onChange={(option) => onChange({ category: option === 'all' ? null : option })}
            />
          )}
          {range && <RangeChip range={range} onRemove={() => onChange({ range: null })} />}
        </ChipRow>
      )}
    </View>
  );
}
