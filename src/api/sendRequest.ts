import type { Schemas } from './api';
import { ApiError } from './errors';

export interface RequestResult<Data> {
  data?: Data;
  error?: Schemas['ErrorResponse'];
  response: Response;
}

/** Returns a request's data, or throws an `ApiError`. The timeout includes reading the body. */
export async function sendRequest<Data>(
  startRequest: (signal: AbortSignal) => Promise<RequestResult<Data>>,
  timeoutMs: number,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const { data, error, response } = await startRequest(controller.signal)
    .catch((cause: unknown) => {
      throw controller.signal.aborted
        ? new ApiError('timeout', `no response within ${timeoutMs} ms`)
        : new ApiError('network_failed', 'the request or its response was lost', { cause });
    })
    .finally(() => clearTimeout(timer));

  if (response.ok) return data as Data;
  // A proxy in front of the server answers with a page of its own.
  throw error?.code === undefined
    ? new ApiError('service_unavailable', `status ${response.status} came without an error code`)
    : new ApiError(error.code, error.message, error);
}
