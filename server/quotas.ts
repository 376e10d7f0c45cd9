import { and, count, eq, ne, sql } from 'drizzle-orm';

import { identities } from './database/accountSchema';
import type { Queries } from './database/database';
import { MB } from './database/disk';
import { farms, media } from './database/farmSchema';
import type { FarmAccess } from './http/access';
import type { Services } from './http/context';
import { Refusal } from './http/refusal';
import type { Settings } from './settings';
import type { Commit } from './sync/commits';

/** Only a proven address counts: one that a code was sent to, or that a provider verified. */
export async function checkMayCreateFarms({ database, settings }: Services, userId: string) {
  const allowed = settings.FARM_CREATORS;
  if (!allowed) return;
  const addresses = await database.readAsGate((tx) =>
    tx
      .select({ email: identities.subject })
      .from(identities)
      .where(and(eq(identities.userId, userId), eq(identities.issuer, 'email'))),
  );
  const isListed = (email: string) =>
    allowed.includes(email) || allowed.includes(email.slice(email.lastIndexOf('@')));
  if (!addresses.some(({ email }) => isListed(email))) throw new Refusal(403, 'noNewFarms');
}

/** Call it in the transaction that creates the farm. A repeat of that request still passes. */
export async function checkRoomForFarm(
  { MAX_FARMS }: Settings,
  { tx, userId, farmId }: { tx: Queries; userId: string; farmId: string },
) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('new farm'), hashtext(${userId}))`);
  const [others] = await tx
    .select({ count: count() })
    .from(farms)
    .where(and(eq(farms.createdBy, userId), ne(farms.id, farmId)));
  if ((others?.count ?? 0) >= MAX_FARMS) throw new Refusal(403, 'tooManyFarms');
}

/** Call it after storing a photo, under the farm's lock: the refusal takes the photo back. */
export async function checkRoomForPhotos({ MAX_PHOTO_MB }: Settings, { tx, farmId }: FarmAccess) {
  const [used] = await tx
    .select({ bytes: sql`coalesce(sum(octet_length(${media.bytes})), 0)`.mapWith(Number) })
    .from(media)
    .where(eq(media.farmId, farmId));
  if ((used?.bytes ?? 0) > MAX_PHOTO_MB * MB) throw new Refusal(507, 'photosFull');
}

const entriesAt = ({ rowCounts }: Commit) =>
  Object.values(rowCounts).reduce((sum, rows) => sum + rows, 0);

export function checkRoomFor({ MAX_ENTRIES }: Settings, before: Commit, added: number) {
  if (added > 0 && entriesAt(before) + added > MAX_ENTRIES) throw new Refusal(507, 'farmFull');
}

/** Call it before the transaction ends. A push that only edits passes on a full farm. */
export const checkRoomForEntries = (settings: Settings, before: Commit, after: Commit) =>
  checkRoomFor(settings, before, entriesAt(after) - entriesAt(before));
