import { and, eq, gte, inArray, isNull, lt, notExists, or, sum } from 'drizzle-orm';
import { voiceNotes } from '../backup/tables.js';
import { getOnlyRow, type Executor } from '../database/connection.js';
import { voiceFiles } from './tables.js';

export const voiceNoteJoinCondition = and(
  eq(voiceFiles.userId, voiceNotes.userId),
  eq(voiceFiles.voiceNoteId, voiceNotes.id),
);

export interface Upload {
  userId: string;
  voiceNoteId: string;
  sizeBytes: number;
  uploadedAt: Date;
}

/** Returns the note's `remoteKey`, which a repeated upload keeps. */
export async function upsertVoiceFile(executor: Executor, upload: Upload): Promise<string> {
  const rows = await executor
    .insert(voiceFiles)
    .values(upload)
    .onConflictDoUpdate({ target: [voiceFiles.userId, voiceFiles.voiceNoteId], set: upload })
    .returning({ remoteKey: voiceFiles.remoteKey });
  return getOnlyRow(rows).remoteKey;
}

export async function sumVoiceFileBytes(executor: Executor, userId: string): Promise<number> {
  const rows = await executor
    .select({ totalBytes: sum(voiceFiles.sizeBytes) })
    .from(voiceFiles)
    .where(eq(voiceFiles.userId, userId));
  return Number(getOnlyRow(rows).totalBytes);
}

/** If the row was purged during the write, it is inserted without an owner for the next purge. */
export async function markVoiceFileStored(executor: Executor, remoteKey: string, upload: Upload) {
  await executor
    .insert(voiceFiles)
    .values({ ...upload, remoteKey, userId: null })
    .onConflictDoUpdate({ target: voiceFiles.remoteKey, set: { isStored: true } });
}

export async function isVoiceFileOwner(
  executor: Executor,
  userId: string,
  remoteKey: string,
): Promise<boolean> {
  const rowCount = await executor.$count(
    voiceFiles,
    and(eq(voiceFiles.remoteKey, remoteKey), eq(voiceFiles.userId, userId)),
  );
  return rowCount > 0;
}

/** Marks for the purge each file older than `cutoff` whose note is absent or deleted before it. */
export async function markExpiredFilesForPurge(executor: Executor, cutoff: Date) {
  const retainedNote = executor
    .select({ id: voiceNotes.id })
    .from(voiceNotes)
    .where(
      and(
        voiceNoteJoinCondition,
        or(isNull(voiceNotes.deletedAt), gte(voiceNotes.deletedAt, cutoff)),
      ),
    );
  await executor
    .update(voiceFiles)
    .set({ userId: null })
    .where(and(lt(voiceFiles.uploadedAt, cutoff), notExists(retainedNote)));
}

export async function listOrphanedKeys(executor: Executor, limit: number): Promise<string[]> {
  const rows = await executor
    .select({ remoteKey: voiceFiles.remoteKey })
    .from(voiceFiles)
    .where(isNull(voiceFiles.userId))
    .limit(limit);
  return rows.map(({ remoteKey }) => remoteKey);
}

export async function deleteVoiceFileRows(executor: Executor, remoteKeys: string[]) {
  await executor.delete(voiceFiles).where(inArray(voiceFiles.remoteKey, remoteKeys));
}
