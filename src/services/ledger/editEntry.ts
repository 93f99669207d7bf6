import type { LedgerContext } from './context';
import { buildEntryFields } from './entryFields';
import { resolveCustomer } from './resolveCustomer';
import { recomputeBalances } from '../../database/customerBalances';
import { selectTransaction, updateTransaction } from '../../database/transactions';
import type { EntryDraft } from '../../domain/drafts';
import { replaceVoiceNote } from '../voice/saveVoiceNote';

/** Rewrites a sale, expense or credit sale. An omitted `occurredAt` keeps the stored one. */
export function editEntry(
  context: LedgerContext,
  transactionId: string,
  draft: EntryDraft,
): Promise<void> {
  return context.database.write(async (connection) => {
    const now = context.getCurrentTime();
    const previous = await selectTransaction(connection, transactionId);
    const customer =
      draft.type === 'credit_sale'
        ? await resolveCustomer(context, connection, draft.customer)
        : null;
    const edited = {
      ...previous,
      ...buildEntryFields(draft),
      customerId: customer?.id ?? null,
      occurredAt: draft.occurredAt ?? previous.occurredAt,
      voiceNoteId: await replaceVoiceNote(connection, previous.voiceNoteId, draft.voiceNote, now),
    };
    await updateTransaction(connection, edited, now);
    await recomputeBalances(connection, [previous.customerId, edited.customerId], now);
  });
}
