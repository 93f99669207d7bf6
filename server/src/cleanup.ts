import { deleteExpiredPhoneCodes } from './auth/phoneCodeQueries.js';
import { deleteExpiredSessions } from './auth/sessionQueries.js';
import { deleteExpiredMessageIds } from './bot/messageQueries.js';
import { deleteExpiredLinkCodes } from './bot/senderQueries.js';
import type { Dependencies } from './dependencies.js';
import { purgeExpiredFiles } from './media/purge.js';
import { deleteExpiredRateLimits } from './rateLimit/queries.js';
import { MILLISECONDS_PER_HOUR } from './time.js';

/** Every step is idempotent, so instances run it without coordination. */
export async function deleteExpiredData(dependencies: Dependencies) {
  const { database } = dependencies;
  const now = dependencies.getCurrentTime();
  await deleteExpiredPhoneCodes(database, now);
  await deleteExpiredSessions(database, now);
  await deleteExpiredLinkCodes(database, now);
  await deleteExpiredMessageIds(database, now);
  await deleteExpiredRateLimits(database, now);
  await purgeExpiredFiles(dependencies);
}

/** Runs now and then hourly. */
export function scheduleCleanup(dependencies: Dependencies): NodeJS.Timeout {
  const runCleanup = () => {
    deleteExpiredData(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error }, 'Cleanup failed');
    });
  };
  runCleanup();
  return setInterval(runCleanup, MILLISECONDS_PER_HOUR);
}
