import { selectTransaction, updateTransaction } from '../../database/transactions';
import { insertVoiceNote, markVoiceNoteRemoved } from '../../database/voiceNotes';
import type { SqlConnection } from '../../device/sqlConnection';
import type { Recording, VoiceNoteChoice } from '../../domain/voiceNotes';
import type { LedgerContext } from '../ledger/context';

/** Stores `choice` instead of `previousId`, and returns its id. An omitted one changes nothing. */
export async function replaceVoiceNote(
  connection: SqlConnection,
  previousId: string | null,
  choice: VoiceNoteChoice | null | undefined,
  now: number,
): Promise<string | null> {
  if (choice === undefined || choice?.kind === 'stored') return previousId;
  if (previousId !== null) await markVoiceNoteRemoved(connection, previousId, now);
  if (choice === null) return null;
  await insertVoiceNote(connection, choice, now);
  return choice.id;
}

/** Sets the voice note of a saved transaction. Null removes it. */
export function saveVoiceNote(
  { database, getCurrentTime }: LedgerContext,
  transactionId: string,
  recording: Recording | null,
): Promise<void> {
  return database.write(async (connection) => {
    const now = getCurrentTime();
    const transaction = await selectTransaction(connection, transactionId);
    const voiceNoteId = await replaceVoiceNote(connection, transaction.voiceNoteId, recording, now);
    await updateTransaction(connection, { ...transaction, voiceNoteId }, now);
  });
}
