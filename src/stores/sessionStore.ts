import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '../device/dependencies';

/** Every key in secure storage. A new install and `clearLocalData` remove all of them. */
export const SECURE_STORAGE_KEYS = { session: 'session', botToken: 'botToken' };

/** One stored value, so that a crash cannot pair one account's id with another's tokens. */
export const sessionSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** The account's sign-in methods, kept for display while offline. */
  phone: z.string().nullable(),
  googleLinked: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionStore = StoreApi<{ session: Session | null }>;

/** An unreadable session means signed out. It must never keep the ledger from opening. */
export async function loadSessionStore(secureStorage: KeyValueStorage): Promise<SessionStore> {
  const session = await secureStorage
    .getItem(SECURE_STORAGE_KEYS.session)
    .then((text) => (text === null ? null : sessionSchema.parse(JSON.parse(text))))
    .catch(() => null);
  return createStore(() => ({ session }));
}
