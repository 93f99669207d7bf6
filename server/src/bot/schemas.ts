import { z } from 'zod';
import { MAX_PENDING_DEBTS } from '../limits.js';

const externalIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const botLinkRequestSchema = z
  .strictObject({ code: z.string().max(64).describe('Case, spaces and hyphens are ignored.') })
  .meta({ id: 'BotLinkRequest' });

export const botLinkResultSchema = z.object({ botToken: z.string() }).meta({ id: 'BotLinkResult' });

export const botDebtSchema = z
  .object({
    externalId: externalIdSchema,
    customerName: z.string(),
    phone: z.string().nullable().describe('E.164 or Nigerian national format.'),
    amount: z.int().describe('Kobo.'),
    note: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'BotDebt' });

export const botAcknowledgementSchema = z
  .strictObject({ externalIds: z.array(externalIdSchema).max(MAX_PENDING_DEBTS) })
  .meta({ id: 'BotAcknowledgement' });

export type BotLinkResult = z.infer<typeof botLinkResultSchema>;
export type BotDebt = z.infer<typeof botDebtSchema>;
