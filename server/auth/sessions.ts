import { randomBytes } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';

import { endedSessions, sessions, users } from '../database/accountSchema';
import type { Database, Queries } from '../database/database';
import type { SignedIn } from '../http/context';
import { Refusal } from '../http/refusal';
import { deviceNamed, SESSION_LIFE } from './devices';
import { digest } from './secrets';

const expiry = sql`now() + ${SESSION_LIFE}`;

/** A session is known by its token's hash, which can end it but not use it. */
export const sessionIdOf = (c: Context): string =>
  digest(c.req.header('authorization')?.replace(/^Bearer +/i, '') ?? '');

const presented = (c: Context) => eq(sessions.tokenHash, sessionIdOf(c));

export async function openSession(tx: Queries, userId: string) {
  const token = randomBytes(32).toString('base64url');
  await tx.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  await tx.delete(endedSessions).where(lt(endedSessions.expiresAt, sql`now()`));
  await tx.insert(sessions).values({ tokenHash: digest(token), userId, expiresAt: expiry });
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  return { token, user };
}

export const closeSession = (tx: Queries, id: string) =>
  tx.delete(sessions).where(eq(sessions.tokenHash, id));

export const requireSession = (database: Database) =>
  createMiddleware<SignedIn>(async (c, next) => {
    const [session] = await database.readAsGate((tx) =>
      tx
        .select({
          userId: sessions.userId,
          // Sliding once a day keeps most requests free of a write.
          slides: sql<boolean>`${sessions.device} is null or ${sessions.expiresAt} < ${expiry} - interval '1 day'`,
        })
        .from(sessions)
        .where(and(presented(c), gt(sessions.expiresAt, sql`now()`))),
    );
    if (!session) {
      const [why] = await database.readAsGate((tx) =>
        tx
          .select({ ending: endedSessions.ending })
          .from(endedSessions)
          .where(eq(endedSessions.tokenHash, sessionIdOf(c))),
      );
      throw new Refusal(401, 'signedOut', why);
    }
    if (session.slides) {
      const device = deviceNamed(c.req.header('user-agent'));
      // A full disk refuses this, and must not stop a read. The next request tries again.
      await database
        .asGate((tx) => tx.update(sessions).set({ expiresAt: expiry, device }).where(presented(c)))
        .catch(() => undefined);
    }
    c.set('userId', session.userId);
    await next();
  });
