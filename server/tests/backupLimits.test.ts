import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { users } from '../src/account/tables.js';
import { startSignedIn } from './helpers/accounts.js';
import { dumpDatabase } from './helpers/dumpDatabase.js';
import { expectError } from './helpers/expectError.js';
import {
  buildBusinessProfile,
  buildCustomer,
  buildTransaction,
  buildTransactions,
  buildVoiceNote,
  LATER,
  restoreAll,
  uploadGzippedPage,
  uploadPage,
} from './helpers/records.js';

describe('an invalid backup page', () => {
  it.each([
    { amount: 0 },
    { amount: 12.5 },
    { amount: '3000' },
    { amount: 10_000_000_001 },
    { quantity: 0 },
    { type: 'loan' },
    { description: 'x'.repeat(141) },
    { description: 'a\0b' },
    { customerId: 'Ada' },
    { id: 'not-a-uuid' },
    { occurredAt: '2027-02-30T00:00:00.000Z' },
    { occurredAt: '0000-01-01T00:00:00.000Z' },
    { updatedAt: undefined },
    { userId: 'another-user' },
  ])('names the transaction with %o', async (overrides) => {
    const { client } = await startSignedIn();
    const invalid = { ...buildTransaction(), ...overrides };

    const response = await uploadPage(client, { transactions: [buildTransaction(), invalid] });

    expectError(response, 400, 'invalid_records');
    expect(response.body.rejectedIds).toEqual([invalid.id]);
  });

  it('names the invalid records of every collection', async () => {
    const { client } = await startSignedIn();
    const customers = [
      buildCustomer({ name: '' }),
      buildCustomer({ name: 'x'.repeat(61) }),
      buildCustomer({ dueDate: '2027-02-29' }),
    ];
    const voiceNotes = [buildVoiceNote({ durationMs: 60_001 })];
    const businessProfile = buildBusinessProfile({ paymentInstructions: 'x'.repeat(201) });

    const response = await uploadPage(client, { customers, voiceNotes, businessProfile });

    expect(response.body.rejectedIds).toEqual([
      ...[...customers, ...voiceNotes].map(({ id }) => id),
      'businessProfile',
    ]);
  });

  it('stores none of its valid records', async () => {
    const { server, client } = await startSignedIn();
    const expectedRows = await dumpDatabase(server.database);

    await uploadPage(client, {
      customers: [buildCustomer()],
      transactions: [buildTransaction({ amount: 0 })],
    });

    expect(await dumpDatabase(server.database)).toBe(expectedRows);
  });

  it('is refused for an unknown field', async () => {
    const { client } = await startSignedIn();

    expectError(await uploadPage(client, { userId: randomUUID() }), 400, 'invalid_request');
  });
});

describe('the page limits', () => {
  it('refuse 1,001 records across the lists', async () => {
    const { client } = await startSignedIn();

    const response = await uploadPage(client, {
      customers: [buildCustomer()],
      transactions: buildTransactions(1000),
    });

    expectError(response, 413, 'too_many_records');
    expect(response.body.message).toContain('1000');
  });

  it.each([
    [2_097_152, { ok: true }],
    [2_097_153, { code: 'payload_too_large', message: 'The body exceeds 2097152 bytes' }],
  ])('answer %i decompressed bytes with %j', async (byteCount, expectedBody) => {
    const { client } = await startSignedIn();

    const response = await uploadGzippedPage(client, gzipSync('{}'.padEnd(byteCount)));

    expect(response.body).toMatchObject(expectedBody);
  });
});

describe('an account with 2,000,000 records', () => {
  async function startWithFullAccount() {
    const { server, client } = await startSignedIn();
    const stored = buildTransaction();
    await server.database.update(users).set({ recordCount: 1_999_999 });
    await uploadPage(client, { transactions: [stored] }).expect(200);
    return { client, stored, edited: { ...stored, amount: 500, updatedAt: LATER } };
  }

  it('names the new record of a page that it refuses', async () => {
    const { client, edited } = await startWithFullAccount();
    const customer = buildCustomer();

    const response = await uploadPage(client, { transactions: [edited], customers: [customer] });

    expectError(response, 409, 'record_quota_exceeded');
    expect(response.body.rejectedIds).toEqual([customer.id]);
  });

  it('stores nothing from a page with a new record', async () => {
    const { client, stored, edited } = await startWithFullAccount();

    await uploadPage(client, { transactions: [edited], customers: [buildCustomer()] });

    expect(await restoreAll(client)).toMatchObject({ transactions: [stored], customers: [] });
  });

  it('still accepts an edit', async () => {
    const { client, edited } = await startWithFullAccount();

    await uploadPage(client, { transactions: [edited] });

    expect((await restoreAll(client)).transactions).toEqual([edited]);
  });
});
