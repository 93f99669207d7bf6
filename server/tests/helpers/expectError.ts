import type { Response } from 'supertest';
import { expect } from 'vitest';
import type { ErrorCode } from '../../src/errors.js';

export function expectError(response: Response, status: number, code: ErrorCode) {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}
