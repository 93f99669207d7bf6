import { handleMessage, type BotMessage } from '../bot/messageService.js';
import type { Dependencies } from '../dependencies.js';
import type { WhatsAppAddress, WhatsAppClient } from './client.js';
import { ignoredMessageSchema, webhookMessageSchema, type WebhookPayload } from './schemas.js';

interface WhatsAppMessage extends BotMessage {
  replyAddress: WhatsAppAddress;
}

function parseMessage(webhookMessage: unknown): WhatsAppMessage | null {
  const message = webhookMessageSchema.safeParse(webhookMessage).data;
  // The user id comes first, because it stays when the sender starts hiding the phone number.
  const senderId = message?.from_user_id ?? message?.from;
  if (!message || !senderId) return null;
  return {
    id: message.id,
    senderId,
    sentAt: new Date(Number(message.timestamp) * 1000),
    text: message.text?.body ?? '',
    replyAddress: message.from ? { phone: message.from } : { userId: senderId },
  };
}

/** Rejects only when a message is not committed, which makes Meta deliver the batch again. */
export async function processWebhook(
  dependencies: Dependencies,
  client: WhatsAppClient,
  payload: WebhookPayload,
) {
  const { logger } = dependencies;
  const parsedMessages = payload.entry
    .flatMap((entry) => entry.changes ?? [])
    .flatMap((change) => change.value.messages ?? [])
    .filter((message) => !ignoredMessageSchema.safeParse(message).success)
    .map(parseMessage);
  if (parsedMessages.includes(null)) logger.warn('Skipped a malformed WhatsApp message');

  const messages = parsedMessages
    .filter((message) => message !== null)
    .sort((first, second) => first.sentAt.getTime() - second.sentAt.getTime());
  for (const message of messages) {
    const reply = await handleMessage(dependencies, message);
    if (reply === null) continue;
    await client.sendText(message.replyAddress, reply).catch((error: unknown) => {
      logger.error({ err: error }, 'WhatsApp reply failed');
    });
  }
}
