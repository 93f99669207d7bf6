import { gunzipSync, strFromU8 } from 'fflate';

import type { Schemas } from '../../src/api/api';

export function decompressPage(body: Uint8Array) {
  return JSON.parse(strFromU8(gunzipSync(body))) as Schemas['BackupPage'];
}
