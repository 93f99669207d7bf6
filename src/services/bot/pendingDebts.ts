import { callWithBotToken, isBotLinked, type BotContext } from './link';
import { ApiError } from '../../api/errors';
import {
  replaceBotDebts,
  selectHandledBotDebtIds,
  setBotDebtStatus,
} from '../../database/botDebts';
import { botDebtSchema } from '../../domain/bot/debts';

/** Replaces the phone's list of debts with the server's. */
export async function downloadBotDebts(context: BotContext): Promise<void> {
  const body = await callWithBotToken(context, (api, botToken) => api.listBotDebts(botToken));
  const { data: debts, error } = botDebtSchema.array().safeParse(body);
  if (error) {
    throw new ApiError('internal_error', 'GET /bot/debts returned an invalid body', {
      cause: error,
    });
  }
  // `unlinkBot` or `clearLocalData` may have run during the request.
  if (!(await isBotLinked(context))) return;
  await context.database.write((connection) => replaceBotDebts(connection, debts));
}

async function acknowledgeBotDebts(context: BotContext) {
  const externalIds = await context.database.read(selectHandledBotDebtIds);
  if (externalIds.length === 0) return;
  await callWithBotToken(context, (api, token) => api.acknowledgeBotDebts(token, externalIds));
}

/** A failure is not reported: the debts stay out of the list, and the next refresh sends it again. */
export function startAcknowledgement(context: BotContext): void {
  acknowledgeBotDebts(context).catch(() => undefined);
}

export async function refreshBotDebts(context: BotContext): Promise<void> {
  await downloadBotDebts(context);
  startAcknowledgement(context);
}

export async function skipBotDebt(context: BotContext, externalId: string): Promise<void> {
  await context.database.write((connection) => setBotDebtStatus(connection, externalId, 'skipped'));
  startAcknowledgement(context);
}
