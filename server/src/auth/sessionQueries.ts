import { and, eq, gt, lte, ne, or, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/connection.js';
import type { Session } from './accessTokens.js';
import { sessions } from './tables.js';

const sessionColumns = { id: sessions.id, userId: sessions.userId };

export async function insertSession(
  executor: Executor,
  values: typeof sessions.$inferInsert,
): Promise<Session> {
  return getOnlyRow(await executor.insert(sessions).values(values).returning(sessionColumns));
}

interface Rotation {
  presentedHash: string;
  successorHash: string;
  expiresAt: Date;
}

export async function rotateRefreshToken(
  executor: Executor,
  { presentedHash, successorHash, expiresAt }: Rotation,
  now: Date,
): Promise<Session | null> {
  const [session] = await executor
    .update(sessions)
    .set({ previousRefreshTokenHash: presentedHash, refreshTokenHash: successorHash, expiresAt })
    .where(
      and(
        or(
          eq(sessions.refreshTokenHash, presentedHash),
          eq(sessions.previousRefreshTokenHash, presentedHash),
        ),
        gt(sessions.expiresAt, now),
      ),
    )
    .returning(sessionColumns);
  return session ?? null;
}

/** Prepared, because it runs on every authenticated request. */
export function prepareSessionLookup(executor: Executor) {
  return executor
    .select(sessionColumns)
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session');
}

export async function deleteSession(executor: Executor, session: Session) {
  await executor.delete(sessions).where(eq(sessions.id, session.id));
}

export async function deleteOtherSessions(executor: Executor, session: Session) {
  await executor
    .delete(sessions)
    .where(and(eq(sessions.userId, session.userId), ne(sessions.id, session.id)));
}

export async function deleteExpiredSessions(executor: Executor, now: Date) {
  await executor.delete(sessions).where(lte(sessions.expiresAt, now));
}
