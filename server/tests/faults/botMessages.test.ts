import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { BotDebt } from '../../src/bot/schemas.js';
import { customerSchema, transactionSchema } from '../../src/backup/recordSchemas.js';
import { linkBot, sendMessage } from '../helpers/bot.js';
import { buildCustomer, buildTransaction } from '../helpers/records.js';
import { startTestServer } from '../helpers/testServer.js';
import { textArbitrary } from './invalidValues.js';
import { FAULT_SEED, FAULT_TEST_OPTIONS, sampleValues } from './settings.js';

const wordArbitrary = fc.oneof(
  textArbitrary,
  fc.nat().map(String),
  fc.constantFrom('Ada', '3k', 'N3,000', '000', '0803', '+234', '08031234567', '-'),
);

describe(`arbitrary messages to the bot (seed ${FAULT_SEED})`, FAULT_TEST_OPTIONS, () => {
  it('store only debts that are valid as ledger records', async () => {
    const server = await startTestServer();
    const { client } = await linkBot(server);

    for (const words of sampleValues(fc.array(wordArbitrary), 60)) {
      await sendMessage(server, words.join(' '));
    }

    const debts = (await client.get('/bot/debts')).body as BotDebt[];
    expect(debts).not.toEqual([]);
    for (const { customerName, phone, amount, note } of debts) {
      expect(buildCustomer({ name: customerName, phone })).toEqual(
        expect.schemaMatching(customerSchema),
      );
      expect(buildTransaction({ amount, description: note })).toEqual(
        expect.schemaMatching(transactionSchema),
      );
    }
  });
});
