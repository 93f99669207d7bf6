import { isNotNull } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { phoneCodes, sessions } from '../src/auth/tables.js';
import { botMessages, botSenders } from '../src/bot/tables.js';
import { deleteExpiredData } from '../src/cleanup.js';
import { rateLimits } from '../src/rateLimit/tables.js';
import { SECONDS_PER_DAY } from '../src/time.js';
import { startSignedIn } from './helpers/accounts.js';
import { requestLinkCode } from './helpers/bot.js';
import { buildVoiceNote, uploadAudio, uploadPage } from './helpers/records.js';
import { countFiles } from './helpers/resources.js';
import { START_TIME, startTestServer, type TestServer } from './helpers/testServer.js';

async function runCleanupAfter(server: TestServer, seconds: number) {
  server.advanceClock(seconds);
  await deleteExpiredData(server.dependencies);
}

describe('deleteExpiredData', () => {
  it.each([
    {
      name: 'a link code',
      table: botSenders,
      filter: isNotNull(botSenders.linkCodeHash),
      seconds: 600,
    },
    { name: "a number's code and counters", table: phoneCodes, seconds: SECONDS_PER_DAY },
    { name: 'a message id', table: botMessages, seconds: 14 * SECONDS_PER_DAY },
    { name: 'a session', table: sessions, seconds: 180 * SECONDS_PER_DAY },
  ])('keeps $name for exactly $seconds seconds', async ({ table, filter, seconds }) => {
    const { server } = await startSignedIn();
    await requestLinkCode(server);

    await runCleanupAfter(server, seconds - 1);
    expect(await server.database.$count(table, filter)).toBe(1);

    await runCleanupAfter(server, 1);
    expect(await server.database.$count(table, filter)).toBe(0);
  });

  it('deletes only the expired rate limit counters', async () => {
    const server = await startTestServer();
    const now = Date.parse(START_TIME);
    await server.database.insert(rateLimits).values([
      { key: 'expired', expire: now },
      { key: 'current', expire: now + 1 },
    ]);

    await deleteExpiredData(server.dependencies);

    expect(await server.database.select().from(rateLimits)).toMatchObject([{ key: 'current' }]);
  });

  it.each([
    ['keeps the audio of a note that is not deleted', null, 400, 1],
    ['keeps the audio of a note deleted 29 days ago', START_TIME, 29, 1],
    ['keeps old audio whose note was deleted recently', '2027-04-01T00:00:00.000Z', 90, 1],
    ['keeps recent audio whose deletion has a wrong date', '1970-01-01T00:00:00.000Z', 29, 1],
    ['purges the audio of a note deleted 31 days ago', START_TIME, 31, 0],
  ])('%s', async (_description, deletedAt, elapsedDays, expectedFileCount) => {
    const { server, client } = await startSignedIn();
    const voiceNote = buildVoiceNote({ deletedAt });
    await uploadPage(client, { voiceNotes: [voiceNote] }).expect(200);
    await uploadAudio(client, voiceNote.id).expect(200);

    await runCleanupAfter(server, elapsedDays * SECONDS_PER_DAY);

    expect(await countFiles(server.mediaDirectory)).toBe(expectedFileCount);
  });
});
