import type { ScreenLock } from '../../src/device/screenLock';

/** OK in the browser's dialog stands in for a matching fingerprint. */
export const browserScreenLock: ScreenLock = {
  verifyOwner: (promptMessage) => Promise.resolve(confirm(promptMessage) ? 'verified' : 'refused'),
};
