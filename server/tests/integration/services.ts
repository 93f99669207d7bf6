import { readFile } from 'node:fs/promises';
import { S3 } from '@aws-sdk/client-s3';
import { inject } from 'vitest';
import { loadProductionConfig } from '../../src/config.js';
import type { S3Config } from '../../src/media/s3Storage.js';

const smscLogPath = process.env.FAKESMSC_LOG ?? '';
if (!smscLogPath) {
  throw new Error('FAKESMSC_LOG is not set. Run these tests through .ci/server-integration.');
}

export const config = loadProductionConfig({ ...process.env, DATABASE_URL: inject('databaseUrl') });

export async function createBucket(): Promise<S3Config> {
  if (config.media.kind !== 's3') throw new Error('The S3_ variables are not set');
  const { endpoint, region, accessKeyId, secretAccessKey } = config.media;
  const client = new S3({
    endpoint,
    region,
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });
  const { Buckets = [] } = await client.listBuckets();
  if (Buckets.length === 0) await client.createBucket({ Bucket: config.media.bucket });
  return config.media;
}

/** fakesmsc prints UCS-2 as URL-encoded UTF-16BE bytes. */
function decodeUcs2(encodedText: string): string {
  const byteString = encodedText
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(byteString, 'latin1').swap16().toString('utf16le');
}

/** Returns what the fake SMS centre has received for `phone`. */
export async function listReceivedSms(phone: string) {
  const log = await readFile(smscLogPath, 'utf8');
  return [...log.matchAll(/Got message \d+: <(\S+) (\S+) (\S+) (.*)>/g)]
    .filter(([, , recipient]) => recipient === phone)
    .map(([, sender, , coding, text = '']) => ({
      sender,
      coding,
      text: coding === 'ucs-2' ? decodeUcs2(text) : text,
    }));
}
