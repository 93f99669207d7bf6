import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';

import { useAction } from './useAction';
import type { DateRange } from '../domain/dates';
import { useRuntime } from '../providers/runtime';
import { shareCsv } from '../services/export/shareCsv';

export function useCsvExport() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  // A store, so that each page re-renders the progress bar and not the whole screen.
  const [writtenRowCountStore] = useState(() => createStore(() => 0));
  const controllerRef = useRef<AbortController>(null);

  const { run: startExport, isRunning } = useAction((range: DateRange | null) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    writtenRowCountStore.setState(0);
    return shareCsv(runtime, { t, range, signal, onProgress: writtenRowCountStore.setState });
  });

  const cancelExport = useCallback(() => controllerRef.current?.abort(), []);
  // Cancels on unmount, or the share sheet would open over another screen.
  useEffect(() => cancelExport, [cancelExport]);

  return { startExport, cancelExport, isRunning, writtenRowCountStore };
}
