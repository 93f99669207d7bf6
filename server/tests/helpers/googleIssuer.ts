import { createRemoteJWKSet } from 'jose';
import { JWKStore, OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { GOOGLE_ISSUER } from '../../src/auth/google.js';
import { startHttpServer } from './resources.js';
import { START_TIME } from './testServer.js';

const CLIENT_ID = 'android-client';
const ISSUED_AT_SECONDS = Date.parse(START_TIME) / 1000;

export function generateSigningKey() {
  return new JWKStore().generate('RS256', { kid: 'signing-key' });
}

const defaultSigningKey = await generateSigningKey();

/** Starts oauth2-mock-server in the role of Google. Its tokens last an hour from `START_TIME`. */
export async function startGoogleIssuer(signingKey = defaultSigningKey) {
  const issuer = new OAuth2Issuer();
  issuer.url = GOOGLE_ISSUER;
  await issuer.keys.add({ ...signingKey });
  const url = await startHttpServer(new OAuth2Service(issuer).requestHandler);

  const defaultClaims = {
    sub: 'google-user-1',
    aud: CLIENT_ID,
    email: 'ada@example.com',
    iat: ISSUED_AT_SECONDS,
    nbf: ISSUED_AT_SECONDS,
    exp: ISSUED_AT_SECONDS + 3600,
  };
  return {
    google: {
      clientIds: ['ios-client', CLIENT_ID],
      getKey: createRemoteJWKSet(new URL('/jwks', url)),
    },
    issueIdToken: (claims: object = {}) =>
      issuer.buildToken({
        scopesOrTransform: (_header, payload) => void Object.assign(payload, defaultClaims, claims),
      }),
  };
}
