import { createRemoteJWKSet } from 'jose';
import { createApp } from './app.js';
import { GOOGLE_JWKS_URL } from './auth/google.js';
import { loadProductionConfig } from './config.js';
import { assertMigrated } from './database/migrations.js';
import { createCommonDependencies, type Dependencies } from './dependencies.js';
import { runServer } from './server.js';
import { createKannelGateway } from './sms/kannel.js';
import { runEntryPoint } from './startup.js';
import { createCloudApiClient } from './whatsapp/cloudApi.js';

await runEntryPoint(async () => {
  const config = loadProductionConfig(process.env);
  await assertMigrated(config.database.url);

  const dependencies: Dependencies = {
    ...(await createCommonDependencies(config)),
    smsGateway: createKannelGateway(config.kannel),
    google:
      config.googleClientIds.length > 0
        ? { clientIds: config.googleClientIds, getKey: createRemoteJWKSet(GOOGLE_JWKS_URL) }
        : null,
    whatsApp: config.whatsApp && {
      ...config.whatsApp.webhook,
      client: createCloudApiClient(config.whatsApp.cloudApi),
    },
  };
  await runServer(createApp(dependencies), dependencies, config.core.listen);
});
