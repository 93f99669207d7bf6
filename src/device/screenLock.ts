import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { showSystemUi } from './systemUi';

/** `unavailable` means that the phone has no fingerprint, face or PIN to check. */
export type OwnerVerification = 'verified' | 'refused' | 'unavailable';

export interface ScreenLock {
  verifyOwner: (promptMessage: string) => Promise<OwnerVerification>;
}

export const screenLock: ScreenLock = {
  async verifyOwner(promptMessage) {
    // `isEnrolledAsync` is false on a phone that has only a PIN.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

    const result = await showSystemUi(() => authenticateAsync({ promptMessage }));
    return result.success ? 'verified' : 'refused';
  },
};
