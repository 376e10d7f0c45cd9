import { randomBytes } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';

import { sessions, users } from '../database/accountSchema';
import type { Database, Queries } from '../database/database';
import type { SignedIn } from '../http/context';
import { Refusal } from '../http/refusal';
import { digest } from './secrets';

/** Counted from the last use, so a phone left in a drawer between seasons is still signed in. */
const expiry = sql`now() + interval '400 days'`;

const presented = (c: Context) =>
  eq(sessions.tokenHash, digest(c.req.header('authorization')?.replace(/^Bearer +/i, '') ?? ''));

export async function openSession(tx: Queries, userId: string) {
  const token = randomBytes(32).toString('base64url');
  await tx.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  await tx.insert(sessions).values({ tokenHash: digest(token), userId, expiresAt: expiry });
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  return { token, user };
}

export const closeSession = (tx: Queries, c: Context) => tx.delete(sessions).where(presented(c));

export const requireSession = (database: Database) =>
  createMiddleware<SignedIn>(async (c, next) => {
    const [session] = await database.readAsGate((tx) =>
      tx
        .select({
          userId: sessions.userId,
          // Sliding once a day keeps most requests free of a write.
          slides: sql<boolean>`${sessions.expiresAt} < ${expiry} - interval '1 day'`,
        })
        .from(sessions)
        .where(and(presented(c), gt(sessions.expiresAt, sql`now()`))),
    );
    if (!session) throw new Refusal(401, 'signedOut');
    if (session.slides) {
      // A full disk refuses this, and must not stop a read. The next request tries again.
      await database
        .asGate((tx) => tx.update(sessions).set({ expiresAt: expiry }).where(presented(c)))
        .catch(() => undefined);
    }
    c.set('userId', session.userId);
    await next();
  });
