import { Directory, File, Paths } from 'expo-file-system';

import { voiceFiles } from './voiceFiles';

const listFileNames = () => new Directory(Paths.document, 'voice').list().map(({ name }) => name);

beforeEach(() => voiceFiles.writeFile('kept.m4a', Uint8Array.of(0, 255)));
afterEach(() => voiceFiles.deleteAllExcept([]));

it('reads the bytes that it wrote', async () => {
  expect([...(await voiceFiles.readFile('kept.m4a'))]).toEqual([0, 255]);
});

it('deletes the files that are not named', async () => {
  await voiceFiles.writeFile('orphan.m4a', Uint8Array.of(1));

  await voiceFiles.deleteAllExcept(['kept.m4a']);

  expect(listFileNames()).toEqual(['kept.m4a']);
});

it('deletes a recording that a crash left in the cache', async () => {
  const file = new File(Paths.cache, 'Audio', 'recording.m4a');
  file.create({ intermediates: true });

  await voiceFiles.deleteAllExcept([]);

  expect(file.exists).toBe(false);
});
