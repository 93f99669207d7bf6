import { z } from 'zod';

import { createPageRequester } from './pageRequests';
import { requireOwnLedger } from './restoreOffer';
import { restoreRecords, type RestoreOutcome, type RestoreRequest } from './restoreRecords';
import { setLastBackupAt, setLedgerOwner } from '../../database/backup/ledgerOwner';
import { copyStagedRemoteKeys } from '../../database/backup/merge';
import type { SqlConnection } from '../../device/sqlConnection';
import { pageSchema } from '../../domain/backup/pages';
import { runExclusively, type AccountContext } from '../account/context';
import { callWithSession } from '../account/session';

const cursorSchema = z.string().nullable();

export function restoreFromServer(
  context: AccountContext,
  request: RestoreRequest,
): Promise<RestoreOutcome> {
  return runExclusively(context, async () => {
    const userId = await requireOwnLedger(context);
    async function onApplied(connection: SqlConnection) {
      await copyStagedRemoteKeys(connection);
      await setLedgerOwner(connection, userId);
      await setLastBackupAt(connection, request.summary.lastBackupAt);
    }
    const readPages = (signal: AbortSignal) => downloadPages(context, signal);
    return restoreRecords(context, { source: 'server', readPages, onApplied }, request);
  });
}

async function* downloadPages(context: AccountContext, signal: AbortSignal) {
  const requestPage = createPageRequester();
  function startDownload(cursor?: string) {
    const request = requestPage(async (limit) =>
      signal.aborted
        ? null
        : callWithSession(context, (api, token) => api.downloadRecords(token, { cursor, limit })),
    );
    const download = waitUnlessAborted(request, signal);
    // It can fail before the loop awaits it, which would count as an unhandled rejection.
    download.catch(() => undefined);
    return download;
  }

  let page = await startDownload();
  while (page !== null) {
    const cursor = cursorSchema.parse(page.nextCursor);
    // The next page downloads while this one is validated and staged.
    const nextDownload = cursor === null ? null : startDownload(cursor);
    yield pageSchema.parse(page);
    page = await nextDownload;
  }
}

/** Resolves with null as soon as `signal` is aborted, so that Cancel never waits for a timeout. */
function waitUnlessAborted<Result>(promise: Promise<Result>, signal: AbortSignal) {
  return new Promise<Result | null>((resolve, reject) => {
    const onAbort = () => resolve(null);
    signal.addEventListener('abort', onAbort);
    void promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', onAbort));
  });
}
