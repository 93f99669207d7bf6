import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { pdfSharing } from './pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const DOCUMENT = { fileName: 'statement.pdf', html: '<p>₦500</p>' };

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

let printedFile;
beforeEach(() => {
  printedFile = writeCacheFile('3f2a.pdf', '%PDF-1.4');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

it('prints on A4 pages', async () => {
  await pdfSharing.sharePdf(DOCUMENT);

  expect(printToFileAsync.mock.lastCall).toMatchObject([
    { html: DOCUMENT.html, width: 595, height: 842 },
  ]);
});

it('ignores the phone’s font size', async () => {
  await pdfSharing.sharePdf(DOCUMENT);

  expect(printToFileAsync.mock.lastCall).toMatchObject([{ textZoom: 100 }]);
});

it('shares the printed bytes under the given name', async () => {
  await pdfSharing.sharePdf(DOCUMENT);

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  expect([file.name, mimeType, await file.text()]).toEqual([
    'statement.pdf',
    'application/pdf',
    '%PDF-1.4',
  ]);
});

it('deletes the file that the printer wrote', async () => {
  await pdfSharing.sharePdf(DOCUMENT);

  expect(printedFile.exists).toBe(false);
});

it('reports a full disk', async () => {
  printToFileAsync.mockRejectedValue(new Error('ENOSPC (No space left on device)'));

  await expect(pdfSharing.sharePdf(DOCUMENT)).rejects.toMatchObject({ code: 'storage_full' });
});

it('reads a bundled font as base64', async () => {
  const { uri } = writeCacheFile('ExponentAsset-1.ttf', 'glyphs');
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: uri }) });

  expect(await pdfSharing.readFont(1)).toBe(btoa('glyphs'));
});
