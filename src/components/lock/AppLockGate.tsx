import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { UnlockPrompt } from './UnlockPrompt';
import { useLockState } from '../../hooks/useLockState';

/**
 * Covers the app while it is locked, and in the background so that no figure shows on return.
 * The screens stay mounted below, which keeps a half-typed form.
 */
export function AppLockGate({ children }: PropsWithChildren) {
  const { isLocked, isInBackground, unlockApp } = useLockState();
  const isCovered = isLocked || isInBackground;

  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={isCovered}>
        {children}
      </View>
      {isCovered && (
        <View className="absolute inset-0 bg-background">
          {isLocked && <UnlockPrompt onUnlock={unlockApp} />}
        </View>
      )}
    </>
  );
}
