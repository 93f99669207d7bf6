import { and, eq, gt, lte } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/connection.js';
import { DEFAULT_LANGUAGE } from '../languages.js';
import { botSenders } from './tables.js';

type Sender = typeof botSenders.$inferSelect;

const NO_LINK_CODE = { linkCodeHash: null, linkCodeExpiresAt: null };

/** Locks the sender's row until the transaction ends, inserting it on first contact. */
export async function lockSender(transaction: Executor, id: string): Promise<Sender> {
  const rows = await transaction
    .insert(botSenders)
    .values({ id, language: DEFAULT_LANGUAGE })
    .onConflictDoUpdate({ target: botSenders.id, set: { id } })
    .returning();
  return getOnlyRow(rows);
}

export async function updateSender(executor: Executor, id: string, changes: Partial<Sender>) {
  await executor.update(botSenders).set(changes).where(eq(botSenders.id, id));
}

/** Consumes the code and replaces the sender's token. Returns false when no valid code matches. */
export async function redeemLinkCode(
  executor: Executor,
  { linkCodeHash, tokenHash }: { linkCodeHash: string; tokenHash: string },
  now: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(botSenders)
    .set({ ...NO_LINK_CODE, tokenHash })
    .where(and(eq(botSenders.linkCodeHash, linkCodeHash), gt(botSenders.linkCodeExpiresAt, now)));
  return rowCount === 1;
}

export async function findSenderIdByToken(
  executor: Executor,
  tokenHash: string,
): Promise<string | null> {
  const [sender] = await executor
    .select({ id: botSenders.id })
    .from(botSenders)
    .where(eq(botSenders.tokenHash, tokenHash));
  return sender?.id ?? null;
}

export async function deleteExpiredLinkCodes(executor: Executor, now: Date) {
  await executor.update(botSenders).set(NO_LINK_CODE).where(lte(botSenders.linkCodeExpiresAt, now));
}
