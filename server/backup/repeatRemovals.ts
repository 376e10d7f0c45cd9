import { randomUUID } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import { INVITE_ALPHABET, INVITE_LENGTH } from '@/domain/farm';
import { LIMITS } from '@/domain/limits';

import { randomCode } from '../auth/secrets';
import { sessions, users } from '../database/accountSchema';
import { rowsOf, type Queries } from '../database/database';
import { READ_ONLY, type Engine } from '../database/engine';
import { farms, invites, memberships } from '../database/farmSchema';
import { removals } from '../database/removalSchema';
import type { Removal } from './removalLog';

const REPEAT_LOCK = 7_878_788;

/**
 * A farm may have been handed to someone whose account the backup lacks. An account that nobody
 * can sign in to holds it then, and the operator gets an invite for its real Owner.
 */
async function holdFarmsOf(tx: Queries, userId: string, farmId: string | null) {
  const alone = await rowsOf<{ id: string; name: string }>(
    tx,
    sql`select farms.id, name from farms join memberships on farm_id = farms.id and role = 'owner'
        where farms.id = coalesce(${farmId}::uuid, farms.id)
        group by farms.id having bool_and(user_id = ${userId})`,
  );
  const notes: string[] = [];
  for (const { id, name } of alone) {
    const [holder, code] = [randomUUID(), randomCode(INVITE_ALPHABET, INVITE_LENGTH)];
    const expiresAt = sql`now() + make_interval(days => ${LIMITS.inviteDays})`;
    await tx.insert(users).values({ id: holder, displayName: '?' });
    await tx.insert(memberships).values({ farmId: id, userId: holder, role: 'owner' });
    await tx
      .insert(invites)
      .values({ code, farmId: id, role: 'owner', createdBy: holder, expiresAt });
    notes.push(
      `The Owner of ${JSON.stringify(name)} joined after the backup. Give them the invite ${code}.`,
    );
  }
  return notes;
}

async function repeat(tx: Queries, { kind, farmId, subject, role }: Removal): Promise<string[]> {
  const endsOwnership =
    kind === 'accountDeleted' || kind === 'memberRemoved' || (role && role !== 'owner');
  const notes = endsOwnership ? await holdFarmsOf(tx, subject, farmId) : [];
  const member = and(sql`farm_id = ${farmId}`, eq(memberships.userId, subject));
  const statements = {
    memberRemoved: () => tx.delete(memberships).where(member),
    roleChanged: () =>
      tx
        .update(memberships)
        .set({ role: sql`${role}` })
        .where(member),
    positionsHidden: () => tx.update(memberships).set({ seesPositions: false }).where(member),
    farmDeleted: () => tx.delete(farms).where(eq(farms.id, subject)),
    accountDeleted: () => tx.delete(users).where(eq(users.id, subject)),
    signedOut: () => tx.delete(sessions).where(eq(sessions.tokenHash, subject)),
    inviteClosed: () =>
      tx.update(invites).set({ status: 'revoked' }).where(eq(invites.code, subject)),
  };
  await statements[kind]();
  return notes;
}

async function unknownAmong(tx: Queries, logged: Removal[]) {
  const known = new Set((await tx.select({ id: removals.id }).from(removals)).map(({ id }) => id));
  const byId = new Map(logged.filter(({ id }) => !known.has(id)).map((one) => [one.id, one]));
  return [...byId.values()].sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}

/** Does again whatever the log has and the database has not. Gives the lines to tell the operator. */
export async function repeatRemovals(engine: Engine, logged: Removal[]): Promise<string[]> {
  // Asked first without writing, so that a server can start on a full disk.
  if ((await engine.transact((tx) => unknownAmong(tx, logged), READ_ONLY)).length === 0) return [];
  return engine.transact(async (tx) => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(${REPEAT_LOCK}), set_config('truffle.repeating', 'on', true)`,
    );
    const undone = await unknownAmong(tx, logged);
    const notes = [`Removals and deletions since the backup, now made again: ${undone.length}.`];
    for (const removal of undone) {
      notes.push(...(await repeat(tx, removal)));
      await tx.insert(removals).values({ ...removal, at: sql`${removal.at}::text::timestamptz` });
    }
    return notes;
  });
}
