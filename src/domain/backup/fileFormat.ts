import { z } from 'zod';

import { BackupFileError, MAX_FILE_RECORDS } from './fileErrors';
import { compressLines, decompressLines, type Chunks } from './gzipLines';
import { countRecords, pageSchema, type DecodedPage } from './pages';
import { backupSummarySchema, type BackupSummary } from './restore';

// A backup file is gzipped JSON lines: a header, one line per page, and a trailer.

const FORMAT = 'jarabook-backup';
const VERSION = 1;
const TRAILER = '{"end":true}';

const signatureSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });

export function encodeBackupFile(summary: BackupSummary, pages: AsyncIterable<object>): Chunks {
  assertWithinLimit(summary.recordCount);
  const lastBackupAt = new Date(summary.lastBackupAt).toISOString();

  async function* generateLines() {
    yield JSON.stringify({ format: FORMAT, version: VERSION, ...summary, lastBackupAt });
    for await (const page of pages) yield JSON.stringify(page);
    yield TRAILER;
  }
  return compressLines(generateLines());
}

/** Recognises a backup file by its first line, and reads no further. */
export async function readFileSummary(chunks: Chunks): Promise<BackupSummary> {
  const { header, version } = await readHeader(chunks).catch((error: unknown) => {
    if (!(error instanceof BackupFileError)) throw error;
    throw new BackupFileError('foreign', `the first line is not a ${FORMAT} header`, error);
  });
  if (version > VERSION) {
    throw new BackupFileError('too_new', `version must be at most ${VERSION}, received ${version}`);
  }
  const summary = parseLine(backupSummarySchema, header);
  assertWithinLimit(summary.recordCount);
  return summary;
}

/** Yields the pages after the header. They can be trusted only once it ends without an error. */
export async function* readFilePages(chunks: Chunks): AsyncGenerator<DecodedPage> {
  const { lines, isChecksumValid } = decompressLines(chunks);
  let recordCount = 0;
  let hasTrailer = false;

  await lines.next();
  for await (const line of lines) {
    hasTrailer = line === TRAILER;
    if (hasTrailer) continue;
    const page = parseLine(pageSchema, line);
    recordCount += countRecords(page);
    assertWithinLimit(recordCount);
    yield page;
  }

  if (!hasTrailer)
    throw new BackupFileError('truncated', `no trailer after ${recordCount} records`);
  if (!isChecksumValid()) throw new BackupFileError('damaged', 'the gzip CRC-32 does not match');
}

async function readHeader(chunks: Chunks) {
  for await (const header of decompressLines(chunks).lines) {
    return { header, ...parseLine(signatureSchema, header) };
  }
  throw new BackupFileError('truncated', 'the file has no complete line');
}

function parseLine<Output>(schema: z.ZodType<Output>, line: string): Output {
  try {
    return schema.parse(JSON.parse(line));
  } catch (error) {
    throw new BackupFileError('damaged', `a line of ${line.length} characters is invalid`, error);
  }
}

function assertWithinLimit(recordCount: number) {
  if (recordCount > MAX_FILE_RECORDS) {
    throw new BackupFileError(
      'too_large',
      `recordCount must be at most ${MAX_FILE_RECORDS}, received ${recordCount}`,
    );
  }
}
