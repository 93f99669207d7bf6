import { selectDeletedTransactionPage } from './deletedTransactions';
import { createTestLedger } from '../../tests/helpers/testLedger';
import { PAGE_SIZE } from '../domain/listing';
import { deleteTransaction } from '../services/ledger/deletion';

it('lists the most recently deleted row first', async () => {
  const ledger = await createTestLedger();
  await deleteTransaction(ledger, (await ledger.addSale(100_00)).id);
  ledger.clock.now += 1;
  await deleteTransaction(ledger, (await ledger.addSale(200_00)).id);
  await ledger.addSale(300_00);

  const { rows } = await selectDeletedTransactionPage(ledger.connection, null);

  expect(rows.map((row) => row.amount)).toEqual([200_00, 100_00]);
});

it('pages through rows that were deleted at the same instant', async () => {
  const ledger = await createTestLedger();
  const sales = await Promise.all(
    Array.from({ length: PAGE_SIZE + 5 }, () => ledger.addSale(100_00)),
  );
  for (const { id } of sales) await deleteTransaction(ledger, id);

  const first = await selectDeletedTransactionPage(ledger.connection, null);
  const second = await selectDeletedTransactionPage(ledger.connection, first.nextCursor);

  const listIds = (rows) => rows.map((row) => row.id).sort();
  expect(listIds([...first.rows, ...second.rows])).toEqual(listIds(sales));
});
