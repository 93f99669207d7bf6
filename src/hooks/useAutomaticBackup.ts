import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useSession } from './accountState';
import { useServerRestore } from './useServerRestore';
import { useRuntime } from '../providers/runtime';
import { startAutomaticBackup } from '../services/backup/automaticBackup';

/** Runs backups, and shows the restore offer after a sign-in or a restart that interrupted it. */
export function useAutomaticBackup(): void {
  const runtime = useRuntime();
  const userId = useSession()?.userId;
  const isOfferOpen = useStore(runtime.backupStore, (state) => state.ledger.isOfferOpen);
  const showOffer = useEffectEvent(useServerRestore());

  useEffect(() => startAutomaticBackup(runtime), [runtime]);

  useEffect(() => {
    if (userId !== undefined && isOfferOpen && !runtime.network.isOffline()) showOffer();
  }, [runtime, userId, isOfferOpen]);
}
