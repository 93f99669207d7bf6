import sql from 'sql-template-tag';

import { createTestLedger } from '../../tests/helpers/testLedger';

describe('write', () => {
  it('keeps a concurrent save when another transaction rolls back', async () => {
    const ledger = await createTestLedger();

    await Promise.allSettled([
      ledger.database.write(async (connection) => {
        await connection.runStatement(sql`DELETE FROM transactions`);
        throw new Error('injected failure');
      }),
      ledger.addSale(500_00),
    ]);

    expect(await ledger.listTransactions()).toHaveLength(1);
  });

  it('notifies subscribers of committed writes only', async () => {
    const ledger = await createTestLedger();
    const listener = jest.fn();
    ledger.database.subscribe(listener);

    await Promise.allSettled([ledger.addSale(500_00), ledger.addSale(0)]);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
