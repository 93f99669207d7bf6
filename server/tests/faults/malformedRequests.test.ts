import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeSignature, SIGNATURE_HEADER } from '../../src/whatsapp/signature.js';
import { startSignedIn } from '../helpers/accounts.js';
import { linkBot } from '../helpers/bot.js';
import { dumpDatabase } from '../helpers/dumpDatabase.js';
import { startGoogleIssuer } from '../helpers/googleIssuer.js';
import { operations, type DocumentedOperation } from '../helpers/openApiOperations.js';
import { WEBHOOK_SECRETS } from '../helpers/testServer.js';
import { buildValidValue, listInvalidValues, textArbitrary } from './invalidValues.js';
import { FAULT_SEED, FAULT_TEST_OPTIONS, sampleValues } from './settings.js';

/** About 1 MiB of concatenated gzip members that inflate to 1 GiB. */
const GZIP_BOMB = Buffer.concat(Array<Buffer>(1024).fill(gzipSync(Buffer.alloc(1024 ** 2, ' '))));

interface RequestParts {
  body?: string | Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
  /** The percent-encoded value of every path and query parameter. */
  parameter?: string;
}

function buildPath({ path, parameters = [] }: DocumentedOperation, parameter: string): string {
  const query = parameters
    .filter((declared) => declared.in === 'query')
    .map(({ name }) => `${name}=${parameter}`);
  return `${path.replace(/\{\w+\}/, () => parameter)}?${query.join('&')}`;
}

/** Sends each request with valid credentials, so that it reaches the route's validation. */
async function sendRequests(operation: DocumentedOperation, requests: RequestParts[]) {
  const { google } = await startGoogleIssuer();
  const { server, accessToken } = await startSignedIn({ google, trustProxyHops: 1 });
  const token = operation.security[0]?.botToken ? (await linkBot(server)).botToken : accessToken;
  const initialRows = await dumpDatabase(server.database);

  const responses: { status: number; text: string }[] = [];
  for (const { body, headers, parameter = randomUUID() } of requests) {
    const response = await fetch(server.url + buildPath(operation, parameter), {
      method: operation.method,
      body,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': Object.keys(operation.requestBody?.content ?? {})[0] ?? '',
        [SIGNATURE_HEADER]: computeSignature(WEBHOOK_SECRETS.appSecret, Buffer.from(body ?? '')),
        // An address per request, so that the rate limits do not hide the validation.
        'X-Forwarded-For': `2001:db8:${responses.length.toString(16)}::1`,
        ...headers,
      },
    });
    responses.push({ status: response.status, text: await response.text() });
  }
  return { responses, initialRows, finalRows: await dumpDatabase(server.database) };
}

/** Expects a 4xx whose code the operation documents, and an unchanged database. */
async function expectRefusals(
  operation: DocumentedOperation,
  requests: RequestParts[],
  statusPattern = /^4/,
) {
  const { responses, initialRows, finalRows } = await sendRequests(operation, requests);
  for (const { status, text } of responses) {
    expect(String(status), text).toMatch(statusPattern);
    expect(operation.responses[status]?.description.split(', ')).toContain(JSON.parse(text).code);
  }
  expect(finalRows).toBe(initialRows);
}

describe.each(operations)(`$method $path (seed ${FAULT_SEED})`, FAULT_TEST_OPTIONS, (operation) => {
  const jsonSchema = operation.requestBody?.content['application/json']?.schema;

  it('is mounted', async () => {
    const { responses } = await sendRequests(operation, [{}]);

    expect(responses[0]?.text).not.toContain('"not_found"');
  });

  if (operation.security.length > 0) {
    it('refuses a missing or malformed token', async () => {
      const values = ['', 'Bearer', 'Bearer a.b.c', 'Basic YTpi'];

      await expectRefusals(
        operation,
        values.map((Authorization) => ({ headers: { Authorization } })),
        /401/,
      );
    });
  }

  if (operation.parameters?.some((parameter) => parameter.in !== 'header')) {
    it('refuses malformed parameters', async () => {
      const values = sampleValues(textArbitrary, 15).map((text) =>
        encodeURIComponent(`?${text.toWellFormed()}`),
      );
      const body = operation.requestBody && 'audio';

      await expectRefusals(
        operation,
        [...values, '%', '%ff'].map((parameter) => ({ parameter, body })),
      );
    });
  }

  if (operation.requestBody) {
    it('refuses a gzip bomb', async () => {
      await expectRefusals(
        operation,
        [{ body: GZIP_BOMB, headers: { 'Content-Encoding': 'gzip' } }],
        /413/,
      );
    });

    it('refuses a missing or undecodable body', async () => {
      await expectRefusals(operation, [
        {},
        { body: '{}', headers: { 'Content-Type': 'text/plain' } },
        { body: '{}', headers: { 'Content-Type': ';;' } },
        { body: '{}', headers: { 'Content-Type': 'application/json; charset=latin1' } },
        { body: '{}', headers: { 'Content-Encoding': 'compress' } },
        { body: '{}', headers: { 'Content-Encoding': 'gzip' } },
        { body: gzipSync('{}').subarray(0, -6), headers: { 'Content-Encoding': 'gzip' } },
      ]);
    });
  }

  if (jsonSchema) {
    const validJson = JSON.stringify(buildValidValue(jsonSchema));

    it('refuses a body that is not a JSON object', async () => {
      const bodies = [
        ...sampleValues(fc.uint8Array({ minLength: 3 }), 5),
        ...sampleValues(fc.integer({ min: 1, max: validJson.length - 1 }), 5).map((length) =>
          validJson.slice(0, length),
        ),
        '['.repeat(20_000) + ']'.repeat(20_000),
      ];

      await expectRefusals(
        operation,
        bodies.map((body) => ({ body })),
      );
    });

    it('refuses a body that breaks any one rule of its schema', async () => {
      const values = listInvalidValues(jsonSchema).flatMap((arbitrary, index) =>
        sampleValues(arbitrary, 2, index),
      );

      await expectRefusals(
        operation,
        values.map((value) => ({ body: JSON.stringify(value) })),
      );
    });

    it('never answers 5xx to arbitrary text in its text fields', async () => {
      const bodies = sampleValues(textArbitrary, 20).map((text) =>
        validJson.replaceAll('"text"', () => JSON.stringify(text)),
      );

      const { responses } = await sendRequests(
        operation,
        bodies.map((body) => ({ body })),
      );

      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    });
  }
});
