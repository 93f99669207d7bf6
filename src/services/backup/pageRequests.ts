import { hasErrorCode } from '../../api/errors';

/** About 30 kB gzipped, or 5 s at 50 kbit/s. */
const MAX_PAGE_SIZE = 500;
const MIN_PAGE_SIZE = 25;
const PAGE_GROWTH_FACTOR = 1.25;
const RETRY_DELAYS_MS = [500, 1000, 2000, 4000];

/**
 * Returns a function that requests one page, and repeats the request after a transient failure.
 * A timeout halves the page size and a success raises it, so long records and slow links finish.
 */
export function createPageRequester() {
  let pageSize = MAX_PAGE_SIZE;

  return async function requestPage<Result>(
    sendRequest: (pageSize: number) => Promise<Result>,
  ): Promise<Result> {
    for (let failureCount = 0; ; failureCount++) {
      try {
        const result = await sendRequest(pageSize);
        pageSize = Math.min(Math.ceil(pageSize * PAGE_GROWTH_FACTOR), MAX_PAGE_SIZE);
        return result;
      } catch (error) {
        const delayMs = RETRY_DELAYS_MS[failureCount];
        if (delayMs === undefined || !isTransient(error)) throw error;
        if (hasErrorCode(error, 'timeout')) {
          pageSize = Math.max(Math.ceil(pageSize / 2), MIN_PAGE_SIZE);
        }
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    }
  };
}

function isTransient(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'network_failed', 'service_unavailable', 'internal_error');
}
