import type { PickFile } from '../../src/device/filePicker';

const CHUNK_BYTES = 64 * 1024;

async function* readFileChunks(file: File) {
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    yield new Uint8Array(await file.slice(offset, offset + CHUNK_BYTES).arrayBuffer());
  }
}

export const pickBrowserFile: PickFile = async () => {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  // A page reads the file where it is, so there is no copy to delete.
  return file ? { readChunks: () => readFileChunks(file), deleteCopy: () => undefined } : null;
};
