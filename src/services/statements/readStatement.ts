import { selectBusinessProfile } from '../../database/businessProfile';
import { selectCustomer } from '../../database/customers';
import { selectStatementRows } from '../../database/statements';
import { getDayRange, type DateRange } from '../../domain/dates';
import type { Statement } from '../../domain/statement';
import type { LedgerContext } from '../ledger/context';

/** With a null `range`, the statement runs from the customer's first record to today. */
export function readStatement(
  { database, getCurrentTime }: LedgerContext,
  customerId: string,
  range: DateRange | null,
): Promise<Statement> {
  return database.read(async (connection) => {
    const now = getCurrentTime();
    const { openingKobo, rows } = await selectStatementRows(connection, customerId, range);
    const lastRow = rows.at(-1);
    // A row is dated after today when the clock was wrong at its save.
    const lastDay = Math.max(now, lastRow?.occurredAt ?? now);
    return {
      profile: await selectBusinessProfile(connection),
      customer: await selectCustomer(connection, customerId),
      range: range ?? getDayRange(rows[0]?.occurredAt ?? now, lastDay),
      openingKobo,
      closingKobo: lastRow?.runningBalance ?? openingKobo,
      rows,
    };
  });
}
