import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { MAX_WEBHOOK_BODY_BYTES } from '../limits.js';
import { getRawBody, parseRawBody } from '../middleware/parseBody.js';
import { isEqualInConstantTime } from '../secrets.js';
import { parseInput } from '../validation.js';
import type { WhatsAppConnection } from './client.js';
import { handshakeQuerySchema, webhookPayloadSchema } from './schemas.js';
import { processWebhook } from './service.js';
import { computeSignature, SIGNATURE_HEADER } from './signature.js';

function parseJson(rawBody: Buffer): unknown {
  try {
    return JSON.parse(rawBody.toString());
  } catch {
    throw new ApiError('invalid_request', 'The body is not JSON');
  }
}

export function createWebhookRouter(
  dependencies: Dependencies,
  { client, appSecret, verifyToken }: WhatsAppConnection,
): Router {
  const router = Router();
  const parseWebhookBody = parseRawBody(['application/json'], MAX_WEBHOOK_BODY_BYTES);

  router.get('/', (request, response) => {
    const query = parseInput(handshakeQuerySchema, request.query);
    if (!isEqualInConstantTime(query['hub.verify_token'], verifyToken)) {
      throw new ApiError(
        'invalid_verify_token',
        'hub.verify_token differs from WHATSAPP_VERIFY_TOKEN',
      );
    }
    response.type('text/plain').send(query['hub.challenge']);
  });

  router.post('/', parseWebhookBody, async (request, response) => {
    const rawBody = getRawBody(request);
    const signature = request.get(SIGNATURE_HEADER) ?? '';
    if (!isEqualInConstantTime(signature, computeSignature(appSecret, rawBody))) {
      throw new ApiError('invalid_signature', `${SIGNATURE_HEADER} does not match the body`);
    }
    const payload = parseInput(webhookPayloadSchema, parseJson(rawBody));
    await processWebhook(dependencies, client, payload);
    response.status(200).end();
  });

  return router;
}
