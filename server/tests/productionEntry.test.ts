import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { describe, expect, inject, it } from 'vitest';
import { startDatabaseProxy } from './helpers/databaseProxy.js';
import { startProductionProcess } from './helpers/resources.js';

describe('the production entry', () => {
  it('exits with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy();
    proxy.startOutage();

    const server = await startProductionProcess({ DATABASE_URL: proxy.databaseUrl });

    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toMatch(/^Cannot connect to PostgreSQL .* DATABASE_URL\.\n$/);
  });

  it('exits with one line when a certificate file in DATABASE_URL is missing', async () => {
    const databaseUrl = new URL(inject('databaseUrl'));
    databaseUrl.searchParams.set('sslrootcert', 'missing.pem');

    const server = await startProductionProcess({ DATABASE_URL: databaseUrl.href });

    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toMatch(/^Cannot connect .*missing\.pem.*\n$/);
  });

  it('answers a request in progress after SIGTERM, then exits', async () => {
    const server = await startProductionProcess();
    const pendingRequest = request(`${await server.waitForUrl()}/bot/link`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(pendingRequest, 'continue');

    const exitCode = server.stop('SIGTERM');
    await expect.poll(server.getOutput).toContain('Server stopping');
    const [response] = (await once(pendingRequest.end('{"code":""}'), 'response')) as [
      IncomingMessage,
    ];

    expect([response.statusCode, await exitCode]).toEqual([404, 0]);
  });
});
