import { selectCustomerLedgerPage } from './transactionPages';
import { createTestLedger } from '../../tests/helpers/testLedger';
import { NOW, parseLocalTime } from '../../tests/helpers/time';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

describe('search', () => {
  it.each([
    ['olayinka', ['Ọláyínká']],
    ['ọlá', ['Ọláyínká']],
    ['danjuma', ['Ɗanjuma']],
    ['  OFF   rice ', ['10% off rice']],
    ['%', ['10% off rice']],
    ['_', []],
    ["mama's", ['Mama’s "best"']],
    ['"best"', ['Mama’s "best"']],
  ])('for %j finds %j', async (search, expected) => {
    await ledger.addCreditSale('Ọláyínká', 100_00);
    await ledger.addCreditSale('Ɗanjuma', 100_00);
    await ledger.addSale(100_00, { description: '10% off rice' });
    await ledger.addSale(100_00, { description: 'Mama’s "best"' });

    const rows = await ledger.listTransactions({ search });

    expect(rows.map((row) => row.customerName ?? row.description)).toEqual(expected);
  });
});

describe('selectCustomerLedgerPage', () => {
  const selectPage = (customerId, cursor = null) =>
    selectCustomerLedgerPage(ledger.connection, customerId, { cursor, limit: 2 });
  const listBalances = (rows) => rows.map((row) => row.runningBalance);

  it('continues the running balance on the next page', async () => {
    const { customerId } = await ledger.addCreditSale('Ada', 100_00, { occurredAt: NOW - 4 });
    await ledger.addCreditSale('Ada', 200_00, { occurredAt: NOW - 3 });
    await ledger.addPayment(customerId, 50_00, { occurredAt: NOW - 2 });
    await ledger.addCreditSale('Ada', 400_00, { occurredAt: NOW - 1 });

    const firstPage = await selectPage(customerId);
    const secondPage = await selectPage(customerId, firstPage.at(-1));

    expect(listBalances([...firstPage, ...secondPage])).toEqual([650_00, 250_00, 300_00, 100_00]);
  });

  it('shows a payment dated the same day after the credit sale', async () => {
    const { customerId } = await ledger.addCreditSale('Ada', 3_000_00, {
      occurredAt: parseLocalTime('2027-01-08 14:00'),
    });
    await ledger.addPayment(customerId, 1_000_00, {
      occurredAt: parseLocalTime('2027-01-08 09:00'),
    });

    expect(listBalances(await selectPage(customerId)).reverse()).toEqual([3_000_00, 2_000_00]);
  });
});
