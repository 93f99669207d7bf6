import sql from 'sql-template-tag';

import { selectTotalsByMethod } from './reportTotals';
import { createTestLedger } from '../../tests/helpers/testLedger';
import { NOW } from '../../tests/helpers/time';
import { getDayRange } from '../domain/dates';
import { readHistoryPage } from '../services/ledger/readHistoryPage';

const FIRST_PAGE = { cursor: null, limit: 50 };
const LATER_PAGE = { cursor: { occurredAt: NOW, tieRank: 1, createdAt: NOW, id: 'a' }, limit: 50 };
const DAY_BOUNDS = 'occurredAt>? AND occurredAt<?';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

/** Returns the plan steps that read `transactions` or sort, for the statements of `operation`. */
async function listPlanSteps(operation) {
  const spies = ['selectRows', 'runStatement'].map((method) =>
    jest.spyOn(ledger.connection, method),
  );
  await operation(ledger.connection);
  const statements = spies.flatMap((spy) => spy.mock.calls.flat());

  const plans = await Promise.all(
    statements.map((statement) =>
      ledger.connection.selectRows(sql`EXPLAIN QUERY PLAN ${statement}`),
    ),
  );
  return plans
    .flat()
    .map(({ detail }) => detail.replace(/transactions USING (COVERING )?INDEX /, ''))
    .filter((detail) => /transactions|TEMP B-TREE/.test(detail));
}

it('reads only today’s index entries for today’s totals', async () => {
  expect(await listPlanSteps(() => ledger.getDayTotals())).toEqual([
    `SEARCH transactionsByTime (${DAY_BOUNDS})`,
  ]);
});

it('reads no other transaction to save a cash sale', async () => {
  expect(await listPlanSteps(() => ledger.addSale(500_00))).toEqual([]);
});

it('reads only one customer’s transactions to save a payment', async () => {
  const { customerId } = await ledger.addCreditSale('Ada', 3_000_00);

  expect(await listPlanSteps(() => ledger.addPayment(customerId, 500_00))).toEqual([
    `SEARCH transactionsByCustomer (customerId=? AND deletedAt=? AND ${DAY_BOUNDS})`,
    'SEARCH transactionsByCustomer (customerId=? AND deletedAt=?)',
  ]);
});

it('reads the first History page from the end of an index, without sorting', async () => {
  expect(await listPlanSteps((connection) => readHistoryPage(connection, {}, FIRST_PAGE))).toEqual([
    'SCAN transactionsByTime',
    `SEARCH transactionsByTime (${DAY_BOUNDS}) LEFT-JOIN`,
  ]);
});

it.each([
  ['no filter', {}, 'transactionsByTime'],
  ['a date range', { range: getDayRange(NOW) }, 'transactionsByTime'],
  ['a search', { search: 'rice' }, 'transactionsByTime'],
  ['a type', { type: 'write_off' }, 'transactionsByType'],
  ['a category', { type: 'expense', category: 'rent' }, 'transactionsByCategory'],
  ['the category Other', { type: 'expense', category: 'other' }, 'transactionsByCategory'],
])('seeks a later History page and its subtotals with %s', async (_, filter, indexName) => {
  const steps = await listPlanSteps((connection) =>
    readHistoryPage(connection, filter, LATER_PAGE),
  );

  expect(steps).toEqual([
    expect.stringMatching(`^SEARCH ${indexName} .*\\(occurredAt,tieRank,createdAt,id\\)<`),
    expect.stringMatching(`^SEARCH ${indexName} .*occurredAt>.*occurredAt<`),
  ]);
});

it('totals a report by payment method without sorting', async () => {
  const steps = await listPlanSteps((connection) =>
    selectTotalsByMethod(connection, getDayRange(NOW)),
  );

  expect(steps).toEqual([`SEARCH transactionsByMethod (<expr>=? AND ${DAY_BOUNDS})`]);
});
