import { describe, expect, it, vi } from 'vitest';
import { SMS_TEXTS } from '../src/auth/smsText.js';
import { LANGUAGES } from '../src/languages.js';
import { OTHER_PHONE, PHONE, requestCode, startSignedIn } from './helpers/accounts.js';
import { dumpDatabase } from './helpers/dumpDatabase.js';
import { expectError } from './helpers/expectError.js';
import { startTestServer, type TestServer } from './helpers/testServer.js';

function postRequest(server: TestServer, phone = PHONE, language?: string) {
  return server.http.post('/auth/phone/request').send({ phone, language });
}

async function exhaustDailyLimit(server: TestServer) {
  for (let sendCount = 0; sendCount < 10; sendCount++) await requestCode(server);
  server.advanceClock(60);
}

describe('POST /auth/phone/request', () => {
  it('returns the resend delay and the lifetime of the code', async () => {
    const response = await postRequest(await startTestServer());

    expect(response.body).toEqual({ resendAfterSeconds: 60, expiresInSeconds: 600 });
  });

  it.each([
    '08031234567',
    '8031234567',
    '2348031234567',
    '+234 803 123 4567',
    '+234 (0) 803-123-4567',
    '(+234) 08031234567',
    ' 0803 123 4567\n',
    '\u202a+234\u00a0803\u00a0123\u00a04567\u202c',
  ])('sends to the E.164 form of %j', async (typedPhone) => {
    const server = await startTestServer();

    await postRequest(server, typedPhone);

    expect(server.sentSms).toEqual([
      { phone: PHONE, text: expect.stringMatching(/code is \d{6}\./), validityMinutes: 10 },
    ]);
  });

  it.each(['', 'Ada', '0803123456', '080312345678', '02012345678'])(
    'refuses the number %j',
    async (typedPhone) => {
      expectError(await postRequest(await startTestServer(), typedPhone), 400, 'invalid_phone');
    },
  );

  it('writes the SMS in the requested language', async () => {
    const server = await startTestServer();

    await postRequest(server, PHONE, 'ha');

    expect(server.sentSms[0]?.text).toMatch(/^Lambar Jarabook/);
  });

  it.each(LANGUAGES)('fits the %s text in one Unicode SMS', (language) => {
    expect(SMS_TEXTS[language]('123456').length).toBeLessThanOrEqual(70);
  });

  it('sends nothing to a country that is not configured', async () => {
    const server = await startTestServer();

    expectError(await postRequest(server, '+233241234567'), 400, 'unsupported_country');
    expect(server.sentSms).toEqual([]);
  });

  it('sends to a configured foreign country', async () => {
    const server = await startTestServer({ smsCountries: ['NG', 'GH'] });

    await postRequest(server, '+233 24 123 4567');

    expect(server.sentSms[0]?.phone).toBe('+233241234567');
  });

  it('answers alike whether or not the number has an account', async () => {
    const { server } = await startSignedIn();
    server.advanceClock(60);

    const registered = await postRequest(server, PHONE);
    const unregistered = await postRequest(server, OTHER_PHONE);

    expect([registered.status, registered.text]).toEqual([unregistered.status, unregistered.text]);
  });

  it('stores the code hashed', async () => {
    const server = await startTestServer();

    const code = await requestCode(server);

    expect(await dumpDatabase(server.database)).not.toContain(`"${code}"`);
  });

  it('refuses a resend within 60 seconds and names the remaining wait', async () => {
    const server = await startTestServer();
    await postRequest(server);
    server.advanceClock(45);

    const response = await postRequest(server, '0803 123 4567');

    expectError(response, 429, 'resend_too_soon');
    expect([response.body.retryAfterSeconds, response.get('Retry-After')]).toEqual([15, '15']);
  });

  it('sends one SMS for concurrent requests to two instances', async () => {
    const servers = [await startTestServer(), await startTestServer()];

    await Promise.all(
      servers.flatMap((server) => Array.from({ length: 8 }, () => postRequest(server))),
    );

    expect(servers.flatMap((server) => server.sentSms)).toHaveLength(1);
  });

  it('refuses the eleventh code of a day', async () => {
    const server = await startTestServer();
    await exhaustDailyLimit(server);

    const response = await postRequest(server);

    expectError(response, 429, 'daily_code_limit_reached');
    expect(response.body.retryAfterSeconds).toBe(86_400 - 600);
  });

  it('sends again a day after the first code', async () => {
    const server = await startTestServer();
    await exhaustDailyLimit(server);
    server.advanceClock(86_400 - 600);

    expect((await postRequest(server)).status).toBe(200);
  });

  it('does not count a failed SMS against the limits', async () => {
    const sendSms = vi.fn().mockRejectedValue(new Error('gateway failure'));
    const server = await startTestServer({ smsGateway: { sendSms } });

    for (let requestCount = 0; requestCount < 11; requestCount++) {
      expectError(await postRequest(server), 503, 'sms_unavailable');
    }
  });
});

describe('SMS_HOURLY_LIMIT', () => {
  async function startWithExhaustedQuota() {
    const server = await startTestServer({ smsHourlyLimit: 1 });
    return { server, code: await requestCode(server) };
  }

  it('refuses a code for any number once it is reached', async () => {
    const { server } = await startWithExhaustedQuota();

    expectError(await postRequest(server, OTHER_PHONE), 503, 'sms_unavailable');
  });

  it('is named in the log', async () => {
    const { server } = await startWithExhaustedQuota();

    await postRequest(server, OTHER_PHONE);

    expect(server.logLines.join()).toContain('SMS_HOURLY_LIMIT (1) is reached');
  });

  it('leaves the earlier code valid when it refuses a resend', async () => {
    const { server, code } = await startWithExhaustedQuota();
    server.advanceClock(60);
    await postRequest(server).expect(503);

    const response = await server.http.post('/auth/phone/verify').send({ phone: PHONE, code });

    expect(response.status).toBe(200);
  });

  it('resets in the next hour', async () => {
    const { server } = await startWithExhaustedQuota();
    server.advanceClock(3600);

    expect((await postRequest(server, OTHER_PHONE)).status).toBe(200);
  });

  it('does not count a request that the per-number limit refuses', async () => {
    const server = await startTestServer({ smsHourlyLimit: 2 });
    await postRequest(server).expect(200);
    await postRequest(server).expect(429);

    expect((await postRequest(server, OTHER_PHONE)).status).toBe(200);
  });

  it('holds for concurrent requests to two instances', async () => {
    const options = { smsHourlyLimit: 3 };
    const servers = [await startTestServer(options), await startTestServer(options)];

    await Promise.all(
      servers.flatMap((server, serverIndex) =>
        Array.from({ length: 8 }, (_, index) =>
          postRequest(server, `080312345${serverIndex}${index}`),
        ),
      ),
    );

    expect(servers.flatMap((server) => server.sentSms)).toHaveLength(3);
  });
});
