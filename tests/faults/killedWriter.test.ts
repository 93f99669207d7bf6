import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import sql from 'sql-template-tag';

import { createRandom } from '../../dev/demo/random';
import { openBetterSqliteConnection } from '../../dev/node/betterSqliteConnection';
import { openDatabase } from '../../src/database/database';
import { getRunCount, SEED } from '../helpers/seed';
import { setUpTemporaryDirectory } from '../helpers/temporaryDirectory';

const KILL_COUNT = getRunCount(5);
const MAX_KILL_DELAY_MS = 300;
const TIMEOUT_PER_KILL_MS = 30_000;

const getTemporaryPath = setUpTemporaryDirectory();

/** Kills a writer `delayMs` after its first save, and returns the ids that it acknowledged. */
async function runWriter(filePath, seed, delayMs) {
  const nodeArguments = ['--import', 'tsx', require.resolve('./writerProcess'), filePath, seed];
  const writer = spawn(process.execPath, nodeArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  const exitEvent = once(writer, 'exit');
  await once(writer.stdout, 'readable');
  const output = text(writer.stdout);

  await setTimeout(delayMs);
  writer.kill('SIGKILL');
  await exitEvent;
  expect(writer.signalCode).toBe('SIGKILL');
  return (await output).trim().split('\n');
}

async function inspectLedger(filePath, acknowledgedIds) {
  const database = await openDatabase(async () => openBetterSqliteConnection(filePath));
  const [checkResults] = await database.read((connection) =>
    connection.selectRows(sql`
      SELECT
        (SELECT * FROM pragma_integrity_check) AS integrity,
        (
          SELECT count(*) FROM json_each(${JSON.stringify(acknowledgedIds)})
          WHERE value NOT IN (SELECT id FROM transactions)
        ) AS lostSaveCount,
        (
          SELECT count(*) FROM customers WHERE balance IS NOT (
            SELECT sum(iif(type = 'payment', -amount, amount)) FROM transactions
            WHERE customerId = customers.id
          )
        ) AS wrongBalanceCount,
        -- The writer's only POS payments are deposits, one for each credit sale.
        (
          SELECT sum(type = 'credit_sale') - sum(paymentMethod IS 'pos') FROM transactions
        ) AS missingDepositCount`),
  );
  await database.close();
  return checkResults;
}

it(
  `keeps every acknowledged save through ${KILL_COUNT} kills (seed ${SEED})`,
  async () => {
    const filePath = getTemporaryPath('ledger.db');
    const random = createRandom(SEED);
    const acknowledgedIds = [];

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const delayMs = random.pickInteger(0, MAX_KILL_DELAY_MS);
      acknowledgedIds.push(...(await runWriter(filePath, SEED + killIndex, delayMs)));

      expect(await inspectLedger(filePath, acknowledgedIds)).toEqual({
        integrity: 'ok',
        lostSaveCount: 0,
        wrongBalanceCount: 0,
        missingDepositCount: 0,
      });
    }
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
);
