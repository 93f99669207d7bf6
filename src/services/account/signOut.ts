import { runExclusively, type AccountContext } from './context';
import { assertOnline, callWithSession, requireSession, updateSession } from './session';
import { ApiError } from '../../api/errors';
import { resetLedgerOwner, selectLedgerOwner } from '../../database/backup/ledgerOwner';
import { markAllPending } from '../../database/backup/pendingRows';

/** Keeps the records and their owner. */
export function signOut(context: AccountContext): Promise<void> {
  return runExclusively(context, () => endSession(context));
}

/** Works offline too: a session that cannot be revoked expires on the server by itself. */
export async function endSession(context: AccountContext): Promise<void> {
  try {
    await callWithSession(context, (api, token) => api.signOut(token));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
  await updateSession(context, () => null);
}

export function signOutOtherPhones(context: AccountContext): Promise<void> {
  return callWithSession(context, (api, token) => api.signOutOthers(token));
}

/** Deletes the account and its backup. The records stay on the phone, without an owner. */
export function deleteAccount(context: AccountContext): Promise<void> {
  return runExclusively(context, async () => {
    assertOnline(context);
    const { ownerId } = await context.database.read(selectLedgerOwner);
    const isOwner = ownerId === requireSession(context).userId;

    // Before the request: if its response is lost, no row may still count as backed up.
    if (isOwner) await context.database.write(markAllPending);
    await callWithSession(context, (api, token) => api.deleteAccount(token));
    if (isOwner) await context.database.write(resetLedgerOwner);
    await updateSession(context, () => null);
  });
}
