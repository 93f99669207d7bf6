import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import type { DatabaseConfig } from './database/connection.js';
import { StartupError } from './startup.js';
import { describeIssues } from './validation.js';

const MIN_TOKEN_SECRET_LENGTH = 32;

const httpUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => !new URL(url).username, 'must not contain credentials');
const integerSchema = z.coerce.number().int().min(0);
const listSchema = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));
const countrySchema = z
  .string()
  .toUpperCase()
  .pipe(
    z.custom<CountryCode>(
      (code) => isSupportedCountry(String(code)),
      'must be an ISO 3166 alpha-2 code',
    ),
  );

const databaseSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: integerSchema.min(1).default(10),
  })
  .transform((env): DatabaseConfig => ({
    url: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
  }));

const coreSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: integerSchema.max(65_535).default(3000),
    TRUST_PROXY_HOPS: z
      .string()
      .regex(/^\d$/, 'must be the number of proxies, 0 to 9')
      .transform(Number),
    TOKEN_SECRET: z.string().min(MIN_TOKEN_SECRET_LENGTH),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SMS_COUNTRIES: listSchema.pipe(z.array(countrySchema).min(1)).prefault('NG'),
    SMS_HOURLY_LIMIT: integerSchema.min(1).default(1000),
  })
  .transform((env) => ({
    listen: { host: env.HOST, port: env.PORT },
    trustProxyHops: env.TRUST_PROXY_HOPS,
    tokenSecret: env.TOKEN_SECRET,
    logLevel: env.LOG_LEVEL,
    smsCountries: env.SMS_COUNTRIES,
    smsHourlyLimit: env.SMS_HOURLY_LIMIT,
  }));

const diskSchema = z
  .object({ MEDIA_DIRECTORY: z.string().default('data/media') })
  .transform((env) => ({ kind: 'disk' as const, directory: env.MEDIA_DIRECTORY }));

const s3Schema = z
  .object({
    S3_BUCKET: z.string(),
    S3_REGION: z.string(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .transform((env) => ({
    kind: 's3' as const,
    bucket: env.S3_BUCKET,
    region: env.S3_REGION,
    endpoint: env.S3_ENDPOINT,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
  }));

const kannelSchema = z
  .object({
    KANNEL_URL: httpUrlSchema,
    KANNEL_USERNAME: z.string(),
    KANNEL_PASSWORD: z.string(),
    SMS_SENDER: z.string(),
  })
  .transform((env) => ({
    url: env.KANNEL_URL,
    username: env.KANNEL_USERNAME,
    password: env.KANNEL_PASSWORD,
    sender: env.SMS_SENDER,
  }));

const googleSchema = z
  .object({ GOOGLE_CLIENT_IDS: listSchema.default([]) })
  .transform((env) => env.GOOGLE_CLIENT_IDS);

const whatsAppSchema = z
  .object({
    WHATSAPP_API_URL: httpUrlSchema,
    WHATSAPP_PHONE_NUMBER_ID: z.string().regex(/^\d+$/, 'must be the numeric id'),
    WHATSAPP_ACCESS_TOKEN: z.string(),
    WHATSAPP_APP_SECRET: z.string(),
    WHATSAPP_VERIFY_TOKEN: z.string(),
  })
  .transform((env) => ({
    cloudApi: {
      apiUrl: env.WHATSAPP_API_URL,
      phoneNumberId: env.WHATSAPP_PHONE_NUMBER_ID,
      accessToken: env.WHATSAPP_ACCESS_TOKEN,
    },
    webhook: { appSecret: env.WHATSAPP_APP_SECRET, verifyToken: env.WHATSAPP_VERIFY_TOKEN },
  }));

const disabledSchema = z.transform(() => null);

function hasVariableWithPrefix(environment: NodeJS.ProcessEnv, prefix: string): boolean {
  return Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
}

/** Applies each section's schema to the whole environment, and reports their issues together. */
function parseSections<Sections extends z.ZodRawShape>(
  environment: NodeJS.ProcessEnv,
  sections: Sections,
) {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const input = Object.fromEntries(Object.keys(sections).map((name) => [name, nonEmptyVariables]));
  const result = z.object(sections).safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (result.success) return result.data;

  const issues = result.error.issues.map((issue) => ({ ...issue, path: issue.path.slice(1, 2) }));
  throw new StartupError(`Invalid configuration. ${describeIssues(issues)}`);
}

function selectCommonSections(environment: NodeJS.ProcessEnv) {
  return {
    core: coreSchema,
    database: databaseSchema,
    media: hasVariableWithPrefix(environment, 'S3_') ? s3Schema : diskSchema,
  };
}

export function loadDatabaseConfig(environment: NodeJS.ProcessEnv): DatabaseConfig {
  return parseSections(environment, { database: databaseSchema }).database;
}

/** The settings that do not concern an external service. */
export function loadCommonConfig(environment: NodeJS.ProcessEnv) {
  return parseSections(environment, selectCommonSections(environment));
}

export function loadProductionConfig(environment: NodeJS.ProcessEnv) {
  return parseSections(environment, {
    ...selectCommonSections(environment),
    kannel: kannelSchema,
    googleClientIds: googleSchema,
    whatsApp: hasVariableWithPrefix(environment, 'WHATSAPP_') ? whatsAppSchema : disabledSchema,
  });
}

export type CommonConfig = ReturnType<typeof loadCommonConfig>;
