import { createTestLedger } from '../../tests/helpers/testLedger';
import { parseLocalTime } from '../../tests/helpers/time';
import { deleteCustomer } from '../services/customers/deleteCustomer';
import { deleteTransaction } from '../services/ledger/deletion';

let ledger, customerId, payment;

beforeEach(async () => {
  ledger = await createTestLedger();
  ledger.clock.now = parseLocalTime('2027-01-01 10:00');
  ({ customerId } = await ledger.addCreditSale('Ada', 3_000_00, { dueDate: '2027-01-15' }));
  payment = await ledger.addPayment(customerId, 3_000_00);
});

it('clears the due date when the debt is settled', async () => {
  expect(await ledger.getCustomer(customerId)).toMatchObject({ balance: 0, dueDate: null });
});

it('starts the debt at the first credit sale after it was settled', async () => {
  const occurredAt = parseLocalTime('2027-01-05 10:00');
  await ledger.addCreditSale('Ada', 500_00, { occurredAt });
  await ledger.addCreditSale('Ada', 500_00, { occurredAt: parseLocalTime('2027-01-07 10:00') });

  expect(await ledger.getCustomer(customerId)).toMatchObject({ debtStartedAt: occurredAt });
});

it('keeps the name of a deleted customer on the records', async () => {
  await deleteCustomer(ledger, customerId);

  expect(await ledger.getTransaction(payment.id)).toMatchObject({ customerName: 'Ada' });
});

it('undeletes a customer whose balance becomes positive', async () => {
  await deleteCustomer(ledger, customerId);

  await deleteTransaction(ledger, payment.id);

  expect(await ledger.getCustomer(customerId)).toMatchObject({
    balance: 3_000_00,
    deletedAt: null,
  });
});
