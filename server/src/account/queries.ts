import { eq, isNotNull } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/connection.js';
import { ApiError } from '../errors.js';
import type { Account } from './schemas.js';
import { users } from './tables.js';

export type Identity = { phone: string } | { googleSubject: string };

const accountColumns = {
  userId: users.id,
  phone: users.phone,
  googleLinked: isNotNull(users.googleSubject).mapWith(Boolean),
};

/** Another phone can delete the account between a request's authentication and its query. */
export function requireUserRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new ApiError('unauthorized', 'The account is deleted');
  return row;
}

export async function findOrCreateUser(executor: Executor, identity: Identity): Promise<string> {
  const rows = await executor
    .insert(users)
    .values(identity)
    .onConflictDoUpdate({
      target: 'phone' in identity ? users.phone : users.googleSubject,
      set: identity,
    })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}

export async function getAccount(executor: Executor, userId: string): Promise<Account> {
  return requireUserRow(
    await executor.select(accountColumns).from(users).where(eq(users.id, userId)),
  );
}

/** Serializes the account's uploads until the transaction ends. */
export async function lockUser(transaction: Executor, userId: string) {
  requireUserRow(
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update'),
  );
}

export async function updateIdentity(
  executor: Executor,
  userId: string,
  identity: Identity,
): Promise<Account> {
  return requireUserRow(
    await executor
      .update(users)
      .set(identity)
      .where(eq(users.id, userId))
      .returning(accountColumns),
  );
}

export async function deleteUser(executor: Executor, userId: string) {
  await executor.delete(users).where(eq(users.id, userId));
}
