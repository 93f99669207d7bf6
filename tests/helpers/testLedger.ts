import { randomUUID } from 'node:crypto';

import { NOW } from './time';
import { openBetterSqliteConnection } from '../../dev/node/betterSqliteConnection';
import { selectCustomer } from '../../src/database/customers';
import { openDatabase } from '../../src/database/database';
import { selectTotals } from '../../src/database/totals';
import { selectTransactionPage } from '../../src/database/transactionPages';
import { selectTransaction } from '../../src/database/transactions';
import { getDayRange } from '../../src/domain/dates';
import { saveEntry } from '../../src/services/ledger/saveEntry';
import { saveSettlement } from '../../src/services/ledger/settlements';

/**
 * A `LedgerContext` over real SQLite, with shorthands that call the real services.
 * Amounts are kobo; tests write them as `3_000_00`. Set `clock.now` to move the time.
 */
export async function createTestLedger(connection = openBetterSqliteConnection()) {
  const clock = { now: NOW };
  const database = await openDatabase(async () => connection);
  const context = { database, getCurrentTime: () => clock.now, generateId: randomUUID };

  const addIds = (result) => ({
    ...result,
    id: result.transactionIds[0],
    customerId: result.customer?.id,
  });
  const addEntry = (draft) => saveEntry(context, { paymentMethod: 'cash', ...draft }).then(addIds);

  return {
    ...context,
    clock,
    connection,
    addSale: (amountKobo, fields?) => addEntry({ type: 'sale', amountKobo, ...fields }),
    addExpense: (amountKobo, fields?) =>
      addEntry({ type: 'expense', category: 'other', amountKobo, ...fields }),
    addCreditSale: (name, amountKobo, fields?) =>
      addEntry({ type: 'credit_sale', customer: { kind: 'typed', name }, amountKobo, ...fields }),
    /** `fields.kind` makes it a write-off or a refund. */
    addPayment: (customerId, amountKobo, fields?) =>
      saveSettlement(context, {
        kind: 'payment',
        paymentMethod: 'cash',
        customerId,
        amountKobo,
        ...fields,
      }).then(addIds),
    getCustomer: (id) => selectCustomer(connection, id),
    getTransaction: (id) => selectTransaction(connection, id),
    getDayTotals: (day = clock.now) => selectTotals(connection, { range: getDayRange(day) }),
    listTransactions: (filter = {}) =>
      selectTransactionPage(connection, filter, { cursor: null, limit: 1_000_000 }),
  };
}
