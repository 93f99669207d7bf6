import { randomUUID } from 'node:crypto';

import { fetchSmsCode, generatePhone } from './support/developmentServer';
import { expect, test } from './support/fixtures';
import { createFakeServer } from '../dev/api/createFakeServer';
import { createGoogleStandIn } from '../dev/api/developmentServer';
import { SERVER_URL } from '../playwright.config';
import { compressPage } from '../src/api/compressPage';
import { createHttpApi } from '../src/api/httpApi';
import { buildWireTransaction } from '../tests/helpers/wireRecords';

const SERVERS = {
  fake: {
    ...createFakeServer(randomUUID),
    createGoogleCredentials: async () => ({ idToken: `google:${randomUUID()}` }),
  },
  real: {
    api: createHttpApi(SERVER_URL),
    getSmsCode: fetchSmsCode,
    createGoogleCredentials: createGoogleStandIn(SERVER_URL, async () => randomUUID())
      .requestCredentials,
  },
};

const expectErrorCode = (request, code) => expect(request).rejects.toMatchObject({ code });

for (const [name, { api, getSmsCode, createGoogleCredentials }] of Object.entries(SERVERS)) {
  test.describe(`the ${name} server`, () => {
    let credentials;
    let session;
    let token;
    const uploadPage = (page) => api.uploadRecords(token, compressPage(page));
    test.beforeEach(async () => {
      credentials = await createGoogleCredentials();
      session = await api.signIn(credentials);
      token = session.accessToken;
    });

    const downloadAll = (accessToken = token) => api.downloadRecords(accessToken, { limit: 100 });
    const createOtherToken = async () =>
      (await api.signIn(await createGoogleCredentials())).accessToken;

    async function requestCode() {
      const phone = generatePhone();
      await api.requestPhoneCode({ phone, language: 'yo' });
      return { phone, code: await getSmsCode(phone) };
    }

    test('accepts the right SMS code after a wrong one', async () => {
      const { phone, code } = await requestCode();
      await expectErrorCode(api.signIn({ phone, code: `${code}0` }), 'invalid_code');

      expect(await api.signIn({ phone, code })).toHaveProperty('accessToken');
    });

    test('refuses an SMS code that was used', async () => {
      const { phone, code } = await requestCode();
      await api.signIn({ phone, code });

      await expectErrorCode(api.signIn({ phone, code }), 'code_expired');
    });

    test('says how long to wait for a second code', async () => {
      const { phone } = await requestCode();

      const error = await api.requestPhoneCode({ phone }).catch((reason) => reason);

      expect(error.code).toBe('resend_too_soon');
      expect(error.retryAfterSeconds).toBeGreaterThan(0);
    });

    test('accepts a refresh token until its successor is used', async () => {
      await api.refreshTokens(session.refreshToken);
      const successor = await api.refreshTokens(session.refreshToken);
      await api.refreshTokens(successor.refreshToken);

      await expectErrorCode(api.refreshTokens(session.refreshToken), 'invalid_refresh_token');
    });

    test('revokes the session that signs out', async () => {
      await api.signOut(token);

      await expectErrorCode(api.getAccount(token), 'unauthorized');
    });

    test('signs out the other sessions only', async () => {
      const other = await api.signIn(credentials);

      await api.signOutOthers(token);

      await expectErrorCode(api.getAccount(other.accessToken), 'unauthorized');
      expect((await api.getAccount(token)).userId).toBe(other.userId);
    });

    test('links a phone number', async () => {
      const { phone, code } = await requestCode();

      const account = await api.linkIdentity(token, { phone, code });

      expect(account).toEqual({ userId: session.userId, phone, googleLinked: true });
    });

    test('refuses to link another account’s identity', async () => {
      const otherToken = await createOtherToken();

      await expectErrorCode(api.linkIdentity(otherToken, credentials), 'google_account_in_use');
    });

    test('deletes an account with its backup', async () => {
      await uploadPage({ transactions: [buildWireTransaction()] });

      await api.deleteAccount(token);

      const summary = await api.getBackupSummary((await api.signIn(credentials)).accessToken);
      expect(summary).toMatchObject({ recordCount: 0, lastBackupAt: null });
    });

    for (const [updatedAt, expectedAmount] of [
      ['2027-01-08T10:00:00.001Z', 900_00],
      ['2027-01-08T10:00:00.000Z', 500_00],
      ['2027-01-08T09:59:59.999Z', 500_00],
    ]) {
      test(`holds ${expectedAmount} after an edit stamped ${updatedAt}`, async () => {
        const sale = buildWireTransaction();
        await uploadPage({ transactions: [sale] });

        await uploadPage({ transactions: [{ ...sale, updatedAt, amount: 900_00 }] });

        expect((await downloadAll()).transactions).toMatchObject([{ amount: expectedAmount }]);
      });
    }

    test.describe('with a backup of two pages', () => {
      const sale = buildWireTransaction();
      const { createdAt, updatedAt } = sale;
      const customers = [{ id: randomUUID(), name: 'Ọláyínká', createdAt, updatedAt }];
      const businessProfile = { name: 'Ngozi', updatedAt };
      let pages;
      test.beforeEach(async () => {
        await uploadPage({ customers, transactions: [sale], businessProfile });
        const firstPage = await api.downloadRecords(token, { limit: 1 });
        const cursor = firstPage.nextCursor;
        pages = [firstPage, await api.downloadRecords(token, { limit: 1, cursor })];
      });

      test('sends customers last', () => {
        expect(pages).toMatchObject([
          { transactions: [sale], customers: [] },
          { transactions: [], customers, nextCursor: null },
        ]);
      });

      test('sends the profile on every page', () => {
        expect(pages).toMatchObject([{ businessProfile }, { businessProfile }]);
      });
    });

    test('names the refused records of a page', async () => {
      const invalid = buildWireTransaction({ amount: 0 });
      const businessProfile = { updatedAt: 'yesterday' };
      const page = { transactions: [buildWireTransaction(), invalid], businessProfile };

      await expect(uploadPage(page)).rejects.toMatchObject({
        code: 'invalid_records',
        rejectedIds: [invalid.id, 'businessProfile'],
      });
    });

    test('stores nothing from a refused page', async () => {
      const transactions = [buildWireTransaction(), buildWireTransaction({ amount: 0 })];

      await expectErrorCode(uploadPage({ transactions }), 'invalid_records');

      expect((await downloadAll()).transactions).toEqual([]);
    });

    test('counts a deleted record only in recordCount', async () => {
      const deleted = buildWireTransaction({ deletedAt: '2027-01-08T10:00:00.000Z' });

      await uploadPage({ transactions: [buildWireTransaction(), deleted] });

      expect(await api.getBackupSummary(token)).toEqual({
        transactionCount: 1,
        customerCount: 0,
        recordCount: 2,
        lastBackupAt: expect.any(String),
      });
    });

    test('sets lastBackupAt for an empty page', async () => {
      const { serverTime } = await uploadPage({});

      expect(await api.getBackupSummary(token)).toMatchObject({ lastBackupAt: serverTime });
    });

    test('returns no records of another account', async () => {
      await uploadPage({ transactions: [buildWireTransaction()] });

      expect((await downloadAll(await createOtherToken())).transactions).toEqual([]);
    });

    test.describe('with a voice file', () => {
      const { id, createdAt, updatedAt } = buildWireTransaction();
      const bytes = Uint8Array.of(0, 255, 128, 10);
      let remoteKey;
      test.beforeEach(async () => {
        const voiceNotes = [{ id, createdAt, updatedAt, durationMs: 9 }];
        await uploadPage({ voiceNotes });
        ({ remoteKey } = await api.uploadMedia(token, id, bytes));
      });

      test('sets remoteKey on its voice note', async () => {
        expect((await downloadAll()).voiceNotes).toMatchObject([{ id, remoteKey }]);
      });

      test('returns it to its owner', async () => {
        expect(await api.downloadMedia(token, remoteKey)).toEqual(bytes);
      });

      test('hides it from another account', async () => {
        const otherToken = await createOtherToken();

        await expectErrorCode(api.downloadMedia(otherToken, remoteKey), 'media_not_found');
      });
    });

    test('refuses an unknown bot link code', async () => {
      await expectErrorCode(api.linkBot('AAAA2222'), 'invalid_link_code');
    });

    test('serves the bot debts that are not acknowledged', async () => {
      const { botToken } = await api.linkBot('jara-2345');

      await api.acknowledgeBotDebts(botToken, ['b-1030']);

      expect(await api.listBotDebts(botToken)).toMatchObject([
        { externalId: 'b-1029', amount: 300_000, createdAt: '2025-03-02T10:00:00.000Z' },
      ]);
    });

    test('revokes the token of an unlinked bot', async () => {
      const { botToken } = await api.linkBot('JARA2345');

      await api.unlinkBot(botToken);

      await expectErrorCode(api.listBotDebts(botToken), 'invalid_bot_token');
    });
  });
}
