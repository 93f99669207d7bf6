import sql from 'sql-template-tag';

import type { SqlConnection } from '../device/sqlConnection';

// Where each voice note's audio is. These columns are not backed up, so they mark no row pending.

/** A note whose row is on the server, and whose audio is not yet. */
export const IS_AUDIO_WAITING = sql`
  remoteKey IS NULL AND localPath IS NOT NULL AND deletedAt IS NULL AND pending = 0`;

export interface WaitingAudio {
  id: string;
  localPath: string;
}

export async function selectWaitingAudio(
  connection: SqlConnection,
  skippedIds: (string | number)[],
): Promise<WaitingAudio | null> {
  const [audio] = await connection.selectRows<WaitingAudio>(sql`
    SELECT id, localPath FROM voiceNotes
    WHERE ${IS_AUDIO_WAITING}
      AND id NOT IN (SELECT value FROM json_each(${JSON.stringify(skippedIds)}))
    LIMIT 1`);
  return audio ?? null;
}

export async function hasRemoteOnlyAudio(connection: SqlConnection): Promise<boolean> {
  const rows = await connection.selectRows(sql`
    SELECT 1 FROM voiceNotes
    WHERE localPath IS NULL AND remoteKey IS NOT NULL AND deletedAt IS NULL LIMIT 1`);
  return rows.length > 0;
}

/** Includes the files that undoing a replace would need. */
export async function selectUsedFileNames(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.selectRows<{ localPath: string }>(sql`
    SELECT localPath FROM voiceNotes WHERE localPath IS NOT NULL
    UNION ALL SELECT localPath FROM replaced_voiceNotes WHERE localPath IS NOT NULL`);
  return rows.map((row) => row.localPath);
}

export async function isFileUsed(connection: SqlConnection, voiceNoteId: string): Promise<boolean> {
  const condition = sql`id = ${voiceNoteId} AND localPath IS NOT NULL`;
  const rows = await connection.selectRows(sql`
    SELECT 1 FROM voiceNotes WHERE ${condition}
    UNION ALL SELECT 1 FROM replaced_voiceNotes WHERE ${condition}`);
  return rows.length > 0;
}

export async function setLocalPath(
  connection: SqlConnection,
  id: string,
  localPath: string | null,
): Promise<void> {
  await connection.runStatement(
    sql`UPDATE voiceNotes SET localPath = ${localPath} WHERE id = ${id}`,
  );
}

export async function setRemoteKey(
  connection: SqlConnection,
  id: string,
  remoteKey: string | null,
): Promise<void> {
  await connection.runStatement(
    sql`UPDATE voiceNotes SET remoteKey = ${remoteKey} WHERE id = ${id}`,
  );
}

/** A merge can bring a record back without its note, and that note keeps its file. */
export async function clearExpiredLocalPaths(
  connection: SqlConnection,
  deletedBefore: number,
): Promise<void> {
  await connection.runStatement(sql`
    UPDATE voiceNotes SET localPath = NULL
    WHERE localPath IS NOT NULL AND deletedAt < ${deletedBefore} AND NOT EXISTS (
      SELECT 1 FROM transactions WHERE voiceNoteId = voiceNotes.id AND deletedAt IS NULL
    )`);
}
