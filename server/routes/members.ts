import { and, eq } from 'drizzle-orm';
import { Hono } from 'hono';

import { roleChoice } from '@/domain/farm';

import { users } from '../database/accountSchema';
import { memberships } from '../database/farmSchema';
import { readFarm, writeFarm } from '../http/access';
import type { Services, SignedIn } from '../http/context';
import { idParam, readBody } from '../http/input';
import { Refusal } from '../http/refusal';

const membership = (farmId: string, userId: string) =>
  and(eq(memberships.farmId, farmId), eq(memberships.userId, userId));

/** The database's trigger holds the last-Owner rule, whoever asks. */
function explainLastOwner(error: Error): never {
  const raised = error.cause instanceof Error && error.cause.message === 'lastOwner';
  throw raised ? new Refusal(409, 'lastOwner') : error;
}

export const memberRoutes = ({ database }: Services) =>
  new Hono<SignedIn>()
    .get('/farms/:farmId/members', async (c) => {
      const members = await readFarm(database, c, 'viewer', ({ tx, farmId }) =>
        tx
          .select({
            userId: memberships.userId,
            displayName: users.displayName,
            role: memberships.role,
            joinedAt: memberships.joinedAt,
          })
          .from(memberships)
          .innerJoin(users, eq(users.id, memberships.userId))
          .where(eq(memberships.farmId, farmId))
          .orderBy(memberships.role, users.displayName),
      );
      return c.json({ members });
    })
    .patch('/farms/:farmId/members/:userId', async (c) => {
      const target = idParam(c, 'userId');
      const { role } = await readBody(c, roleChoice);
      const [member] = await writeFarm(database, c, 'owner', ({ tx, farmId }) =>
        tx.update(memberships).set({ role }).where(membership(farmId, target)).returning(),
      ).catch(explainLastOwner);
      if (!member) throw new Refusal(404, 'notFound');
      return c.json(member);
    })
    .delete('/farms/:farmId/members/:userId', async (c) => {
      const target = idParam(c, 'userId');
      const least = target === c.get('userId') ? 'viewer' : 'owner';
      await writeFarm(database, c, least, ({ tx, farmId }) =>
        tx.delete(memberships).where(membership(farmId, target)),
      ).catch(explainLastOwner);
      return c.body(null, 204);
    });
