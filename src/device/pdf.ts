import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { sharing } from './sharing';
import { translateStorageError } from './storageErrors';
import { A4_PAGE } from '../theme/print';

export interface PdfSharing {
  /** Returns a bundled font as base64. iOS prints HTML without loading any local file. */
  readFont: (assetId: number) => Promise<string>;
  /** Prints `html` on A4 pages and opens the share sheet with the PDF. */
  sharePdf: (document: { fileName: string; html: string }) => Promise<void>;
}

async function printPdf(html: string): Promise<Uint8Array> {
  const { width, height, margin } = A4_PAGE;
  // iOS takes its margins from this option, and Android from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Unless it is set, Android's WebView zooms text by the phone's font size, and pages overflow.
  const options = { html, width, height, margins, textZoom: 100 };
  const { uri } = await printToFileAsync(options).catch((error) => {
    throw translateStorageError(error);
  });

  // The printed file has a random name and is outside the directory that `sharing` clears.
  const printedFile = new File(uri);
  try {
    return await printedFile.bytes();
  } finally {
    printedFile.delete();
  }
}

export const pdfSharing: PdfSharing = {
  async readFont(assetId) {
    const { localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (localUri === null) throw new Error(`localUri of asset ${assetId} must not be null`);
    return new File(localUri).base64();
  },

  async sharePdf({ fileName, html }) {
    const bytes = await printPdf(html);
    await sharing.shareFile({ fileName, mimeType: 'application/pdf', chunks: [bytes] });
  },
};
