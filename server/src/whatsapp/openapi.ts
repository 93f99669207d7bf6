import { z } from 'zod';
import { describeJsonBody, type Operation } from '../openapi/operations.js';
import { handshakeQuerySchema, webhookPayloadSchema } from './schemas.js';
import { SIGNATURE_HEADER } from './signature.js';

export const whatsAppOperations: Operation[] = [
  {
    method: 'get',
    path: '/bot/webhook',
    operationId: 'verifyWhatsAppWebhook',
    summary: "Answer Meta's verification handshake (mounted only when WhatsApp is configured)",
    request: { query: handshakeQuerySchema },
    responses: {
      200: { description: 'The challenge.', content: { 'text/plain': { schema: z.string() } } },
    },
    errors: ['invalid_verify_token', 'not_found'],
  },
  {
    method: 'post',
    path: '/bot/webhook',
    operationId: 'receiveWhatsAppWebhook',
    summary: 'Receive messages from Meta (mounted only when WhatsApp is configured)',
    request: {
      headers: z.object({ [SIGNATURE_HEADER]: z.string() }),
      ...describeJsonBody(webhookPayloadSchema),
    },
    responses: { 200: { description: 'Every message is committed.' } },
    errors: ['invalid_signature', 'not_found'],
  },
];
