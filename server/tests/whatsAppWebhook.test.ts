import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildWebhookPayload } from '../dev/webhookPayloads.js';
import {
  buildMessage,
  deliverEntries,
  listPendingNames,
  SENDER,
  sendMessage,
} from './helpers/bot.js';
import { expectError } from './helpers/expectError.js';
import { startTestServer, WEBHOOK_SECRETS, type TestServer } from './helpers/testServer.js';

function requestHandshake(server: TestServer, verifyToken = WEBHOOK_SECRETS.verifyToken) {
  return server.http.get('/bot/webhook').query({
    'hub.mode': 'subscribe',
    'hub.verify_token': verifyToken,
    'hub.challenge': '1158201444',
  });
}

describe('the webhook handshake', () => {
  it('echoes the challenge as plain text', async () => {
    const response = await requestHandshake(await startTestServer());

    expect([response.type, response.text]).toEqual(['text/plain', '1158201444']);
  });

  it('refuses another verify token', async () => {
    expectError(
      await requestHandshake(await startTestServer(), 'other'),
      403,
      'invalid_verify_token',
    );
  });

  it('is not mounted without WhatsApp settings', async () => {
    expectError(
      await requestHandshake(await startTestServer({ whatsApp: null })),
      404,
      'not_found',
    );
  });
});

describe('the webhook signature', () => {
  it.each([
    ['the app secret', WEBHOOK_SECRETS.appSecret, 200, ['Ada']],
    ['another secret', 'other-secret', 401, []],
    ['nothing', null, 401, []],
  ])(
    'is checked over the raw body when it is signed with %s',
    async (_description, secret, expectedStatus, expectedNames) => {
      const server = await startTestServer();
      const payload = buildWebhookPayload({ messages: [buildMessage(server, 'Ada 3000')] });
      const indentedBody = JSON.stringify(payload, null, 3);
      const headers = secret
        ? {
            'X-Hub-Signature-256': `sha256=${createHmac('sha256', secret).update(indentedBody).digest('hex')}`,
          }
        : {};

      await server.http
        .post('/bot/webhook')
        .type('json')
        .set(headers)
        .send(indentedBody)
        .expect(expectedStatus);

      expect(await listPendingNames(server)).toEqual(expectedNames);
    },
  );
});

describe('a webhook delivery', () => {
  it('handles the messages of every entry in the order they were sent', async () => {
    const server = await startTestServer();
    const debtMessages = [buildMessage(server, 'Ada 3000'), buildMessage(server, 'Bola 500')];
    server.advanceClock(1);

    await deliverEntries(
      server,
      { messages: [buildMessage(server, 'undo')] },
      { messages: debtMessages },
    );

    expect(await listPendingNames(server)).toEqual(['Ada']);
  });

  it('handles a message once when duplicates reach two instances concurrently', async () => {
    const [first, second] = [await startTestServer(), await startTestServer()];
    const messages = [buildMessage(first, 'Ada 3000')];

    await Promise.all(
      [first, second, first, second].map((server) => deliverEntries(server, { messages })),
    );

    expect(await listPendingNames(first)).toEqual(['Ada']);
    expect([...first.sentReplies, ...second.sentReplies]).toHaveLength(1);
  });

  it('answers neither a status nor a reaction', async () => {
    const server = await startTestServer();
    const status = { id: 'wamid.1', status: 'read', timestamp: '1799481600', recipient_id: SENDER };
    const reaction = { ...buildMessage(server, ''), type: 'reaction', text: undefined };

    await deliverEntries(server, { statuses: [status] }, { messages: [reaction] });

    expect(server.sentReplies).toEqual([]);
  });

  it('answers a voice note with help', async () => {
    const server = await startTestServer();

    await deliverEntries(server, {
      messages: [
        { ...buildMessage(server, ''), type: 'audio', text: undefined, audio: { id: '1' } },
      ],
    });

    expect(server.sentReplies).toEqual([
      { address: { phone: SENDER }, text: expect.stringContaining('Ada 3000 rice') },
    ]);
  });

  it('recognizes and answers a sender who starts hiding the phone number', async () => {
    const server = await startTestServer();
    await sendMessage(server, 'Ada 3000');

    await deliverEntries(server, {
      messages: [{ ...buildMessage(server, 'undo'), from: undefined }],
    });

    expect(server.sentReplies[1]).toEqual({
      address: { userId: `NG.${SENDER}` },
      text: 'Removed: Ada, ₦3,000.',
    });
  });

  it('skips a malformed message and handles the rest', async () => {
    const server = await startTestServer();

    await deliverEntries(server, { messages: [{ id: 7 }, buildMessage(server, 'Ada 3000')] });

    expect(await listPendingNames(server)).toEqual(['Ada']);
  });

  it('keeps every debt when the replies fail', async () => {
    const client = { sendText: () => Promise.reject(new Error('outage')) };
    const server = await startTestServer({ whatsApp: { ...WEBHOOK_SECRETS, client } });

    await deliverEntries(server, {
      messages: ['Ada 3000', 'Bola 500'].map((text) => buildMessage(server, text)),
    });

    expect(await listPendingNames(server)).toEqual(['Ada', 'Bola']);
  });
});
