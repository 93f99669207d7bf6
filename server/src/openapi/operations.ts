import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { ZodType } from 'zod';
import { ERROR_STATUSES, errorResponseSchema, type ErrorCode } from '../errors.js';

const AUTHENTICATION_ERRORS = {
  accessToken: 'unauthorized',
  botToken: 'invalid_bot_token',
} as const;
const BODY_ERRORS: ErrorCode[] = ['payload_too_large', 'unsupported_media_type'];

export interface Operation extends Pick<
  RouteConfig,
  'method' | 'path' | 'description' | 'request' | 'responses'
> {
  operationId: string;
  summary: string;
  bearer?: keyof typeof AUTHENTICATION_ERRORS;
  /** The codes specific to the operation; those implied by `bearer` and `request` are added. */
  errors?: ErrorCode[];
}

export function describeJsonBody(schema: ZodType) {
  return { body: { required: true, content: { 'application/json': { schema } } } };
}

export function describeJsonResponse(description: string, schema: ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

export function createRouteConfig({ bearer, errors = [], ...route }: Operation): RouteConfig {
  const codes: ErrorCode[] = [...errors, 'internal_error', 'service_unavailable'];
  if (bearer) codes.push(AUTHENTICATION_ERRORS[bearer]);
  if (route.request) codes.push('invalid_request');
  if (route.request?.body) codes.push(...BODY_ERRORS);

  const responses = { ...route.responses };
  for (const status of new Set(codes.map((code) => ERROR_STATUSES[code]))) {
    const description = codes.filter((code) => ERROR_STATUSES[code] === status).join(', ');
    responses[status] = describeJsonResponse(description, errorResponseSchema);
  }
  return { ...route, security: bearer ? [{ [bearer]: [] }] : [], responses };
}
