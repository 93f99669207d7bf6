import { z } from 'zod';

import type { Api } from '../../api/api';
import { ApiError, hasErrorCode } from '../../api/errors';
import { deletePendingBotDebts } from '../../database/botDebts';
import type { AppDependencies } from '../../device/dependencies';
import { parseLinkCode } from '../../domain/bot/linkCode';
import { SECURE_STORAGE_KEYS } from '../../stores/sessionStore';
import { callApi } from '../account/session';
import type { LedgerContext } from '../ledger/context';

export type BotContext = LedgerContext & Pick<AppDependencies, 'api' | 'network' | 'secureStorage'>;

const linkResultSchema = z.object({ botToken: z.string().min(1) });

function readBotToken({ secureStorage }: BotContext): Promise<string | null> {
  return secureStorage.getItem(SECURE_STORAGE_KEYS.botToken);
}

export async function isBotLinked(context: BotContext): Promise<boolean> {
  return (await readBotToken(context)) !== null;
}

/** The pending debts belong to the previous token's sender, and the server still holds them. */
async function replaceBotToken({ database, secureStorage }: BotContext, botToken: string | null) {
  await (botToken === null
    ? secureStorage.removeItem(SECURE_STORAGE_KEYS.botToken)
    : secureStorage.setItem(SECURE_STORAGE_KEYS.botToken, botToken));
  await database.write(deletePendingBotDebts);
}

/** Makes a call as the linked sender. A token that the server refuses is removed. */
export async function callWithBotToken<Result>(
  context: BotContext,
  sendRequest: (api: Api, botToken: string) => Promise<Result>,
): Promise<Result> {
  const botToken = await readBotToken(context);
  if (botToken === null) throw new ApiError('invalid_bot_token', 'no botToken is stored');
  try {
    return await callApi(context, (api) => sendRequest(api, botToken));
  } catch (error) {
    // The comparison keeps a token that a new link stored during the request.
    if (hasErrorCode(error, 'invalid_bot_token') && botToken === (await readBotToken(context))) {
      await replaceBotToken(context, null);
    }
    throw error;
  }
}

export async function linkBot(context: BotContext, codeText: string): Promise<void> {
  const code = parseLinkCode(codeText);
  if (code === null) throw new ApiError('invalid_link_code', 'codeText holds no 8-character code');
  const { botToken } = linkResultSchema.parse(await callApi(context, (api) => api.linkBot(code)));
  await replaceBotToken(context, botToken);
}

/** Works offline too: no copy of the token remains, and the sender's next link revokes it. */
export async function unlinkBot(context: BotContext): Promise<void> {
  try {
    await callWithBotToken(context, (api, botToken) => api.unlinkBot(botToken));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
  await replaceBotToken(context, null);
}
