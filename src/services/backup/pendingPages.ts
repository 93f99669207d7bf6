import { compressPage } from '../../api/compressPage';
import { selectPendingBatch, type RowBatch } from '../../database/backup/pendingRows';
import type { Database } from '../../database/database';
import { encodePage, type StoredRow } from '../../domain/backup/pages';

export interface PendingPage extends RowBatch {
  body: Uint8Array;
}

export type PendingPageReader = ReturnType<typeof openPendingPageReader>;

/**
 * Reads and compresses pages of pending rows. A prefetched page is returned only if no record has
 * been written since, so it never holds a row that a restore or a removal has taken away.
 */
export function openPendingPageReader(database: Database) {
  let prefetchedPage: Promise<PendingPage | null> | null = null;

  async function readPage(pageSize: number, skippedIds: StoredRow['id'][]) {
    const batch = await database.read((connection) =>
      selectPendingBatch(connection, pageSize, skippedIds),
    );
    if (batch === null) return null;
    return { ...batch, body: compressPage(encodePage(batch.table.collection, batch.rows)) };
  }

  /** Resolves with null when no other row is pending. */
  async function readNextPage(pageSize: number, skippedIds: StoredRow['id'][]) {
    const page = await prefetchedPage;
    discardPrefetchedPage();
    return page ?? readPage(pageSize, skippedIds);
  }

  /** After a failure here, `readNextPage` repeats the read and reports it. */
  function prefetchPage(pageSize: number, skippedIds: StoredRow['id'][]) {
    prefetchedPage = readPage(pageSize, skippedIds).catch(() => null);
  }

  function discardPrefetchedPage() {
    prefetchedPage = null;
  }

  const close = database.subscribe(discardPrefetchedPage);
  return { readNextPage, prefetchPage, discardPrefetchedPage, close };
}
