import type { AuthTokens } from '../../src/auth/schemas.js';
import { createBearerClient, startTestServer, type TestServer } from './testServer.js';

export const PHONE = '+2348031234567';
export const OTHER_PHONE = '+2347059876543';

/** Advances the clock past the resend delay, requests a code and reads it from the SMS. */
export async function requestCode(server: TestServer, phone = PHONE): Promise<string> {
  server.advanceClock(60);
  await server.http.post('/auth/phone/request').send({ phone }).expect(200);
  return /\d{6}/.exec(server.sentSms.at(-1)?.text ?? '')?.[0] ?? '';
}

export async function signIn(server: TestServer, phone = PHONE) {
  const code = await requestCode(server, phone);
  const response = await server.http.post('/auth/phone/verify').send({ phone, code }).expect(200);
  const tokens = response.body as AuthTokens;
  return { ...tokens, client: createBearerClient(server.url, tokens.accessToken) };
}

export async function startSignedIn(overrides?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(overrides);
  return { server, ...(await signIn(server)) };
}
