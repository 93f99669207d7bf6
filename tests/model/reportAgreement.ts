import fc from 'fast-check';

import { insertTransaction, setTransactionDeleted } from '../../src/database/transactions';
import {
  EXPENSE_CATEGORIES,
  PAYMENT_METHODS,
  TRANSACTION_SOURCES,
  TRANSACTION_TYPES,
} from '../../src/domain/records';
import { REPORT_PERIODS } from '../../src/domain/reports/periods';
import { readHistoryPage } from '../../src/services/ledger/readHistoryPage';
import { readReport } from '../../src/services/reports/readReport';
import { exportCsvRows } from '../helpers/csv';
import { getRunCount, SEED } from '../helpers/seed';
import { createTestLedger } from '../helpers/testLedger';
import { HOUR_MS, parseLocalTime } from '../helpers/time';

const HISTORY_PAGE_SIZE = 7;

export const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);

export const sumTotals = (parts) => ({
  inKobo: sumBy(parts, (part) => part.inKobo),
  outKobo: sumBy(parts, (part) => part.outKobo),
});

/** Instants on, just before and between the hours within two days of one of `days`. */
export function createInstantArbitrary(days) {
  return fc
    .tuple(
      fc.constantFrom(...days),
      fc.integer({ min: -48, max: 48 }),
      fc.constantFrom(-1, 0, HOUR_MS / 2),
    )
    .map(([day, hours, offsetMs]) => parseLocalTime(`${day} 00:00`) + hours * HOUR_MS + offsetMs);
}

/** Includes what only a restore can store: no payment method, an expense with no category. */
function createRowsArbitrary(days) {
  const row = fc.record({
    id: fc.uuid(),
    type: fc.constantFrom(...TRANSACTION_TYPES),
    amount: fc.integer({ min: 1_00, max: 1e10 }),
    description: fc.oneof(fc.constantFrom('', 'a,"b"\r\n', '=1+1'), fc.string()),
    quantity: fc.constantFrom(null, 1.5),
    category: fc.constantFrom(null, ...EXPENSE_CATEGORIES),
    paymentMethod: fc.constantFrom(null, ...PAYMENT_METHODS),
    occurredAt: createInstantArbitrary(days),
    source: fc.constantFrom(...TRANSACTION_SOURCES),
    isDeleted: fc.constantFrom(false, false, false, true),
  });
  return fc.uniqueArray(row, { selector: ({ id }) => id, maxLength: 80, size: 'max' });
}

async function createLedgerWithRows(rows) {
  const ledger = await createTestLedger();
  for (const row of rows) {
    const category = row.type === 'expense' ? row.category : null;
    const fields = { ...row, category, customerId: null, voiceNoteId: null };
    await insertTransaction(ledger.connection, fields, ledger.clock.now);
    await setTransactionDeleted(ledger.connection, row.id, row.isDeleted, ledger.clock.now);
  }
  return ledger;
}

/** Runs `checkLedger(ledger, rows, input)` on random ledgers with rows around `days`. */
export function assertForAnyLedger(days, inputArbitrary, checkLedger) {
  const rowsArbitrary = createRowsArbitrary(days);
  const property = fc.asyncProperty(rowsArbitrary, inputArbitrary, async (rows, input) => {
    const ledger = await createLedgerWithRows(rows);
    await checkLedger(ledger, rows, input);
    await ledger.database.close();
  });
  return fc.assert(property, { seed: SEED, numRuns: getRunCount(40) });
}

/** Runs `checkReport(ledger, rows, report)` on a random report of each random ledger. */
export function assertForAnyReport(days, checkReport) {
  const request = fc.tuple(fc.constantFrom(...REPORT_PERIODS), createInstantArbitrary(days));
  return assertForAnyLedger(days, request, async (ledger, rows, [period, date]) =>
    checkReport(ledger, rows, await readReport(ledger.connection, period, date, ledger.clock.now)),
  );
}

/** Pages through History, and adds up its rows and the subtotals of its days. */
export async function readHistoryTotals({ connection }, filter) {
  const pages = [];
  let cursor = null;
  do {
    pages.push(await readHistoryPage(connection, filter, { cursor, limit: HISTORY_PAGE_SIZE }));
    cursor = pages.at(-1).nextCursor;
  } while (cursor !== null);

  const dayTotals = [...new Map(pages.flatMap((page) => page.dayTotals)).values()];
  return { rowCount: sumBy(pages, (page) => page.rows.length), ...sumTotals(dayTotals) };
}

async function readCsvTotals(ledger, range) {
  const rows = await exportCsvRows(ledger, { range });
  const sumColumn = (column) => sumBy(rows, (row) => Number(row[column].replace('.', '')));
  return { rowCount: rows.length, inKobo: sumColumn('In'), outKobo: sumColumn('Out') };
}

function calculateModelTotals(allRows, { start, end }) {
  const rows = allRows.filter(
    (row) => !row.isDeleted && row.occurredAt >= start && row.occurredAt < end,
  );
  const sumTypes = (types) => sumBy(rows, (row) => (types.includes(row.type) ? row.amount : 0));
  return {
    rowCount: rows.length,
    inKobo: sumTypes(['sale', 'payment']),
    outKobo: sumTypes(['expense']),
  };
}

/** Compares `totals`, History and the CSV of `range` with sums over the plain `rows`. */
export async function expectAgreement(ledger, rows, { range, totals }) {
  const expected = calculateModelTotals(rows, range);
  expect(totals).toEqual({ ...expected, netKobo: expected.inKobo - expected.outKobo });
  expect(await readHistoryTotals(ledger, { range })).toEqual(expected);
  expect(await readCsvTotals(ledger, range)).toEqual(expected);
}
