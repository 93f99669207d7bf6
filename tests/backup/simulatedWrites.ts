import { deleteTransaction } from '../../src/services/ledger/deletion';
import { editEntry } from '../../src/services/ledger/editEntry';
import { saveEntry } from '../../src/services/ledger/saveEntry';
import { saveSettlement } from '../../src/services/ledger/settlements';

export function selectVersions(phone) {
  return phone.selectRows(`
    SELECT id, type, customerId, amount, deletedAt IS NOT NULL AS isDeleted, updatedAt
    FROM transactions ORDER BY id`);
}

/** Saves, edits or deletes one transaction, and returns the version that this should produce. */
export async function writeRandomVersion(phone, random) {
  const rows = (await selectVersions(phone)).filter((row) => !row.isDeleted);
  return rows.length > 0 && random.getFraction() < 0.5
    ? changeRow(phone, random, random.pickItem(rows))
    : addRow(phone, random);
}

async function changeRow(phone, random, row) {
  const updatedAt = Math.max(phone.clock.now, row.updatedAt + 1);
  if (row.type === 'payment' || random.getFraction() < 0.2) {
    await deleteTransaction(phone, row.id);
    return { ...row, isDeleted: true, updatedAt };
  }
  const amount = pickAmount(random);
  const customer = { kind: 'existing', id: row.customerId, name: 'Ada' };
  const draft = { type: row.type, amountKobo: amount, paymentMethod: 'cash', customer };
  await editEntry(phone, row.id, draft);
  return { ...row, amount, updatedAt };
}

async function addRow(phone, random) {
  const customers = await phone.selectRows('SELECT id, name, balance FROM customers ORDER BY id');
  const customer = random.pickItem([null, ...customers]);
  const amount = pickAmount(random);
  const canPay = customer !== null && amount <= customer.balance;
  const type = canPay ? 'payment' : random.pickItem(['sale', 'credit_sale']);

  const draft = { amountKobo: amount, paymentMethod: 'cash' };
  const choice = customer ? { kind: 'existing', ...customer } : { kind: 'new', name: 'Ada' };
  const result = canPay
    ? await saveSettlement(phone, { ...draft, kind: type, customerId: customer.id })
    : await saveEntry(phone, { ...draft, type, customer: choice });
  const [id] = result.transactionIds;
  return { id, type, customerId: result.customer?.id, amount, updatedAt: phone.clock.now };
}

const pickAmount = (random) => random.pickInteger(1, 9999) * 100;
