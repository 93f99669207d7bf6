import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { deleteExpiredData } from '../src/cleanup.js';
import { voiceFiles } from '../src/media/tables.js';
import { OTHER_PHONE, signIn, startSignedIn } from './helpers/accounts.js';
import { expectError } from './helpers/expectError.js';
import {
  AUDIO,
  buildVoiceNote,
  LATER,
  restoreAll,
  uploadAudio,
  uploadPage,
} from './helpers/records.js';
import { countFiles } from './helpers/resources.js';
import type { HttpClient } from './helpers/testServer.js';

const MAX_FILE_BYTES = 2 * 1024 ** 2;

async function startWithAudio() {
  const session = await startSignedIn();
  const voiceNote = buildVoiceNote();
  await uploadPage(session.client, { voiceNotes: [voiceNote] });
  const { body } = await uploadAudio(session.client, voiceNote.id).expect(200);
  return { ...session, voiceNote, remoteKey: String(body.remoteKey) };
}

async function restoreRemoteKey(client: HttpClient) {
  return (await restoreAll(client)).voiceNotes[0]?.remoteKey;
}

describe('PUT /media/{voiceNoteId}', () => {
  it('stores a file of 2 MiB', async () => {
    const { client } = await startSignedIn();
    const content = randomBytes(MAX_FILE_BYTES);

    const { body } = await uploadAudio(client, randomUUID(), content);

    const download = await client
      .get(`/media/${body.remoteKey}`)
      .expect('Content-Type', 'audio/mp4');
    expect(content.equals(download.body)).toBe(true);
  });

  it('returns the same key for a repeated upload', async () => {
    const { client, voiceNote, remoteKey } = await startWithAudio();

    expect((await uploadAudio(client, voiceNote.id)).body).toEqual({ remoteKey });
  });

  it.each([
    ['an oversized file', randomUUID(), MAX_FILE_BYTES + 1, 413, 'payload_too_large'],
    ['an empty file', randomUUID(), 0, 400, 'invalid_request'],
    ['an id that is a path', '..%2F..%2Faudio', 10, 400, 'invalid_request'],
  ] as const)('stores nothing for %s', async (_description, id, byteCount, status, code) => {
    const { server, client } = await startSignedIn();

    expectError(await uploadAudio(client, id, Buffer.alloc(byteCount)), status, code);
    expect(await countFiles(server.mediaDirectory)).toBe(0);
  });

  it('refuses a body that is not audio', async () => {
    const { client } = await startSignedIn();

    expectError(
      await client.put(`/media/${randomUUID()}`).type('html').send('<p>'),
      415,
      'unsupported_media_type',
    );
  });

  it('stores nothing when the connection drops during the upload', async () => {
    const { server, client } = await startSignedIn();
    const request = client
      .put(`/media/${randomUUID()}`)
      .type('audio/mp4')
      .set('Content-Length', '1000')
      .timeout(1000);

    await expect(request.send(AUDIO)).rejects.toThrow('Timeout');

    await expect.poll(() => server.logLines.join()).toContain('request aborted');
    expect(await server.database.$count(voiceFiles)).toBe(0);
  });

  it.each([
    [100, { remoteKey: expect.any(String) }],
    [101, { code: 'media_quota_exceeded' }],
  ])('answers %i bytes, with 100 left of 2 GiB', async (byteCount, expectedBody) => {
    const { server, client } = await startWithAudio();
    await server.database.update(voiceFiles).set({ sizeBytes: 2 * 1024 ** 3 - 100 });

    const response = await uploadAudio(client, randomUUID(), Buffer.alloc(byteCount));

    expect(response.body).toMatchObject(expectedBody);
  });

  it('leaves no file when the account is deleted during the write', async () => {
    const { server, client } = await startSignedIn();
    const { mediaStorage } = server.dependencies;
    vi.spyOn(mediaStorage, 'writeFile').mockImplementationOnce(async (key, content) => {
      await client.delete('/account').expect(204);
      await mediaStorage.writeFile(key, content);
    });
    await uploadAudio(client, randomUUID()).expect(200);

    await deleteExpiredData(server.dependencies);

    expect(await countFiles(server.mediaDirectory)).toBe(0);
  });
});

describe("a voice note's remoteKey", () => {
  it.each([null, 'forged-key'])(
    'survives newer metadata with remoteKey %s',
    async (uploadedKey) => {
      const { client, voiceNote, remoteKey } = await startWithAudio();

      await uploadPage(client, {
        voiceNotes: [{ ...voiceNote, remoteKey: uploadedKey, updatedAt: LATER }],
      }).expect(200);

      expect(await restoreRemoteKey(client)).toBe(remoteKey);
    },
  );

  it('is set when the audio arrives before the metadata', async () => {
    const { client } = await startSignedIn();
    const voiceNote = buildVoiceNote();

    const { body } = await uploadAudio(client, voiceNote.id).expect(200);
    await uploadPage(client, { voiceNotes: [voiceNote] });

    expect(await restoreRemoteKey(client)).toBe(body.remoteKey);
  });

  it('stays null when the storage fails', async () => {
    const { server, client } = await startSignedIn();
    const voiceNote = buildVoiceNote();
    await uploadPage(client, { voiceNotes: [voiceNote] });
    vi.spyOn(server.dependencies.mediaStorage, 'writeFile').mockRejectedValue(
      new Error('disk full'),
    );

    expectError(await uploadAudio(client, voiceNote.id), 503, 'service_unavailable');
    expect(await restoreRemoteKey(client)).toBeNull();
  });
});

describe("another user's voice file", () => {
  it('cannot be read, even after uploading metadata with its id and key', async () => {
    const { server, voiceNote, remoteKey } = await startWithAudio();
    const { client } = await signIn(server, OTHER_PHONE);

    await uploadPage(client, { voiceNotes: [{ ...voiceNote, remoteKey }] });

    expect(await restoreRemoteKey(client)).toBeNull();
    expectError(await client.get(`/media/${remoteKey}`), 404, 'media_not_found');
  });

  it('cannot be overwritten through its id or its key', async () => {
    const { server, client, voiceNote, remoteKey } = await startWithAudio();
    const otherUser = await signIn(server, OTHER_PHONE);

    await uploadAudio(otherUser.client, voiceNote.id, Buffer.from('other')).expect(200);
    await uploadAudio(otherUser.client, remoteKey, Buffer.from('other')).expect(200);

    expect((await client.get(`/media/${remoteKey}`)).body).toEqual(AUDIO);
  });
});
