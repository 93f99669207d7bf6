import { z } from 'zod';

/** Every error code of the API, with its HTTP status. The app translates the codes. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_phone: 400,
  unsupported_country: 400,
  invalid_code: 400,
  code_expired: 400,
  invalid_google_token: 400,
  invalid_records: 400,
  invalid_cursor: 400,
  unauthorized: 401,
  invalid_refresh_token: 401,
  invalid_bot_token: 401,
  invalid_signature: 401,
  google_sign_in_disabled: 403,
  invalid_verify_token: 403,
  not_found: 404,
  media_not_found: 404,
  invalid_link_code: 404,
  phone_in_use: 409,
  google_account_in_use: 409,
  record_quota_exceeded: 409,
  media_quota_exceeded: 409,
  payload_too_large: 413,
  too_many_records: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  resend_too_soon: 429,
  daily_code_limit_reached: 429,
  internal_error: 500,
  service_unavailable: 503,
  sms_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().describe('Technical English for developers; not for display.'),
    retryAfterSeconds: z.int().optional().describe('Present on every 429.'),
    rejectedIds: z
      .array(z.string())
      .optional()
      .describe(
        'Present with `invalid_records` and `record_quota_exceeded`: the records without which ' +
          'the page is accepted. The business profile has no id and is named `businessProfile`.',
      ),
  })
  .meta({ id: 'ErrorResponse' });

type ErrorResponse = z.infer<typeof errorResponseSchema>;
type ErrorDetails = Pick<ErrorResponse, 'retryAfterSeconds' | 'rejectedIds'> & ErrorOptions;

/** An expected failure. The error handler sends `body` with `status`. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(code: ErrorCode, message: string, { cause, ...details }: ErrorDetails = {}) {
    super(message, { cause });
    this.status = ERROR_STATUSES[code];
    this.body = { code, message, ...details };
  }
}
