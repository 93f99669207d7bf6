import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'ng.jarabook.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'test-nonce',
  digestStringAsync: async () => 'test-challenge',
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));
jest.useFakeTimers();

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
});

const getQuery = (url) => Object.fromEntries(new URL(url).searchParams);

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const query = new URLSearchParams({ state: getQuery(url).state, ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

it('is absent without a client ID', () => {
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = '';
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = '';

  expect(createGoogleSignIn()).toBeNull();
});

it('asks for a code with PKCE and a nonce, as this platform’s client', async () => {
  mockRedirect({ code: 'code' });

  await createGoogleSignIn().requestCredentials();

  expect(getQuery(openAuthSessionAsync.mock.lastCall[0])).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: 'ng.jarabook.app:/oauthredirect',
    scope: 'openid',
    nonce: 'test-nonce',
    code_challenge: 'test-challenge',
  });
});

it('exchanges the code for an ID token', async () => {
  mockRedirect({ code: 'code' });

  const credentials = await createGoogleSignIn().requestCredentials();

  expect(credentials).toEqual({ idToken: 'id-token', nonce: 'test-nonce' });
  expect(exchangeCodeAsync.mock.lastCall[0].extraParams.code_verifier).toEqual(expect.any(String));
});

it.each([
  ['closes the page', () => openAuthSessionAsync.mockResolvedValue({ type: 'cancel' })],
  ['declines', () => mockRedirect({ error: 'access_denied' })],
])('returns null when the merchant %s', async (_, arrange) => {
  arrange();

  expect(await createGoogleSignIn().requestCredentials()).toBeNull();
});

it('refuses a redirect with another state', async () => {
  mockRedirect({ code: 'code', state: 'other' });

  await expect(createGoogleSignIn().requestCredentials()).rejects.toMatchObject({
    code: 'invalid_google_token',
  });
});

it('fails when the token exchange stalls', async () => {
  mockRedirect({ code: 'code' });
  exchangeCodeAsync.mockReturnValueOnce(new Promise(() => undefined));
  const onError = jest.fn();

  createGoogleSignIn().requestCredentials().catch(onError);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'invalid_google_token' }));
});
