import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useFeedback } from './useFeedback';

/** Runs a user's action. A tap while it runs is ignored, and a failure becomes an error toast. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const { showError } = useFeedback();
  // A ref, because two taps can arrive before `isPending` has rendered.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: showError,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run(input: Input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }
  return { run, isRunning: isPending };
}
