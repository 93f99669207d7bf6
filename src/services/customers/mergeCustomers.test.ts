import sql from 'sql-template-tag';

import { mergeCustomers } from './mergeCustomers';
import { editCustomer, saveDueDate } from './saveCustomer';
import { createTestLedger } from '../../../tests/helpers/testLedger';
import { NOW } from '../../../tests/helpers/time';
import { deleteTransaction, undeleteTransaction } from '../ledger/deletion';
import { undoSave } from '../ledger/undoSave';

let ledger;
let sourceSale;
let sourceId;
let targetId;
beforeEach(async () => {
  ledger = await createTestLedger();
  sourceSale = await ledger.addCreditSale('Ada', 1_000_00);
  sourceId = sourceSale.customerId;
  targetId = (await ledger.addCreditSale('Ada Okafor', 2_000_00)).customerId;
});

const mergeIntoTarget = () => mergeCustomers(ledger, { sourceId, targetId });

it('soft-deletes the source', async () => {
  await mergeIntoTarget();

  expect(await ledger.getCustomer(sourceId)).toMatchObject({ balance: 0, deletedAt: NOW });
});

it.each([
  ['phone', null, '+2348030001122', '+2348030001122'],
  ['phone', '+2347060003344', '+2348030001122', '+2347060003344'],
  ['language', null, 'ig', 'ig'],
  ['language', 'yo', 'ig', 'yo'],
])('merges the %s values %s and %s into %s', async (field, targetValue, sourceValue, expected) => {
  await editCustomer(ledger, targetId, { [field]: targetValue });
  await editCustomer(ledger, sourceId, { [field]: sourceValue });

  await mergeIntoTarget();

  expect(await ledger.getCustomer(targetId)).toMatchObject({ [field]: expected });
});

it('keeps the earlier due date', async () => {
  await saveDueDate(ledger, targetId, '2027-02-01');
  await saveDueDate(ledger, sourceId, '2027-01-15');

  await mergeIntoTarget();

  expect(await ledger.getCustomer(targetId)).toMatchObject({ dueDate: '2027-01-15' });
});

it('marks only the moved rows pending, with a newer updatedAt', async () => {
  await ledger.connection.executeScript('UPDATE transactions SET pending = 0');

  await mergeIntoTarget();

  expect(
    await ledger.connection.selectRows(sql`SELECT id, updatedAt FROM transactions WHERE pending`),
  ).toEqual([{ id: sourceSale.id, updatedAt: NOW + 1 }]);
});

it('assigns to the target a row that is undeleted later', async () => {
  await deleteTransaction(ledger, sourceSale.id);
  await mergeIntoTarget();

  await undeleteTransaction(ledger, sourceSale.id);

  expect(await ledger.getCustomer(targetId)).toMatchObject({ balance: 3_000_00 });
});

it('lowers the target’s balance when a moved save is undone', async () => {
  await mergeIntoTarget();

  await undoSave(ledger, sourceSale);

  expect(await ledger.getCustomer(targetId)).toMatchObject({ balance: 2_000_00 });
});

it('refuses to merge a customer with itself', async () => {
  await expect(mergeCustomers(ledger, { sourceId, targetId: sourceId })).rejects.toThrow(
    'must differ',
  );
});
