import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { translateError } from '../i18n/errorMessages';
import { useRuntime } from '../providers/runtime';

/** Like `useAction`, for a failure that is shown beside a field and not in a toast. */
export function useInlineAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const [errorMessage, setErrorMessage] = useState<string>();

  const { run, isRunning } = useAction(async (input: Input) => {
    setErrorMessage(undefined);
    try {
      await action(input);
    } catch (error) {
      haptics.playEffect('error');
      setErrorMessage(translateError(t, error));
    }
  });
  return { run, isRunning, errorMessage, setErrorMessage };
}
