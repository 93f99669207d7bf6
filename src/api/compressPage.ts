import { gzipSync, strToU8 } from 'fflate';

import type { Schemas } from './api';

/** Returns the body of `uploadRecords`. */
export function compressPage(page: Schemas['BackupPage']): Uint8Array {
  return gzipSync(strToU8(JSON.stringify(page)));
}
