import { useFormContext } from 'react-hook-form';

import type { EntryFormValues } from '../../domain/entryForm';

type GetChanges = (values: EntryFormValues) => Partial<EntryFormValues>;

/** Returns a function that sets several fields of the entry form from its current values. */
export function useEntryChanges() {
  const { getValues, setValue, clearErrors } = useFormContext<EntryFormValues>();

  return function applyChanges(getChanges: GetChanges) {
    const values = getValues();
    const changes = getChanges(values);
    const nextValues = { ...values, ...changes };
    const names = Object.keys(changes) as (keyof EntryFormValues)[];
    for (const name of names) setValue(name, nextValues[name], { shouldDirty: true });
    clearErrors(names);
  };
}
