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

describe('read', () => {
  const selectIds = (connection) => connection.selectRows(sql`SELECT id FROM transactions`);

  it('does not wait for an earlier read', async () => {
    const { database } = await createTestLedger();
    void database.read(() => new Promise(() => undefined));

    await expect(database.read(async () => 'result')).resolves.toBe('result');
  });

  it('sees no write that was queued after it began', async () => {
    const ledger = await createTestLedger();

    const [rows] = await Promise.all([
      ledger.database.read(async (connection) => {
        await new Promise(setImmediate);
        return selectIds(connection);
      }),
      ledger.addSale(500_00),
    ]);

    expect(rows).toEqual([]);
  });

  it('sees a write that was queued before it, behind another read', async () => {
    const ledger = await createTestLedger();
    void ledger.database.read(() => new Promise(setImmediate));
    void ledger.addSale(500_00);

    expect(await ledger.database.read(selectIds)).toHaveLength(1);
  });
});
