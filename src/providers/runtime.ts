import { notifyManager, QueryClient } from '@tanstack/react-query';

import { createRequiredContext } from './createRequiredContext';
import { openDatabase, type Database } from '../database/database';
import type { AppDependencies } from '../device/dependencies';
import { loadAccountState, type AccountState } from '../services/account/context';
import type { SettingsStore } from '../stores/settingsStore';

/** The dependencies, with the objects that the app builds from them at start. */
export interface AppRuntime extends AppDependencies, AccountState {
  database: Database;
  settingsStore: SettingsStore;
  queryClient: QueryClient;
}

/** The first element of the key of every query that reads the ledger. */
export const LEDGER_QUERY_KEY = 'ledger';

export const [RuntimeContext, useRuntime] = createRequiredContext<AppRuntime>('RuntimeContext');

export async function createRuntime(
  dependencies: AppDependencies,
  settingsStore: SettingsStore,
): Promise<AppRuntime> {
  const database = await openDatabase(dependencies.openSqlConnection);
  const accountState = await loadAccountState(database, dependencies.secureStorage);
  return {
    ...dependencies,
    ...accountState,
    database,
    settingsStore,
    queryClient: createQueryClient(database),
  };
}

function createQueryClient(database: Database): QueryClient {
  // The default is a timer, which lets a frame with the previous figures be drawn first.
  notifyManager.setScheduler(queueMicrotask);
  const queryClient = new QueryClient({
    // The default network mode pauses while offline, and these queries read a local database.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  database.subscribe(() => void queryClient.invalidateQueries({ queryKey: [LEDGER_QUERY_KEY] }));
  return queryClient;
}
