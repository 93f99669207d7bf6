import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { screenLock } from './screenLock';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));

it('is unavailable on a phone without a screen lock', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await screenLock.verifyOwner('Unlock')).toBe('unavailable');
});

it.each([
  [{ success: true }, 'verified'],
  [{ success: false, error: 'user_cancel' }, 'refused'],
  [{ success: false, error: 'lockout' }, 'refused'],
  [{ success: false, error: 'not_available' }, 'refused'],
])('reads %j from a phone with only a PIN as %s', async (result, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue(result);

  expect(await screenLock.verifyOwner('Unlock')).toBe(expected);
});
