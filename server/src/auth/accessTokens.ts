import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { computeKeyedHash } from '../secrets.js';
import { addSeconds, SECONDS_PER_MINUTE } from '../time.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * SECONDS_PER_MINUTE;
const ALGORITHM = 'HS256';

export interface Session {
  id: string;
  userId: string;
}

export function deriveSigningKey(tokenSecret: string): Promise<CryptoKey> {
  const keyBytes = Buffer.from(computeKeyedHash(tokenSecret, 'access-token-key'), 'base64url');
  return subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
}

export async function signAccessToken(
  session: Session,
  tokenSecret: string,
  now: Date,
): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setExpirationTime(addSeconds(now, ACCESS_TOKEN_LIFETIME_SECONDS))
    .sign(await deriveSigningKey(tokenSecret));
}

/** Returns the session id of a valid token. The caller checks that the session still exists. */
export async function verifyAccessToken(
  accessToken: string,
  signingKey: CryptoKey,
  now: Date,
): Promise<string | null> {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: now };
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, signingKey, options);
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
