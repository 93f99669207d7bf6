import createClient from 'openapi-fetch';

import type { Api } from './api';
import { ApiError } from './errors';
import type { paths } from './schema.generated';
import { sendRequest, type RequestResult } from './sendRequest';

const TIMEOUT_MS = 15_000;
/** A 60 s voice note is 240 kB, which takes 38 s at 50 kbit/s and cannot be split into pages. */
const MEDIA_TIMEOUT_MS = 90_000;

interface RequestOptions {
  signal: AbortSignal;
  headers: { Authorization?: string };
}

/** Without `baseUrl` every call is refused, and the rest of the app works. */
export function createHttpApi(
  baseUrl: string | null,
  fetch?: (request: Request) => Promise<Response>,
): Api {
  const { GET, POST, PUT, DELETE } = createClient<paths>({ baseUrl: baseUrl ?? undefined, fetch });

  async function callEndpoint<Data>(
    bearerToken: string | null,
    startRequest: (options: RequestOptions) => Promise<RequestResult<Data>>,
    timeoutMs = TIMEOUT_MS,
  ): Promise<Data> {
    if (baseUrl === null) {
      throw new ApiError('server_not_configured', 'EXPO_PUBLIC_API_URL must be an HTTPS URL');
    }
    const headers = bearerToken === null ? {} : { Authorization: `Bearer ${bearerToken}` };
    return sendRequest((signal) => startRequest({ signal, headers }), timeoutMs);
  }

  return {
    requestPhoneCode: (body) =>
      callEndpoint(null, (options) => POST('/auth/phone/request', { ...options, body })),
    signIn: (body) =>
      'phone' in body
        ? callEndpoint(null, (options) => POST('/auth/phone/verify', { ...options, body }))
        : callEndpoint(null, (options) => POST('/auth/google', { ...options, body })),
    refreshTokens: (refreshToken) =>
      callEndpoint(null, (options) =>
        POST('/auth/refresh', { ...options, body: { refreshToken } }),
      ),
    signOut: (token) => callEndpoint(token, (options) => POST('/auth/sign-out', { ...options })),
    signOutOthers: (token) =>
      callEndpoint(token, (options) => POST('/auth/sign-out-others', { ...options })),

    getAccount: (token) => callEndpoint(token, (options) => GET('/account', { ...options })),
    linkIdentity: (token, body) =>
      'phone' in body
        ? callEndpoint(token, (options) => POST('/account/phone', { ...options, body }))
        : callEndpoint(token, (options) => POST('/account/google', { ...options, body })),
    deleteAccount: (token) => callEndpoint(token, (options) => DELETE('/account', { ...options })),

    uploadRecords: (token, body) =>
      callEndpoint(token, ({ signal, headers }) =>
        POST('/backup/records', {
          signal,
          headers: { ...headers, 'Content-Encoding': 'gzip' },
          // The generated types declare the body before compression.
          body: {},
          bodySerializer: () => body,
        }),
      ),
    downloadRecords: (token, query) =>
      callEndpoint(token, (options) => GET('/backup/records', { ...options, params: { query } })),
    getBackupSummary: (token) =>
      callEndpoint(token, (options) => GET('/backup/summary', { ...options })),

    uploadMedia: (token, voiceNoteId, bytes) =>
      callEndpoint(
        token,
        ({ signal, headers }) =>
          PUT('/media/{voiceNoteId}', {
            signal,
            headers: { ...headers, 'Content-Type': 'audio/mp4' },
            params: { path: { voiceNoteId } },
            // The generated types declare a binary body as a string.
            body: '',
            bodySerializer: () => bytes,
          }),
        MEDIA_TIMEOUT_MS,
      ),
    downloadMedia: (token, remoteKey) =>
      callEndpoint(
        token,
        (options) =>
          GET('/media/{remoteKey}', {
            ...options,
            params: { path: { remoteKey } },
            parseAs: 'arrayBuffer',
          }),
        MEDIA_TIMEOUT_MS,
      ).then((buffer) => new Uint8Array(buffer)),

    linkBot: (code) =>
      callEndpoint(null, (options) => POST('/bot/link', { ...options, body: { code } })),
    listBotDebts: (token) => callEndpoint(token, (options) => GET('/bot/debts', { ...options })),
    acknowledgeBotDebts: (token, externalIds) =>
      callEndpoint(token, (options) =>
        POST('/bot/debts/acknowledge', { ...options, body: { externalIds } }),
      ),
    unlinkBot: (token) => callEndpoint(token, (options) => DELETE('/bot/link', { ...options })),
  };
}
