import type { CountryCode } from 'libphonenumber-js';
import type { Logger } from 'pino';
import type { GoogleSignIn } from './auth/google.js';
import type { CommonConfig } from './config.js';
import { createDatabase, type Database } from './database/connection.js';
import { createLogger } from './logger.js';
import { openDiskStorage } from './media/diskStorage.js';
import { createS3Storage } from './media/s3Storage.js';
import type { MediaStorage } from './media/storage.js';
import type { SmsGateway } from './sms/gateway.js';
import type { WhatsAppConnection } from './whatsapp/client.js';

/** Everything that an entry point hands to `createApp`. */
export interface Dependencies {
  database: Database;
  logger: Logger;
  getCurrentTime: () => Date;
  tokenSecret: string;
  trustProxyHops: number;
  smsCountries: CountryCode[];
  smsHourlyLimit: number;
  smsGateway: SmsGateway;
  mediaStorage: MediaStorage;
  /** Null disables Google sign-in. */
  google: GoogleSignIn | null;
  /** Null leaves the webhook unmounted. */
  whatsApp: WhatsAppConnection | null;
}

/** Creates everything except the external services, which each entry point chooses. */
export async function createCommonDependencies({ core, database, media }: CommonConfig) {
  const logger = createLogger(core.logLevel);
  return {
    database: createDatabase(database, logger),
    logger,
    getCurrentTime: () => new Date(),
    tokenSecret: core.tokenSecret,
    trustProxyHops: core.trustProxyHops,
    smsCountries: core.smsCountries,
    smsHourlyLimit: core.smsHourlyLimit,
    mediaStorage:
      media.kind === 's3' ? createS3Storage(media) : await openDiskStorage(media.directory),
  };
}
