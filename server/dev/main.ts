import express from 'express';
import { createApp } from '../src/app.js';
import { loadCommonConfig } from '../src/config.js';
import { applyMigrations } from '../src/database/migrations.js';
import { createCommonDependencies, type Dependencies } from '../src/dependencies.js';
import { handleError } from '../src/middleware/handleError.js';
import { runServer } from '../src/server.js';
import { runEntryPoint } from '../src/startup.js';
import { allowWebPreview } from './allowWebPreview.js';
import { createDatabaseIfMissing } from './databases.js';
import { createDemoBotLinkRouter } from './demoBotLink.js';
import { loadDevelopmentEnvironment } from './environment.js';
import { createGoogleStandIn } from './googleStandIn.js';
import { createSmsStandIn } from './smsStandIn.js';
import { createWhatsAppStandIn } from './whatsAppStandIn.js';

await runEntryPoint(async () => {
  loadDevelopmentEnvironment();
  const config = loadCommonConfig(process.env);
  await createDatabaseIfMissing(config.database.url);
  await applyMigrations(config.database.url);

  const sms = createSmsStandIn();
  const google = await createGoogleStandIn();
  const whatsApp = createWhatsAppStandIn();
  const dependencies: Dependencies = {
    ...(await createCommonDependencies(config)),
    smsGateway: sms.gateway,
    google: google.signIn,
    whatsApp: whatsApp.connection,
  };

  const app = express();
  app.use(allowWebPreview);
  app.use(sms.router, google.router, whatsApp.router, createDemoBotLinkRouter(dependencies));
  app.use(createApp(dependencies));
  app.use(handleError);
  await runServer(app, dependencies, config.core.listen);
});
