import { useEffect, useState } from 'react';

import { useRuntime } from '../providers/runtime';

/** Counts by the clock, since timers stop while the merchant reads her SMS in another app. */
export function useCountdown(initialSeconds: number) {
  const { getCurrentTime } = useRuntime();
  const [deadline, setDeadline] = useState(() => getCurrentTime() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(Math.round((deadline - getCurrentTime()) / 1000), 0));
    }, 1000);
    return () => clearInterval(timer);
  }, [deadline, getCurrentTime]);

  function restartCountdown(seconds: number) {
    setDeadline(getCurrentTime() + seconds * 1000);
    setRemainingSeconds(seconds);
  }
  return { remainingSeconds, restartCountdown };
}
