import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useRuntime } from '../providers/runtime';
import { getBackupStatus } from '../services/backup/backupStatus';

export function useSession() {
  return useStore(useRuntime().sessionStore, (state) => state.session);
}

export function useIsOffline() {
  const { network } = useRuntime();
  return useSyncExternalStore(network.subscribe, network.isOffline);
}

/** Leaves out a restore's progress, which changes with every page. */
export function useBackupState() {
  const session = useSession();
  const isOffline = useIsOffline();
  return useStore(
    useRuntime().backupStore,
    useShallow((state) => {
      const { restore, ...otherState } = state;
      return { ...otherState, status: getBackupStatus(state, session, isOffline) };
    }),
  );
}

export function useRestoreProgress() {
  return useStore(useRuntime().backupStore, (state) => state.restore);
}
