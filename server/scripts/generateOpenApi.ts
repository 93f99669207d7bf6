import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/openapi/document.js';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  JSON.stringify(createOpenApiDocument()),
);
