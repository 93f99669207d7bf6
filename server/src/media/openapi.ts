import { MAX_VOICE_FILE_BYTES } from '../limits.js';
import { describeJsonResponse, type Operation } from '../openapi/operations.js';
import {
  AUDIO_CONTENT_TYPE,
  downloadParametersSchema,
  mediaUploadResultSchema,
  uploadParametersSchema,
} from './schemas.js';

const audioContent = {
  [AUDIO_CONTENT_TYPE]: { schema: { type: 'string', format: 'binary' } },
} as const;

export const mediaOperations: Operation[] = [
  {
    method: 'put',
    path: '/media/{voiceNoteId}',
    operationId: 'uploadVoiceFile',
    summary: "Store a voice note's audio and set its remoteKey",
    description: `At most ${MAX_VOICE_FILE_BYTES} bytes. A repeat returns the same key.`,
    bearer: 'accessToken',
    request: { params: uploadParametersSchema, body: { required: true, content: audioContent } },
    responses: { 200: describeJsonResponse('The file is stored.', mediaUploadResultSchema) },
    errors: ['media_quota_exceeded'],
  },
  {
    method: 'get',
    path: '/media/{remoteKey}',
    operationId: 'downloadVoiceFile',
    summary: "Read a voice note's audio",
    bearer: 'accessToken',
    request: { params: downloadParametersSchema },
    responses: { 200: { description: 'The audio.', content: audioContent } },
    errors: ['media_not_found'],
  },
];
