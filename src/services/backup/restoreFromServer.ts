import { z } from 'zod';

import { createPageRequester } from './pageRequests';
import { requireOwnLedger } from './restoreOffer';
import { restoreRecords, type RestoreOutcome, type RestoreRequest } from './restoreRecords';
import { setLastBackupAt, setLedgerOwner } from '../../database/backup/ledgerOwner';
import { reconcileWithServer } from '../../database/backup/merge';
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
      await reconcileWithServer(connection);
      await setLedgerOwner(connection, userId);
      await setLastBackupAt(connection, request.summary.lastBackupAt);
    }
    const readPages = (signal: AbortSignal) => downloadPages(context, signal);
    return restoreRecords(context, { source: 'server', readPages, onApplied }, request);
  });
}

async function* downloadPages(context: AccountContext, signal: AbortSignal) {
  const requestPage = createPageRequester();
  const downloadPage = (cursor: string | undefined) =>
    requestPage(async (limit) =>
      signal.aborted
        ? null
        : callWithSession(context, (api, token) => api.downloadRecords(token, { cursor, limit })),
    );

  let cursor: string | undefined;
  do {
    const page = await waitUnlessAborted(downloadPage(cursor), signal);
    if (page === null) return;
    cursor = cursorSchema.parse(page.nextCursor) ?? undefined;
    yield pageSchema.parse(page);
  } while (cursor !== undefined);
}

/** Resolves with null as soon as `signal` is aborted, so that Cancel never waits for a timeout. */
function waitUnlessAborted<Result>(promise: Promise<Result>, signal: AbortSignal) {
  return new Promise<Result | null>((resolve, reject) => {
    const onAbort = () => resolve(null);
    signal.addEventListener('abort', onAbort);
    void promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', onAbort));
  });
}
