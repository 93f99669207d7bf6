import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { insertDebt } from '../src/bot/debtQueries.js';
import { issueLinkCode, linkSender } from '../src/bot/linkService.js';
import { botLinkRequestSchema } from '../src/bot/schemas.js';
import { lockSender } from '../src/bot/senderQueries.js';
import { runTransaction } from '../src/database/connection.js';
import type { Dependencies } from '../src/dependencies.js';
import { parseJsonBody } from '../src/middleware/parseBody.js';
import { normalizeCode } from '../src/secrets.js';
import { parseInput } from '../src/validation.js';

const DEMO_LINK_CODE = 'JARA2345';
const DEMO_DEBTS = [
  {
    externalId: 'b-1029',
    customerName: 'Ada',
    phone: '08012345678',
    amount: 300_000,
    note: 'rice',
    createdAt: new Date('2025-03-02T10:00:00Z'),
  },
  {
    externalId: 'b-1030',
    customerName: 'Bola',
    phone: null,
    amount: 450_000,
    note: '3 tins milk',
    createdAt: new Date('2025-03-02T11:30:00Z'),
  },
];

/**
 * Links the demo code to a new sender with two fixed debts, so that the code never runs out and
 * one use does not revoke another. Other codes pass through to the production route.
 */
export function createDemoBotLinkRouter(dependencies: Dependencies): Router {
  return Router().post('/bot/link', parseJsonBody(), async (request, response, next) => {
    const { code } = parseInput(botLinkRequestSchema, request.body);
    if (normalizeCode(code) !== DEMO_LINK_CODE) return next();

    const senderId = `demo-${randomUUID()}`;
    const linkCode = await runTransaction(dependencies.database, async (transaction) => {
      await lockSender(transaction, senderId);
      for (const debt of DEMO_DEBTS) await insertDebt(transaction, { ...debt, senderId });
      return issueLinkCode(dependencies, transaction, senderId);
    });
    response.json(await linkSender(dependencies, linkCode));
  });
}
