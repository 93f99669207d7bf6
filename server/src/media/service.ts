import { lockUser } from '../account/queries.js';
import { runTransaction, type Executor } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { MAX_ACCOUNT_VOICE_BYTES } from '../limits.js';
import {
  isVoiceFileOwner,
  markVoiceFileStored,
  sumVoiceFileBytes,
  upsertVoiceFile,
  type Upload,
} from './queries.js';
import type { MediaUploadResult } from './schemas.js';

function throwStorageUnavailable(error: unknown): never {
  throw new ApiError('service_unavailable', 'The media storage is unavailable', { cause: error });
}

async function reserveRemoteKey(transaction: Executor, upload: Upload): Promise<string> {
  await lockUser(transaction, upload.userId);
  const remoteKey = await upsertVoiceFile(transaction, upload);
  if ((await sumVoiceFileBytes(transaction, upload.userId)) > MAX_ACCOUNT_VOICE_BYTES) {
    throw new ApiError(
      'media_quota_exceeded',
      `An account is limited to ${MAX_ACCOUNT_VOICE_BYTES} bytes of voice files`,
    );
  }
  return remoteKey;
}

export async function saveVoiceFile(
  { database, mediaStorage, getCurrentTime }: Dependencies,
  userId: string,
  voiceNoteId: string,
  content: Buffer,
): Promise<MediaUploadResult> {
  const upload = { userId, voiceNoteId, sizeBytes: content.length, uploadedAt: getCurrentTime() };
  // The write is outside the transaction, so that slow storage holds no database connection.
  const remoteKey = await runTransaction(database, (transaction) =>
    reserveRemoteKey(transaction, upload),
  );
  await mediaStorage.writeFile(remoteKey, content).catch(throwStorageUnavailable);
  await markVoiceFileStored(database, remoteKey, upload);
  return { remoteKey };
}

export async function readVoiceFile(
  { database, mediaStorage }: Dependencies,
  userId: string,
  remoteKey: string,
): Promise<Buffer> {
  const isOwner = await isVoiceFileOwner(database, userId, remoteKey);
  const content = isOwner
    ? await mediaStorage.readFile(remoteKey).catch(throwStorageUnavailable)
    : null;
  if (!content) {
    throw new ApiError('media_not_found', 'The account has no file with this remoteKey');
  }
  return content;
}
