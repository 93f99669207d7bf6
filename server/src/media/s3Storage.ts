import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import { AUDIO_CONTENT_TYPE } from './schemas.js';
import type { MediaStorage } from './storage.js';

const REQUEST_TIMEOUT_MS = 10_000;

export interface S3Config {
  bucket: string;
  region: string;
  /** Omitted for Amazon S3. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function createRequestOptions() {
  return { abortSignal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) };
}

export function createS3Storage({
  bucket,
  region,
  endpoint,
  accessKeyId,
  secretAccessKey,
}: S3Config): MediaStorage {
  const client = new S3({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    // Explicit, so that the SDK never looks for credentials at an instance metadata address.
    credentials: { accessKeyId, secretAccessKey },
  });

  return {
    async writeFile(key, content) {
      await client.putObject(
        { Bucket: bucket, Key: key, Body: content, ContentType: AUDIO_CONTENT_TYPE },
        createRequestOptions(),
      );
    },

    async readFile(key) {
      try {
        const { Body } = await client.getObject(
          { Bucket: bucket, Key: key },
          createRequestOptions(),
        );
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async deleteFile(key) {
      await client.deleteObject({ Bucket: bucket, Key: key }, createRequestOptions());
    },
  };
}
