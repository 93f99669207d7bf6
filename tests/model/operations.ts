import fc from 'fast-check';

import { deleteTransaction, undeleteTransaction } from '../../src/services/ledger/deletion';
import { editEntry } from '../../src/services/ledger/editEntry';
import { saveEntry } from '../../src/services/ledger/saveEntry';
import { editSettlement, saveSettlement } from '../../src/services/ledger/settlements';
import { parseLocalTime } from '../helpers/time';

// Each operation changes the real ledger and the model alike. `state` is
// `{ ledger, model, customerIds }`, where `customerIds` maps a name to its id.

export const NAMES = ['Ada', 'Bola', 'Ɗanjuma'];
export const DAYS = ['2026-12-31', '2027-01-01', '2027-01-02'];

const ENTRY_KINDS = ['sale', 'expense', 'credit_sale'];
const SETTLEMENT_KINDS = ['payment', 'write_off', 'refund'];

function buildDraft({ customerIds }, { kind, amount, name, day, time }) {
  const customerId = customerIds.get(name);
  return {
    type: kind,
    kind,
    amountKobo: amount,
    occurredAt: parseLocalTime(`${day} ${time}`),
    paymentMethod: 'cash',
    category: 'stock',
    customerId,
    customer: { kind: 'existing', id: customerId, name },
  };
}

/** Resolves with whether the ledger accepted the write, which must be what the model allows. */
async function expectOutcome(write, isAllowed) {
  if (isAllowed) await write;
  else await expect(write).rejects.toMatchObject({ code: 'amount_exceeds_balance' });
  return isAllowed;
}

function pickRow({ model }, { rowIndex }, isDeleted) {
  const rows = model.rows.filter((row) => row.isDeleted === isDeleted);
  return rows[rowIndex % rows.length];
}

async function addRow(state, input) {
  const saveDraft = ENTRY_KINDS.includes(input.kind) ? saveEntry : saveSettlement;
  const write = saveDraft(state.ledger, buildDraft(state, input));
  if (await expectOutcome(write, state.model.isAllowed(input))) {
    state.model.rows.push({ ...input, id: (await write).transactionIds[0], isDeleted: false });
  }
}

async function editRow(state, input) {
  const row = pickRow(state, input, false);
  if (!row) return;
  // An entry may change its type and customer. A settlement keeps both.
  const isEntry = ENTRY_KINDS.includes(row.kind);
  const edited =
    isEntry && ENTRY_KINDS.includes(input.kind)
      ? input
      : { ...input, kind: row.kind, name: row.name };

  const editDraft = isEntry ? editEntry : editSettlement;
  const write = editDraft(state.ledger, row.id, buildDraft(state, edited));
  if (await expectOutcome(write, state.model.isAllowed(edited, row))) Object.assign(row, edited);
}

async function deleteRow(state, input) {
  const row = pickRow(state, input, false);
  if (!row) return;
  await deleteTransaction(state.ledger, row.id);
  row.isDeleted = true;
}

async function undeleteRow(state, input) {
  const row = pickRow(state, input, true);
  if (!row) return;
  const write = undeleteTransaction(state.ledger, row.id);
  if (await expectOutcome(write, state.model.isAllowed(row))) row.isDeleted = false;
}

const OPERATIONS = { addRow, editRow, deleteRow, undeleteRow };

export const operationArbitrary = fc.record({
  operation: fc.oneof(fc.constant('addRow'), fc.constantFrom(...Object.keys(OPERATIONS))),
  kind: fc.constantFrom(...ENTRY_KINDS, 'credit_sale', ...SETTLEMENT_KINDS),
  // Round amounts make exact settlements common.
  amount: fc.oneof(fc.constantFrom(1_00, 500_00, 1_000_00), fc.integer({ min: 1_00, max: 1e10 })),
  name: fc.constantFrom(...NAMES),
  day: fc.constantFrom(...DAYS),
  time: fc.constantFrom('00:00', '00:30', '14:00', '23:59:59.999'),
  rowIndex: fc.nat(),
});

export function applyOperation(state, input) {
  return OPERATIONS[input.operation](state, input);
}
