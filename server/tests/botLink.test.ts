import { describe, expect, it } from 'vitest';
import type { BotDebt } from '../src/bot/schemas.js';
import {
  linkBot,
  listPendingNames,
  OTHER_SENDER,
  requestLinkCode,
  sendMessage,
} from './helpers/bot.js';
import { dumpDatabase } from './helpers/dumpDatabase.js';
import { expectError } from './helpers/expectError.js';
import {
  START_TIME,
  startTestServer,
  type HttpClient,
  type TestServer,
} from './helpers/testServer.js';

function postLink(server: TestServer, code: string) {
  return server.http.post('/bot/link').send({ code });
}

function acknowledgeDebts(client: HttpClient, debts: BotDebt[]) {
  return client
    .post('/bot/debts/acknowledge')
    .send({ externalIds: debts.map(({ externalId }) => externalId) });
}

async function startWithDebts(...messages: string[]) {
  const server = await startTestServer();
  for (const text of messages) await sendMessage(server, text);
  const { client, botToken } = await linkBot(server);
  return { server, client, botToken, debts: (await client.get('/bot/debts')).body as BotDebt[] };
}

describe('POST /bot/link', () => {
  it('accepts the code in any case and spacing', async () => {
    const server = await startTestServer();
    const code = (await requestLinkCode(server)).toLowerCase();

    const response = await postLink(server, ` ${code.slice(0, 4)} - ${code.slice(4)}\n`);

    expect(response.body).toEqual({ botToken: expect.any(String) });
  });

  it.each(['JARA2345', 'ABC', ''])('answers the unknown code %j with 404', async (code) => {
    expectError(await postLink(await startTestServer(), code), 404, 'invalid_link_code');
  });

  it.each([
    [599, 200],
    [600, 404],
  ])('answers a code that is %i seconds old with %i', async (ageSeconds, expectedStatus) => {
    const server = await startTestServer();
    const code = await requestLinkCode(server);
    server.advanceClock(ageSeconds);

    expect((await postLink(server, code)).status).toBe(expectedStatus);
  });

  it('accepts a code once under concurrent use', async () => {
    const server = await startTestServer();
    const code = await requestLinkCode(server);

    const responses = await Promise.all([
      postLink(server, code),
      postLink(server, code),
      postLink(server, code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
  });

  it("revokes the sender's earlier token", async () => {
    const { server, client } = await startWithDebts();

    await linkBot(server);

    expectError(await client.get('/bot/debts'), 401, 'invalid_bot_token');
  });

  it('stores codes and tokens hashed', async () => {
    const { server, botToken } = await startWithDebts();
    const code = await requestLinkCode(server);

    expect(await dumpDatabase(server.database)).not.toMatch(new RegExp(`${code}|${botToken}`));
  });
});

describe('GET /bot/debts', () => {
  it('returns the pending debts', async () => {
    const { debts } = await startWithDebts('Ada 3000 rice 08012345678');

    expect(debts).toEqual([
      {
        externalId: expect.any(String),
        customerName: 'Ada',
        phone: '+2348012345678',
        amount: 300_000,
        note: 'rice',
        createdAt: START_TIME,
      },
    ]);
  });

  it('gives two equal debts different externalIds', async () => {
    const { debts } = await startWithDebts('Ada 3000', 'Ada 3000');

    expect(new Set(debts.map(({ externalId }) => externalId)).size).toBe(2);
  });

  it('returns the same externalIds after unlinking and linking again', async () => {
    const { server, client, debts } = await startWithDebts('Ada 3000');
    await client.delete('/bot/link');

    const newLink = await linkBot(server);

    expect((await newLink.client.get('/bot/debts')).body).toEqual(debts);
  });

  it("returns none of another sender's debts", async () => {
    const { server } = await startWithDebts('Ada 3000');
    const { client } = await linkBot(server, OTHER_SENDER);

    expect((await client.get('/bot/debts')).body).toEqual([]);
  });
});

describe('POST /bot/debts/acknowledge', () => {
  it('removes the named debts', async () => {
    const { server, client, debts } = await startWithDebts('Ada 3000', 'Bola 500');

    await acknowledgeDebts(client, debts.slice(0, 1)).expect(204);

    expect(await listPendingNames(server)).toEqual(['Bola']);
  });

  it('succeeds when repeated after a lost response', async () => {
    const { client, debts } = await startWithDebts('Ada 3000');
    await acknowledgeDebts(client, debts).expect(204);

    expect((await acknowledgeDebts(client, debts)).status).toBe(204);
  });

  it("cannot remove another sender's debts", async () => {
    const { server, debts } = await startWithDebts('Ada 3000');

    await acknowledgeDebts((await linkBot(server, OTHER_SENDER)).client, debts).expect(204);

    expect(await listPendingNames(server)).toEqual(['Ada']);
  });
});

describe('DELETE /bot/link', () => {
  it('revokes the token', async () => {
    const { client } = await startWithDebts();

    await client.delete('/bot/link').expect(204);

    expectError(await client.get('/bot/debts'), 401, 'invalid_bot_token');
  });
});
