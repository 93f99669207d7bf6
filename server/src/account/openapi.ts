import { googleCredentialsSchema, phoneCredentialsSchema } from '../auth/schemas.js';
import { describeJsonBody, describeJsonResponse, type Operation } from '../openapi/operations.js';
import { accountSchema } from './schemas.js';

const accountResponses = { 200: describeJsonResponse('The account.', accountSchema) };

export const accountOperations: Operation[] = [
  {
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Read the linked identities',
    bearer: 'accessToken',
    responses: accountResponses,
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its sessions, records and voice files',
    bearer: 'accessToken',
    responses: { 204: { description: 'The account is deleted.' } },
  },
  {
    method: 'post',
    path: '/account/phone',
    operationId: 'linkPhone',
    summary: 'Link a phone number, replacing the current one',
    description: 'The code comes from `POST /auth/phone/request`.',
    bearer: 'accessToken',
    request: describeJsonBody(phoneCredentialsSchema),
    responses: accountResponses,
    errors: ['invalid_phone', 'invalid_code', 'code_expired', 'phone_in_use', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/account/google',
    operationId: 'linkGoogle',
    summary: 'Link a Google account, replacing the current one',
    bearer: 'accessToken',
    request: describeJsonBody(googleCredentialsSchema),
    responses: accountResponses,
    errors: [
      'invalid_google_token',
      'google_sign_in_disabled',
      'google_account_in_use',
      'rate_limited',
    ],
  },
];
