import { z } from 'zod';

import { hasErrorCode } from '../../api/errors';
import { setLocalPath, setRemoteKey, type WaitingAudio } from '../../database/voiceAudio';
import type { AccountContext } from '../account/context';
import { callWithSession } from '../account/session';

const uploadResultSchema = z.object({ remoteKey: z.string().min(1) });

const REJECTION_CODES = [
  'invalid_request',
  'media_quota_exceeded',
  'payload_too_large',
  'unsupported_media_type',
] as const;

/** Throws only for a failure that would stop the other files too. */
export async function uploadAudio(
  context: AccountContext,
  { id, localPath }: WaitingAudio,
): Promise<'uploaded' | 'missing' | 'rejected'> {
  const { backupStore, database, voiceFiles } = context;
  const { rejectedAudioIds } = backupStore.getState();
  if (rejectedAudioIds.includes(id)) return 'rejected';
  if (!(await voiceFiles.hasFile(localPath))) {
    await database.writeSilently((connection) => setLocalPath(connection, id, null));
    return 'missing';
  }

  const bytes = await voiceFiles.readFile(localPath).catch(() => null);
  if (bytes === null) return 'rejected';
  try {
    const result = await callWithSession(context, (api, token) =>
      api.uploadMedia(token, id, bytes),
    );
    const { remoteKey } = uploadResultSchema.parse(result);
    await database.writeSilently((connection) => setRemoteKey(connection, id, remoteKey));
    return 'uploaded';
  } catch (error) {
    if (!hasErrorCode(error, ...REJECTION_CODES)) throw error;
    backupStore.setState({ rejectedAudioIds: [...rejectedAudioIds, id] });
    return 'rejected';
  }
}
