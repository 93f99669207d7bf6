import { Router } from 'express';
import { verifyGoogleCredentials } from '../auth/google.js';
import { verifyPhoneCredentials } from '../auth/phoneCodeService.js';
import { requireSession } from '../auth/requireSession.js';
import { googleCredentialsSchema, phoneCredentialsSchema } from '../auth/schemas.js';
import type { Dependencies } from '../dependencies.js';
import { parseJsonBody } from '../middleware/parseBody.js';
import { limitByAddress } from '../rateLimit/limitByAddress.js';
import { parseInput } from '../validation.js';
import { getAccount } from './queries.js';
import { deleteAccount, linkIdentity } from './service.js';

export function createAccountRouter(dependencies: Dependencies): Router {
  const { database, google, getCurrentTime } = dependencies;
  const router = Router();
  const limitSignIn = limitByAddress(database, 'signIn');
  router.use(requireSession(dependencies));

  router.get('/', async (_request, response) => {
    response.json(await getAccount(database, response.locals.session.userId));
  });

  router.delete('/', async (_request, response) => {
    await deleteAccount(dependencies, response.locals.session.userId);
    response.sendStatus(204);
  });

  router.post('/phone', limitSignIn, parseJsonBody(), async (request, response) => {
    const credentials = parseInput(phoneCredentialsSchema, request.body);
    const phone = await verifyPhoneCredentials(dependencies, credentials);
    response.json(await linkIdentity(dependencies, response.locals.session.userId, { phone }));
  });

  router.post('/google', limitSignIn, parseJsonBody(), async (request, response) => {
    const credentials = parseInput(googleCredentialsSchema, request.body);
    const googleSubject = await verifyGoogleCredentials(google, credentials, getCurrentTime());
    response.json(
      await linkIdentity(dependencies, response.locals.session.userId, { googleSubject }),
    );
  });

  return router;
}
