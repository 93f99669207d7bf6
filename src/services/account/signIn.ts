import { runExclusively, type AccountContext } from './context';
import { callApi, callWithSession, updateSession } from './session';
import type { Credentials, Schemas } from '../../api/api';
import { hasErrorCode } from '../../api/errors';
import { markOfferOpen } from '../../database/backup/ledgerOwner';

/** Sends an SMS code, and returns the seconds until another may be requested. */
export async function requestPhoneCode(
  context: AccountContext,
  request: Schemas['PhoneCodeRequest'],
): Promise<number> {
  try {
    return (await callApi(context, (api) => api.requestPhoneCode(request))).resendAfterSeconds;
  } catch (error) {
    // A code went out under a minute ago, perhaps with its response lost, and is still valid.
    if (hasErrorCode(error, 'resend_too_soon')) return error.retryAfterSeconds;
    throw error;
  }
}

/** Starts a session. Nothing uploads until the merchant has answered the restore offer. */
export async function signIn(context: AccountContext, credentials: Credentials): Promise<void> {
  const tokens = await callApi(context, (api) => api.signIn(credentials));
  const phone = 'phone' in credentials ? credentials.phone : null;

  await runExclusively(context, async () => {
    // In this order, a crash cannot leave a session whose offer was skipped.
    await context.database.write(markOfferOpen);
    context.backupStore.setState({ lastError: null, rejectedCount: 0, rejectedAudioIds: [] });
    await updateSession(context, () => ({ ...tokens, phone, googleLinked: phone === null }));
  });
}

/** Adds a way to sign in to the current account, or replaces the one of the same kind. */
export async function linkIdentity(
  context: AccountContext,
  credentials: Credentials,
): Promise<void> {
  const account = await callWithSession(context, (api, token) =>
    api.linkIdentity(token, credentials),
  );
  await storeAccount(context, account);
}

/** Reads the account's sign-in methods, which another phone may have changed. */
export async function reloadAccount(context: AccountContext): Promise<Schemas['Account']> {
  const account = await callWithSession(context, (api, token) => api.getAccount(token));
  await storeAccount(context, account);
  return account;
}

function storeAccount(context: AccountContext, account: Schemas['Account']) {
  return updateSession(context, (current) =>
    current?.userId === account.userId ? { ...current, ...account } : current,
  );
}
