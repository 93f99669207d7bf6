import { randomUUID } from 'node:crypto';

import sql from 'sql-template-tag';

import { editEntry } from '../../src/services/ledger/editEntry';

export function editSale(ledger, id, amountKobo) {
  return editEntry(ledger, id, { type: 'sale', paymentMethod: 'cash', amountKobo });
}

/** Saves sales a few minutes apart. `getFields` receives each one's index. */
export async function addSales(ledger, count, getFields = () => ({})) {
  for (let index = 0; index < count; index++) {
    ledger.clock.now += 187_013;
    await ledger.addSale(50_00 * (1 + (index % 97)), getFields(index));
  }
}

export async function addVoiceNote(ledger, transactionId) {
  const id = randomUUID();
  const { now } = ledger.clock;
  await ledger.connection.runStatement(sql`
    INSERT INTO voiceNotes (id, localPath, durationMs, createdAt, updatedAt)
    VALUES (${id}, 'note.m4a', 4000, ${now}, ${now})`);
  await ledger.connection.runStatement(
    sql`UPDATE transactions SET voiceNoteId = ${id} WHERE id = ${transactionId}`,
  );
  return id;
}
