import { useWatch } from 'react-hook-form';

import { shortenChipLabel } from './shortenChipLabel';
import { useEntryChanges } from './useEntryChanges';
import type { EntryFormValues } from '../../domain/entryForm';
import { applyItem, isItemSelected } from '../../domain/entryItems';
import { formatNaira } from '../../domain/money';
import type { EntryType } from '../../domain/transactionKinds';
import { useFrequentItems } from '../../hooks/transactionQueries';
import { useRuntime } from '../../providers/runtime';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

export function ItemChips({ type }: { type: EntryType }) {
  const { haptics } = useRuntime();
  const { data: items } = useFrequentItems(type);
  const description = useWatch<EntryFormValues, 'description'>({ name: 'description' });
  const applyChanges = useEntryChanges();

  if (!items?.length) return null;
  return (
    <ChipRow>
      {items.map((item) => (
        <Chip
          key={item.description}
          label={`${shortenChipLabel(item.description)} ${formatNaira(item.unitPriceKobo)}`}
          isSelected={isItemSelected(description, item)}
          onPress={() => {
            haptics.playEffect('light');
            applyChanges((values) => applyItem(values, item));
          }}
        />
      ))}
    </ChipRow>
  );
}
