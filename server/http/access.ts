import { and, eq, sql } from 'drizzle-orm';
import type { Context } from 'hono';

import { ROLES, type Role } from '@/domain/roles';

import { rowsOf, type Database, type Queries } from '../database/database';
import { departures, memberships } from '../database/farmSchema';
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
}

type FarmWork<Result> = (access: FarmAccess) => Promise<Result>;

/** The policies hide what is forbidden without an error, so the API has to say 403 itself. */
async function admit(caller: Caller, role: Role | null | undefined, least: Role) {
  const { tx, farmId } = caller;
  if (!role) {
    const [departure] = await tx.select().from(departures).where(eq(departures.farmId, farmId));
    throw new Refusal(403, departure?.reason ?? 'notMember');
  }
  if (ROLES.indexOf(role) > ROLES.indexOf(least)) throw new Refusal(403, 'forbidden');
  return { ...caller, role };
}

/** Admits a member with the `least` role or a higher one. */
export async function enterFarm(caller: Caller, least: Role): Promise<FarmAccess> {
  const [member] = await caller.tx
    .select({ role: memberships.role })
    .from(memberships)
    .where(and(eq(memberships.farmId, caller.farmId), eq(memberships.userId, caller.userId)));
  return admit(caller, member?.role, least);
}

/** The same, holding the farm's lock until the transaction ends. */
export async function lockFarm(caller: Caller, least: Role): Promise<FarmAccess> {
  const [member] = await rowsOf<{ role: Role | null }>(
    caller.tx,
    sql`select lock_farm(${caller.farmId}) role`,
  );
  return admit(caller, member?.role, least);
}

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
