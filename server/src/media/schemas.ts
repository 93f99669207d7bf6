import { z } from 'zod';

export const AUDIO_CONTENT_TYPE = 'audio/mp4';

export const uploadParametersSchema = z.object({ voiceNoteId: z.guid() });
export const downloadParametersSchema = z.object({ remoteKey: z.guid() });

export const mediaUploadResultSchema = z
  .object({ remoteKey: z.guid() })
  .meta({ id: 'MediaUploadResult' });

export type MediaUploadResult = z.infer<typeof mediaUploadResultSchema>;
