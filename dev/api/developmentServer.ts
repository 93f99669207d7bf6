import { z } from 'zod';

import type { GoogleSignIn } from '../../src/device/googleSignIn';

const SERVER_PORT = 3000;

const idTokenResponseSchema = z.object({ idToken: z.string() });

/** The server runs on the computer that serves the bundle, unless the environment names another. */
export function getDevelopmentServerUrl(bundlerHostname: string): string {
  return z
    .url()
    .default(`http://${bundlerHostname}:${SERVER_PORT}`)
    .parse(process.env.EXPO_PUBLIC_API_URL);
}

/** Takes its ID tokens from the development server. Each login is one Google account. */
export function createGoogleStandIn(
  serverUrl: string,
  chooseLogin: () => Promise<string | null>,
): GoogleSignIn {
  return {
    async requestCredentials() {
      const login = await chooseLogin();
      if (!login) return null;
      const response = await fetch(`${serverUrl}/dev/google/id-token`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ login }),
      });
      return idTokenResponseSchema.parse(await response.json());
    },
  };
}
