import { useEffect, useState } from 'react';

import { useRuntime } from '../providers/runtime';
import { useSetting } from '../providers/SettingsProvider';

const RELOCK_DELAY_MS = 60_000;
/** Longer while the app's own share sheet or picker is open, but a phone left there still locks. */
const SYSTEM_UI_RELOCK_DELAY_MS = 10 * 60_000;

/** With the app lock on, the app is locked at start and after a minute in the background. */
export function useLockState() {
  const { appState, getCurrentTime } = useRuntime();
  const isEnabled = useSetting('appLock');
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let background: { startedAt: number; relockDelayMs: number } | null = null;

    return appState.subscribe((state) => {
      if (state === 'background') {
        const isSystemUiOpen = appState.isSystemUiOpen();
        const relockDelayMs = isSystemUiOpen ? SYSTEM_UI_RELOCK_DELAY_MS : RELOCK_DELAY_MS;
        background ??= { startedAt: getCurrentTime(), relockDelayMs };
        setIsInBackground(!isSystemUiOpen);
      } else if (background !== null) {
        const elapsedMs = getCurrentTime() - background.startedAt;
        // A negative time means that the clock was set back.
        if (elapsedMs < 0 || elapsedMs >= background.relockDelayMs) setIsLocked(true);
        background = null;
        setIsInBackground(false);
      }
    });
  }, [appState, getCurrentTime, isEnabled]);

  return { isLocked, isInBackground, unlockApp: () => setIsLocked(false) };
}
