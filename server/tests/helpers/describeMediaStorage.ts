import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { MediaStorage } from '../../src/media/storage.js';

/** The behaviour that every implementation of `MediaStorage` must have. */
export function describeMediaStorage(
  name: string,
  openStorage: () => MediaStorage | Promise<MediaStorage>,
) {
  async function openWithFile() {
    const storage = await openStorage();
    const key = randomUUID();
    const content = randomBytes(2 * 1024 ** 2);
    await storage.writeFile(key, content);
    return { storage, key, content };
  }

  describe(name, () => {
    it('reads what it wrote', async () => {
      const { storage, key, content } = await openWithFile();

      expect((await storage.readFile(key))?.equals(content)).toBe(true);
    });

    it('never exposes a partly written file', async () => {
      const { storage, key, content } = await openWithFile();
      const versions = [content, ...Array.from({ length: 4 }, () => randomBytes(content.length))];

      const reads = await Promise.all(
        versions.map(async (version) => {
          const [read] = await Promise.all([
            storage.readFile(key),
            storage.writeFile(key, version),
          ]);
          return read;
        }),
      );

      expect(reads.every((read) => versions.some((version) => read?.equals(version)))).toBe(true);
    });

    it('reads a deleted file as null', async () => {
      const { storage, key } = await openWithFile();

      await storage.deleteFile(key);

      expect(await storage.readFile(key)).toBeNull();
    });

    it('deletes a missing file without an error', async () => {
      const storage = await openStorage();

      await expect(storage.deleteFile(randomUUID())).resolves.toBeUndefined();
    });
  });
}
