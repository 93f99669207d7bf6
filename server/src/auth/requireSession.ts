import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { getBearerToken } from '../middleware/getBearerToken.js';
import { deriveSigningKey, verifyAccessToken } from './accessTokens.js';
import { prepareSessionLookup } from './sessionQueries.js';

/** Reads the session's row on every request, so that signing out takes effect at once. */
export function requireSession({
  database,
  tokenSecret,
  getCurrentTime,
}: Dependencies): RequestHandler {
  const signingKeyPromise = deriveSigningKey(tokenSecret);
  const sessionLookup = prepareSessionLookup(database);

  return async (request, response, next) => {
    const signingKey = await signingKeyPromise;
    const accessToken = getBearerToken(request);
    const sessionId =
      accessToken && (await verifyAccessToken(accessToken, signingKey, getCurrentTime()));
    if (!sessionId) {
      throw new ApiError('unauthorized', 'The access token is missing, invalid or expired');
    }

    const [session] = await sessionLookup.execute({ sessionId });
    if (!session) throw new ApiError('unauthorized', 'The session is revoked');
    response.locals.session = session;
    next();
  };
}
