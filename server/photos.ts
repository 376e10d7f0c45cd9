import { and, eq, getTableColumns, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { PHOTO_COLUMNS, photoPath } from '@/domain/photos';

import { media } from './database/farmSchema';
import * as schema from './database/syncedSchema';
import type { FarmAccess } from './http/access';
import { Refusal } from './http/refusal';

/** Time enough to name an upload, settle a conflict or take an edit back. */
const KEPT_UNUSED = sql`interval '30 days'`;
const NOT_ALLOWED = '42501';

type Photo = Pick<typeof media.$inferInsert, 'id' | 'contentType' | 'bytes'>;

/** A repeat changes nothing. The policy lets a Worker add only what an entry of theirs names. */
export async function storePhoto({ tx, farmId }: FarmAccess, photo: Photo): Promise<void> {
  await tx
    .insert(media)
    .values({ ...photo, farmId })
    .onConflictDoNothing()
    .catch((error: Error) => {
      const { code } = (error.cause ?? {}) as { code?: string };
      throw code === NOT_ALLOWED ? new Refusal(403, 'forbidden') : error;
    });
  const [stored] = await tx
    .select({ bytes: media.bytes })
    .from(media)
    .where(and(eq(media.farmId, farmId), eq(media.id, photo.id)));
  if (!stored || Buffer.compare(stored.bytes, photo.bytes) !== 0) {
    throw new Refusal(409, 'photoIdTaken');
  }
}

/** Deleted entries count, since they can be restored. */
function pathsInUse(farmId: string): SQL {
  const selects = PHOTO_COLUMNS.map(([table, name]) => {
    const columns: Record<string, PgColumn> = getTableColumns(schema[table]);
    const column = columns[name];
    const path = column?.dataType === 'array' ? sql`unnest(${column})` : column;
    return sql`select ${path} as path from ${schema[table]}
      where ${schema[table].farmId} = ${farmId} and ${column} is not null`;
  });
  return sql.join(selects, sql` union all `);
}

/** Deletes the photos that have long been on no entry. Only a Manager or an Owner may. */
export async function dropUnusedPhotos({ tx, farmId }: FarmAccess): Promise<void> {
  const inUse = sql`exists (select from (${pathsInUse(farmId)}) used
    where used.path = ${photoPath(farmId, '')} || ${media.id})`;
  const inFarm = eq(media.farmId, farmId);
  const marked = sql`${media.unusedSince} is not null`;
  await tx
    .update(media)
    .set({ unusedSince: null })
    .where(and(inFarm, marked, inUse));
  await tx
    .update(media)
    .set({ unusedSince: sql`now()` })
    .where(and(inFarm, isNull(media.unusedSince), sql`not ${inUse}`));
  await tx.delete(media).where(and(inFarm, lt(media.unusedSince, sql`now() - ${KEPT_UNUSED}`)));
}
