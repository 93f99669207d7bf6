import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './account/routes.js';
import { createAuthRouter } from './auth/routes.js';
import { createBackupRouter } from './backup/routes.js';
import { createBotRouter } from './bot/routes.js';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './errors.js';
import { createHealthRouter } from './health/routes.js';
import { createMediaRouter } from './media/routes.js';
import { handleError } from './middleware/handleError.js';
import { logRequests } from './middleware/logRequests.js';
import { createWebhookRouter } from './whatsapp/routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustProxyHops);
  app.set('etag', false);

  app.use(logRequests(dependencies.logger));
  app.use(helmet());
  app.use(compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createHealthRouter(dependencies));
  app.use('/auth', createAuthRouter(dependencies));
  app.use('/account', createAccountRouter(dependencies));
  app.use('/backup', createBackupRouter(dependencies));
  app.use('/media', createMediaRouter(dependencies));
  app.use('/bot', createBotRouter(dependencies));
  if (dependencies.whatsApp) {
    app.use('/bot/webhook', createWebhookRouter(dependencies, dependencies.whatsApp));
  }

  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(handleError);
  return app;
}
