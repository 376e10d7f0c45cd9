import { eq, getTableColumns, sql } from 'drizzle-orm';
import { Hono } from 'hono';

import { profile, sessionName } from '@/domain/account';

import { devicesOf, signOutDevice } from '../auth/devices';
import { sessionIdOf } from '../auth/sessions';
import { users } from '../database/accountSchema';
import { rowsOf } from '../database/database';
import type { Services, SignedIn } from '../http/context';
import { readBody, validated } from '../http/input';
import { Refusal } from '../http/refusal';

const account = { ...getTableColumns(users), email: sql<string | null>`email_of(me(), null)` };

export const meRoutes = ({ database }: Services) =>
  new Hono<SignedIn>()
    .get('/me', async (c) => {
      const userId = c.get('userId');
      const [user] = await database.readAsMember(userId, (tx) =>
        tx.select(account).from(users).where(eq(users.id, userId)),
      );
      return c.json(user);
    })
    .get('/me/sessions', async (c) => {
      const sessions = await database.readAsGate((tx) =>
        devicesOf(tx, c.get('userId'), sessionIdOf(c)),
      );
      return c.json({ sessions });
    })
    .delete('/me/sessions/:id', async (c) => {
      const id = validated(sessionName, c.req.param('id'));
      await database.asGate((tx) => signOutDevice(tx, c.get('userId'), id));
      return c.body(null, 204);
    })
    .patch('/me', async (c) => {
      const changes = await readBody(c, profile);
      const userId = c.get('userId');
      const [user] = await database.asMember(userId, (tx) =>
        tx.update(users).set(changes).where(eq(users.id, userId)).returning(account),
      );
      return c.json(user);
    })
    .delete('/me', async (c) => {
      const userId = c.get('userId');
      await database.asMember(userId, async (tx) => {
        // In id order, so that two people leaving at once cannot deadlock.
        await tx.execute(sql`select lock_farm(id) from (select id from farms order by id) mine`);
        const farms = await rowsOf<{ id: string; name: string }>(
          tx,
          sql`select id, name from farms where not exists (
                select from memberships
                where farm_id = farms.id and role = 'owner' and user_id <> ${userId}
              ) order by name`,
        );
        if (farms.length > 0) {
          const field = farms.map(({ name }) => name).join(', ');
          throw new Refusal(409, { code: 'soleOwner', field }, { farms });
        }
        await tx.delete(users).where(eq(users.id, userId));
      });
      return c.body(null, 204);
    });
