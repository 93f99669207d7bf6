import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useRuntime } from '../../providers/runtime';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyView } from '../ui/EmptyView';
import { Notice } from '../ui/Notice';
import { ScreenHeader } from '../ui/ScreenHeader';

export function UnlockPrompt({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  const { screenLock, backButton } = useRuntime();

  const { mutate: requestUnlock, status } = useMutation({
    mutationFn: () => screenLock.verifyOwner(t('lock.prompt')),
    // `unavailable` also unlocks, because a phone without a screen lock cannot verify anyone.
    onSuccess: (verification) => {
      if (verification !== 'refused') onUnlock();
    },
  });

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
    // The back button must not reach the covered screens.
    return backButton.intercept(requestUnlock);
  }, [backButton, requestUnlock]);

  const hasFailed = status === 'success' || status === 'error';
  return (
    <>
      <ScreenHeader title={t('common.appName')} />
      <EmptyView icon="lock-closed" title={t('lock.lockedTitle')} message={t('lock.lockedMessage')}>
        {hasFailed && <Notice icon="information-circle" tone="brand" message={t('lock.help')} />}
      </EmptyView>
      <BottomBar>
        <Button icon="finger-print" label={t('lock.unlock')} onPress={requestUnlock} />
      </BottomBar>
    </>
  );
}
