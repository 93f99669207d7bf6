import { describeJsonBody, describeJsonResponse, type Operation } from '../openapi/operations.js';
import {
  authTokensSchema,
  googleCredentialsSchema,
  phoneCodeRequestSchema,
  phoneCodeResponseSchema,
  phoneCredentialsSchema,
  refreshRequestSchema,
} from './schemas.js';

const tokenResponses = {
  200: describeJsonResponse('The tokens of the session.', authTokensSchema),
};

export const authOperations: Operation[] = [
  {
    method: 'post',
    path: '/auth/phone/request',
    operationId: 'requestPhoneCode',
    summary: 'Send a 6-digit code by SMS, for signing in or for linking the number',
    request: describeJsonBody(phoneCodeRequestSchema),
    responses: {
      200: describeJsonResponse('The gateway accepted the SMS.', phoneCodeResponseSchema),
    },
    errors: [
      'invalid_phone',
      'unsupported_country',
      'resend_too_soon',
      'daily_code_limit_reached',
      'rate_limited',
      'sms_unavailable',
    ],
  },
  {
    method: 'post',
    path: '/auth/phone/verify',
    operationId: 'signInWithPhone',
    summary: 'Sign in with an SMS code, creating the account on first use',
    description:
      '`invalid_code`: the digits are wrong. `code_expired`: the number has no usable code ' +
      '(expired, used, or out of attempts), so a new one must be requested.',
    request: describeJsonBody(phoneCredentialsSchema),
    responses: tokenResponses,
    errors: ['invalid_phone', 'invalid_code', 'code_expired', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/google',
    operationId: 'signInWithGoogle',
    summary: 'Sign in with a Google ID token, creating the account on first use',
    request: describeJsonBody(googleCredentialsSchema),
    responses: tokenResponses,
    errors: ['invalid_google_token', 'google_sign_in_disabled', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    description: 'A refresh token stays valid until its successor is used.',
    request: describeJsonBody(refreshRequestSchema),
    responses: tokenResponses,
    errors: ['invalid_refresh_token'],
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke this session',
    bearer: 'accessToken',
    responses: { 204: { description: 'The session is revoked.' } },
  },
  {
    method: 'post',
    path: '/auth/sign-out-others',
    operationId: 'signOutOtherSessions',
    summary: "Revoke the account's other sessions at once",
    bearer: 'accessToken',
    responses: { 204: { description: 'Only this session remains.' } },
  },
];
