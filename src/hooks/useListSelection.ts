import { useState } from 'react';

/**
 * Holds the filter selection and search text of a tab's list. Another screen opens the tab with a
 * new `routeParams` object, which replaces everything that the merchant had chosen or typed.
 */
export function useListSelection<Selection>(routeParams: Selection) {
  const [appliedRouteParams, setAppliedRouteParams] = useState(routeParams);
  const [selection, setSelection] = useState(routeParams);
  const [searchText, setSearchText] = useState('');
  if (routeParams !== appliedRouteParams) {
    setAppliedRouteParams(routeParams);
    setSelection(routeParams);
    setSearchText('');
  }
  return { selection, setSelection, searchText, setSearchText };
}
