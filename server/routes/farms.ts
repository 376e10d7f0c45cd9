import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import * as v from 'valibot';

import { farmSettings, newFarm } from '@/domain/farm';

import type { Queries } from '../database/database';
import { farms, memberships } from '../database/farmSchema';
import { writeFarm } from '../http/access';
import type { Services, SignedIn } from '../http/context';
import { readBody } from '../http/input';
import { Refusal } from '../http/refusal';
import { checkMayCreateFarms, checkRoomForFarm } from '../quotas';

export const farmsOf = (tx: Queries, userId: string, farmId?: string) =>
  tx
    .select({
      ...getTableColumns(farms),
      role: memberships.role,
      seesPositions: memberships.seesPositions,
    })
    .from(farms)
    .innerJoin(memberships, eq(memberships.farmId, farms.id))
    .where(and(eq(memberships.userId, userId), farmId ? eq(farms.id, farmId) : undefined))
    .orderBy(farms.name);

/** What is left after a failure goes with the next deleted farm, or at the next start. */
export const purge = ({ database, log }: Services): Promise<void> =>
  database
    .purgeClosedFarms()
    .catch(() => log.error('A deleted farm’s rows could not all be removed'));

export function farmRoutes(services: Services) {
  const { database, settings } = services;
  return new Hono<SignedIn>()
    .get('/farms', async (c) => {
      const userId = c.get('userId');
      return c.json({ farms: await database.readAsMember(userId, (tx) => farmsOf(tx, userId)) });
    })
    .post('/farms', async (c) => {
      const { id, name, seasonStartMonth, currency, timeZone } = await readBody(c, newFarm);
      const userId = c.get('userId');
      await checkMayCreateFarms(services, userId);
      const [farm] = await database.asMember(userId, async (tx) => {
        await checkRoomForFarm(settings, { tx, userId, farmId: id });
        await tx.execute(
          sql`select create_farm(${id}, ${name}, ${seasonStartMonth}, ${currency}, ${timeZone})`,
        );
        return farmsOf(tx, userId, id);
      });
      if (!farm) throw new Refusal(409, 'idTaken');
      return c.json(farm);
    })
    .patch('/farms/:farmId', async (c) => {
      const changes = await readBody(c, v.partial(farmSettings));
      const [farm] = await writeFarm(database, c, 'manager', async ({ tx, farmId, userId }) => {
        if (Object.keys(changes).length > 0) {
          await tx.update(farms).set(changes).where(eq(farms.id, farmId));
        }
        return farmsOf(tx, userId, farmId);
      });
      return c.json(farm);
    })
    .delete('/farms/:farmId', async (c) => {
      await writeFarm(database, c, 'owner', ({ tx, farmId }) =>
        tx.execute(sql`select close_farm(${farmId})`),
      );
      await purge(services);
      return c.body(null, 204);
    });
}
