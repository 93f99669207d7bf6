import { expect, it } from 'vitest';
import { createOpenApiDocument } from '../src/openapi/document.js';
import { committedDocument } from './helpers/openApiOperations.js';

it('openapi.json is the output of `npm run generate:openapi`', () => {
  expect(committedDocument).toEqual(createOpenApiDocument());
});
