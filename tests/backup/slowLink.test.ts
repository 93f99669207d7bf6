import { gunzipSync } from 'node:zlib';

import { createRandom } from '../../dev/demo/random';
import { createHttpApi } from '../../src/api/httpApi';
import { addSales } from '../helpers/backupRecords';
import { SEED } from '../helpers/seed';
import { createSignedInPhone } from '../helpers/testPhone';

const BITS_PER_MS = 50;
const HEADER_BYTES = 1000;
const LATENCY_MS = 600;
const DROP_PROBABILITY = 0.2;
const ITEMS = ['', 'rice', '3 tins milk', 'half bag of garri', 'recharge card', 'palm oil'];

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Puts the real HTTP client on a lossy link. A dropped request hangs until its timeout. */
function connectSlowLink(phone, random) {
  const link = { deliveredBytes: 0 };
  phone.api = createHttpApi('https://server.test', async (request) => {
    const body = Buffer.from(await request.arrayBuffer());
    await new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', reject);
      const durationMs = LATENCY_MS + ((body.length + HEADER_BYTES) * 8) / BITS_PER_MS;
      if (random.getFraction() >= DROP_PROBABILITY) setTimeout(resolve, durationMs);
    });
    link.deliveredBytes += body.length;
    return Response.json(await phone.server.storePage(JSON.parse(gunzipSync(body))));
  });
  return link;
}

async function backUpInSimulatedTime(phone) {
  const outcome = Promise.allSettled([phone.backUp()]);
  while (phone.backupStore.getState().uploadedCount !== null) {
    await jest.advanceTimersToNextTimerAsync();
  }
  await outcome;
}

it(`backs up 10,000 records at 50 kbit/s, one request in five dropped (seed ${SEED})`, async () => {
  const random = createRandom(SEED);
  const phone = await createSignedInPhone();
  await addSales(phone, 10_000, () => ({ description: random.pickItem(ITEMS) }));
  const link = connectSlowLink(phone, random);

  await backUpInSimulatedTime(phone);

  expect((await phone.server.readBackup()).transactions).toHaveLength(10_000);
  expect(link.deliveredBytes / 10_000).toBeLessThanOrEqual(75);
});

it(`shrinks pages of records too long for the timeout (seed ${SEED})`, async () => {
  const random = createRandom(SEED);
  const generateCharacter = () => String.fromCodePoint(random.pickInteger(0x4e00, 0x9fff));
  const phone = await createSignedInPhone();
  await addSales(phone, 600, () => ({
    description: Array.from({ length: 140 }, generateCharacter).join(''),
  }));
  connectSlowLink(phone, random);

  await backUpInSimulatedTime(phone);

  expect((await phone.server.readBackup()).transactions).toHaveLength(600);
});
