import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { accountOperations } from '../account/openapi.js';
import { authOperations } from '../auth/openapi.js';
import { backupOperations } from '../backup/openapi.js';
import { botOperations } from '../bot/openapi.js';
import { healthOperations } from '../health/openapi.js';
import { mediaOperations } from '../media/openapi.js';
import { whatsAppOperations } from '../whatsapp/openapi.js';
import { createRouteConfig } from './operations.js';

const operations = [
  ...authOperations,
  ...accountOperations,
  ...backupOperations,
  ...mediaOperations,
  ...botOperations,
  ...whatsAppOperations,
  ...healthOperations,
];

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  for (const name of ['accessToken', 'botToken']) {
    registry.registerComponent('securitySchemes', name, { type: 'http', scheme: 'bearer' });
  }
  for (const operation of operations) registry.registerPath(createRouteConfig(operation));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Jarabook API',
      version: '1.0.0',
      description:
        'Amounts are integer kobo. Instants are ISO 8601 in UTC, kept to the millisecond. Text ' +
        'lengths count Unicode code points. An omitted nullable field is null, an omitted list ' +
        'is empty, and an unknown field is refused.',
    },
  });
}
