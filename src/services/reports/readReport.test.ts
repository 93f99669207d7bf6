import { readReport } from './readReport';
import { createTestLedger } from '../../../tests/helpers/testLedger';
import { NOW } from '../../../tests/helpers/time';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

const readWeek = () => readReport(ledger.connection, 'week', NOW, NOW);

it('splits In and Out by payment method, cash first', async () => {
  await ledger.addSale(700_00, { paymentMethod: 'pos' });
  await ledger.addExpense(400_00, { paymentMethod: 'transfer' });
  await ledger.addSale(900_00);
  await ledger.addExpense(200_00);

  expect((await readWeek()).methods).toMatchObject([
    { method: 'cash', inKobo: 900_00, outKobo: 200_00, netKobo: 700_00 },
    { method: 'transfer', netKobo: -400_00 },
    { method: 'pos', netKobo: 700_00 },
  ]);
});

it('lists no payment method for a credit sale', async () => {
  await ledger.addCreditSale('Ada', 3_000_00);

  expect((await readWeek()).methods).toEqual([]);
});

it('does not count an opening balance as credit given', async () => {
  await ledger.addCreditSale('Ada', 3_000_00);
  await ledger.addCreditSale('Bola', 8_000_00, { source: 'opening_balance' });

  expect((await readWeek()).credit.givenKobo).toBe(3_000_00);
});

it('does not count a write-off as paid back', async () => {
  const { customerId } = await ledger.addCreditSale('Ada', 3_000_00);
  await ledger.addPayment(customerId, 1_000_00);
  await ledger.addPayment(customerId, 500_00, { kind: 'write_off' });

  expect((await readWeek()).credit.paidBackKobo).toBe(1_000_00);
});

it('orders categories by amount', async () => {
  await ledger.addExpense(500_00, { category: 'food' });
  await ledger.addExpense(300_00, { category: 'transport' });
  await ledger.addExpense(300_00, { category: 'transport' });

  expect((await readWeek()).categories).toEqual([
    { category: 'transport', amountKobo: 600_00 },
    { category: 'food', amountKobo: 500_00 },
  ]);
});

describe('best sellers', () => {
  it('groups cash and credit sales of an item, whatever its case and tone marks', async () => {
    await ledger.addSale(500_00, { description: 'Ewa' });
    await ledger.addCreditSale('Ada', 1_250_00, { description: 'ẹ̀wà', quantity: 2.5 });

    expect((await readWeek()).bestSellers).toEqual([
      { description: 'Ewa', quantity: 3.5, amountKobo: 1_750_00 },
    ]);
  });

  it('leaves out expenses, opening balances and sales without a description', async () => {
    await ledger.addExpense(500_00, { description: 'Rice' });
    await ledger.addCreditSale('Ada', 500_00, { description: 'Rice', source: 'opening_balance' });
    await ledger.addSale(500_00);

    expect((await readWeek()).bestSellers).toEqual([]);
  });

  it('keeps the five with the largest amounts', async () => {
    for (const [index, description] of [...'ABCDEF'].entries()) {
      await ledger.addSale((index + 1) * 100_00, { description });
    }

    expect((await readWeek()).bestSellers.map((item) => item.description)).toEqual([...'FEDCB']);
  });
});
