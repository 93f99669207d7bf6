import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createS3Storage } from '../../src/media/s3Storage.js';
import { describeMediaStorage } from '../helpers/describeMediaStorage.js';
import { createBucket } from './services.js';

describeMediaStorage('S3 storage', async () => createS3Storage(await createBucket()));

it('S3 storage reports a wrong secret as an error, not as a missing file', async () => {
  const storage = createS3Storage({ ...(await createBucket()), secretAccessKey: 'wrong' });

  await expect(storage.readFile(randomUUID())).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});
