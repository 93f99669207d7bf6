import { clearExpiredLocalPaths, isFileUsed, selectUsedFileNames } from '../../database/voiceAudio';
import type { AppDependencies } from '../../device/dependencies';
import { DELETED_AUDIO_RETENTION_MS, getVoiceFileName } from '../../domain/voiceNotes';
import type { LedgerContext } from '../ledger/context';

type VoiceContext = LedgerContext & Pick<AppDependencies, 'voiceFiles'>;

/** Deletes a note's file unless a row names it. */
export async function deleteAudioIfUnused(
  { database, voiceFiles }: VoiceContext,
  voiceNoteId: string,
): Promise<void> {
  try {
    const isUsed = await database.read((connection) => isFileUsed(connection, voiceNoteId));
    if (!isUsed) await voiceFiles.deleteFile(getVoiceFileName(voiceNoteId));
  } catch {
    // This only frees space, and `cleanUpAudio` repeats it at the next start.
  }
}

/** Deletes expired and orphaned files. For the app's start only: an open form's file has no row. */
export async function cleanUpAudio(context: VoiceContext): Promise<void> {
  const deletedBefore = context.getCurrentTime() - DELETED_AUDIO_RETENTION_MS;
  const usedFileNames = await context.database.writeSilently(async (connection) => {
    await clearExpiredLocalPaths(connection, deletedBefore);
    return selectUsedFileNames(connection);
  });
  await context.voiceFiles.deleteAllExcept(usedFileNames);
}
