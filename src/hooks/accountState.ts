import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../providers/runtime';
import { getBackupStatus } from '../services/backup/backupStatus';

export function useSession() {
  return useStore(useRuntime().sessionStore, (state) => state.session);
}

export function useIsOffline() {
  const { network } = useRuntime();
  return useSyncExternalStore(network.subscribe, network.isOffline);
}

export function useBackupState() {
  const state = useStore(useRuntime().backupStore);
  return { ...state, status: getBackupStatus(state, useSession(), useIsOffline()) };
}
