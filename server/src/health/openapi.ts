import { z } from 'zod';
import { describeJsonResponse, type Operation } from '../openapi/operations.js';

const healthSchema = z.object({ ok: z.literal(true) }).meta({ id: 'Health' });

export const healthOperations: Operation[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Liveness probe',
    responses: { 200: describeJsonResponse('The process is running.', healthSchema) },
  },
  {
    method: 'get',
    path: '/ready',
    operationId: 'getReadiness',
    summary: 'Readiness probe',
    responses: { 200: describeJsonResponse('PostgreSQL answers.', healthSchema) },
  },
];
