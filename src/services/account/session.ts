import type { AccountContext } from './context';
import type { Api } from '../../api/api';
import { ApiError, hasErrorCode } from '../../api/errors';
import { SECURE_STORAGE_KEYS, sessionSchema, type Session } from '../../stores/sessionStore';

export function assertOnline({ network }: Pick<AccountContext, 'network'>): void {
  if (network.isOffline()) throw new ApiError('offline', 'the device has no network connection');
}

/** Makes a call that needs no account. Offline, it is not attempted. */
export async function callApi<Result>(
  context: Pick<AccountContext, 'api' | 'network'>,
  sendRequest: (api: Api) => Promise<Result>,
): Promise<Result> {
  assertOnline(context);
  return sendRequest(context.api);
}

/** Makes a call as the signed-in user. After a 401 it refreshes the tokens and tries once more. */
export async function callWithSession<Result>(
  context: AccountContext,
  sendRequest: (api: Api, accessToken: string) => Promise<Result>,
): Promise<Result> {
  const session = requireSession(context);
  try {
    return await callApi(context, (api) => sendRequest(api, session.accessToken));
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    const refreshed = await refreshSession(context, session);
    if (refreshed?.userId !== session.userId) throw error;
    return callApi(context, (api) => sendRequest(api, refreshed.accessToken));
  }
}

export function requireSession({ sessionStore }: AccountContext): Session {
  const { session } = sessionStore.getState();
  if (session === null) throw new ApiError('unauthorized', 'no user is signed in');
  return session;
}

/** Stores and returns the session that `getNext` derives from the current one. Null signs out. */
export function updateSession(
  { secureStorage, sessionStore, sessionMutex }: AccountContext,
  getNext: (current: Session | null) => Promise<Session | null> | Session | null,
): Promise<Session | null> {
  return sessionMutex.runExclusive(async () => {
    const session = sessionSchema.nullable().parse(await getNext(sessionStore.getState().session));
    await (session === null
      ? secureStorage.removeItem(SECURE_STORAGE_KEYS.session)
      : secureStorage.setItem(SECURE_STORAGE_KEYS.session, JSON.stringify(session)));
    sessionStore.setState({ session });
    return session;
  });
}

/** Only the server's refusal of the refresh token signs out. A network failure never does. */
function refreshSession(context: AccountContext, expired: Session) {
  return updateSession(context, async (current) => {
    const isAlreadyReplaced = current?.accessToken !== expired.accessToken;
    if (isAlreadyReplaced) return current;
    try {
      const tokens = await callApi(context, (api) => api.refreshTokens(current.refreshToken));
      return { ...current, ...tokens };
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) return null;
      throw error;
    }
  });
}
