import fc from 'fast-check';

import { mergeCustomers } from '../../src/services/customers/mergeCustomers';
import { addCustomer, saveDueDate } from '../../src/services/customers/saveCustomer';
import { deleteTransaction, undeleteTransaction } from '../../src/services/ledger/deletion';
import { editEntry } from '../../src/services/ledger/editEntry';
import { saveBusinessProfile } from '../../src/services/ledger/saveBusinessProfile';
import { saveEntry } from '../../src/services/ledger/saveEntry';
import { saveOpeningBalance } from '../../src/services/ledger/saveOpeningBalance';
import { editSettlement, saveSettlement } from '../../src/services/ledger/settlements';
import { undoSave } from '../../src/services/ledger/undoSave';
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
    type: kind === 'opening_balance' ? 'credit_sale' : kind,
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
  const isEntry = !SETTLEMENT_KINDS.includes(row.kind);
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

function buildDepositDraft(state, input) {
  const deposit = {
    amountKobo: Math.min(input.depositAmount, input.amount),
    paymentMethod: 'cash',
  };
  return {
    ...buildDraft(state, { ...input, kind: 'credit_sale' }),
    deposit,
    dueDate: input.dueDate,
  };
}

async function addSaleWithDeposit(state, input) {
  const draft = buildDepositDraft(state, input);
  const [saleId, depositId] = (await saveEntry(state.ledger, draft)).transactionIds;
  const row = { ...input, isDeleted: false };
  state.model.rows.push(
    { ...row, id: saleId, kind: 'credit_sale' },
    { ...row, id: depositId, kind: 'payment', amount: draft.deposit.amountKobo },
  );
  if (input.dueDate) state.model.dueDates.set(input.name, input.dueDate);
}

/** The model stays as it is, because an undone save must leave no effect. */
async function undoSaleWithDeposit(state, input) {
  await undoSave(state.ledger, await saveEntry(state.ledger, buildDepositDraft(state, input)));
}

async function addOpeningBalance(state, input) {
  const { customer, amountKobo, occurredAt } = buildDraft(state, input);
  state.ledger.clock.now = occurredAt;
  const result = await saveOpeningBalance(state.ledger, { customer, amountKobo, phone: null });
  const [id] = result.transactionIds;
  state.model.rows.push({ ...input, id, kind: 'opening_balance', isDeleted: false });
}

async function setDueDate({ ledger, model, customerIds }, { name, dueDate }) {
  await saveDueDate(ledger, customerIds.get(name), dueDate);
  model.dueDates.set(name, dueDate);
}

/** A new customer takes the source's name, so that later operations can still use it. */
async function mergeTwoCustomers({ ledger, model, customerIds }, { name, targetName }) {
  if (name === targetName) return;
  const ids = { sourceId: customerIds.get(name), targetId: customerIds.get(targetName) };
  await mergeCustomers(ledger, ids);
  model.mergeCustomers(name, targetName);
  customerIds.set(name, await addCustomer(ledger, { name, phone: null }));
}

async function saveProfile({ ledger, model }, { profile }) {
  await saveBusinessProfile(ledger, profile);
  Object.assign(model.profile, profile);
}

const OPERATIONS = {
  addRow,
  editRow,
  deleteRow,
  undeleteRow,
  addSaleWithDeposit,
  undoSaleWithDeposit,
  addOpeningBalance,
  setDueDate,
  mergeTwoCustomers,
  saveProfile,
};

// Round amounts make exact settlements common.
const amountArbitrary = fc.oneof(
  fc.constantFrom(1_00, 500_00, 1_000_00),
  fc.integer({ min: 1_00, max: 1e10 }),
);

export const operationArbitrary = fc.record({
  operation: fc.oneof(fc.constant('addRow'), fc.constantFrom(...Object.keys(OPERATIONS))),
  kind: fc.constantFrom(...ENTRY_KINDS, 'credit_sale', ...SETTLEMENT_KINDS),
  amount: amountArbitrary,
  depositAmount: amountArbitrary,
  name: fc.constantFrom(...NAMES),
  targetName: fc.constantFrom(...NAMES),
  dueDate: fc.constantFrom(null, '2027-01-15', '2027-02-01'),
  day: fc.constantFrom(...DAYS),
  time: fc.constantFrom('00:00', '00:30', '14:00', '23:59:59.999'),
  rowIndex: fc.nat(),
  profile: fc.record({
    name: fc.constantFrom(null, 'Ngozi Provisions', 'Ṣadé & Ọmọ'),
    phone: fc.constantFrom(null, '+2348030001122', '+233241234567'),
    paymentInstructions: fc.constantFrom(null, '0123456789 (Sample Bank)'),
  }),
});

export async function applyOperation(state, input) {
  await OPERATIONS[input.operation](state, input);
  state.model.clearSettledDueDates();
}
