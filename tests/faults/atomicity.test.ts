import { openBetterSqliteConnection } from '../../dev/node/betterSqliteConnection';
import { applyMigrations } from '../../src/database/applyMigrations';
import { selectCustomers } from '../../src/database/customers';
import { MIGRATIONS } from '../../src/database/migrations';
import { importBotDebts } from '../../src/services/bot/importBotDebts';
import { linkBot } from '../../src/services/bot/link';
import { downloadBotDebts } from '../../src/services/bot/pendingDebts';
import {
  collectFailures,
  dumpDatabase,
  failStatement,
  fillAllocatedPages,
  limitDiskSpace,
} from '../helpers/storageFaults';
import { buildBotDebt, LINK_CODE } from '../helpers/testBot';
import { createTestDevice } from '../helpers/testDevice';
import { createTestLedger } from '../helpers/testLedger';
import { createTestServer } from '../helpers/testPhone';

const NEXT_MIGRATION = `
  ALTER TABLE transactions ADD COLUMN discount INTEGER;
  UPDATE transactions SET discount = 0;
  CREATE INDEX transactionsByDiscount ON transactions (discount);
  CREATE TABLE suppliers (id TEXT PRIMARY KEY);`;

describe.each([
  ['each statement fails in turn', failStatement, { message: 'disk I/O error' }],
  ['the disk fills at each page in turn', limitDiskSpace, { code: 'storage_full' }],
])('when %s', (_, injectFault, expectedError) => {
  async function expectAtomicity(connection, operation) {
    const expectedContents = await dumpDatabase(connection);
    const failures = await collectFailures(connection, injectFault, operation);

    expect(failures).not.toHaveLength(0);
    for (const { error, contents } of failures) {
      expect(error).toMatchObject(expectedError);
      expect(contents).toEqual(expectedContents);
    }
  }

  it('a cash sale is saved once or not at all', async () => {
    const ledger = await createTestLedger();
    await fillAllocatedPages(ledger);

    await expectAtomicity(ledger.connection, () =>
      ledger.addSale(500_00, { description: 'Crate of eggs' }),
    );

    expect(await ledger.getDayTotals()).toMatchObject({ inKobo: 500_00 });
  });

  it('a credit sale keeps its new customer, deposit and due date together', async () => {
    const ledger = await createTestLedger();
    await fillAllocatedPages(ledger);
    const terms = {
      deposit: { amountKobo: 1_000_00, paymentMethod: 'cash' },
      dueDate: '2027-02-01',
    };

    await expectAtomicity(ledger.connection, () => ledger.addCreditSale('Ada', 3_000_00, terms));

    expect(await selectCustomers(ledger.connection)).toMatchObject([
      { balance: 2_000_00, dueDate: '2027-02-01' },
    ]);
  });

  it('a payment keeps its row and the balance together', async () => {
    const ledger = await createTestLedger();
    const { customerId } = await ledger.addCreditSale('Ada', 3_000_00);
    await fillAllocatedPages(ledger);

    await expectAtomicity(ledger.connection, () => ledger.addPayment(customerId, 1_000_00));

    expect(await ledger.getCustomer(customerId)).toMatchObject({ balance: 2_000_00 });
  });

  it('a bot import saves all of its debts once, or none', async () => {
    const ledger = await createTestLedger();
    const server = createTestServer();
    // No subscribers, because their reads would absorb the fault and let the import succeed early.
    const phone = { ...createTestDevice(ledger.connection, { api: server.api }), ...ledger };
    await linkBot(phone, LINK_CODE);
    server.setBotDebts([buildBotDebt('b-1'), buildBotDebt('b-2', { customerName: 'Bola' })]);
    await downloadBotDebts(phone);
    await fillAllocatedPages(phone);

    await expectAtomicity(phone.connection, () => importBotDebts(phone, ['b-1', 'b-2'], new Map()));

    expect(await phone.listTransactions({ type: 'credit_sale' })).toHaveLength(2);
  });

  it('the first migration creates the whole schema or none', async () => {
    const connection = openBetterSqliteConnection();
    // Writes the file's first page, because SQLite ignores a max_page_count of 0.
    await connection.executeScript('PRAGMA user_version = 0');

    await expectAtomicity(connection, () => applyMigrations(connection, MIGRATIONS));

    const { connection: intactConnection } = await createTestLedger();
    expect(await dumpDatabase(connection)).toEqual(await dumpDatabase(intactConnection));
  });

  it('a later migration applies wholly or leaves the records as they were', async () => {
    const { connection, addSale } = await createTestLedger();
    await addSale(500_00);
    const scripts = [...MIGRATIONS, NEXT_MIGRATION];

    await expectAtomicity(connection, () => applyMigrations(connection, scripts));

    expect(await dumpDatabase(connection)).toMatchObject({
      version: [{ user_version: scripts.length }],
    });
  });
});

// A migration reaches the connection as one script, so the failure is written into its text.
it('applies none of the first migration when any statement inside it fails', async () => {
  const connection = openBetterSqliteConnection();
  const expectedContents = await dumpDatabase(connection);
  const statements = MIGRATIONS[0].split(/(?<=;)$/m);

  for (const index of statements.keys()) {
    const script = statements.with(index, 'SELECT missingFunction();').join('');

    await expect(applyMigrations(connection, [script])).rejects.toMatchObject({
      message: 'no such function: missingFunction',
    });
    expect(await dumpDatabase(connection)).toEqual(expectedContents);
  }
});
