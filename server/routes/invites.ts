import { and, eq, gt, sql } from 'drizzle-orm';
import { Hono } from 'hono';

import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  inviteAnswer,
  newInvite,
  tidyInviteCode,
} from '@/domain/farm';
import { LIMITS } from '@/domain/limits';
import { hidesPositions } from '@/domain/secrets';

import { randomCode } from '../auth/secrets';
import { users } from '../database/accountSchema';
import { rowsOf } from '../database/database';
import { invites } from '../database/farmSchema';
import { readFarm, writeFarm } from '../http/access';
import type { Services, SignedIn } from '../http/context';
import { readBody } from '../http/input';
import { spendTry } from '../http/rateLimit';
import { Refusal } from '../http/refusal';
import { farmsOf } from './farms';

const shown = {
  code: invites.code,
  role: invites.role,
  seesPositions: invites.seesPositions,
  expiresAt: invites.expiresAt,
};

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
      const wanted = await readBody(c, newInvite);
      const [invite] = await writeFarm(database, c, 'owner', async ({ tx, farmId, userId }) => {
        const asked = sql`${invites.requestId} = ${wanted.requestId ?? null}`;
        const made = await tx
          .select(shown)
          .from(invites)
          .where(and(openIn(farmId), asked));
        if (made.length > 0) return made;
        return tx
          .insert(invites)
          .values({
            code: randomCode(INVITE_ALPHABET, INVITE_LENGTH),
            farmId,
            ...wanted,
            seesPositions: !hidesPositions(wanted),
            createdBy: userId,
            expiresAt: sql`now() + make_interval(days => ${LIMITS.inviteDays})`,
          })
          .returning(shown);
      });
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
      const { code, displayName } = await readBody(c, inviteAnswer);
      const userId = c.get('userId');
      await spendTry(services, c, 'tryInvite', userId);
      const joined = await database.asMember(userId, async (tx) => {
        const [accepted] = await rowsOf<{ farmId: string; alreadyMember: boolean }>(
          tx,
          sql`select farm "farmId", already_member "alreadyMember" from use_invite(${tidyInviteCode(code)})`,
        );
        if (!accepted) throw new Refusal(404, 'inviteNotValid');
        const { farmId, alreadyMember } = accepted;
        if (displayName && !alreadyMember) {
          await tx.update(users).set({ displayName }).where(eq(users.id, userId));
        }
        const [farm] = await farmsOf(tx, userId, farmId);
        return { ...farm, alreadyMember };
      });
      return c.json(joined);
    });
}
