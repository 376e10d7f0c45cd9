import { and, count, eq } from 'drizzle-orm';
import { Hono } from 'hono';

import { seriesName } from '@/domain/bagLabels';

import { bagSeries } from '../database/bagSchema';
import { writeFarm } from '../http/access';
import type { Services, SignedIn } from '../http/context';
import { idParam } from '../http/input';
import { Refusal } from '../http/refusal';

/** As many as three letters can name. A device without letters makes up four. */
const MAX_DEVICES = 16 + 16 ** 2 + 16 ** 3;

export const bagRoutes = ({ database }: Services) =>
  new Hono<SignedIn>().post('/farms/:farmId/bag-series/:deviceId', async (c) => {
    const deviceId = idParam(c, 'deviceId');
    const number = await writeFarm(database, c, 'worker', async ({ tx, farmId }) => {
      const ofFarm = eq(bagSeries.farmId, farmId);
      const [given] = await tx
        .select()
        .from(bagSeries)
        .where(and(ofFarm, eq(bagSeries.deviceId, deviceId)));
      if (given) return given.number;
      const [{ next = 0 } = {}] = await tx.select({ next: count() }).from(bagSeries).where(ofFarm);
      if (next >= MAX_DEVICES) throw new Refusal(422, 'tooMany');
      await tx.insert(bagSeries).values({ farmId, deviceId, number: next });
      return next;
    });
    return c.json({ series: seriesName(number) });
  });
