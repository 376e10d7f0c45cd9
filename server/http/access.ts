import { and, eq, sql } from 'drizzle-orm';
import type { Context } from 'hono';

import { ROLES, type Role } from '@/domain/roles';

import { rowsOf, type Database, type Queries } from '../database/database';
import { departures, memberships } from '../database/farmSchema';
import type { SignedIn } from './context';
import { idParam } from './input';
import { Refusal } from './refusal';

export interface FarmAccess {
  tx: Queries;
  farmId: string;
  userId: string;
  role: Role;
}

type FarmWork<Result> = (access: FarmAccess) => Promise<Result>;

/** The policies hide what is forbidden without an error, so the API has to say 403 itself. */
async function admit(tx: Queries, farmId: string, role: Role | null | undefined, least: Role) {
  if (!role) {
    const [departure] = await tx.select().from(departures).where(eq(departures.farmId, farmId));
    throw new Refusal(403, departure?.reason ?? 'notMember');
  }
  if (ROLES.indexOf(role) > ROLES.indexOf(least)) throw new Refusal(403, 'forbidden');
  return role;
}

/** Reads the route's farm on one snapshot, for a member with the `least` role or a higher one. */
export function readFarm<Result>(
  database: Database,
  c: Context<SignedIn>,
  least: Role,
  work: FarmWork<Result>,
): Promise<Result> {
  const [farmId, userId] = [idParam(c, 'farmId'), c.get('userId')];
  return database.readAsMember(userId, async (tx) => {
    const [member] = await tx
      .select({ role: memberships.role })
      .from(memberships)
      .where(and(eq(memberships.farmId, farmId), eq(memberships.userId, userId)));
    return work({ tx, farmId, userId, role: await admit(tx, farmId, member?.role, least) });
  });
}

/** Changes the route's farm while holding its lock. */
export function writeFarm<Result>(
  database: Database,
  c: Context<SignedIn>,
  least: Role,
  work: FarmWork<Result>,
): Promise<Result> {
  const [farmId, userId] = [idParam(c, 'farmId'), c.get('userId')];
  return database.asMember(userId, async (tx) => {
    const [member] = await rowsOf<{ role: Role | null }>(tx, sql`select lock_farm(${farmId}) role`);
    return work({ tx, farmId, userId, role: await admit(tx, farmId, member?.role, least) });
  });
}
