import supertest from 'supertest';
import { inject, onTestFinished } from 'vitest';
import { MINIMAL_PRODUCTION_ENVIRONMENT } from '../../dev/serverProcess.js';
import { createApp } from '../../src/app.js';
import { createDatabase } from '../../src/database/connection.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { openDiskStorage } from '../../src/media/diskStorage.js';
import type { SmsMessage } from '../../src/sms/gateway.js';
import { addSeconds } from '../../src/time.js';
import type { WhatsAppAddress } from '../../src/whatsapp/client.js';
import { createTemporaryDirectory, startHttpServer } from './resources.js';

export const START_TIME = '2027-01-09T08:00:00.000Z';
export const WEBHOOK_SECRETS = { appSecret: 'app-secret', verifyToken: 'verify-token' };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type HttpClient = ReturnType<typeof supertest.agent>;

export function createBearerClient(url: string, token: string): HttpClient {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

/** Starts one instance on the run's database, with a fixed clock and recording gateways. */
export async function startTestServer({
  databaseUrl = inject('databaseUrl'),
  ...overrides
}: Partial<Dependencies> & { databaseUrl?: string } = {}) {
  let currentTime = new Date(START_TIME);
  const logLines: string[] = [];
  const sentSms: SmsMessage[] = [];
  const sentReplies: { address: WhatsAppAddress; text: string }[] = [];
  const mediaDirectory = await createTemporaryDirectory();
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const database = createDatabase({ url: databaseUrl, poolSize: 4 }, logger);
  onTestFinished(() => database.$client.end());

  const dependencies: Dependencies = {
    database,
    logger,
    getCurrentTime: () => currentTime,
    tokenSecret: MINIMAL_PRODUCTION_ENVIRONMENT.TOKEN_SECRET,
    trustProxyHops: 0,
    smsCountries: ['NG'],
    smsHourlyLimit: 1000,
    smsGateway: { sendSms: (message) => Promise.resolve(void sentSms.push(message)) },
    mediaStorage: await openDiskStorage(mediaDirectory),
    google: null,
    whatsApp: {
      ...WEBHOOK_SECRETS,
      client: {
        sendText: (address, text) => Promise.resolve(void sentReplies.push({ address, text })),
      },
    },
    ...overrides,
  };
  const url = await startHttpServer(createApp(dependencies));

  return {
    url,
    http: supertest.agent(url),
    dependencies,
    database,
    mediaDirectory,
    logLines,
    sentSms,
    sentReplies,
    advanceClock: (seconds: number) => {
      currentTime = addSeconds(currentTime, seconds);
    },
  };
}
