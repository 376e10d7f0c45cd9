import { and, eq, sql } from 'drizzle-orm';
import equal from 'fast-deep-equal';
import { Hono } from 'hono';

import { memberRights, type Author } from '@/domain/farm';

import { users } from '../database/accountSchema';
import { rowsOf } from '../database/database';
import { memberships } from '../database/farmSchema';
import { readFarm, whileRightsHold, writeFarm } from '../http/access';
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

const changeRights: typeof writeFarm = (database, c, ...rest) =>
  whileRightsHold(idParam(c, 'farmId'), () => writeFarm(database, c, ...rest));

export const memberRoutes = ({ database }: Services) =>
  new Hono<SignedIn>()
    .get('/farms/:farmId/members', async (c) => {
      const team = await readFarm(database, c, 'viewer', async ({ tx, farmId }) => ({
        members: await tx
          .select({
            userId: memberships.userId,
            displayName: users.displayName,
            email: sql<string | null>`email_of(${users.id}, ${farmId})`,
            role: memberships.role,
            seesPositions: memberships.seesPositions,
            joinedAt: memberships.joinedAt,
          })
          .from(memberships)
          .innerJoin(users, eq(users.id, memberships.userId))
          .where(eq(memberships.farmId, farmId))
          .orderBy(memberships.role, users.displayName),
        former: await rowsOf<Author>(
          tx,
          sql`select user_id "userId", display_name "displayName" from former_members(${farmId})`,
        ),
      }));
      return c.json(team);
    })
    .patch('/farms/:farmId/members/:userId', async (c) => {
      const target = idParam(c, 'userId');
      const rights = await readBody(c, memberRights);
      const [member] = await changeRights(database, c, 'viewer', async (caller) => {
        const { tx, farmId } = caller;
        const seat = membership(farmId, target);
        if (caller.role === 'owner')
          return tx.update(memberships).set(rights).where(seat).returning();
        // Someone who stepped down and lost the reply asks again for the role that they now have.
        if (target === caller.userId && equal(rights, { role: caller.role }))
          return tx.select().from(memberships).where(seat);
        throw new Refusal(403, 'forbidden');
      }).catch(explainLastOwner);
      if (!member) throw new Refusal(404, 'notFound');
      return c.json(member);
    })
    .delete('/farms/:farmId/members/:userId', async (c) => {
      const target = idParam(c, 'userId');
      const least = target === c.get('userId') ? 'viewer' : 'owner';
      await changeRights(database, c, least, ({ tx, farmId }) =>
        tx.delete(memberships).where(membership(farmId, target)),
      ).catch(explainLastOwner);
      return c.body(null, 204);
    });
