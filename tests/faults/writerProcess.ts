// Usage: writerProcess.ts <database path> <seed>. Prints the ids of each acknowledged save.
import { writeSync } from 'node:fs';

import { createRandom } from '../../dev/demo/random';
import { openBetterSqliteConnection } from '../../dev/node/betterSqliteConnection';
import { createTestLedger } from '../helpers/testLedger';

/** Far more than it saves before it is killed. */
const MAX_ROUND_COUNT = 10_000;

function printIds({ transactionIds }) {
  // process.stdout can queue its output, and a kill would lose that.
  writeSync(1, `${transactionIds.join('\n')}\n`);
}

async function saveUntilKilled(filePath, seed) {
  const ledger = await createTestLedger(openBetterSqliteConnection(filePath));
  const random = createRandom(Number(seed));

  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const name = `Customer ${random.pickInteger(1, 50)}`;
    const amountKobo = random.pickInteger(3, 100) * 100_00;
    const deposit = { amountKobo: 100_00, paymentMethod: 'pos' };

    const creditSale = await ledger.addCreditSale(name, amountKobo, { deposit });
    printIds(creditSale);
    printIds(await ledger.addPayment(creditSale.customerId, 100_00));
    printIds(await ledger.addSale(amountKobo));
  }
}

void saveUntilKilled(process.argv[2], process.argv[3]);
