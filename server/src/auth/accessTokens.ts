import { errors, jwtVerify, SignJWT } from 'jose';
import { computeKeyedHash } from '../secrets.js';
import { addSeconds, SECONDS_PER_MINUTE } from '../time.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * SECONDS_PER_MINUTE;
const ALGORITHM = 'HS256';

export interface Session {
  id: string;
  userId: string;
}

function deriveSigningKey(tokenSecret: string): Uint8Array {
  return Buffer.from(computeKeyedHash(tokenSecret, 'access-token-key'), 'base64url');
}

export function signAccessToken(session: Session, tokenSecret: string, now: Date): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setExpirationTime(addSeconds(now, ACCESS_TOKEN_LIFETIME_SECONDS))
    .sign(deriveSigningKey(tokenSecret));
}

/** Returns the session id of a valid token. The caller checks that the session still exists. */
export async function verifyAccessToken(
  accessToken: string,
  tokenSecret: string,
  now: Date,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(
      accessToken,
      deriveSigningKey(tokenSecret),
      {
        algorithms: [ALGORITHM],
        currentDate: now,
      },
    );
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
