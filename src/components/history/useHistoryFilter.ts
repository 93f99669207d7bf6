import { useMemo } from 'react';

import type { TransactionFilter } from '../../domain/listing';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useListSelection } from '../../hooks/useListSelection';

const SEARCH_DELAY_MS = 200;

export function useHistoryFilter(routeFilter: TransactionFilter | undefined) {
  const { selection, setSelection, searchText, setSearchText } = useListSelection(routeFilter);
  const debouncedSearch = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  // Clearing applies at once, so that a new selection is never read with the old search.
  const search = searchText === '' ? '' : debouncedSearch;
  const filter = useMemo(() => ({ ...selection, search }), [selection, search]);

  function updateFilter(changes: TransactionFilter) {
    setSelection((current) => ({ ...current, ...changes }));
  }
  return { filter, updateFilter, searchText, setSearchText };
}
