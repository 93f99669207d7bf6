import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

// expo-file-system brings its own in-memory mock.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getCachedFile = () => new File(Paths.cache, 'shared', 'records.csv');
const encodeText = (text) => new TextEncoder().encode(text);
const shareChunks = (chunks) =>
  sharing.shareFile({ fileName: 'records.csv', mimeType: 'text/csv', chunks });

async function* generateFailingChunks() {
  yield encodeText('header');
  throw new Error('SQLITE_IOERR');
}

function throwFullDiskError() {
  throw new Error('ENOSPC (No space left on device)');
}

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockReset();
  sharing.deleteSharedFiles();
});

it('opens the share sheet with a file URI and the MIME type', async () => {
  await shareChunks([encodeText('a')]);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.+\/records\.csv$/), {
    mimeType: 'text/csv',
  });
});

it('has written every chunk when the share sheet opens', async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => {
    sharedText = new File(uri).textSync();
  });

  await shareChunks(['Ọláyínká', ',', '₦500'].map(encodeText));

  expect(sharedText).toBe('Ọláyínká,₦500');
});

it('replaces an earlier file of the same name', async () => {
  await shareChunks([encodeText('first')]);
  await shareChunks([encodeText('second')]);

  expect(await getCachedFile().text()).toBe('second');
});

it('neither shares nor keeps a partly written file', async () => {
  await expect(shareChunks(generateFailingChunks())).rejects.toThrow('SQLITE_IOERR');

  expect(shareAsync).not.toHaveBeenCalled();
  expect(getCachedFile().exists).toBe(false);
});

it.each([
  ['create', throwFullDiskError],
  ['open', () => ({ writeBytes: throwFullDiskError, close: jest.fn() })],
])('reports a full disk after File.%s as storage_full', async (method, implementation) => {
  jest.spyOn(File.prototype, method).mockImplementation(implementation);

  await expect(shareChunks([encodeText('a')])).rejects.toMatchObject({ code: 'storage_full' });
});

it('deletes shared files from the cache', async () => {
  await shareChunks([encodeText('a')]);

  sharing.deleteSharedFiles();

  expect(getCachedFile().exists).toBe(false);
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText('Net: ₦500');

  expect(share).toHaveBeenCalledWith({ message: 'Net: ₦500' });
});
