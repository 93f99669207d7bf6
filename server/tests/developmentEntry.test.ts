import supertest from 'supertest';
import { beforeAll, describe, expect, inject, it } from 'vitest';
import { spawnServer } from '../dev/serverProcess.js';
import { PHONE } from './helpers/accounts.js';
import { SENDER } from './helpers/bot.js';
import type { HttpClient } from './helpers/testServer.js';

describe('the development entry', () => {
  let server: ReturnType<typeof spawnServer>;
  let http: HttpClient;

  beforeAll(async () => {
    server = spawnServer(['--import', 'tsx', 'dev/main.ts'], {
      DATABASE_URL: inject('databaseUrl'),
    });
    http = supertest.agent(await server.waitForUrl());
    return () => server.stop('SIGTERM');
  });

  it('prints each SMS', async () => {
    await http.post('/auth/phone/request').send({ phone: PHONE });

    await expect.poll(server.getOutput).toContain(`SMS to ${PHONE}: Your Jarabook code is`);
  });

  it('serves the SMS code that signs in', async () => {
    await http.post('/auth/phone/request').send({ phone: PHONE });

    const { code } = (await http.get('/dev/sms/latest?phone=08031234567')).body;

    expect((await http.post('/auth/phone/verify').send({ phone: PHONE, code })).status).toBe(200);
  });

  it('issues a Google ID token that signs in', async () => {
    const { idToken } = (
      await http.post('/dev/google/id-token').send({ login: 'ada', nonce: 'n1' })
    ).body;

    expect((await http.post('/auth/google').send({ idToken, nonce: 'n1' })).status).toBe(200);
  });

  it("delivers a WhatsApp message and serves the bot's reply", async () => {
    const { reply } = (
      await http.post('/dev/whatsapp/messages').send({ from: SENDER, text: 'Ada 3000' })
    ).body;

    expect(reply).toContain('Ada owes ₦3,000');
    expect((await http.get(`/dev/whatsapp/replies?to=${SENDER}`)).body).toEqual({
      replies: [reply],
    });
  });

  it('serves two fixed debts for the documented link code', async () => {
    const { botToken } = (await http.post('/bot/link').send({ code: 'jara 2345' })).body;

    const response = await http.get('/bot/debts').auth(botToken, { type: 'bearer' });

    expect(response.body).toMatchObject([
      { externalId: 'b-1029', amount: 300_000 },
      { externalId: 'b-1030', amount: 450_000 },
    ]);
  });

  it.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://example.com', undefined],
  ])('answers a preflight from %s with the allowed origin %s', async (origin, expectedOrigin) => {
    const response = await http.options('/backup/records').set('Origin', origin);

    expect(response.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
  });
});
