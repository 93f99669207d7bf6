import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists } from './deleteIfExists';
import { translateStorageError } from './storageErrors';

/** The audio of voice notes, by file name. */
export interface VoiceFiles {
  hasFile: (fileName: string) => Promise<boolean>;
  readFile: (fileName: string) => Promise<Uint8Array>;
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
  /** Also deletes what an interrupted recording or download left behind. */
  deleteAllExcept: (keptFileNames: string[]) => Promise<void>;
}

/** Where expo-audio records, in the cache of Android and of iOS. */
const RECORDER_DIRECTORY_NAMES = ['Audio', 'ExpoAudio'];

const getVoiceDirectory = () => new Directory(Paths.document, 'voice');

export const getVoiceFile = (fileName: string) => new File(getVoiceDirectory(), fileName);

export const voiceFiles: VoiceFiles = {
  hasFile: (fileName) => Promise.resolve(getVoiceFile(fileName).exists),
  readFile: (fileName) => getVoiceFile(fileName).bytes(),

  async writeFile(fileName, bytes) {
    const temporaryFile = getVoiceFile(`${fileName}.tmp`);
    try {
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(bytes);
      await temporaryFile.move(getVoiceFile(fileName), { overwrite: true });
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw translateStorageError(error);
    }
  },

  deleteFile(fileName) {
    deleteIfExists(getVoiceFile(fileName));
    return Promise.resolve();
  },

  deleteAllExcept(keptFileNames) {
    const keptNames = new Set(keptFileNames);
    const directory = getVoiceDirectory();
    for (const entry of directory.exists ? directory.list() : []) {
      if (!keptNames.has(entry.name)) entry.delete();
    }
    for (const name of RECORDER_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
    return Promise.resolve();
  },
};
