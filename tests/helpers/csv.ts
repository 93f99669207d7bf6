import Papa from 'papaparse';

import { createI18n } from '../../src/i18n/createI18n';
import { shareCsv } from '../../src/services/export/shareCsv';
import { createFakeSharing } from '../fakes/sharing';

/** Returns one object per row of a shared file, keyed by the header. */
export function parseCsvFile({ bytes }) {
  const options = { header: true, delimiter: ',', skipEmptyLines: true };
  const { data, errors } = Papa.parse(bytes.toString('utf8'), options);
  expect(errors).toEqual([]);
  return data;
}

/** Runs the real export. Returns the file that reached the share sheet, if any. */
export async function exportCsvFile(ledger, { language = 'en', ...request } = {}) {
  const sharing = createFakeSharing();
  await shareCsv(
    { ...ledger, sharing },
    {
      t: createI18n(language).t,
      range: null,
      signal: new AbortController().signal,
      onProgress: () => {},
      ...request,
    },
  );
  return sharing.sharedFiles[0];
}

export async function exportCsvRows(ledger, request = {}) {
  return parseCsvFile(await exportCsvFile(ledger, request));
}
