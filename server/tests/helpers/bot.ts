import { expect } from 'vitest';
import {
  buildTextMessage,
  buildWebhookPayload,
  postSignedWebhook,
} from '../../dev/webhookPayloads.js';
import { listDebts } from '../../src/bot/debtQueries.js';
import { createBearerClient, WEBHOOK_SECRETS, type TestServer } from './testServer.js';

export const SENDER = '2348090001111';
export const OTHER_SENDER = '2348090002222';

export function buildMessage(server: TestServer, text: string, from = SENDER) {
  return buildTextMessage(from, text, server.dependencies.getCurrentTime());
}

export function postEntries(server: TestServer, ...values: object[]) {
  return postSignedWebhook(server.url, WEBHOOK_SECRETS.appSecret, buildWebhookPayload(...values));
}

export async function deliverEntries(server: TestServer, ...values: object[]) {
  expect((await postEntries(server, ...values)).status).toBe(200);
}

/** Returns the bot's reply. */
export async function sendMessage(
  server: TestServer,
  text: string,
  from = SENDER,
): Promise<string> {
  await deliverEntries(server, { messages: [buildMessage(server, text, from)] });
  return server.sentReplies.at(-1)?.text ?? '';
}

export async function requestLinkCode(server: TestServer, from = SENDER): Promise<string> {
  return /\b[A-Z\d]{8}\b/.exec(await sendMessage(server, 'link', from))?.[0] ?? '';
}

export async function linkBot(server: TestServer, from = SENDER) {
  const code = await requestLinkCode(server, from);
  const response = await server.http.post('/bot/link').send({ code }).expect(200);
  const botToken = String(response.body.botToken);
  return { botToken, client: createBearerClient(server.url, botToken) };
}

export async function listPendingNames(server: TestServer, from = SENDER): Promise<string[]> {
  return (await listDebts(server.database, `NG.${from}`)).map(({ customerName }) => customerName);
}
