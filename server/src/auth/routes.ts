import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { parseJsonBody } from '../middleware/parseBody.js';
import { limitByAddress } from '../rateLimit/limitByAddress.js';
import { parseInput } from '../validation.js';
import { verifyGoogleCredentials } from './google.js';
import { sendPhoneCode, verifyPhoneCredentials } from './phoneCodeService.js';
import { requireSession } from './requireSession.js';
import {
  googleCredentialsSchema,
  phoneCodeRequestSchema,
  phoneCredentialsSchema,
  refreshRequestSchema,
} from './schemas.js';
import { deleteOtherSessions, deleteSession } from './sessionQueries.js';
import { refreshSession, startSession } from './sessionService.js';

export function createAuthRouter(dependencies: Dependencies): Router {
  const { database, google, getCurrentTime } = dependencies;
  const router = Router();
  const authenticate = requireSession(dependencies);
  const limitSms = limitByAddress(database, 'sms');
  const limitSignIn = limitByAddress(database, 'signIn');

  router.post('/phone/request', limitSms, parseJsonBody(), async (request, response) => {
    const codeRequest = parseInput(phoneCodeRequestSchema, request.body);
    response.json(await sendPhoneCode(dependencies, codeRequest));
  });

  router.post('/phone/verify', limitSignIn, parseJsonBody(), async (request, response) => {
    const credentials = parseInput(phoneCredentialsSchema, request.body);
    const phone = await verifyPhoneCredentials(dependencies, credentials);
    response.json(await startSession(dependencies, { phone }));
  });

  router.post('/google', limitSignIn, parseJsonBody(), async (request, response) => {
    const credentials = parseInput(googleCredentialsSchema, request.body);
    const googleSubject = await verifyGoogleCredentials(google, credentials, getCurrentTime());
    response.json(await startSession(dependencies, { googleSubject }));
  });

  router.post('/refresh', parseJsonBody(), async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    response.json(await refreshSession(dependencies, refreshToken));
  });

  router.post('/sign-out', authenticate, async (_request, response) => {
    await deleteSession(database, response.locals.session);
    response.sendStatus(204);
  });

  router.post('/sign-out-others', authenticate, async (_request, response) => {
    await deleteOtherSessions(database, response.locals.session);
    response.sendStatus(204);
  });

  return router;
}
