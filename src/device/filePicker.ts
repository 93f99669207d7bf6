import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { showSystemUi } from './systemUi';

const CHUNK_BYTES = 64 * 1024;

export interface PickedFile {
  /** Reads from the start on each call, so that a large file is never held in memory. */
  readChunks: () => AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  /** Deletes the picker's copy in the cache. The merchant's own file stays. */
  deleteCopy: () => void;
}

/** Resolves with null when the merchant cancels. */
export type PickFile = () => Promise<PickedFile | null>;

export const pickFile: PickFile = async () => {
  // No type filter: messaging apps and file managers each report a type of their own.
  const { assets } = await showSystemUi(getDocumentAsync);
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  return { readChunks: () => readFileChunks(file), deleteCopy: () => file.delete() };
};

function* readFileChunks(file: File) {
  const handle = file.open();
  try {
    let chunk = handle.readBytes(CHUNK_BYTES);
    while (chunk.length > 0) {
      yield chunk;
      chunk = handle.readBytes(CHUNK_BYTES);
    }
  } finally {
    handle.close();
  }
}
