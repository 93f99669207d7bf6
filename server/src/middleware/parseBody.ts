import express, { type RequestHandler } from 'express';
import { ApiError } from '../errors.js';
import { MAX_JSON_BODY_BYTES } from '../limits.js';

/** Express's parsers skip a body of another type, which would then be reported as missing. */
function requireContentType(contentTypes: string[], parser: RequestHandler): RequestHandler {
  return (request, response, next) => {
    if (request.is(contentTypes) === false) {
      throw new ApiError(
        'unsupported_media_type',
        `Content-Type must be ${contentTypes.join(' or ')}`,
      );
    }
    return parser(request, response, next);
  };
}

/** `express.json` reads no bytes as `{}`, which would acknowledge a backup whose body was lost. */
function assertNotEmpty(_request: unknown, _response: unknown, rawBody: Buffer) {
  if (rawBody.length === 0) throw new Error('The body is empty');
}

/** `limitBytes` applies after decompression, which stops as soon as it is exceeded. */
export function parseJsonBody(limitBytes = MAX_JSON_BODY_BYTES): RequestHandler {
  return requireContentType(
    ['application/json'],
    express.json({ limit: limitBytes, verify: assertNotEmpty }),
  );
}

export function parseRawBody(contentTypes: string[], limitBytes: number): RequestHandler {
  return requireContentType(contentTypes, express.raw({ type: contentTypes, limit: limitBytes }));
}

/** Returns the bytes that `parseRawBody` read. */
export function getRawBody({ body }: { body: unknown }): Buffer {
  if (!Buffer.isBuffer(body) || body.length === 0) {
    throw new ApiError('invalid_request', 'The body is empty');
  }
  return body;
}
