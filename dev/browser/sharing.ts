import type { Sharing } from '../../src/device/sharing';

function downloadFile(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

/** Downloads what a phone would hand to the share sheet. */
export const browserSharing: Sharing = {
  shareText: (text) => Promise.resolve(downloadFile(new File([text], 'shared.txt'))),

  async shareFile({ fileName, mimeType, chunks }) {
    const parts: BlobPart[] = [];
    for await (const chunk of chunks) parts.push(new Uint8Array(chunk));
    downloadFile(new File(parts, fileName, { type: mimeType }));
  },

  // A page keeps no copy of its downloads.
  deleteSharedFiles: () => undefined,
};
