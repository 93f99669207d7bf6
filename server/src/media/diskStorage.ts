import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { StartupError } from '../startup.js';
import type { MediaStorage } from './storage.js';

const FILE_NAME = 'audio.m4a';
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

async function ensureWritableDirectory(directory: string) {
  await fs.mkdir(directory, DIRECTORY_OPTIONS);
  await fs.access(directory, fs.constants.W_OK);
}

export async function openDiskStorage(rootDirectory: string): Promise<MediaStorage> {
  await ensureWritableDirectory(rootDirectory).catch(({ message }: Error) => {
    throw new StartupError(`MEDIA_DIRECTORY is not writable (${message}).`);
  });

  // One directory per key, so that deleting it also removes a temporary file left by a crash.
  const getKeyDirectory = (key: string) => join(rootDirectory, key.slice(0, 2), key);

  return {
    async writeFile(key, content) {
      const directory = getKeyDirectory(key);
      const temporaryPath = join(directory, `${randomUUID()}.tmp`);
      await fs.mkdir(directory, DIRECTORY_OPTIONS);
      try {
        await fs.writeFile(temporaryPath, content, { flush: true });
        await fs.rename(temporaryPath, join(directory, FILE_NAME));
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
    },

    readFile(key) {
      return fs
        .readFile(join(getKeyDirectory(key), FILE_NAME))
        .catch((error: NodeJS.ErrnoException) => {
          if (error.code === 'ENOENT') return null;
          throw error;
        });
    },

    deleteFile(key) {
      return fs.rm(getKeyDirectory(key), { recursive: true, force: true });
    },
  };
}
