import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deleteIfExists } from './deleteIfExists';
import { translateStorageError } from './storageErrors';
import { showSystemUi } from './systemUi';

export interface SharedFile {
  /** iOS chooses the receiving apps by this name's extension, Android by `mimeType`. */
  fileName: string;
  mimeType: string;
  /** Written one at a time, so that a large file is never held in memory. */
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** The system share sheet. It resolves when the merchant cancels too, so never report "sent". */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Shared files stay in the cache, because the receiving app may read them later. */
  deleteSharedFiles: () => void;
}

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

/** Not `File.write` with `append`: on a full disk, iOS raises an Objective-C exception there. */
async function writeChunks(file: File, chunks: SharedFile['chunks']) {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

export const sharing: Sharing = {
  async shareText(message) {
    await showSystemUi(() => Share.share({ message }));
  },

  async shareFile({ fileName, mimeType, chunks }) {
    const file = new File(getSharedDirectory(), fileName);
    try {
      await writeChunks(file, chunks);
    } catch (error) {
      deleteIfExists(file);
      throw translateStorageError(error);
    }
    await showSystemUi(() => shareAsync(file.uri, { mimeType }));
  },

  deleteSharedFiles: () => deleteIfExists(getSharedDirectory()),
};
