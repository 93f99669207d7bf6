import { describe, expect, it } from 'vitest';
import { measureFirstBackup, measureRestore } from '../benchmarks/fullLedger.js';
import { createLedgerGenerator } from '../benchmarks/ledger.js';
import { OTHER_PHONE, signIn, startSignedIn } from './helpers/accounts.js';
import { expectError } from './helpers/expectError.js';
import {
  buildBusinessProfile,
  buildCustomer,
  buildTransaction,
  buildTransactions,
  buildVoiceNote,
  LATER,
  restorePages,
  sortById,
  uploadPage,
} from './helpers/records.js';

async function startWithLedger() {
  const { server, client } = await startSignedIn();
  const ledger = {
    transactions: sortById([...buildTransactions(3), buildTransaction({ deletedAt: LATER })]),
    voiceNotes: sortById([buildVoiceNote(), buildVoiceNote()]),
    customers: sortById([buildCustomer(), buildCustomer({ deletedAt: LATER })]),
    businessProfile: buildBusinessProfile(),
  };
  const { body } = await uploadPage(client, ledger).expect(200);
  return { server, client, ledger, serverTime: String(body.serverTime) };
}

describe('GET /backup/records', () => {
  it('returns one empty page for a new account', async () => {
    const { client } = await startSignedIn();

    expect((await client.get('/backup/records')).body).toEqual({
      transactions: [],
      voiceNotes: [],
      customers: [],
      businessProfile: null,
      nextCursor: null,
    });
  });

  it('treats empty parameters as omitted', async () => {
    const { client, ledger } = await startWithLedger();

    expect((await client.get('/backup/records?cursor=&limit=')).body).toMatchObject(ledger);
  });

  it.each([
    [1, [1, 1, 1, 1, 1, 1, 1, 1]],
    [3, [3, 3, 2]],
    [4, [4, 4]],
    [8, [8]],
  ])('returns each record once, customers last, with limit %i', async (limit, expectedSizes) => {
    const { client, ledger } = await startWithLedger();

    const pages = (await restorePages(client, limit)).map((page) => [
      ...page.transactions,
      ...page.voiceNotes,
      ...page.customers,
    ]);

    expect(pages.map((records) => records.length)).toEqual(expectedSizes);
    expect(pages.flat()).toEqual([
      ...ledger.transactions,
      ...ledger.voiceNotes,
      ...ledger.customers,
    ]);
  });

  it('carries the business profile on every page', async () => {
    const { client, ledger } = await startWithLedger();

    const pages = await restorePages(client, 4);

    expect(pages.map((page) => page.businessProfile)).toEqual([
      ledger.businessProfile,
      ledger.businessProfile,
    ]);
  });

  it('repeats no record when one is uploaded between pages', async () => {
    const { client, ledger } = await startWithLedger();
    const { nextCursor: cursor } = (await client.get('/backup/records?limit=2')).body;
    await uploadPage(client, {
      transactions: [buildTransaction({ id: '00000000-0000-4000-8000-000000000000' })],
    }).expect(200);

    const response = await client.get('/backup/records').query({ cursor });

    expect(response.body.transactions).toEqual(ledger.transactions.slice(2));
  });

  it('returns 1,000 records a page by default', async () => {
    const { client } = await startWithLedger();
    await uploadPage(client, { transactions: buildTransactions(1000) }).expect(200);

    expect((await restorePages(client)).map((page) => page.transactions.length)).toEqual([1000, 4]);
  });

  it('gzips the page', async () => {
    const { client } = await startWithLedger();

    const response = await client.get('/backup/records').set('Accept-Encoding', 'gzip');

    expect(response.get('Content-Encoding')).toBe('gzip');
  });

  it('sends at most 75 bytes a record', async () => {
    const { server, accessToken } = await startSignedIn();
    await measureFirstBackup(server.url, accessToken, createLedgerGenerator(1), 3000);

    const { bytesPerRecord } = await measureRestore(server.url, accessToken);

    expect(bytesPerRecord).toBeLessThanOrEqual(75);
  });

  it.each([
    ['limit=0', 'invalid_request'],
    ['limit=1001', 'invalid_request'],
    ['limit=ten', 'invalid_request'],
    ['cursor=a&cursor=b', 'invalid_request'],
    ['cursor=transactions.1', 'invalid_cursor'],
    ['cursor=users.00000000-0000-4000-8000-000000000000', 'invalid_cursor'],
  ] as const)('refuses ?%s', async (query, expectedCode) => {
    const { client } = await startSignedIn();

    expectError(await client.get(`/backup/records?${query}`), 400, expectedCode);
  });
});

describe('GET /backup/summary', () => {
  it('leaves deleted records out of every count but recordCount', async () => {
    const { client, serverTime } = await startWithLedger();

    expect((await client.get('/backup/summary')).body).toEqual({
      transactionCount: 3,
      customerCount: 1,
      recordCount: 8,
      lastBackupAt: serverTime,
    });
  });

  it("counts none of another user's records", async () => {
    const { server } = await startWithLedger();
    const { client } = await signIn(server, OTHER_PHONE);

    expect((await client.get('/backup/summary')).body).toEqual({
      transactionCount: 0,
      customerCount: 0,
      recordCount: 0,
      lastBackupAt: null,
    });
  });
});
