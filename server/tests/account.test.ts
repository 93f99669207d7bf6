import { describe, expect, it, vi } from 'vitest';
import { deleteExpiredData } from '../src/cleanup.js';
import { OTHER_PHONE, PHONE, requestCode, signIn, startSignedIn } from './helpers/accounts.js';
import { dumpDatabase } from './helpers/dumpDatabase.js';
import { expectError } from './helpers/expectError.js';
import { startGoogleIssuer } from './helpers/googleIssuer.js';
import {
  buildBusinessProfile,
  buildCustomer,
  buildTransaction,
  buildVoiceNote,
  uploadAudio,
  uploadPage,
} from './helpers/records.js';
import { countFiles } from './helpers/resources.js';
import type { HttpClient, TestServer } from './helpers/testServer.js';

async function linkPhone(server: TestServer, client: HttpClient, phone: string) {
  const code = await requestCode(server, phone);
  return client.post('/account/phone').send({ phone, code });
}

async function startWithIdToken() {
  const { google, issueIdToken } = await startGoogleIssuer();
  return { ...(await startSignedIn({ google })), idToken: await issueIdToken() };
}

async function uploadLedger(client: HttpClient) {
  const voiceNote = buildVoiceNote();
  await uploadPage(client, {
    customers: [buildCustomer()],
    transactions: [buildTransaction()],
    voiceNotes: [voiceNote],
    businessProfile: buildBusinessProfile(),
  }).expect(200);
  await uploadAudio(client, voiceNote.id).expect(200);
}

describe('GET /account', () => {
  it('returns the linked identities', async () => {
    const { client, userId, idToken } = await startWithIdToken();
    await client.post('/account/google').send({ idToken });

    expect((await client.get('/account')).body).toEqual({
      userId,
      phone: PHONE,
      googleLinked: true,
    });
  });
});

describe('POST /account/google', () => {
  it('lets Google sign in to the same account', async () => {
    const { server, client, userId, idToken } = await startWithIdToken();

    await client.post('/account/google').send({ idToken }).expect(200);

    expect((await server.http.post('/auth/google').send({ idToken })).body.userId).toBe(userId);
  });

  it("refuses another user's Google account", async () => {
    const { server, client, idToken } = await startWithIdToken();
    await server.http.post('/auth/google').send({ idToken });

    expectError(
      await client.post('/account/google').send({ idToken }),
      409,
      'google_account_in_use',
    );
  });
});

describe('POST /account/phone', () => {
  it('links the verified number', async () => {
    const { server, client, userId } = await startSignedIn();

    const response = await linkPhone(server, client, OTHER_PHONE);

    expect(response.body).toEqual({ userId, phone: OTHER_PHONE, googleLinked: false });
  });

  it('stops the replaced number from signing in to the account', async () => {
    const { server, client, userId } = await startSignedIn();

    await linkPhone(server, client, OTHER_PHONE);

    expect((await signIn(server, PHONE)).userId).not.toBe(userId);
  });

  it("refuses another user's number", async () => {
    const { server, client } = await startSignedIn();
    await signIn(server, OTHER_PHONE);

    expectError(await linkPhone(server, client, OTHER_PHONE), 409, 'phone_in_use');
  });

  it('checks the code before revealing that a number is in use', async () => {
    const { server, client } = await startSignedIn();
    await signIn(server, OTHER_PHONE);

    const response = await client
      .post('/account/phone')
      .send({ phone: OTHER_PHONE, code: '123456' });

    expectError(response, 400, 'code_expired');
  });
});

describe('DELETE /account', () => {
  it("removes the account's rows and files, and no others", async () => {
    const { server, client, userId } = await startSignedIn();
    await uploadLedger(client);
    await uploadLedger((await signIn(server, OTHER_PHONE)).client);
    const rows = (await dumpDatabase(server.database)).split('\n');

    await client.delete('/account').expect(204);

    expect(await dumpDatabase(server.database)).toBe(
      rows.filter((row) => !row.includes(userId)).join('\n'),
    );
    expect(await countFiles(server.mediaDirectory)).toBe(1);
  });

  it('signs out every phone', async () => {
    const { server, client } = await startSignedIn();

    await (await signIn(server)).client.delete('/account');

    expectError(await client.get('/backup/summary'), 401, 'unauthorized');
  });

  it('leaves files to the cleanup when the storage is unavailable', async () => {
    const { server, client } = await startSignedIn();
    await uploadLedger(client);
    vi.spyOn(server.dependencies.mediaStorage, 'deleteFile').mockRejectedValueOnce(
      new Error('outage'),
    );
    await client.delete('/account').expect(204);

    await deleteExpiredData(server.dependencies);

    expect(await countFiles(server.mediaDirectory)).toBe(0);
  });
});
