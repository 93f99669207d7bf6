import { isUniqueViolation } from '../database/errors.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { purgeOrphanedFiles } from '../media/purge.js';
import { deleteUser, updateIdentity, type Identity } from './queries.js';
import type { Account } from './schemas.js';

/** Replaces the account's identity of the same kind, so a stolen SIM stops signing in to it. */
export async function linkIdentity(
  { database }: Dependencies,
  userId: string,
  identity: Identity,
): Promise<Account> {
  try {
    return await updateIdentity(database, userId, identity);
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    const code = 'phone' in identity ? 'phone_in_use' : 'google_account_in_use';
    throw new ApiError(code, 'The identity belongs to another account');
  }
}

export async function deleteAccount(dependencies: Dependencies, userId: string) {
  await deleteUser(dependencies.database, userId);
  try {
    await purgeOrphanedFiles(dependencies);
  } catch (error) {
    dependencies.logger.error({ err: error }, 'Voice file deletion deferred to the next cleanup');
  }
}
