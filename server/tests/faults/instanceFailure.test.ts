import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { signIn } from '../helpers/accounts.js';
import { startDatabaseProxy } from '../helpers/databaseProxy.js';
import { buildCustomer, buildTransactions, restoreAll, uploadPage } from '../helpers/records.js';
import { startProductionProcess } from '../helpers/resources.js';
import { createBearerClient, startTestServer } from '../helpers/testServer.js';
import { FAULT_SEED, FAULT_TEST_OPTIONS, sampleValues } from './settings.js';

const PHONES = ['08031110001', '08031110002', '08031110003'];
const UPLOAD_COUNT = 300;
const CONCURRENCY = 8;

/** Uploads seeded pages to two processes, dropping their connections and killing one halfway. */
async function uploadUnderFaults(accessTokens: string[]) {
  const proxy = await startDatabaseProxy();
  const environment = { DATABASE_URL: proxy.databaseUrl, DATABASE_POOL_SIZE: '4' };
  const killedInstance = await startProductionProcess(environment);
  const survivingInstance = await startProductionProcess(environment);

  const stepArbitrary = fc.record({
    url: fc.constantFrom(await killedInstance.waitForUrl(), await survivingInstance.waitForUrl()),
    accessToken: fc.constantFrom(...accessTokens),
    transactionCount: fc.integer({ min: 1, max: 40 }),
    dropsConnections: fc.nat(24).map((value) => value === 0),
  });
  const steps = sampleValues(stepArbitrary, UPLOAD_COUNT);
  const sharedIterator = steps.entries();

  const uploads: { ids: string[]; status: number | 'no response' }[] = [];
  async function runSteps() {
    for (const [
      index,
      { url, accessToken, transactionCount, dropsConnections },
    ] of sharedIterator) {
      if (dropsConnections) proxy.dropConnections();
      if (index === steps.length / 2) await killedInstance.stop('SIGKILL');
      const page = {
        customers: [buildCustomer()],
        transactions: buildTransactions(transactionCount),
      };
      const response = await uploadPage(createBearerClient(url, accessToken), page).catch(
        () => null,
      );
      const ids = [...page.customers, ...page.transactions].map(({ id }) => id);
      uploads.push({ ids, status: response?.status ?? 'no response' });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, runSteps));
  return { uploads, survivorUrl: await survivingInstance.waitForUrl() };
}

async function restoreIds(url: string, accessToken: string): Promise<string[]> {
  const client = createBearerClient(url, accessToken);
  // An account's pages serialize, so this one returns after those still running in PostgreSQL.
  await expect.poll(async () => (await uploadPage(client, {})).status).toBe(200);
  const { customers, transactions } = await restoreAll(client);
  return [...customers, ...transactions].map(({ id }) => id);
}

describe(`two instances under faults (seed ${FAULT_SEED})`, FAULT_TEST_OPTIONS, () => {
  it('restore every acknowledged page, and any other page whole or not at all', async () => {
    const server = await startTestServer({ getCurrentTime: () => new Date() });
    const accessTokens: string[] = [];
    for (const phone of PHONES) accessTokens.push((await signIn(server, phone)).accessToken);

    const { uploads, survivorUrl } = await uploadUnderFaults(accessTokens);

    const idLists = await Promise.all(accessTokens.map((token) => restoreIds(survivorUrl, token)));
    const restoredIds = new Set(idLists.flat());
    expect(new Set(uploads.map(({ status }) => status))).toEqual(
      new Set([200, 503, 'no response']),
    );
    for (const { ids, status } of uploads) {
      const restoredCount = ids.filter((id) => restoredIds.has(id)).length;
      expect(restoredCount).toBeOneOf(status === 200 ? [ids.length] : [0, ids.length]);
    }
  });
});
