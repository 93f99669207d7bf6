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
    .then((result) => requireWholeBody(result, controller.signal))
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

/** After a lost connection or an abort, expo/fetch on Android resolves with the bytes so far. */
function requireWholeBody<Data>(result: RequestResult<Data>, signal: AbortSignal) {
  const { data, response } = result;
  // Truncated JSON fails to parse, unless it is empty.
  const isTruncated =
    data instanceof ArrayBuffer
      ? signal.aborted || data.byteLength < Number(response.headers.get('Content-Length'))
      : response.status === 200 && data === undefined;
  if (isTruncated) throw new Error('the response body is truncated');
  return result;
}
