import { describeJsonBody, describeJsonResponse, type Operation } from '../openapi/operations.js';
import {
  botAcknowledgementSchema,
  botDebtSchema,
  botLinkRequestSchema,
  botLinkResultSchema,
} from './schemas.js';

export const botOperations: Operation[] = [
  {
    method: 'post',
    path: '/bot/link',
    operationId: 'linkBot',
    summary: "Exchange a link code for a bot token, revoking the sender's earlier token",
    request: describeJsonBody(botLinkRequestSchema),
    responses: { 200: describeJsonResponse('The bot token.', botLinkResultSchema) },
    errors: ['invalid_link_code', 'rate_limited'],
  },
  {
    method: 'delete',
    path: '/bot/link',
    operationId: 'unlinkBot',
    summary: 'Revoke the bot token; pending debts stay for the next link',
    bearer: 'botToken',
    responses: { 204: { description: 'The token is revoked.' } },
  },
  {
    method: 'get',
    path: '/bot/debts',
    operationId: 'listBotDebts',
    summary: "List the sender's pending debts, oldest first",
    bearer: 'botToken',
    responses: { 200: describeJsonResponse('The pending debts.', botDebtSchema.array()) },
  },
  {
    method: 'post',
    path: '/bot/debts/acknowledge',
    operationId: 'acknowledgeBotDebts',
    summary: 'Remove imported and skipped debts from the pending list',
    description: 'Ids that are not pending are ignored, so a repeat succeeds.',
    bearer: 'botToken',
    request: describeJsonBody(botAcknowledgementSchema),
    responses: { 204: { description: 'The debts are no longer pending.' } },
  },
];
