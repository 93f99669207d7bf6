import { z } from 'zod';

// Meta adds fields without notice, so these schemas ignore unknown keys.

export const handshakeQuerySchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});

const identifierSchema = z.string().regex(/^[!-~]{1,256}$/);

export const webhookMessageSchema = z.object({
  id: identifierSchema,
  from: identifierSchema.optional().catch(undefined),
  from_user_id: identifierSchema.optional().catch(undefined),
  timestamp: z.string().regex(/^\d{1,10}$/),
  text: z.object({ body: z.string() }).optional(),
});

/** Reactions and system notices get no reply: they hold no command, and replies are billed. */
export const ignoredMessageSchema = z.object({ type: z.enum(['reaction', 'system']) });

/** Messages are validated one by one, so that a malformed one does not block its batch. */
const changeSchema = z.object({ value: z.object({ messages: z.array(z.unknown()).optional() }) });

export const webhookPayloadSchema = z
  .object({ entry: z.array(z.object({ changes: z.array(changeSchema).optional() })) })
  .meta({ id: 'WhatsAppWebhookPayload' });

export type WebhookPayload = z.infer<typeof webhookPayloadSchema>;
