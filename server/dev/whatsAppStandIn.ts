import { isIPv6, type Socket } from 'node:net';
import { Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../src/errors.js';
import { parseJsonBody } from '../src/middleware/parseBody.js';
import { parseInput } from '../src/validation.js';
import type { WhatsAppClient, WhatsAppConnection } from '../src/whatsapp/client.js';
import { buildTextMessage, buildWebhookPayload, postSignedWebhook } from './webhookPayloads.js';

const APP_SECRET = 'development-app-secret';
const VERIFY_TOKEN = 'development-verify-token';

const messageSchema = z.object({ from: z.string().regex(/^\d+$/), text: z.string() });
const repliesQuerySchema = z.object({ to: z.string() });

function getOwnUrl({ localAddress = '', localPort }: Socket): string {
  return `http://${isIPv6(localAddress) ? `[${localAddress}]` : localAddress}:${localPort}`;
}

export function createWhatsAppStandIn() {
  const repliesByRecipient = new Map<string, string[]>();
  const listReplies = (recipient: string) => repliesByRecipient.get(recipient) ?? [];

  const client: WhatsAppClient = {
    sendText(address, text) {
      const recipient = 'phone' in address ? address.phone : address.userId;
      repliesByRecipient.set(recipient, [...listReplies(recipient), text]);
      console.log(`WhatsApp to ${recipient}: ${text}`);
      return Promise.resolve();
    },
  };
  const connection: WhatsAppConnection = {
    client,
    appSecret: APP_SECRET,
    verifyToken: VERIFY_TOKEN,
  };

  const router = Router();

  router.post('/dev/whatsapp/messages', parseJsonBody(), async (request, response) => {
    const { from, text } = parseInput(messageSchema, request.body);
    const payload = buildWebhookPayload({ messages: [buildTextMessage(from, text, new Date())] });
    const { ok, status } = await postSignedWebhook(getOwnUrl(request.socket), APP_SECRET, payload);
    if (!ok) {
      throw new ApiError('service_unavailable', `The webhook answered with HTTP status ${status}`);
    }
    response.json({ reply: listReplies(from).at(-1) });
  });

  router.get('/dev/whatsapp/replies', (request, response) => {
    response.json({ replies: listReplies(parseInput(repliesQuerySchema, request.query).to) });
  });

  return { connection, router };
}
