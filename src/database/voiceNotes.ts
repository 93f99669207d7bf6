import sql from 'sql-template-tag';

import { markChanged } from './changeTracking';
import type { SqlConnection } from '../device/sqlConnection';
import {
  DELETED_AUDIO_RETENTION_MS,
  getVoiceFileName,
  type Recording,
  type VoiceNote,
} from '../domain/voiceNotes';

/** Returns null for an unknown id: a backup can hold a transaction without its voice note. */
export async function selectVoiceNote(
  connection: SqlConnection,
  id: string,
): Promise<VoiceNote | null> {
  const [note] = await connection.selectRows<VoiceNote>(
    sql`SELECT id, durationMs, localPath, remoteKey FROM voiceNotes WHERE id = ${id}`,
  );
  return note ?? null;
}

export async function insertVoiceNote(
  connection: SqlConnection,
  { id, durationMs }: Recording,
  now: number,
): Promise<void> {
  await connection.runStatement(sql`
    INSERT INTO voiceNotes (id, localPath, durationMs, createdAt, updatedAt)
    VALUES (${id}, ${getVoiceFileName(id)}, ${durationMs}, ${now}, ${now})`);
}

/** Deletes a note that was taken off its record. Nothing brings it back, so it keeps no file. */
export async function markVoiceNoteRemoved(
  connection: SqlConnection,
  id: string,
  now: number,
): Promise<void> {
  await connection.runStatement(sql`
    UPDATE voiceNotes SET deletedAt = ${now}, localPath = NULL, ${markChanged(now)}
    WHERE id = ${id}`);
}

/** Gives a transaction's note the transaction's `deletedAt`, which starts or ends its retention. */
export async function copyDeletionToVoiceNote(
  connection: SqlConnection,
  transactionId: string,
  now: number,
): Promise<void> {
  // The server may have purged the audio of a note that comes back late, so it is uploaded again.
  const needsUpload = sql`localPath IS NOT NULL AND deletedAt < ${now - DELETED_AUDIO_RETENTION_MS}`;
  await connection.runStatement(sql`
    UPDATE voiceNotes SET
      deletedAt = (SELECT deletedAt FROM transactions WHERE id = ${transactionId}),
      remoteKey = iif(${needsUpload}, NULL, remoteKey), ${markChanged(now)}
    WHERE id = (SELECT voiceNoteId FROM transactions WHERE id = ${transactionId})`);
}
