import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../database/errors.js';
import { ApiError } from '../errors.js';

/** The errors that Express's router and body parsers raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.int().optional(),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    return new ApiError('payload_too_large', `The body exceeds ${clientError.limit} bytes`);
  }
  if (clientError?.status === 415) {
    return new ApiError('unsupported_media_type', 'Unsupported Content-Encoding or charset');
  }
  if (clientError) return new ApiError('invalid_request', 'The URL or body cannot be decoded');

  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable', { cause: error });
  }
  return new ApiError('internal_error', 'Unexpected error', { cause: error });
}

export const handleError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  const apiError = convertToApiError(error);
  if (response.headersSent) return next(apiError);

  const { status, body } = apiError;
  response.locals.errorCode = body.code;
  if (status >= 500) response.err = apiError;
  if (body.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(body.retryAfterSeconds));
  }
  response.status(status).json(body);
};
