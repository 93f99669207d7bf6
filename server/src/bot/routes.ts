import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { parseJsonBody } from '../middleware/parseBody.js';
import { limitByAddress } from '../rateLimit/limitByAddress.js';
import { parseInput } from '../validation.js';
import { deleteDebts, listDebts } from './debtQueries.js';
import { linkSender, unlinkSender } from './linkService.js';
import { requireBotSender } from './requireBotSender.js';
import { botAcknowledgementSchema, botLinkRequestSchema } from './schemas.js';

export function createBotRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();
  const authenticate = requireBotSender(database);
  const limitLinking = limitByAddress(database, 'botLink');

  router.post('/link', limitLinking, parseJsonBody(), async (request, response) => {
    const { code } = parseInput(botLinkRequestSchema, request.body);
    response.json(await linkSender(dependencies, code));
  });

  router.delete('/link', authenticate, async (_request, response) => {
    await unlinkSender(dependencies, response.locals.botSenderId);
    response.sendStatus(204);
  });

  router.get('/debts', authenticate, async (_request, response) => {
    response.json(await listDebts(database, response.locals.botSenderId));
  });

  router.post('/debts/acknowledge', authenticate, parseJsonBody(), async (request, response) => {
    const { externalIds } = parseInput(botAcknowledgementSchema, request.body);
    await deleteDebts(database, response.locals.botSenderId, externalIds);
    response.sendStatus(204);
  });

  return router;
}
