import Bowser from 'bowser';
import { and, desc, eq, gt, sql } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';

import { endedSessions, sessions } from '../database/accountSchema';
import type { Queries } from '../database/database';

/** Counted from the last use, so a phone left in a drawer between seasons is still signed in. */
export const SESSION_LIFE = sql`interval '400 days'`;

/** The phone app sends only the name of its platform's network library. */
export function deviceNamed(userAgent = ''): string {
  if (userAgent.startsWith('okhttp')) return 'Android';
  if (userAgent.includes('CFNetwork')) return 'iOS';
  if (!userAgent) return '';
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300));
  return [browser.name, os.name].filter(Boolean).join(', ').slice(0, LIMITS.name);
}

export const devicesOf = (tx: Queries, userId: string, askingId: string) =>
  tx
    .select({
      id: sessions.tokenHash,
      device: sessions.device,
      usedAt: sql`${sessions.expiresAt} - ${SESSION_LIFE}`.mapWith(sessions.expiresAt),
      isThisOne: eq(sessions.tokenHash, askingId),
    })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, sql`now()`)))
    .orderBy(desc(sessions.expiresAt));

export async function signOutDevice(tx: Queries, userId: string, id: string): Promise<void> {
  const [ended] = await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), eq(sessions.tokenHash, id)))
    .returning({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt });
  if (ended) await tx.insert(endedSessions).values({ ...ended, ending: 'signedOutElsewhere' });
}
