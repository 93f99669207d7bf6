import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { OTHER_PHONE, signIn, startSignedIn } from './helpers/accounts.js';
import { dumpDatabase } from './helpers/dumpDatabase.js';
import {
  buildBusinessProfile,
  buildCustomer,
  buildTransaction,
  buildTransactions,
  buildVoiceNote,
  EARLIER,
  LATER,
  RECORDED_AT,
  restoreAll,
  uploadGzippedPage,
  uploadPage,
} from './helpers/records.js';

const ID = randomUUID();

/** Every `version` has the same ids and different content. */
function buildPage(version: number, updatedAt = RECORDED_AT) {
  return {
    customers: [buildCustomer({ id: ID, updatedAt, name: `Ada ${version}` })],
    transactions: [
      buildTransaction({
        id: ID,
        updatedAt,
        amount: version,
        customerId: ID,
        voiceNoteId: ID,
        category: 'stock',
      }),
    ],
    voiceNotes: [buildVoiceNote({ id: ID, updatedAt, durationMs: version })],
    businessProfile: buildBusinessProfile({ updatedAt, name: `Shop ${version}` }),
  };
}

describe('POST /backup/records', () => {
  it('returns the server time', async () => {
    const { server, client } = await startSignedIn();

    const response = await uploadPage(client, {});

    expect(response.body).toEqual({
      ok: true,
      serverTime: server.dependencies.getCurrentTime().toISOString(),
    });
  });

  it('stores every field of a gzipped page', async () => {
    const { client } = await startSignedIn();

    await uploadGzippedPage(client, gzipSync(JSON.stringify(buildPage(1)))).expect(200);

    expect(await restoreAll(client)).toEqual(buildPage(1));
  });

  it.each([
    ['1 kobo', { amount: 1 }],
    ['₦100,000,000', { amount: 10_000_000_000 }],
    ['a fractional quantity', { quantity: 0.1 }],
    ['an empty description', { description: '' }],
    ['140 emoji', { description: '🍅'.repeat(140) }],
    ['quotes and line breaks', { description: `"a", 'b' \\ {c}\n\tNULL %_` }],
    ['a version 5 id', { id: '2ed6657d-e927-568b-95e1-2665a8aea6a2' }],
    ['a customer that is not uploaded yet', { customerId: randomUUID() }],
    ['a deletion', { deletedAt: LATER }],
    ['a clock in the year 1', { createdAt: '0001-01-01T00:00:00.000Z' }],
    ['a clock in 1970', { updatedAt: '1970-01-01T00:00:00.001Z' }],
    ['a clock in 2099', { updatedAt: '2099-12-31T23:59:59.999Z' }],
  ])('keeps a transaction with %s', async (_description, overrides) => {
    const { client } = await startSignedIn();
    const transactions = [buildTransaction(overrides)];

    await uploadPage(client, { transactions }).expect(200);

    expect((await restoreAll(client)).transactions).toEqual(transactions);
  });

  it('replaces half of an emoji with U+FFFD', async () => {
    const { client } = await startSignedIn();

    await uploadPage(client, { transactions: [buildTransaction({ description: 'rice \ud83c' })] });

    expect((await restoreAll(client)).transactions[0]?.description).toBe('rice \ufffd');
  });

  it.each([
    ['2025-03-02T10:00:00Z', '2025-03-02T10:00:00.000Z'],
    ['9999-12-31T23:59:59.999999Z', '9999-12-31T23:59:59.999Z'],
  ])('stores the instant %s as %s', async (occurredAt, expectedInstant) => {
    const { client } = await startSignedIn();

    await uploadPage(client, { transactions: [buildTransaction({ occurredAt })] });

    expect((await restoreAll(client)).transactions[0]?.occurredAt).toBe(expectedInstant);
  });

  it('stores an omitted nullable field as null', async () => {
    const { client } = await startSignedIn();
    const customer = buildCustomer();
    await uploadPage(client, { customers: [customer] });

    await uploadPage(client, { customers: [{ ...customer, phone: undefined, updatedAt: LATER }] });

    expect((await restoreAll(client)).customers[0]?.phone).toBeNull();
  });

  it.each([
    ['replaces a row with a copy 1 ms newer', LATER, buildPage(2, LATER)],
    ['keeps its row over a copy 1 ms older', EARLIER, buildPage(1)],
    ['keeps its row on a tie', RECORDED_AT, buildPage(1)],
  ])('%s', async (_description, updatedAt, expectedRecords) => {
    const { client } = await startSignedIn();
    await uploadPage(client, buildPage(1));

    await uploadPage(client, buildPage(2, updatedAt)).expect(200);

    expect(await restoreAll(client)).toEqual(expectedRecords);
  });

  it('keeps the newest copy of an id that one page repeats', async () => {
    const { client } = await startSignedIn();
    const newest = buildTransaction({ id: ID, updatedAt: LATER });

    await uploadPage(client, {
      transactions: [
        buildTransaction({ id: ID }),
        newest,
        buildTransaction({ id: ID.toUpperCase() }),
      ],
    });

    expect((await restoreAll(client)).transactions).toEqual([newest]);
  });

  it.each([
    ['a repeated page', buildPage(1)],
    ['an empty page', { customers: [], businessProfile: null }],
  ])('changes nothing for %s', async (_description, page) => {
    const { server, client } = await startSignedIn();
    await uploadPage(client, buildPage(1));
    const expectedRows = await dumpDatabase(server.database);

    await uploadPage(client, page).expect(200);

    expect(await dumpDatabase(server.database)).toBe(expectedRows);
  });

  it('counts each record once under concurrent, overlapping pages', async () => {
    const { client } = await startSignedIn();
    const transactions = buildTransactions(300);

    await Promise.all(
      [0, 50, 100, 150, 200].map((index) =>
        uploadPage(client, { transactions: transactions.slice(index) }).expect(200),
      ),
    );

    expect((await client.get('/backup/summary')).body.recordCount).toBe(300);
  });

  it("neither overwrites nor reveals another user's records with the same ids", async () => {
    const { server, client } = await startSignedIn();
    const otherUser = await signIn(server, OTHER_PHONE);

    await uploadPage(client, buildPage(1));
    await uploadPage(otherUser.client, buildPage(2, LATER));

    expect(await restoreAll(client)).toEqual(buildPage(1));
    expect(await restoreAll(otherUser.client)).toEqual(buildPage(2, LATER));
  });
});
