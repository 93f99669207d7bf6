import { deleteAudioIfUnused } from './cleanUpAudio';
import { hasErrorCode } from '../../api/errors';
import { setLocalPath, setRemoteKey } from '../../database/voiceAudio';
import { selectVoiceNote } from '../../database/voiceNotes';
import { getVoiceFileName } from '../../domain/voiceNotes';
import type { AccountContext } from '../account/context';
import { callWithSession } from '../account/session';
import { requireOwnLedger } from '../backup/restoreOffer';

/**
 * Returns the name of a note's file, and downloads the file first if the phone lacks it.
 * When the server lacks it too, marks the note unavailable and returns null.
 */
export async function loadAudio(context: AccountContext, id: string): Promise<string | null> {
  const { database, voiceFiles } = context;
  const fileName = getVoiceFileName(id);
  if (await voiceFiles.hasFile(fileName)) return fileName;

  const note = await database.read((connection) => selectVoiceNote(connection, id));
  const bytes = note?.remoteKey ? await downloadAudio(context, note.remoteKey) : null;
  if (bytes === null) {
    await database.write(async (connection) => {
      await setLocalPath(connection, id, null);
      await setRemoteKey(connection, id, null);
    });
    return null;
  }

  await voiceFiles.writeFile(fileName, bytes);
  await database.writeSilently((connection) => setLocalPath(connection, id, fileName));
  // The ledger may have been removed from the phone during the download.
  await deleteAudioIfUnused(context, id);
  return fileName;
}

async function downloadAudio(context: AccountContext, remoteKey: string) {
  // The server answers another account with `media_not_found`, although the file exists.
  await requireOwnLedger(context);
  try {
    return await callWithSession(context, (api, token) => api.downloadMedia(token, remoteKey));
  } catch (error) {
    if (hasErrorCode(error, 'media_not_found')) return null;
    throw error;
  }
}
