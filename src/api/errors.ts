import type { Schemas } from './api';

/** The server's codes, then those of a request that received no answer from it. */
type ApiErrorCode =
  Schemas['ErrorCode'] | 'offline' | 'timeout' | 'network_failed' | 'server_not_configured';

type Details = Pick<Schemas['ErrorResponse'], 'retryAfterSeconds' | 'rejectedIds'> & ErrorOptions;

/** A failed request. Screens translate `code`; `message` is for developers. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number;
  readonly rejectedIds: string[];

  constructor(code: ApiErrorCode, message: string, details: Details = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.retryAfterSeconds = details.retryAfterSeconds ?? 0;
    this.rejectedIds = details.rejectedIds ?? [];
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
