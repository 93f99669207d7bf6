import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';
import type { AppDependencies } from '../../device/dependencies';
import { LedgerError } from '../../domain/errors';
import { translateError } from '../../i18n/errorMessages';
import { createRuntime, RuntimeContext, type AppRuntime } from '../../providers/runtime';
import type { SettingsStore } from '../../stores/settingsStore';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; runtime: AppRuntime };

interface Props extends PropsWithChildren {
  dependencies: AppDependencies;
  settingsStore: SettingsStore;
}

/** Opens the database, then renders its children. A failure offers a retry and resets nothing. */
export function RuntimeLoader({ dependencies, settingsStore, children }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      dependencies.hideSplashScreen();
      return;
    }
    createRuntime(dependencies, settingsStore).then(
      (runtime) => setState({ status: 'ready', runtime }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [dependencies, settingsStore, isLoading]);

  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <FailureScreen
          title={t('errors.openFailedTitle')}
          message={
            state.error instanceof LedgerError
              ? translateError(t, state.error)
              : t('errors.openFailedMessage')
          }
          onRetry={() => setState({ status: 'loading' })}
        />
      );
    case 'ready':
      return (
        <RuntimeContext value={state.runtime}>
          <QueryClientProvider client={state.runtime.queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
      );
  }
}
