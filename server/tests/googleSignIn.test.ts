import { createRemoteJWKSet, decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { expectError } from './helpers/expectError.js';
import { generateSigningKey, startGoogleIssuer } from './helpers/googleIssuer.js';
import { startHttpServer } from './helpers/resources.js';
import { startTestServer, type TestServer } from './helpers/testServer.js';

function postIdToken(server: TestServer, idToken: string, nonce?: string) {
  return server.http.post('/auth/google').send({ idToken, nonce });
}

async function startWithGoogle() {
  const { google, issueIdToken } = await startGoogleIssuer();
  return { server: await startTestServer({ google }), issueIdToken };
}

describe('POST /auth/google', () => {
  it.each(['https://accounts.google.com', 'accounts.google.com'])(
    'accepts the issuer %s',
    async (iss) => {
      const { server, issueIdToken } = await startWithGoogle();

      const response = await postIdToken(server, await issueIdToken({ iss, nonce: 'n1' }), 'n1');

      expect(Object.keys(response.body)).toEqual(['userId', 'accessToken', 'refreshToken']);
    },
  );

  it.each([
    { claims: { email: 'renamed@example.com' }, isSameAccount: true },
    { claims: { sub: 'google-user-2' }, isSameAccount: false },
  ])(
    'keys the account on sub when the token changes by $claims',
    async ({ claims, isSameAccount }) => {
      const { server, issueIdToken } = await startWithGoogle();

      const first = await postIdToken(server, await issueIdToken()).expect(200);
      const second = await postIdToken(server, await issueIdToken(claims)).expect(200);

      expect(second.body.userId === first.body.userId).toBe(isSameAccount);
    },
  );

  it.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1_700_000_000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['another nonce', { nonce: 'n2' }],
    ['no nonce', { nonce: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    const { server, issueIdToken } = await startWithGoogle();

    const response = await postIdToken(
      server,
      await issueIdToken({ nonce: 'n1', ...claims }),
      'n1',
    );

    expectError(response, 400, 'invalid_google_token');
  });

  it('refuses a token signed with another key', async () => {
    const { server } = await startWithGoogle();
    const otherIssuer = await startGoogleIssuer(await generateSigningKey());

    expectError(
      await postIdToken(server, await otherIssuer.issueIdToken()),
      400,
      'invalid_google_token',
    );
  });

  it('refuses an unsigned token', async () => {
    const { server, issueIdToken } = await startWithGoogle();
    const unsignedToken = new UnsecuredJWT(decodeJwt(await issueIdToken())).encode();

    expectError(await postIdToken(server, unsignedToken), 400, 'invalid_google_token');
  });

  it('answers 503 when the signing keys cannot be fetched', async () => {
    const { google, issueIdToken } = await startGoogleIssuer();
    const failingUrl = await startHttpServer((_request, response) => response.writeHead(502).end());
    const server = await startTestServer({
      google: { ...google, getKey: createRemoteJWKSet(new URL(failingUrl)) },
    });

    expectError(await postIdToken(server, await issueIdToken()), 503, 'service_unavailable');
  });

  it('says so when Google sign-in is not configured', async () => {
    expectError(
      await postIdToken(await startTestServer(), 'token'),
      403,
      'google_sign_in_disabled',
    );
  });
});
