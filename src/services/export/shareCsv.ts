import type { TFunction } from 'i18next';

import { formatCsvFileName, formatCsvHeader, formatCsvRows } from './csvFormat';
import type { Database } from '../../database/database';
import { selectExportPage } from '../../database/transactionPages';
import type { AppDependencies } from '../../device/dependencies';
import type { DateRange } from '../../domain/dates';
import { createPage, type PageRequest, type TransactionCursor } from '../../domain/listing';

/** Formatting a page blocks the JavaScript thread, which handles taps between pages. */
export const CSV_PAGE_SIZE = 500;

interface ExportContext extends Pick<AppDependencies, 'sharing' | 'getCurrentTime'> {
  database: Database;
}

interface ExportRequest {
  t: TFunction;
  /** Null exports every record. */
  range: DateRange | null;
  /** Aborting stops the export before the share sheet opens. It is not a failure. */
  signal: AbortSignal;
  onProgress: (writtenRowCount: number) => void;
}

/** Writes the undeleted transactions of a range as CSV, oldest first, and opens the share sheet. */
export async function shareCsv(context: ExportContext, request: ExportRequest): Promise<void> {
  try {
    await context.sharing.shareFile({
      fileName: formatCsvFileName(request.range, context.getCurrentTime()),
      mimeType: 'text/csv',
      chunks: generateChunks(context.database, request),
    });
  } catch (error) {
    if (!request.signal.aborted) throw error;
  }
}

async function* generateChunks(database: Database, request: ExportRequest) {
  const { t, range, signal, onProgress } = request;
  const encoder = new TextEncoder();
  yield encoder.encode(formatCsvHeader(t));

  let cursor: TransactionCursor | null = null;
  let writtenRowCount = 0;
  do {
    const page: PageRequest = { cursor, limit: CSV_PAGE_SIZE };
    const rows = await database.read((connection) => selectExportPage(connection, range, page));
    if (signal.aborted) throw new Error(`export aborted at writtenRowCount ${writtenRowCount}`);
    if (rows.length === 0) return;

    yield encoder.encode(formatCsvRows(t, rows));
    writtenRowCount += rows.length;
    onProgress(writtenRowCount);
    cursor = createPage(rows, CSV_PAGE_SIZE).nextCursor;
  } while (cursor !== null);
}
