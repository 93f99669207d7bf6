import fc from 'fast-check';

import { createLedgerModel } from './ledgerModel';
import { applyOperation, DAYS, NAMES, operationArbitrary } from './operations';
import { addCustomer } from '../../src/services/customers/saveCustomer';
import { getRunCount, SEED } from '../helpers/seed';
import { createTestLedger } from '../helpers/testLedger';
import { parseLocalTime } from '../helpers/time';

async function createState() {
  const ledger = await createTestLedger();
  const customerIds = new Map();
  for (const name of NAMES) customerIds.set(name, await addCustomer(ledger, { name, phone: null }));
  return { ledger, customerIds, model: createLedgerModel() };
}

async function expectAgreement({ ledger, model, customerIds }) {
  for (const [name, id] of customerIds) {
    expect(await ledger.getCustomer(id)).toMatchObject({ balance: model.getBalance(name) });
  }
  for (const day of DAYS) {
    const totals = await ledger.getDayTotals(parseLocalTime(`${day} 12:00`));
    expect(totals).toMatchObject(model.getDayTotals(day));
  }
}

it('agrees with the model on every balance and daily total after each operation', async () => {
  const operations = fc.array(operationArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(operations, async (inputs) => {
    const state = await createState();
    for (const input of inputs) {
      await applyOperation(state, input);
      await expectAgreement(state);
    }
    await state.ledger.database.close();
  });

  await fc.assert(property, { seed: SEED, numRuns: getRunCount(60) });
});
