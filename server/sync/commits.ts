import { randomBytes } from 'node:crypto';

import { and, desc, eq, inArray } from 'drizzle-orm';

import { manages } from '@/domain/roles';
import { hidesPositions } from '@/domain/secrets';
import { CURSOR } from '@/domain/wire';

import { commits } from '../database/farmSchema';
import type { FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';

export type Commit = Omit<typeof commits.$inferSelect, 'farmId'>;

const EMPTY: Commit = { version: 0, token: '0', rowCounts: {} };

/** How much of the farm a member reads. When that changes, their pull starts again. */
export const scopeOf = (member: FarmAccess): string =>
  manages(member.role) ? 'all' : hidesPositions(member) ? 'own' : 'field';

export const writeCursor = (head: Commit, position: number, member: FarmAccess): string =>
  `${head.version}.${head.token}.${position}.${scopeOf(member)}`;

export function readCursor(cursor: string) {
  const [, version, token, position, scope] = CURSOR.exec(cursor) ?? [];
  if (!token) throw new Refusal(422, { code: 'invalid', field: 'cursor' });
  return { version: Number(version), token, position: Number(position), scope };
}

export async function latestCommit({ tx, farmId }: FarmAccess): Promise<Commit> {
  const [latest] = await tx
    .select()
    .from(commits)
    .where(eq(commits.farmId, farmId))
    .orderBy(desc(commits.version))
    .limit(1);
  return latest ?? EMPTY;
}

export async function addCommit({ tx, farmId }: FarmAccess, counters: Omit<Commit, 'token'>) {
  const commit = { ...counters, token: randomBytes(8).toString('hex') };
  await tx.insert(commits).values({ ...commit, farmId });
  return commit;
}

/** Whether any of these cursors names a commit that this database does not have. */
export async function wasRestored({ tx, farmId }: FarmAccess, cursors: string[], head?: Commit) {
  const earlier = cursors
    .filter(Boolean)
    .map(readCursor)
    .filter(({ version, token }) => version > 0 && token !== head?.token);
  if (earlier.length === 0) return false;
  const versions = earlier.map(({ version }) => version);
  const known = await tx
    .select({ token: commits.token })
    .from(commits)
    .where(and(eq(commits.farmId, farmId), inArray(commits.version, versions)));
  return !earlier.every(({ token }) => known.some((commit) => commit.token === token));
}
