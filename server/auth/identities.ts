import { randomUUID } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';

import { identities, users } from '../database/accountSchema';
import type { Queries } from '../database/database';

export interface Identity {
  issuer: string;
  subject: string;
}

export const emailIdentity = (email: string): Identity => ({ issuer: 'email', subject: email });

/** The user behind the first known of these proven identities, or a new one. Links them all. */
export async function userFor(tx: Queries, proven: Identity[], name: string): Promise<string> {
  let userId: string | undefined;
  for (const { issuer, subject } of proven) {
    // Two first sign-ins at once must not make two users.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${issuer}), hashtext(${subject}))`);
    const [known] = await tx
      .select()
      .from(identities)
      .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
    userId ??= known?.userId;
  }
  const id = userId ?? randomUUID();
  if (!userId) await tx.insert(users).values({ id, displayName: name.slice(0, LIMITS.name) });
  await tx
    .insert(identities)
    .values(proven.map((identity) => ({ ...identity, userId: id })))
    .onConflictDoNothing();
  return id;
}
