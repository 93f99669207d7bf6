import { Router } from 'express';
import { requireSession } from '../auth/requireSession.js';
import type { Dependencies } from '../dependencies.js';
import { MAX_PAGE_BYTES } from '../limits.js';
import { parseJsonBody } from '../middleware/parseBody.js';
import { parseInput } from '../validation.js';
import { parseBackupPage } from './parseBackupPage.js';
import { getBackupSummary } from './restoreQueries.js';
import { readRestorePage } from './restoreService.js';
import { restoreQuerySchema } from './schemas.js';
import { saveBackupPage } from './uploadService.js';

export function createBackupRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();
  router.use(requireSession(dependencies));

  router.post('/records', parseJsonBody(MAX_PAGE_BYTES), async (request, response) => {
    const page = parseBackupPage(request.body);
    response.json(await saveBackupPage(dependencies, response.locals.session.userId, page));
  });

  router.get('/records', async (request, response) => {
    const query = parseInput(restoreQuerySchema, request.query);
    response.json(await readRestorePage(database, response.locals.session.userId, query));
  });

  router.get('/summary', async (_request, response) => {
    response.json(await getBackupSummary(database, response.locals.session.userId));
  });

  return router;
}
