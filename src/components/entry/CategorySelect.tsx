import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormValues } from '../../domain/entryForm';
import { EXPENSE_CATEGORIES } from '../../domain/records';
import { createOptions } from '../ui/options';
import { SelectChip } from '../ui/SelectChip';

export function CategorySelect() {
  const { t } = useTranslation();
  const { field } = useController<EntryFormValues, 'category'>({ name: 'category' });
  return (
    <SelectChip
      label={t('entry.category')}
      options={createOptions(EXPENSE_CATEGORIES, (category) => t(`ledger.categories.${category}`))}
      value={field.value}
      defaultValue="other"
      onChange={field.onChange}
    />
  );
}
