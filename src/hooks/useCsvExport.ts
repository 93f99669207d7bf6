import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import type { DateRange } from '../domain/dates';
import { useRuntime } from '../providers/runtime';
import { shareCsv } from '../services/export/shareCsv';

export function useCsvExport() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [writtenRowCount, setWrittenRowCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const { run: startExport, isRunning } = useAction((range: DateRange | null) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setWrittenRowCount(0);
    return shareCsv(runtime, { t, range, signal, onProgress: setWrittenRowCount });
  });

  const cancelExport = useCallback(() => controllerRef.current?.abort(), []);
  // Cancels on unmount, or the share sheet would open over another screen.
  useEffect(() => cancelExport, [cancelExport]);

  return { startExport, cancelExport, isRunning, writtenRowCount };
}
