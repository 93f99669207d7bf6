import type { RequestHandler } from 'express';
import type { Database } from '../database/connection.js';
import { ApiError } from '../errors.js';
import { getBearerToken } from '../middleware/getBearerToken.js';
import { hashToken } from '../secrets.js';
import { findSenderIdByToken } from './senderQueries.js';

export function requireBotSender(database: Database): RequestHandler {
  return async (request, response, next) => {
    const botToken = getBearerToken(request);
    const senderId = botToken && (await findSenderIdByToken(database, hashToken(botToken)));
    if (!senderId) throw new ApiError('invalid_bot_token', 'The bot token is missing or revoked');
    response.locals.botSenderId = senderId;
    next();
  };
}
