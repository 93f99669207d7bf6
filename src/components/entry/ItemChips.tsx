import { useWatch } from 'react-hook-form';

import { useEntryChanges } from './useEntryChanges';
import type { EntryFormValues } from '../../domain/entryForm';
import { applyItem, isItemSelected } from '../../domain/entryItems';
import { formatNaira } from '../../domain/money';
import type { EntryType } from '../../domain/transactionKinds';
import { useFrequentItems } from '../../hooks/transactionQueries';
import { useRuntime } from '../../providers/runtime';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

/** Shortens a long description so that the chip's price stays on screen. */
const LONG_DESCRIPTION = /^(.{22}).{3,}$/u;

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
          label={`${item.description.replace(LONG_DESCRIPTION, '$1…')} ${formatNaira(item.unitPriceKobo)}`}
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
