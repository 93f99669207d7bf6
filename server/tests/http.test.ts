import { describe, expect, it } from 'vitest';
import { rateLimits } from '../src/rateLimit/tables.js';
import { expectError } from './helpers/expectError.js';
import { startTestServer, type TestServer } from './helpers/testServer.js';

function postFromAddress(server: TestServer, forwardedFor: string) {
  return server.http.post('/bot/link').set('X-Forwarded-For', forwardedFor).send({ code: '' });
}

describe('every response', () => {
  it('forbids sniffing, plain HTTP and caching', async () => {
    const { headers } = await (await startTestServer()).http.get('/ready').expect(200);

    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
      'cache-control': 'no-store',
    });
  });

  it('has a code for an unknown route', async () => {
    expectError(await (await startTestServer()).http.get('/dev/sms/latest'), 404, 'not_found');
  });
});

describe('the per-address limit', () => {
  it.each([
    ['/auth/phone/request', 600],
    ['/auth/phone/verify', 3000],
    ['/auth/google', 3000],
    ['/bot/link', 30],
  ])('of %s is %i requests across instances', async (path, limit) => {
    const [first, second] = [await startTestServer(), await startTestServer()];
    await first.http.post(path);
    await first.database.update(rateLimits).set({ points: limit - 1 });
    await first.http.post(path).send({}).expect(400);

    const response = await second.http.post(path).send({});

    expectError(response, 429, 'rate_limited');
    expect(response.get('Retry-After')).toBe(String(response.body.retryAfterSeconds));
  });

  it.each([
    ['ignores X-Forwarded-For without a proxy', 0, '203.0.113.2', 429],
    ['separates clients behind a proxy', 1, '203.0.113.2', 404],
    ['ignores an address that the client prepends', 1, '203.0.113.2, 203.0.113.1', 429],
  ])('%s', async (_description, trustProxyHops, forwardedFor, expectedStatus) => {
    const server = await startTestServer({ trustProxyHops });
    await postFromAddress(server, '203.0.113.1');
    await server.database.update(rateLimits).set({ points: 30 });

    expect((await postFromAddress(server, forwardedFor)).status).toBe(expectedStatus);
  });
});
