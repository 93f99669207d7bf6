import { randomUUID } from 'node:crypto';
import { runTransaction, type Executor } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { Language } from '../languages.js';
import { LINK_CODE_LIFETIME_MINUTES, MAX_PENDING_DEBTS, MIN_BOT_AMOUNT_KOBO } from '../limits.js';
import { addSeconds, SECONDS_PER_DAY } from '../time.js';
import { countDebts, deleteLastDebt, insertDebt } from './debtQueries.js';
import {
  formatLanguageChoices,
  formatNaira,
  formatRefusal,
  formatSavedDebt,
} from './formatReplies.js';
import { issueLinkCode } from './linkService.js';
import { recordMessageId } from './messageQueries.js';
import { parseCommand, type Command } from './parseCommand.js';
import type { DebtDetails } from './parseDebt.js';
import type { ReplyCatalog } from './replies/en.js';
import { REPLY_CATALOGS } from './replies/index.js';
import { lockSender, updateSender } from './senderQueries.js';

/** Twice the 7 days for which Meta retries a delivery. */
const MESSAGE_ID_RETENTION_SECONDS = 14 * SECONDS_PER_DAY;

export interface BotMessage {
  id: string;
  senderId: string;
  sentAt: Date;
  /** Empty for a voice note, an image or any other message that is not text. */
  text: string;
}

interface CommandContext extends Pick<BotMessage, 'senderId' | 'sentAt'> {
  transaction: Executor;
  replies: ReplyCatalog;
}

async function addDebt(
  { transaction, senderId, sentAt, replies }: CommandContext,
  debt: DebtDetails,
): Promise<string> {
  if ((await countDebts(transaction, senderId)) >= MAX_PENDING_DEBTS) {
    return replies.tooManyDebts(MAX_PENDING_DEBTS);
  }
  await insertDebt(transaction, { ...debt, senderId, externalId: randomUUID(), createdAt: sentAt });
  return formatSavedDebt(replies, debt);
}

async function undoDebt({
  transaction,
  senderId,
  sentAt,
  replies,
}: CommandContext): Promise<string> {
  const debt = await deleteLastDebt(transaction, senderId, sentAt);
  return debt
    ? replies.debtRemoved(debt.customerName, formatNaira(debt.amount))
    : replies.nothingToUndo;
}

async function changeLanguage(
  { transaction, senderId, replies }: CommandContext,
  language: Language | null,
): Promise<string> {
  if (!language) return formatLanguageChoices(replies);
  await updateSender(transaction, senderId, { language });
  return REPLY_CATALOGS[language].languageChanged;
}

async function executeCommand(
  dependencies: Dependencies,
  context: CommandContext,
  command: Command,
): Promise<string> {
  const { transaction, senderId, replies } = context;
  switch (command.kind) {
    case 'debt':
      return addDebt(context, command.debt);
    case 'undo':
      return undoDebt(context);
    case 'language':
      return changeLanguage(context, command.language);
    case 'link':
      return replies.linkCode(
        await issueLinkCode(dependencies, transaction, senderId),
        LINK_CODE_LIFETIME_MINUTES,
      );
    case 'refusal':
      return formatRefusal(replies, command.reason);
    case 'help':
      return replies.help(formatNaira(MIN_BOT_AMOUNT_KOBO));
  }
}

/** Commits the message's effect and returns the reply, or null for a duplicate delivery. */
export function handleMessage(
  dependencies: Dependencies,
  { id, senderId, sentAt, text }: BotMessage,
): Promise<string | null> {
  const command = parseCommand(text);
  const idExpiresAt = addSeconds(dependencies.getCurrentTime(), MESSAGE_ID_RETENTION_SECONDS);

  return runTransaction(dependencies.database, async (transaction) => {
    if (!(await recordMessageId(transaction, id, idExpiresAt))) return null;
    const { language } = await lockSender(transaction, senderId);
    const context = { transaction, senderId, sentAt, replies: REPLY_CATALOGS[language] };
    return executeCommand(dependencies, context, command);
  });
}
