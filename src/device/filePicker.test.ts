import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { pickFile } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function mockPickedFile(sizeBytes) {
  let offset = 0;
  const bytes = new Uint8Array(sizeBytes);
  const handle = {
    readBytes: (length) => bytes.slice(offset, (offset += length)),
    close: jest.fn(),
  };
  File.mockImplementation(() => ({ open: () => handle }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a.bin' }] });
  return handle;
}

it('returns null when the merchant cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile()).toBeNull();
});

it('reads the file in chunks', async () => {
  mockPickedFile(70_000);

  const chunks = [...(await pickFile()).readChunks()];

  expect(chunks.map((chunk) => chunk.length)).toEqual([65_536, 4464]);
});

it('closes the file when the reader stops early', async () => {
  const handle = mockPickedFile(70_000);
  const chunks = (await pickFile()).readChunks();

  chunks.next();
  chunks.return();

  expect(handle.close).toHaveBeenCalled();
});
