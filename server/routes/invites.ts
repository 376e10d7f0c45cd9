import { and, eq, gt, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import * as v from 'valibot';

import { INVITE_ALPHABET, INVITE_LENGTH, roleChoice, tidyInviteCode } from '@/domain/farm';
import { LIMITS } from '@/domain/limits';

import { randomCode } from '../auth/secrets';
import { rowsOf } from '../database/database';
import { invites } from '../database/farmSchema';
import { readFarm, writeFarm } from '../http/access';
import type { Services, SignedIn } from '../http/context';
import { readBody } from '../http/input';
import { spendTry } from '../http/rateLimit';
import { Refusal } from '../http/refusal';
import { farmsOf } from './farms';

const shown = { code: invites.code, role: invites.role, expiresAt: invites.expiresAt };

const openIn = (farmId: string) =>
  and(eq(invites.farmId, farmId), eq(invites.status, 'open'), gt(invites.expiresAt, sql`now()`));

export function inviteRoutes(services: Services) {
  const { database } = services;
  return new Hono<SignedIn>()
    .get('/farms/:farmId/invites', async (c) => {
      const open = await readFarm(database, c, 'owner', ({ tx, farmId }) =>
        tx.select(shown).from(invites).where(openIn(farmId)).orderBy(invites.expiresAt),
      );
      return c.json({ invites: open });
    })
    .post('/farms/:farmId/invites', async (c) => {
      const { role } = await readBody(c, roleChoice);
      const [invite] = await writeFarm(database, c, 'owner', ({ tx, farmId, userId }) =>
        tx
          .insert(invites)
          .values({
            code: randomCode(INVITE_ALPHABET, INVITE_LENGTH),
            farmId,
            role,
            createdBy: userId,
            expiresAt: sql`now() + make_interval(days => ${LIMITS.inviteDays})`,
          })
          .returning(shown),
      );
      return c.json(invite);
    })
    .delete('/farms/:farmId/invites/:code', async (c) => {
      const named = eq(invites.code, tidyInviteCode(c.req.param('code')));
      await writeFarm(database, c, 'owner', ({ tx, farmId }) =>
        tx
          .update(invites)
          .set({ status: 'revoked' })
          .where(and(openIn(farmId), named)),
      );
      return c.body(null, 204);
    })
    .post('/invites/accept', async (c) => {
      const { code } = await readBody(c, v.object({ code: v.string() }));
      const userId = c.get('userId');
      await spendTry(services, c, 'tryInvite', userId);
      const [farm] = await database.asMember(userId, async (tx) => {
        const [accepted] = await rowsOf<{ id: string | null }>(
          tx,
          sql`select accept_invite(${tidyInviteCode(code)}) id`,
        );
        if (!accepted?.id) throw new Refusal(404, 'inviteNotValid');
        return farmsOf(tx, userId, accepted.id);
      });
      return c.json(farm);
    });
}
