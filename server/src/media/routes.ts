import { Router } from 'express';
import { requireSession } from '../auth/requireSession.js';
import type { Dependencies } from '../dependencies.js';
import { MAX_VOICE_FILE_BYTES } from '../limits.js';
import { getRawBody, parseRawBody } from '../middleware/parseBody.js';
import { parseInput } from '../validation.js';
import { AUDIO_CONTENT_TYPE, downloadParametersSchema, uploadParametersSchema } from './schemas.js';
import { readVoiceFile, saveVoiceFile } from './service.js';

export function createMediaRouter(dependencies: Dependencies): Router {
  const router = Router();
  const parseAudioBody = parseRawBody(
    ['audio/*', 'application/octet-stream'],
    MAX_VOICE_FILE_BYTES,
  );
  router.use(requireSession(dependencies));

  router.put('/:voiceNoteId', parseAudioBody, async (request, response) => {
    const { voiceNoteId } = parseInput(uploadParametersSchema, request.params);
    const { userId } = response.locals.session;
    response.json(await saveVoiceFile(dependencies, userId, voiceNoteId, getRawBody(request)));
  });

  router.get('/:remoteKey', async (request, response) => {
    const { remoteKey } = parseInput(downloadParametersSchema, request.params);
    const content = await readVoiceFile(dependencies, response.locals.session.userId, remoteKey);
    response.type(AUDIO_CONTENT_TYPE).send(content);
  });

  return router;
}
