import { undoSave } from './undoSave';
import { createTestLedger } from '../../../tests/helpers/testLedger';
import { NOW } from '../../../tests/helpers/time';
import { selectCustomers } from '../../database/customers';
import { addCustomer } from '../customers/saveCustomer';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

it('keeps the row as a soft delete', async () => {
  const sale = await ledger.addSale(500_00);

  await undoSave(ledger, sale);

  expect(await ledger.getTransaction(sale.id)).toMatchObject({ deletedAt: NOW });
});

it('removes a credit sale together with its deposit', async () => {
  const deposit = { amountKobo: 4_000_00, paymentMethod: 'cash' };

  await undoSave(ledger, await ledger.addCreditSale('Ada', 10_000_00, { deposit }));

  expect(await ledger.listTransactions()).toEqual([]);
});

it('removes the customer that the save created', async () => {
  await undoSave(ledger, await ledger.addCreditSale('Ada', 500_00));

  expect(await selectCustomers(ledger.connection)).toEqual([]);
});

it('keeps a customer who existed before the save', async () => {
  await addCustomer(ledger, { name: 'Ada', phone: null });

  await undoSave(ledger, await ledger.addCreditSale('Ada', 500_00));

  expect(await selectCustomers(ledger.connection)).toMatchObject([{ name: 'Ada', balance: 0 }]);
});

it('restores the due date that a payment cleared', async () => {
  const { customerId } = await ledger.addCreditSale('Ada', 500_00, { dueDate: '2027-01-15' });

  await undoSave(ledger, await ledger.addPayment(customerId, 500_00));

  expect(await ledger.getCustomer(customerId)).toMatchObject({ dueDate: '2027-01-15' });
});
