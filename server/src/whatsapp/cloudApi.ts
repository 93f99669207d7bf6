import { z } from 'zod';
import type { WhatsAppClient } from './client.js';

const REQUEST_TIMEOUT_MS = 5000;

export interface CloudApiConfig {
  /** Includes the Graph API version. */
  apiUrl: string;
  phoneNumberId: string;
  accessToken: string;
}

const errorBodySchema = z.object({ error: z.object({ code: z.int() }) });

export function createCloudApiClient({
  apiUrl,
  phoneNumberId,
  accessToken,
}: CloudApiConfig): WhatsAppClient {
  const messagesUrl = `${apiUrl.replace(/\/$/, '')}/${phoneNumberId}/messages`;

  return {
    async sendText(address, text) {
      // The API accepts a user id in `to` and then does not deliver the message.
      const destination =
        'phone' in address ? { to: address.phone } : { recipient: address.userId };
      const response = await fetch(messagesUrl, {
        method: 'POST',
        headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({
          messaging_product: 'whatsapp',
          ...destination,
          type: 'text',
          text: { body: text },
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const body: unknown = await response.json().catch(() => null);
      if (response.ok) return;

      // Meta's error message can quote the recipient, so only its code is reported.
      const errorCode = errorBodySchema.safeParse(body).data?.error.code ?? 'none';
      throw new Error(
        `WhatsApp answered with HTTP status ${response.status}, error code ${errorCode}`,
      );
    },
  };
}
