import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorView } from './ErrorView';
import { Skeleton } from './Skeleton';
import { translateError } from '../../i18n/errorMessages';

export interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** Shown above the loading and error states, where the loaded content draws its own header. */
  fallbackHeader?: ReactNode;
  /** Cancels a `ScrollBody`'s padding, because the loading and error states have their own. */
  isInScrollBody?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states, and its children once there is data. */
export function QueryView<Data>(props: QueryViewProps<Data>) {
  const { query, fallbackHeader, isInScrollBody = false, children } = props;
  const { t } = useTranslation();
  if (query.error === null && query.data !== undefined) return children(query.data);
  const fallback = query.error ? (
    <ErrorView message={translateError(t, query.error)} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
  // An error keeps its top padding, which separates its icon from the content above.
  const marginClassName = query.error ? '-mx-4 -mb-4' : '-m-4';
  return (
    <>
      {fallbackHeader}
      {isInScrollBody ? <View className={`grow ${marginClassName}`}>{fallback}</View> : fallback}
    </>
  );
}
