import { readHistoryPage } from './readHistoryPage';
import { createTestLedger } from '../../../tests/helpers/testLedger';
import { NOW, parseLocalTime } from '../../../tests/helpers/time';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

const readPage = (filter = {}, cursor = null) =>
  readHistoryPage(ledger.connection, filter, { cursor, limit: 2 });

it('totals a whole day that continues on the next page', async () => {
  for (const amountKobo of [100_00, 200_00, 400_00]) await ledger.addSale(amountKobo);

  const { dayTotals } = await readPage();

  expect(dayTotals).toMatchObject([[expect.any(Number), { inKobo: 700_00 }]]);
});

it('pages through rows of the same instant without a gap or a repeat', async () => {
  for (const amountKobo of [100_00, 200_00, 400_00]) await ledger.addSale(amountKobo);

  const firstPage = await readPage();
  const secondPage = await readPage({}, firstPage.nextCursor);

  const amounts = [...firstPage.rows, ...secondPage.rows].map((row) => row.amount);
  expect(amounts.sort()).toEqual([100_00, 200_00, 400_00]);
});

it('puts a sale at 00:30 on its local day', async () => {
  await ledger.addSale(100_00, { occurredAt: parseLocalTime('2027-01-09 00:30') });

  const { dayTotals } = await readPage();

  expect(dayTotals).toMatchObject([[parseLocalTime('2027-01-09 00:00'), { inKobo: 100_00 }]]);
});

it('totals only the rows that match the filter', async () => {
  await ledger.addSale(800_00, { description: 'Bread' });
  await ledger.addSale(500_00, { description: 'Milk' });

  const { dayTotals } = await readPage({ search: 'bread' });

  expect(dayTotals).toMatchObject([[expect.any(Number), { inKobo: 800_00 }]]);
});

it('reads one page of a search that matches 50,000 rows', async () => {
  await ledger.connection.executeScript(`
    WITH RECURSIVE numbers (n) AS (VALUES (1) UNION ALL SELECT n + 1 FROM numbers WHERE n < 50000)
    INSERT INTO transactions
      (id, type, amount, description, searchKey, occurredAt, source, createdAt, updatedAt)
    SELECT n, 'sale', 100, 'Bread', 'bread', ${NOW} - n * 600000, 'manual', 0, 0 FROM numbers`);

  const { rows } = await readPage({ search: 'bread' });

  expect(rows.map((row) => row.id)).toEqual(['1', '2']);
});
