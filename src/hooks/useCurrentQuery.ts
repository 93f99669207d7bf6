import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * For a form's default values. Just after a write, the cache still holds the previous data while
 * it is read again; this withholds that data.
 */
export function useCurrentQuery<Data>(query: UseQueryResult<Data>) {
  const { data, error, refetch, isStale, isFetchedAfterMount } = query;
  const [wasStaleAtMount] = useState(isStale);
  const isCurrent = !wasStaleAtMount || isFetchedAfterMount;
  return { data: isCurrent ? data : undefined, error, refetch };
}
