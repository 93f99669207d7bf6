import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline } from './accountState';
import { useLedgerQuery } from './useLedgerQuery';
import { selectPendingBotDebts } from '../database/botDebts';
import { selectCustomers } from '../database/customers';
import { LEDGER_QUERY_KEY, useRuntime } from '../providers/runtime';
import { isBotLinked } from '../services/bot/link';
import { refreshBotDebts } from '../services/bot/pendingDebts';

/** It has the ledger's key, because a ledger write follows every change of the token. */
export function useIsBotLinked() {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'isBotLinked'],
    queryFn: () => isBotLinked(runtime),
    enabled: useIsFocused(),
  });
}

export function usePendingBotDebts() {
  return useLedgerQuery(['pendingBotDebts'], async (connection) => ({
    debts: await selectPendingBotDebts(connection),
    customers: await selectCustomers(connection),
  }));
}

export const BOT_REFRESH_QUERY_KEY = ['botRefresh'];

export type BotRefreshQuery = ReturnType<typeof useBotRefresh>;

/**
 * Asks the server on mount, after a link, on reconnect and on return from the chat, and never on
 * a timer. Its data is the time of the last answer.
 */
export function useBotRefresh(isLinked: boolean) {
  const runtime = useRuntime();
  const isEnabled = !useIsOffline() && isLinked;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: BOT_REFRESH_QUERY_KEY,
    queryFn: () => refreshBotDebts(runtime).then(() => runtime.getCurrentTime()),
    enabled: isEnabled,
    staleTime: 0,
    refetchOnWindowFocus: false,
  });

  useEffect(
    () =>
      runtime.appState.subscribe((state) => {
        if (state === 'active' && isEnabled) void refetch({ cancelRefetch: false });
      }),
    [runtime, isEnabled, refetch],
  );
  return { data, error, isFetching, refetch };
}
