import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';

export function createHealthRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/health', (_request, response) => {
    response.json({ ok: true });
  });

  router.get('/ready', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ ok: true });
  });

  return router;
}
