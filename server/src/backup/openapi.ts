import { MAX_PAGE_BYTES, MAX_PAGE_RECORDS } from '../limits.js';
import { describeJsonBody, describeJsonResponse, type Operation } from '../openapi/operations.js';
import {
  backupPageSchema,
  backupResultSchema,
  backupSummarySchema,
  restorePageSchema,
  restoreQuerySchema,
} from './schemas.js';

export const backupOperations: Operation[] = [
  {
    method: 'post',
    path: '/backup/records',
    operationId: 'uploadBackupPage',
    summary: 'Store one page of records, all or nothing',
    description:
      `At most ${MAX_PAGE_RECORDS} records across the lists, and ${MAX_PAGE_BYTES} bytes after ` +
      'decompression (`Content-Encoding: gzip` is accepted). The newer `updatedAt` wins; on a ' +
      "tie the server's copy stays.",
    bearer: 'accessToken',
    request: describeJsonBody(backupPageSchema),
    responses: { 200: describeJsonResponse('The page is committed.', backupResultSchema) },
    errors: ['invalid_records', 'too_many_records', 'record_quota_exceeded'],
  },
  {
    method: 'get',
    path: '/backup/records',
    operationId: 'getRestorePage',
    summary: 'Read one page of records, deleted ones included',
    description:
      'Pages run through transactions, then voice notes, then customers. Every page carries ' +
      'the business profile.',
    bearer: 'accessToken',
    request: { query: restoreQuerySchema },
    responses: { 200: describeJsonResponse('The page.', restorePageSchema) },
    errors: ['invalid_cursor'],
  },
  {
    method: 'get',
    path: '/backup/summary',
    operationId: 'getBackupSummary',
    summary: 'Read the record counts and the last backup time',
    bearer: 'accessToken',
    responses: { 200: describeJsonResponse('The summary.', backupSummarySchema) },
  },
];
