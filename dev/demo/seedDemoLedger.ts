import { addDays } from 'date-fns/addDays';

import { generateDemoTransactions } from './generateDemoTransactions';
import { CUSTOMERS, SHOP_PROFILE } from './shopData';
import { upsertBusinessProfile } from '../../src/database/businessProfile';
import { recomputeAllBalances } from '../../src/database/customerBalances';
import { upsertCustomer } from '../../src/database/customers';
import { selectTotals } from '../../src/database/totals';
import { insertTransaction } from '../../src/database/transactions';
import { formatIsoDate } from '../../src/domain/dates';
import type { LedgerContext } from '../../src/services/ledger/context';

/** Fills an empty ledger. A ledger that has records is left as it is. */
export function seedDemoLedger({ database, getCurrentTime, generateId }: LedgerContext) {
  return database.write(async (connection) => {
    const { rowCount } = await selectTotals(connection, {});
    if (rowCount > 0) return;

    const now = getCurrentTime();
    const customers = CUSTOMERS.map((customer) => ({ ...customer, id: generateId() }));
    await upsertBusinessProfile(connection, SHOP_PROFILE, now);
    for (const { dueInDays, language = null, ...customer } of customers) {
      const dueDate = dueInDays ? formatIsoDate(addDays(now, dueInDays).getTime()) : null;
      await upsertCustomer(connection, { ...customer, dueDate, language }, now);
    }
    for (const row of generateDemoTransactions(customers, now)) {
      await insertTransaction(connection, { ...row, id: generateId() }, row.occurredAt);
    }
    await recomputeAllBalances(connection, now);
  });
}
