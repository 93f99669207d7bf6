import type { Dependencies } from '../dependencies.js';
import { addSeconds, SECONDS_PER_DAY } from '../time.js';
import { deleteVoiceFileRows, markExpiredFilesForPurge, listOrphanedKeys } from './queries.js';

const RETENTION_SECONDS = 30 * SECONDS_PER_DAY;
const BATCH_SIZE = 50;

export async function purgeOrphanedFiles({ database, mediaStorage }: Dependencies) {
  let remoteKeys = await listOrphanedKeys(database, BATCH_SIZE);
  while (remoteKeys.length > 0) {
    await Promise.all(remoteKeys.map((remoteKey) => mediaStorage.deleteFile(remoteKey)));
    await deleteVoiceFileRows(database, remoteKeys);
    remoteKeys = await listOrphanedKeys(database, BATCH_SIZE);
  }
}

export async function purgeExpiredFiles(dependencies: Dependencies) {
  const cutoff = addSeconds(dependencies.getCurrentTime(), -RETENTION_SECONDS);
  await markExpiredFilesForPurge(dependencies.database, cutoff);
  await purgeOrphanedFiles(dependencies);
}
