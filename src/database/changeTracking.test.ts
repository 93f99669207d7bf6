import sql from 'sql-template-tag';

import { createTestLedger } from '../../tests/helpers/testLedger';
import { HOUR_MS, NOW } from '../../tests/helpers/time';
import { deleteTransaction } from '../services/ledger/deletion';

async function createBackedUpSale() {
  const ledger = await createTestLedger();
  const sale = await ledger.addCreditSale('Ada', 500_00);
  await ledger.connection.executeScript(
    'UPDATE transactions SET pending = 0; UPDATE customers SET pending = 0;',
  );
  return { ledger, sale };
}

it('marks a changed row pending', async () => {
  const { ledger, sale } = await createBackedUpSale();

  await deleteTransaction(ledger, sale.id);

  const rows = await ledger.connection.selectRows(sql`SELECT pending FROM transactions`);
  expect(rows).toEqual([{ pending: 1 }]);
});

it('raises updatedAt when the clock has gone back', async () => {
  const { ledger, sale } = await createBackedUpSale();
  ledger.clock.now = NOW - HOUR_MS;

  await deleteTransaction(ledger, sale.id);

  expect(await ledger.getTransaction(sale.id)).toMatchObject({ updatedAt: NOW + 1 });
});

it('does not mark a customer pending for a new balance', async () => {
  const { ledger, sale } = await createBackedUpSale();

  await ledger.addPayment(sale.customerId, 100_00);

  const rows = await ledger.connection.selectRows(sql`SELECT pending FROM customers`);
  expect(rows).toEqual([{ pending: 0 }]);
});
