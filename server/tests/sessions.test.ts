import { describe, expect, it } from 'vitest';
import { OTHER_PHONE, signIn, startSignedIn } from './helpers/accounts.js';
import { dumpDatabase } from './helpers/dumpDatabase.js';
import { expectError } from './helpers/expectError.js';
import { createBearerClient, startTestServer, type TestServer } from './helpers/testServer.js';

function postRefresh(server: TestServer, refreshToken: string) {
  return server.http.post('/auth/refresh').send({ refreshToken });
}

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const { server, client } = await startSignedIn();
    server.advanceClock(15 * 60);

    expectError(await client.get('/account'), 401, 'unauthorized');
  });

  it('work on another instance', async () => {
    const { accessToken, userId } = await startSignedIn();
    const otherInstance = await startTestServer();

    const response = await createBearerClient(otherInstance.url, accessToken).get('/account');

    expect(response.body.userId).toBe(userId);
  });

  it('are refused when signed with another secret', async () => {
    const { accessToken } = await startSignedIn({ tokenSecret: 'another secret' });
    const server = await startTestServer();

    expectError(
      await createBearerClient(server.url, accessToken).get('/account'),
      401,
      'unauthorized',
    );
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const { server, refreshToken, userId } = await startSignedIn();
    server.advanceClock(86_400);

    const { body } = await postRefresh(server, refreshToken);

    const account = await createBearerClient(server.url, body.accessToken).get('/account');
    expect(account.body.userId).toBe(userId);
  });

  it('returns the same successor to a retry after a lost response', async () => {
    const { server, refreshToken } = await startSignedIn();
    const lostResponse = await postRefresh(server, refreshToken).expect(200);

    const retry = await postRefresh(server, refreshToken);

    expect(retry.body.refreshToken).toBe(lostResponse.body.refreshToken);
  });

  it('refuses a token whose successor has been used', async () => {
    const { server, refreshToken } = await startSignedIn();
    const successor = (await postRefresh(server, refreshToken)).body.refreshToken;
    await postRefresh(server, successor).expect(200);

    expectError(await postRefresh(server, refreshToken), 401, 'invalid_refresh_token');
  });

  it('refuses a token that was unused for 180 days', async () => {
    const { server, refreshToken } = await startSignedIn();
    server.advanceClock(180 * 86_400);

    expectError(await postRefresh(server, refreshToken), 401, 'invalid_refresh_token');
  });

  it('extends the session', async () => {
    const { server, refreshToken } = await startSignedIn();
    server.advanceClock(179 * 86_400);
    const { body } = await postRefresh(server, refreshToken);
    server.advanceClock(179 * 86_400);

    expect((await postRefresh(server, body.refreshToken)).status).toBe(200);
  });

  it('stores refresh tokens hashed', async () => {
    const { server, refreshToken } = await startSignedIn();
    const { body } = await postRefresh(server, refreshToken).expect(200);

    expect(await dumpDatabase(server.database)).not.toMatch(
      new RegExp(`${refreshToken}|${body.refreshToken}`),
    );
  });
});

describe('signing out', () => {
  it.each([
    { path: '/auth/sign-out', expected: { thisPhone: 401, otherPhone: 200, otherUser: 200 } },
    {
      path: '/auth/sign-out-others',
      expected: { thisPhone: 200, otherPhone: 401, otherUser: 200 },
    },
  ])('$path takes effect at once: $expected', async ({ path, expected }) => {
    const { server, client } = await startSignedIn();
    const otherPhone = await signIn(server);
    const otherUser = await signIn(server, OTHER_PHONE);

    await client.post(path).expect(204);

    expect({
      thisPhone: (await client.get('/account')).status,
      otherPhone: (await otherPhone.client.get('/account')).status,
      otherUser: (await otherUser.client.get('/account')).status,
    }).toEqual(expected);
  });

  it("revokes a stolen phone's refresh token", async () => {
    const { server, refreshToken: stolenToken } = await startSignedIn();

    await (await signIn(server)).client.post('/auth/sign-out-others');

    expectError(await postRefresh(server, stolenToken), 401, 'invalid_refresh_token');
  });
});
