import { restoreRecords, type RestoreOutcome, type RestoreRequest } from './restoreRecords';
import { selectRecordCounts, selectRowsAfter } from '../../database/backup/allRows';
import { BACKED_UP_TABLES, type BackedUpTable } from '../../database/backup/tables';
import type { Database } from '../../database/database';
import type { PickedFile } from '../../device/filePicker';
import { encodeBackupFile, readFilePages } from '../../domain/backup/fileFormat';
import { encodePage } from '../../domain/backup/pages';
import { formatIsoDate } from '../../domain/dates';
import { runExclusively, type AccountContext } from '../account/context';

/** A page is compressed, and later validated, in one task, during which the screen cannot respond. */
const FILE_PAGE_SIZE = 250;

/** Streams every record to a file and opens the share sheet. `onProgress` receives 0 to 1. */
export function shareBackupFile(
  { database, backupMutex, sharing, getCurrentTime }: AccountContext,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const now = getCurrentTime();

  async function* readPages(totalCount: number) {
    let readCount = 0;
    // Customers are read last, so a sale saved meanwhile is never in the file without its customer.
    for (const table of [...BACKED_UP_TABLES].reverse()) {
      for await (const rows of readTable(database, table)) {
        yield encodePage(table.collection, rows);
        readCount += rows.length;
        // In whole percent, so that a large ledger does not re-render the screen for every page.
        onProgress(Math.floor((100 * readCount) / Math.max(totalCount, readCount)) / 100);
      }
    }
  }

  // The mutex is held while the file is written, and not while the share sheet is open.
  async function* generateChunks() {
    const releaseMutex = await backupMutex.acquire();
    try {
      const counts = await database.read(selectRecordCounts);
      yield* encodeBackupFile({ ...counts, lastBackupAt: now }, readPages(counts.recordCount));
    } finally {
      releaseMutex();
    }
  }

  // Not `.gz`, which file managers offer to unpack.
  return sharing.shareFile({
    fileName: `jarabook-backup-${formatIsoDate(now)}.jarabook`,
    mimeType: 'application/octet-stream',
    chunks: generateChunks(),
  });
}

async function* readTable(database: Database, table: BackedUpTable) {
  let rowId = 0;
  while (true) {
    const rows = await database.read((connection) =>
      selectRowsAfter(connection, table, rowId, FILE_PAGE_SIZE),
    );
    const lastRow = rows.at(-1);
    if (lastRow === undefined) return;
    yield rows;
    rowId = lastRow.rowId;
  }
}

/** No upload removes a row from the server, so a signed-in ledger cannot be replaced by a file. */
export function canReplaceFromFile({ sessionStore }: AccountContext): boolean {
  return sessionStore.getState().session === null;
}

export function restoreFromFile(
  context: AccountContext,
  file: Pick<PickedFile, 'readChunks'>,
  request: RestoreRequest,
): Promise<RestoreOutcome> {
  return runExclusively(context, async () => {
    if (request.mode === 'replace' && !canReplaceFromFile(context)) {
      throw new Error('mode must be merge while a user is signed in, received replace');
    }
    const readPages = () => readFilePages(file.readChunks());
    return restoreRecords(context, { source: 'file', readPages }, request);
  });
}
