import { and, eq, gt, isNotNull, isNull, lt, lte, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/connection.js';
import { phoneCodes } from './tables.js';

const MAX_ATTEMPTS = 5;
const UNIX_EPOCH = new Date(0);

export type PhoneCodeRow = typeof phoneCodes.$inferSelect;

export interface HashedCode {
  phone: string;
  codeHash: string;
}

/** Locks the number's row until the transaction ends, inserting an expired one if there is none. */
export async function lockPhoneCode(transaction: Executor, phone: string): Promise<PhoneCodeRow> {
  const rows = await transaction
    .insert(phoneCodes)
    .values({
      phone,
      expiresAt: UNIX_EPOCH,
      attemptCount: 0,
      resendAt: UNIX_EPOCH,
      dailySendCount: 0,
      dailyWindowEndsAt: UNIX_EPOCH,
    })
    .onConflictDoUpdate({ target: phoneCodes.phone, set: { phone } })
    .returning();
  return getOnlyRow(rows);
}

export async function updatePhoneCode(executor: Executor, row: PhoneCodeRow) {
  await executor.update(phoneCodes).set(row).where(eq(phoneCodes.phone, row.phone));
}

/** Restores the row that an unsent code replaced, unless that code has had an attempt. */
export async function revertPhoneCode(
  executor: Executor,
  { phone, codeHash }: HashedCode,
  previousRow: PhoneCodeRow,
) {
  await executor
    .update(phoneCodes)
    .set(previousRow)
    .where(
      and(
        eq(phoneCodes.phone, phone),
        eq(phoneCodes.codeHash, codeHash),
        eq(phoneCodes.attemptCount, 0),
      ),
    );
}

/** Counts the attempt and clears a matching code in one statement, so concurrent ones serialize. */
export async function attemptPhoneCode(
  executor: Executor,
  { phone, codeHash }: HashedCode,
  now: Date,
): Promise<'match' | 'mismatch' | 'no_usable_code'> {
  const [attempt] = await executor
    .update(phoneCodes)
    .set({
      attemptCount: sql`${phoneCodes.attemptCount} + 1`,
      codeHash: sql`nullif(${phoneCodes.codeHash}, ${codeHash})`,
    })
    .where(
      and(
        eq(phoneCodes.phone, phone),
        isNotNull(phoneCodes.codeHash),
        gt(phoneCodes.expiresAt, now),
        lt(phoneCodes.attemptCount, MAX_ATTEMPTS),
      ),
    )
    .returning({ isMatch: isNull(phoneCodes.codeHash) });
  if (!attempt) return 'no_usable_code';
  return attempt.isMatch ? 'match' : 'mismatch';
}

export async function deleteExpiredPhoneCodes(executor: Executor, now: Date) {
  await executor
    .delete(phoneCodes)
    .where(and(lte(phoneCodes.expiresAt, now), lte(phoneCodes.dailyWindowEndsAt, now)));
}
