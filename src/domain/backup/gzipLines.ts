import { Gunzip, Gzip, strToU8 } from 'fflate';

import { updateCrc32 } from './crc32';
import { BackupFileError } from './fileErrors';

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Deflate expands at most 1,032 times, so one slice inflates to about 4 MB at most. */
const SLICE_BYTES = 4096;
const FOOTER_BYTES = 8;
const MAX_LINE_LENGTH = 2 * 1024 * 1024;
/** Every record has a random id, which keeps a real file's ratio below about 50. */
const MAX_COMPRESSION_RATIO = 100;
/** Gzip's own headers and unfinished blocks consume input and produce no output. */
const MAX_OVERHEAD_BYTES = 128 * 1024;

export async function* compressLines(lines: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const gzip = new Gzip((chunk) => output.push(chunk));
  for await (const line of lines) {
    gzip.push(strToU8(`${line}\n`));
    yield* output.splice(0);
  }
  gzip.push(new Uint8Array(), true);
  yield* output;
}

/** Yields each complete line. After the last, `isChecksumValid` says whether the file was whole. */
export function decompressLines(chunks: Chunks) {
  const decoder = new TextDecoder();
  let text = '';
  let checksum = 0;
  let inputBytes = 0;
  let outputBytes = 0;
  let footer = new Uint8Array(FOOTER_BYTES);

  const gunzip = new Gunzip((bytes) => {
    outputBytes += bytes.length;
    checksum = updateCrc32(checksum, bytes);
    text += decoder.decode(bytes, { stream: true });
  });

  function inflateSlice(slice: Uint8Array): string[] {
    inputBytes += slice.length;
    footer = Uint8Array.of(...footer, ...slice.subarray(-FOOTER_BYTES)).slice(-FOOTER_BYTES);
    try {
      gunzip.push(slice);
    } catch (error) {
      throw new BackupFileError('damaged', `invalid gzip data before byte ${inputBytes}`, error);
    }

    const lines = text.split('\n');
    text = lines.pop() ?? '';
    if (
      text.length > MAX_LINE_LENGTH ||
      outputBytes > inputBytes * MAX_COMPRESSION_RATIO ||
      inputBytes > outputBytes + MAX_OVERHEAD_BYTES
    ) {
      throw new BackupFileError(
        'damaged',
        `${inputBytes} bytes inflated to ${outputBytes}, with a line of ${text.length} characters`,
      );
    }
    return lines;
  }

  async function* readLines() {
    for await (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
        yield* inflateSlice(chunk.subarray(offset, offset + SLICE_BYTES));
      }
    }
  }

  return {
    lines: readLines(),
    // fflate skips gzip's checksum, and a flipped bit can inflate to another valid amount.
    isChecksumValid: () => new DataView(footer.buffer).getUint32(0, true) === checksum,
  };
}
