import { Asset } from 'expo-asset';

import { browserSharing } from './sharing';
import type { PdfSharing } from '../../src/device/pdf';

export const browserPdfSharing: PdfSharing = {
  async readFont(assetId) {
    const response = await fetch(Asset.fromModule(assetId).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  // A page cannot print to a file, so it downloads the HTML. Printing that gives the PDF.
  sharePdf: ({ fileName, html }) =>
    browserSharing.shareFile({
      fileName: `${fileName}.html`,
      mimeType: 'text/html',
      chunks: [new TextEncoder().encode(html)],
    }),
};
