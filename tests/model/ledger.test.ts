import fc from 'fast-check';

import { createLedgerModel } from './ledgerModel';
import { applyOperation, DAYS, NAMES, operationArbitrary } from './operations';
import { selectBusinessProfile } from '../../src/database/businessProfile';
import { selectCustomers } from '../../src/database/customers';
import { getDayRange } from '../../src/domain/dates';
import { addCustomer } from '../../src/services/customers/saveCustomer';
import { readStatement } from '../../src/services/statements/readStatement';
import { getRunCount, SEED } from '../helpers/seed';
import { createTestLedger } from '../helpers/testLedger';
import { parseNoon } from '../helpers/time';

async function createState() {
  const ledger = await createTestLedger();
  const customerIds = new Map();
  for (const name of NAMES) customerIds.set(name, await addCustomer(ledger, { name, phone: null }));
  return { ledger, customerIds, model: createLedgerModel() };
}

async function expectSameCustomers({ ledger, model, customerIds }) {
  expect(await selectCustomers(ledger.connection)).toHaveLength(NAMES.length);
  for (const [name, id] of customerIds) {
    expect(await ledger.getCustomer(id)).toMatchObject({
      balance: model.getBalance(name),
      dueDate: model.dueDates.get(name) ?? null,
    });
  }
}

async function expectSameTotals({ ledger, model }) {
  for (const day of DAYS) {
    expect(await ledger.getDayTotals(parseNoon(day))).toMatchObject(model.getDayTotals(day));
  }
}

async function expectSameStatements({ ledger, model, customerIds }) {
  const [previousDay, day] = DAYS;
  for (const [name, id] of customerIds) {
    expect(await readStatement(ledger, id, getDayRange(parseNoon(day)))).toMatchObject({
      openingKobo: model.getClosingBalance(name, previousDay),
      closingKobo: model.getClosingBalance(name, day),
    });
  }
}

it('agrees with the model after each operation', async () => {
  const operations = fc.array(operationArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(operations, async (inputs) => {
    const state = await createState();
    for (const input of inputs) {
      await applyOperation(state, input);
      await expectSameCustomers(state);
      await expectSameTotals(state);
      await expectSameStatements(state);
      expect(await selectBusinessProfile(state.ledger.connection)).toEqual(state.model.profile);
    }
    await state.ledger.database.close();
  });

  await fc.assert(property, { seed: SEED, numRuns: getRunCount(60) });
});
