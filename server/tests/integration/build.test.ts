import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { PHONE } from '../helpers/accounts.js';
import { AUDIO, uploadAudio } from '../helpers/records.js';
import { createUnmigratedDatabase, startProcess } from '../helpers/resources.js';
import { createBearerClient } from '../helpers/testServer.js';
import { createBucket, listReceivedSms } from './services.js';

async function signInBySms(url: string): Promise<string> {
  await supertest(url).post('/auth/phone/request').send({ phone: PHONE }).expect(200);
  await expect.poll(() => listReceivedSms(PHONE)).toHaveLength(1);
  const code = (await listReceivedSms(PHONE))[0]?.text.match(/\d{6}/)?.[0];
  const response = await supertest(url)
    .post('/auth/phone/verify')
    .send({ phone: PHONE, code })
    .expect(200);
  return String(response.body.accessToken);
}

it('two instances of the build share a session and a voice file', async () => {
  await createBucket();
  const environment = { ...process.env, DATABASE_URL: await createUnmigratedDatabase() };
  expect(await startProcess('dist/migrate.js', environment).exitCode).toBe(0);
  const firstUrl = await startProcess('dist/main.js', environment).waitForUrl();
  const secondUrl = await startProcess('dist/main.js', environment).waitForUrl();
  const accessToken = await signInBySms(firstUrl);

  const { body } = await uploadAudio(createBearerClient(firstUrl, accessToken), randomUUID());

  const download = await createBearerClient(secondUrl, accessToken).get(`/media/${body.remoteKey}`);
  expect(download.body).toEqual(AUDIO);
});
