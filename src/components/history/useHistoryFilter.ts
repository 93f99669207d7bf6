import { useMemo, useState } from 'react';

import type { TransactionFilter } from '../../domain/listing';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 200;

/**
 * Holds History's filter. Another screen opens a selection by passing a new `routeFilter` object,
 * which replaces everything that the merchant had chosen or typed.
 */
export function useHistoryFilter(routeFilter: TransactionFilter | undefined) {
  const [appliedRouteFilter, setAppliedRouteFilter] = useState(routeFilter);
  const [selection, setSelection] = useState(routeFilter);
  const [searchText, setSearchText] = useState('');
  if (routeFilter !== appliedRouteFilter) {
    setAppliedRouteFilter(routeFilter);
    setSelection(routeFilter);
    setSearchText('');
  }

  const debouncedSearch = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  // Clearing applies at once, so that a new selection is never read with the old search.
  const search = searchText === '' ? '' : debouncedSearch;
  const filter = useMemo(() => ({ ...selection, search }), [selection, search]);

  function updateFilter(changes: TransactionFilter) {
    setSelection((current) => ({ ...current, ...changes }));
  }
  return { filter, updateFilter, searchText, setSearchText };
}
