import { describe, expect, it } from 'vitest';
import { PHONE, startSignedIn } from '../helpers/accounts.js';
import { buildMessage, deliverEntries, listPendingNames, postEntries } from '../helpers/bot.js';
import { startDatabaseProxy } from '../helpers/databaseProxy.js';
import { expectError } from '../helpers/expectError.js';
import { uploadPage } from '../helpers/records.js';
import { startTestServer } from '../helpers/testServer.js';

async function startBehindProxy() {
  const proxy = await startDatabaseProxy();
  return { proxy, ...(await startSignedIn({ databaseUrl: proxy.databaseUrl })) };
}

describe('a PostgreSQL outage', () => {
  it('gives 503, and never a 401 that would sign the user out', async () => {
    const { proxy, server, client, refreshToken } = await startBehindProxy();
    proxy.startOutage();

    const responses = await Promise.all([
      uploadPage(client, {}),
      server.http.post('/auth/refresh').send({ refreshToken }),
      server.http.post('/auth/phone/request').send({ phone: PHONE }),
      server.http.get('/ready'),
    ]);

    for (const response of responses) expectError(response, 503, 'service_unavailable');
  });

  it('leaves the liveness probe passing', async () => {
    const { proxy, server } = await startBehindProxy();
    proxy.startOutage();

    expect((await server.http.get('/health')).body).toEqual({ ok: true });
  });

  it('ends without a restart of the server', async () => {
    const { proxy, client } = await startBehindProxy();
    proxy.startOutage();
    await uploadPage(client, {}).expect(503);

    proxy.endOutage();

    expect((await uploadPage(client, {})).status).toBe(200);
  });

  it('gives 503 to a statement that PostgreSQL terminates, as it does on shutdown', async () => {
    const { client } = await startSignedIn();
    const administrator = await (await startTestServer()).database.$client.connect();
    await administrator.query('begin; lock table users');
    const response = Promise.resolve(uploadPage(client, {}));

    const terminateBlockedStatements = async () =>
      (
        await administrator.query(
          'select pg_terminate_backend(pid) from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        )
      ).rowCount;
    await expect.poll(terminateBlockedStatements).toBe(1);
    administrator.release(true);

    expectError(await response, 503, 'service_unavailable');
  });

  it('leaks no pooled connection when it drops at BEGIN', async () => {
    const { proxy, server, client } = await startBehindProxy();
    proxy.dropConnectionsOn('begin');

    await client.get('/backup/records').expect(503);

    const { totalCount, idleCount } = server.database.$client;
    expect(totalCount).toBe(idleCount);
  });

  it.each(['insert into "bot_debts"', 'commit'])(
    'stores a redelivered debt once when the connection drops at %s',
    async (statement) => {
      const { proxy, server } = await startBehindProxy();
      const messages = [buildMessage(server, 'Ada 3000')];
      proxy.dropConnectionsOn(statement);
      expect((await postEntries(server, { messages })).status).toBe(503);
      proxy.dropConnectionsOn(null);

      await deliverEntries(server, { messages });

      expect(await listPendingNames(server)).toEqual(['Ada']);
    },
  );
});
