import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import { showSystemUi } from './systemUi';

/** `unavailable` means that the phone has no fingerprint, face or PIN to check. */
export type OwnerVerification = 'verified' | 'refused' | 'unavailable';

export interface ScreenLock {
  verifyOwner: (promptMessage: string) => Promise<OwnerVerification>;
}

const UNAVAILABLE_ERRORS: LocalAuthenticationError[] = [
  'not_enrolled',
  'not_available',
  'passcode_not_set',
];

export const screenLock: ScreenLock = {
  async verifyOwner(promptMessage) {
    // `isEnrolledAsync` is false on a phone that has only a PIN.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

    const result = await showSystemUi(() => authenticateAsync({ promptMessage }));
    if (result.success) return 'verified';
    return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'refused';
  },
};
