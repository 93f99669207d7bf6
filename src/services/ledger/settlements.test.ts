import { deleteTransaction, undeleteTransaction } from './deletion';
import { editSettlement } from './settlements';
import { createTestLedger } from '../../../tests/helpers/testLedger';

const EXCEEDS_BALANCE = { code: 'amount_exceeds_balance' };

let ledger, customerId, creditSaleId;

beforeEach(async () => {
  ledger = await createTestLedger();
  ({ customerId, id: creditSaleId } = await ledger.addCreditSale('Ada', 3_000_00));
});

const editPayment = (id, amountKobo) =>
  editSettlement(ledger, id, { kind: 'payment', paymentMethod: 'cash', customerId, amountKobo });

it.each(['payment', 'write_off'])('refuses a %s one kobo above the balance', async (kind) => {
  await expect(ledger.addPayment(customerId, 3_000_01, { kind })).rejects.toMatchObject(
    EXCEEDS_BALANCE,
  );
});

it('accepts only one of two concurrent payments of the whole balance', async () => {
  await Promise.allSettled([
    ledger.addPayment(customerId, 3_000_00),
    ledger.addPayment(customerId, 3_000_00),
  ]);

  expect(await ledger.getCustomer(customerId)).toMatchObject({ balance: 0 });
});

it('settles a remainder below ₦1', async () => {
  await ledger.addPayment(customerId, 2_999_50);

  expect(await ledger.addPayment(customerId, 50)).toMatchObject({ balanceKobo: 0 });
});

it('moves no cash with a write-off', async () => {
  await ledger.addPayment(customerId, 1_000_00, { kind: 'write_off' });

  expect(await ledger.getDayTotals()).toMatchObject({ inKobo: 0, outKobo: 0 });
});

it('refuses a refund above what the merchant owes', async () => {
  await ledger.addPayment(customerId, 1_000_00);
  await deleteTransaction(ledger, creditSaleId);

  await expect(ledger.addPayment(customerId, 1_000_01, { kind: 'refund' })).rejects.toMatchObject(
    EXCEEDS_BALANCE,
  );
});

it('lets an edit raise a payment to the balance without that payment', async () => {
  const payment = await ledger.addPayment(customerId, 2_000_00);

  await editPayment(payment.id, 3_000_00);

  expect(await ledger.getCustomer(customerId)).toMatchObject({ balance: 0 });
});

it('refuses an edit that raises a payment past the balance', async () => {
  const payment = await ledger.addPayment(customerId, 2_000_00);

  await expect(editPayment(payment.id, 3_000_01)).rejects.toMatchObject(EXCEEDS_BALANCE);
});

it('lets an edit lower a payment while the balance is negative', async () => {
  const payment = await ledger.addPayment(customerId, 2_000_00);
  await deleteTransaction(ledger, creditSaleId);

  await editPayment(payment.id, 500_00);

  expect(await ledger.getCustomer(customerId)).toMatchObject({ balance: -500_00 });
});

it('refuses to undelete a payment that exceeds the balance', async () => {
  const payment = await ledger.addPayment(customerId, 2_000_00);
  await deleteTransaction(ledger, payment.id);
  await ledger.addPayment(customerId, 2_000_00);

  await expect(undeleteTransaction(ledger, payment.id)).rejects.toMatchObject(EXCEEDS_BALANCE);
});
