import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from './ErrorView';
import { Skeleton } from './Skeleton';
import { translateError } from '../../i18n/errorMessages';

export interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** Shown above the loading and error states, where the loaded content draws its own header. */
  fallbackHeader?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states, and its children once there is data. */
export function QueryView<Data>({ query, fallbackHeader, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.error === null && query.data !== undefined) return children(query.data);
  return (
    <>
      {fallbackHeader}
      {query.error ? (
        <ErrorView message={translateError(t, query.error)} onRetry={query.refetch} />
      ) : (
        <Skeleton />
      )}
    </>
  );
}
