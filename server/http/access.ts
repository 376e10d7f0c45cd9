import { and, eq, sql } from 'drizzle-orm';
import type { Context } from 'hono';

import { isAtLeast, type Role } from '@/domain/roles';

import type { Database, Queries } from '../database/database';
import { departures, memberships } from '../database/farmSchema';
import { takeTurnsByKey } from '../turns';
import type { SignedIn } from './context';
import { idParam } from './input';
import { Refusal } from './refusal';

interface Caller {
  tx: Queries;
  farmId: string;
  userId: string;
}

export interface FarmAccess extends Caller {
  role: Role;
  seesPositions: boolean;
}

type FarmWork<Result> = (access: FarmAccess) => Promise<Result>;

/**
 * Admits a member with the `least` role or a higher one. The policies hide what is forbidden
 * without an error, so the API has to say 403 itself.
 */
export async function enterFarm(caller: Caller, least: Role): Promise<FarmAccess> {
  const { tx, farmId, userId } = caller;
  const [member] = await tx
    .select({ role: memberships.role, seesPositions: memberships.seesPositions })
    .from(memberships)
    .where(and(eq(memberships.farmId, farmId), eq(memberships.userId, userId)));
  if (!member) {
    const [departure] = await tx.select().from(departures).where(eq(departures.farmId, farmId));
    throw new Refusal(403, departure?.reason ?? 'notMember');
  }
  if (!isAtLeast(member.role, least)) throw new Refusal(403, 'forbidden');
  return { ...caller, ...member };
}

/** The same, holding the farm's lock until the transaction ends. The rights are read after the wait. */
export async function lockFarm(caller: Caller, least: Role): Promise<FarmAccess> {
  await caller.tx.execute(sql`select lock_farm(${caller.farmId})`);
  return enterFarm(caller, least);
}

/**
 * By farm. The embedded database writes an import in many transactions, all in its member's name,
 * so a change of rights waits here for its end, as on PostgreSQL it waits for the farm's lock.
 */
export const whileRightsHold = takeTurnsByKey(1);

export const callerOf = (c: Context<SignedIn>) => ({
  farmId: idParam(c, 'farmId'),
  userId: c.get('userId'),
});

/** Reads the route's farm on one snapshot. */
export function readFarm<Result>(
  database: Database,
  c: Context<SignedIn>,
  least: Role,
  work: FarmWork<Result>,
): Promise<Result> {
  const caller = callerOf(c);
  return database.readAsMember(caller.userId, (tx) =>
    enterFarm({ ...caller, tx }, least).then(work),
  );
}

/** Changes the route's farm while holding its lock. */
export function writeFarm<Result>(
  database: Database,
  c: Context<SignedIn>,
  least: Role,
  work: FarmWork<Result>,
): Promise<Result> {
  const caller = callerOf(c);
  return database.asMember(caller.userId, (tx) => lockFarm({ ...caller, tx }, least).then(work));
}
