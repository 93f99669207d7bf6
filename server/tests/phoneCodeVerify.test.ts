import { describe, expect, it, vi } from 'vitest';
import { OTHER_PHONE, PHONE, requestCode, signIn, startSignedIn } from './helpers/accounts.js';
import { expectError } from './helpers/expectError.js';
import { startTestServer, type TestServer } from './helpers/testServer.js';

function verifyCode(server: TestServer, code: string, phone = PHONE) {
  return server.http.post('/auth/phone/verify').send({ phone, code });
}

function verifyConcurrently(servers: TestServer[], code: string, countPerServer: number) {
  return Promise.all(
    servers.flatMap((server) =>
      Array.from({ length: countPerServer }, () => verifyCode(server, code)),
    ),
  );
}

async function startWithCode() {
  const server = await startTestServer();
  const code = await requestCode(server);
  return { server, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

describe('POST /auth/phone/verify', () => {
  it('signs in to the same account however the number is typed', async () => {
    const { server, userId } = await startSignedIn();

    expect((await signIn(server, '0803 123 4567')).userId).toBe(userId);
  });

  it('ignores spaces and hyphens in the code', async () => {
    const { server, code } = await startWithCode();

    expect((await verifyCode(server, ` ${code.slice(0, 3)} - ${code.slice(3)} `)).status).toBe(200);
  });

  it('refuses a wrong code', async () => {
    const { server, wrongCode } = await startWithCode();

    expectError(await verifyCode(server, wrongCode), 400, 'invalid_code');
  });

  it("refuses another number's code", async () => {
    const { server, code } = await startWithCode();

    expectError(await verifyCode(server, code, OTHER_PHONE), 400, 'code_expired');
  });

  it.each([
    [599, 200],
    [600, 400],
  ])('answers a code that is %i seconds old with %i', async (ageSeconds, expectedStatus) => {
    const { server, code } = await startWithCode();
    server.advanceClock(ageSeconds);

    expect((await verifyCode(server, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (attemptCount, expectedStatus) => {
    const { server, code, wrongCode } = await startWithCode();
    await verifyConcurrently([server], wrongCode, attemptCount);

    expect((await verifyCode(server, code)).status).toBe(expectedStatus);
  });

  it('gives a new code its own attempts', async () => {
    const { server, wrongCode } = await startWithCode();
    await verifyConcurrently([server], wrongCode, 5);

    expect((await verifyCode(server, await requestCode(server))).status).toBe(200);
  });

  it('accepts the earlier code after a resend that the gateway refused', async () => {
    const { server, code } = await startWithCode();
    vi.spyOn(server.dependencies.smsGateway, 'sendSms').mockRejectedValue(new Error('outage'));
    server.advanceClock(60);
    await server.http.post('/auth/phone/request').send({ phone: PHONE }).expect(503);

    expect((await verifyCode(server, code)).status).toBe(200);
  });

  it('compares only 5 of many concurrent attempts on two instances', async () => {
    const { server, wrongCode } = await startWithCode();

    const responses = await verifyConcurrently([server, await startTestServer()], wrongCode, 10);

    expect(responses.filter(({ body }) => body.code === 'invalid_code')).toHaveLength(5);
  });

  it('accepts a code once under concurrent use on two instances', async () => {
    const { server, code } = await startWithCode();

    const responses = await verifyConcurrently([server, await startTestServer()], code, 2);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });
});
