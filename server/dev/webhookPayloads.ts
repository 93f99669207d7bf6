import { randomUUID } from 'node:crypto';
import { computeSignature, SIGNATURE_HEADER } from '../src/whatsapp/signature.js';

/** `from` is the sender's international number without `+`. */
export function buildTextMessage(from: string, text: string, sentAt: Date) {
  return {
    id: `wamid.${randomUUID()}`,
    from,
    from_user_id: `NG.${from}`,
    timestamp: String(Math.floor(sentAt.getTime() / 1000)),
    type: 'text',
    text: { body: text },
  };
}

/** Each of `values` holds `messages` or `statuses`, and becomes one entry. */
export function buildWebhookPayload(...values: object[]) {
  return {
    object: 'whatsapp_business_account',
    entry: values.map((value) => ({
      id: '100000000000001',
      changes: [{ field: 'messages', value: { messaging_product: 'whatsapp', ...value } }],
    })),
  };
}

export function postSignedWebhook(
  serverUrl: string,
  appSecret: string,
  payload: object,
): Promise<Response> {
  const body = JSON.stringify(payload);
  return fetch(new URL('/bot/webhook', serverUrl), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      [SIGNATURE_HEADER]: computeSignature(appSecret, body),
    },
    body,
  });
}
