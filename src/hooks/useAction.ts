import { useRef, useState } from 'react';

import { useFeedback } from './useFeedback';

/**
 * Runs a user's action. A tap while it runs is ignored, and a failure becomes an error toast.
 * `isRunning` becomes true after `busyDelayMs`, so a quicker action flashes no spinner.
 */
export function useAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  { busyDelayMs = 0 } = {},
) {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because two taps can arrive before `isRunning` has rendered.
  const isRunningRef = useRef(false);

  async function runAction(input: Input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const timer = setTimeout(() => setIsRunning(true), busyDelayMs);
    try {
      await action(input);
    } catch (error) {
      showError(error);
    } finally {
      clearTimeout(timer);
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return { run: (input: Input) => void runAction(input), isRunning };
}
