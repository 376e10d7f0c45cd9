import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import { Hono } from 'hono';

import type { Services } from '../http/context';
import { Refusal } from '../http/refusal';

const PATIENCE_MS = 3000;

export const healthRoutes = ({ database }: Services) =>
  new Hono().get('/health', async (c) => {
    const answers = await Promise.race([
      database.readAsGate((tx) => tx.execute(sql`select 1`)).then(Boolean, () => false),
      sleep(PATIENCE_MS, false, { ref: false }),
    ]);
    if (!answers) throw new Refusal(503, 'databaseDown');
    return c.json({ status: 'ok' });
  });
