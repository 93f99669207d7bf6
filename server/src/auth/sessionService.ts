import { findOrCreateUser, type Identity } from '../account/queries.js';
import { runTransaction } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { computeKeyedHash, generateToken, hashToken } from '../secrets.js';
import { addSeconds, SECONDS_PER_DAY } from '../time.js';
import { signAccessToken } from './accessTokens.js';
import type { AuthTokens } from './schemas.js';
import { insertSession, rotateRefreshToken } from './sessionQueries.js';

/** Counted from the last refresh. */
const SESSION_LIFETIME_SECONDS = 180 * SECONDS_PER_DAY;

type SessionDependencies = Pick<Dependencies, 'database' | 'tokenSecret' | 'getCurrentTime'>;

/** Signs in the owner of a verified identity, creating the account on first use. */
export async function startSession(
  { database, tokenSecret, getCurrentTime }: SessionDependencies,
  identity: Identity,
): Promise<AuthTokens> {
  const now = getCurrentTime();
  const refreshToken = generateToken();
  const session = await runTransaction(database, async (transaction) =>
    insertSession(transaction, {
      userId: await findOrCreateUser(transaction, identity),
      refreshTokenHash: hashToken(refreshToken),
      expiresAt: addSeconds(now, SESSION_LIFETIME_SECONDS),
    }),
  );
  const accessToken = await signAccessToken(session, tokenSecret, now);
  return { userId: session.userId, accessToken, refreshToken };
}

/**
 * The successor is derived from the presented token, so a retry yields the same successor. With a
 * random one, a delayed first request would invalidate the token that its retry had returned.
 */
export async function refreshSession(
  { database, tokenSecret, getCurrentTime }: SessionDependencies,
  presentedToken: string,
): Promise<AuthTokens> {
  const now = getCurrentTime();
  const refreshToken = computeKeyedHash(tokenSecret, 'refresh-token', presentedToken);
  const rotation = {
    presentedHash: hashToken(presentedToken),
    successorHash: hashToken(refreshToken),
    expiresAt: addSeconds(now, SESSION_LIFETIME_SECONDS),
  };
  const session = await rotateRefreshToken(database, rotation, now);
  if (!session) {
    throw new ApiError('invalid_refresh_token', 'refreshToken is unknown, superseded or expired');
  }

  const accessToken = await signAccessToken(session, tokenSecret, now);
  return { userId: session.userId, accessToken, refreshToken };
}
