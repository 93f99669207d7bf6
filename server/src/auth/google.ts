import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { ApiError } from '../errors.js';
import type { GoogleCredentials } from './schemas.js';

export const GOOGLE_JWKS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
export const GOOGLE_ISSUER = 'https://accounts.google.com';

export interface GoogleSignIn {
  clientIds: string[];
  getKey: JWTVerifyGetKey;
}

/** An unknown `kid` means an invalid token; any other failure of `getKey` is an outage. */
function wrapKeyFetchErrors(getKey: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError('service_unavailable', "Google's signing keys are unavailable", {
        cause: error,
      });
    }
  };
}

async function verifyIdToken(
  google: GoogleSignIn,
  idToken: string,
  now: Date,
): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(idToken, wrapKeyFetchErrors(google.getKey), {
      algorithms: ['RS256'],
      issuer: [GOOGLE_ISSUER, 'accounts.google.com'],
      audience: google.clientIds,
      requiredClaims: ['exp'],
      currentDate: now,
    });
    return payload;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('invalid_google_token', `idToken is invalid: ${error.message}`);
  }
}

/** Returns the token's `sub`, the only claim that Google never reassigns. */
export async function verifyGoogleCredentials(
  google: GoogleSignIn | null,
  { idToken, nonce }: GoogleCredentials,
  now: Date,
): Promise<string> {
  if (!google) throw new ApiError('google_sign_in_disabled', 'GOOGLE_CLIENT_IDS is not set');

  const claims = await verifyIdToken(google, idToken, now);
  if (!claims.sub) throw new ApiError('invalid_google_token', 'idToken has no "sub" claim');
  if (nonce !== undefined && claims.nonce !== nonce) {
    throw new ApiError('invalid_google_token', 'nonce differs from the "nonce" claim of idToken');
  }
  return claims.sub;
}
