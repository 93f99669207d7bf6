import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createKannelGateway } from '../src/sms/kannel.js';
import { PHONE, startSignedIn } from './helpers/accounts.js';
import { linkBot, SENDER } from './helpers/bot.js';
import { buildCustomer, uploadPage } from './helpers/records.js';
import { startHttpServer } from './helpers/resources.js';
import { startTestServer, WEBHOOK_SECRETS } from './helpers/testServer.js';

describe('the log', () => {
  it('has a JSON line per request, with its status and error code', async () => {
    const server = await startTestServer();

    await server.http.get('/account?debug=1');

    expect(server.logLines.map((line): unknown => JSON.parse(line))).toMatchObject([
      {
        req: { method: 'GET', path: '/account' },
        res: { statusCode: 401, errorCode: 'unauthorized' },
      },
    ]);
  });

  it('holds no token, phone number or ledger text', async () => {
    const { server, client, accessToken, refreshToken } = await startSignedIn();
    const bot = await linkBot(server);

    await bot.client.get('/bot/debts');
    await server.http.post('/auth/refresh').send({ refreshToken });
    await server.http.get(`/bot/webhook?hub.verify_token=${WEBHOOK_SECRETS.verifyToken}`);
    await uploadPage(client, { customers: [buildCustomer({ name: 'Ngozi' })] });
    await client.post('/backup/records').type('json').send('{"name": Ngozi');

    const secrets = [
      accessToken,
      refreshToken,
      bot.botToken,
      WEBHOOK_SECRETS.verifyToken,
      PHONE.slice(4),
      SENDER,
      'Ngozi',
    ];
    expect(secrets.filter((secret) => server.logLines.join().includes(secret))).toEqual([]);
  });

  it("reports a failed SMS without its code, number or Kannel's password", async () => {
    const url = await startHttpServer((request) => request.destroy());
    const password = 'kannel-password';
    const smsGateway = createKannelGateway({ url, username: 'user', password, sender: 'Jarabook' });
    const server = await startTestServer({ smsGateway });

    await server.http.post('/auth/phone/request').send({ phone: PHONE }).expect(503);

    expect(server.logLines.join()).toContain('sms_unavailable');
    expect(server.logLines.join()).not.toMatch(new RegExp(`code.is|${PHONE.slice(4)}|${password}`));
  });

  it.each([
    ['22P02', sql`select ${'Ngozi'}::uuid`],
    ['23502', sql`insert into customers (name) values (${'Ngozi'})`],
  ])('reports the database error %s without the values of its query', async (code, query) => {
    const { database, dependencies, logLines } = await startTestServer();
    const error = await database.execute(query).catch((reason: unknown) => reason);

    dependencies.logger.error({ err: error }, 'Query failed');

    expect(logLines.join()).toContain(`"code":"${code}"`);
    expect(logLines.join()).not.toContain('Ngozi');
  });
});
