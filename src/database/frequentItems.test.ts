import { selectFrequentItems } from './frequentItems';
import { createTestLedger } from '../../tests/helpers/testLedger';

async function selectItemsAfter(sales) {
  const ledger = await createTestLedger();
  for (const [description, amountKobo, quantity] of sales) {
    ledger.clock.now += 1;
    await ledger.addSale(amountKobo, { description, quantity });
  }
  return selectFrequentItems(ledger.connection, ['sale']);
}

it('lists the most frequent item first, whatever its spelling', async () => {
  const items = await selectItemsAfter([
    ['BREAD', 800_00],
    ['Bread', 800_00],
    ['Milk', 500_00],
    ['', 100_00],
  ]);

  expect(items.map((item) => item.description)).toEqual(['Bread', 'Milk']);
});

it('takes the unit price of the latest sale', async () => {
  const items = await selectItemsAfter([
    ['Bread', 800_00],
    ['Bread', 1_000_00],
    ['Bread', 2_700_00, 3],
  ]);

  expect(items).toMatchObject([{ unitPriceKobo: 900_00 }]);
});
