import { Router, type RequestHandler } from 'express';
import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { getBearerToken } from '../middleware/getBearerToken.js';
import { parseJsonBody } from '../middleware/parseBody.js';
import { limitByAddress } from '../rateLimit/limitByAddress.js';
import { hashToken } from '../secrets.js';
import { parseInput } from '../validation.js';
import { deleteDebts, listDebts } from './debtQueries.js';
import { linkSender, unlinkSender } from './linkService.js';
import { botAcknowledgementSchema, botLinkRequestSchema } from './schemas.js';
import { findSenderIdByToken } from './senderQueries.js';

function requireBotSender(database: Database): RequestHandler {
  return async (request, response, next) => {
    const botToken = getBearerToken(request);
    const senderId = botToken && (await findSenderIdByToken(database, hashToken(botToken)));
    if (!senderId) throw new ApiError('invalid_bot_token', 'The bot token is missing or revoked');
    response.locals.botSenderId = senderId;
    next();
  };
}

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
