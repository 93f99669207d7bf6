import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { showSystemUi } from './systemUi';
import { waitWithTimeout } from './waitWithTimeout';
import type { Schemas } from '../api/api';
import { ApiError } from '../api/errors';

export interface GoogleSignIn {
  /** Resolves with null when the merchant closes Google's page or declines. */
  requestCredentials: () => Promise<Schemas['GoogleCredentials'] | null>;
}

const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** `exchangeCodeAsync` takes no signal, and Android's HTTP client has no timeout of its own. */
const EXCHANGE_TIMEOUT_MS = 15_000;

/** Returns null when the build has no client ID for this platform. */
export function createGoogleSignIn(): GoogleSignIn | null {
  const clientId = Platform.select<unknown>({
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  if (typeof clientId !== 'string' || clientId === '') return null;

  return {
    requestCredentials: () =>
      runCodeFlow(clientId).catch((cause: unknown) => {
        throw new ApiError('invalid_google_token', 'Google issued no ID token', { cause });
      }),
  };
}

async function runCodeFlow(clientId: string) {
  const nonce = randomUUID();
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });

  const result = await showSystemUi(() => request.promptAsync(ENDPOINTS));
  if (!('params' in result) || result.params.error === 'access_denied') return null;
  const { code } = result.params;
  if (result.type === 'error' || !code || !request.codeVerifier) {
    throw new Error('the redirect has no valid authorization code', { cause: result.error });
  }

  const extraParams = { code_verifier: request.codeVerifier };
  const tokens = await waitWithTimeout(
    exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, ENDPOINTS),
    EXCHANGE_TIMEOUT_MS,
  );
  if (!tokens?.idToken) throw new Error(`no id_token within ${EXCHANGE_TIMEOUT_MS} ms`);
  return { idToken: tokens.idToken, nonce };
}
