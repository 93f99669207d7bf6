import { z } from 'zod';
import { languageSchema } from '../languages.js';

const typedPhoneSchema = z
  .string()
  .max(64)
  .describe('As typed: `0803…`, `803…`, `234803…`, `+234 803…`, or foreign with `+`.');

export const phoneCodeRequestSchema = z
  .strictObject({ phone: typedPhoneSchema, language: languageSchema.optional() })
  .meta({ id: 'PhoneCodeRequest' });

export const phoneCodeResponseSchema = z
  .object({ resendAfterSeconds: z.int(), expiresInSeconds: z.int() })
  .meta({ id: 'PhoneCodeResponse' });

export const phoneCredentialsSchema = z
  .strictObject({
    phone: typedPhoneSchema,
    code: z.string().max(32).describe('The 6 digits; spaces and hyphens are ignored.'),
  })
  .meta({ id: 'PhoneCredentials' });

export const googleCredentialsSchema = z
  .strictObject({
    idToken: z.string().min(1).max(8192),
    nonce: z.string().max(512).optional().describe("When given, must equal the token's `nonce`."),
  })
  .meta({ id: 'GoogleCredentials' });

export const refreshRequestSchema = z
  .strictObject({ refreshToken: z.string().min(1).max(512) })
  .meta({ id: 'RefreshRequest' });

export const authTokensSchema = z
  .object({ userId: z.guid(), accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'AuthTokens' });

export type PhoneCodeRequest = z.infer<typeof phoneCodeRequestSchema>;
export type PhoneCodeResponse = z.infer<typeof phoneCodeResponseSchema>;
export type PhoneCredentials = z.infer<typeof phoneCredentialsSchema>;
export type GoogleCredentials = z.infer<typeof googleCredentialsSchema>;
export type AuthTokens = z.infer<typeof authTokensSchema>;
