import { useEffect, useState, type PropsWithChildren } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useRuntime } from './runtime';
import { getDayRange, getDayStart } from '../domain/dates';

const [TodayContext, useToday] = createRequiredContext<number>('TodayContext');
export { useToday };

/** Provides the start of the current local day. It rolls over at midnight and on resume. */
export function TodayProvider({ children }: PropsWithChildren) {
  const { getCurrentTime, appState } = useRuntime();
  const [today, setToday] = useState(() => getDayStart(getCurrentTime()));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;
    function updateToday() {
      const now = getCurrentTime();
      const { start, end } = getDayRange(now);
      setToday(start);
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateToday, end - now);
    }

    updateToday();
    const unsubscribe = appState.subscribe(updateToday);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimer);
    };
  }, [appState, getCurrentTime]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
