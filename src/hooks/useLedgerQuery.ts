import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { SqlConnection } from '../device/sqlConnection';
import type { Page } from '../domain/listing';
import { LEDGER_QUERY_KEY, useRuntime } from '../providers/runtime';

interface Options {
  /** Shows the previous key's result until the new one arrives, as a search should. */
  keepsPreviousData?: boolean;
}

/** Reads from SQLite, and reads again after every ledger write. */
export function useLedgerQuery<Data>(
  key: unknown[],
  readData: (connection: SqlConnection) => Promise<Data>,
  { keepsPreviousData = false }: Options = {},
) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, ...key],
    queryFn: () => database.read(readData),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reads keyset pages. After a write they reload when their screen next has focus. */
export function useLedgerPages<LedgerPage extends Page<unknown>>(
  key: unknown[],
  readPage: (connection: SqlConnection, cursor: LedgerPage['nextCursor']) => Promise<LedgerPage>,
) {
  const { database } = useRuntime();
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey: [LEDGER_QUERY_KEY, ...key],
    queryFn: ({ pageParam }: { pageParam: LedgerPage['nextCursor'] }) =>
      database.read((connection) => readPage(connection, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });

  function loadNextPage() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { data, error, refetch, loadNextPage };
}
