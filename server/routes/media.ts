import { randomUUID } from 'node:crypto';

import { and, eq, ne, notExists, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import * as v from 'valibot';

import { LIMITS } from '@/domain/limits';
import { imageTypeOf, photoPath } from '@/domain/photos';
import { uuid } from '@/domain/values';

import { media } from '../database/farmSchema';
import { dogs } from '../database/syncedSchema';
import { readFarm, writeFarm, type FarmAccess } from '../http/access';
import type { Services, SignedIn } from '../http/context';
import { idParam, validated } from '../http/input';
import { Refusal } from '../http/refusal';
import { checkRoomForPhotos } from '../quotas';

/** A sender that names the photo can repeat the upload without doubling it. */
const uploadQuery = v.object({ id: v.optional(uuid, () => randomUUID()) });

/** A deleted dog keeps its photo, since the dog can be restored. */
function dropUnusedPhotos({ tx, farmId }: FarmAccess, exceptId: string) {
  const path = sql`${photoPath(farmId, '')} || ${media.id}`;
  const dogShowingIt = tx
    .select({ id: dogs.id })
    .from(dogs)
    .where(and(eq(dogs.farmId, farmId), eq(dogs.photoUrl, path)));
  return tx
    .delete(media)
    .where(and(eq(media.farmId, farmId), ne(media.id, exceptId), notExists(dogShowingIt)));
}

export const mediaRoutes = ({ database, settings }: Services) =>
  new Hono<SignedIn>()
    .post('/farms/:farmId/media', async (c) => {
      const { id } = validated(uploadQuery, c.req.query());
      const bytes = new Uint8Array(await c.req.arrayBuffer());
      const url = await writeFarm(database, c, 'manager', async (access) => {
        const { tx, farmId } = access;
        const contentType = imageTypeOf(bytes);
        if (bytes.length > LIMITS.photoBytes) throw new Refusal(413, 'tooLarge');
        if (!contentType) throw new Refusal(422, 'notAnImage');
        await tx.insert(media).values({ farmId, id, contentType, bytes }).onConflictDoNothing();
        await dropUnusedPhotos(access, id);
        await checkRoomForPhotos(settings, access);
        return photoPath(farmId, id);
      });
      return c.json({ url });
    })
    .get('/farms/:farmId/media/:photoId', async (c) => {
      const named = eq(media.id, idParam(c, 'photoId'));
      const [photo] = await readFarm(database, c, 'viewer', ({ tx, farmId }) =>
        tx
          .select()
          .from(media)
          .where(and(eq(media.farmId, farmId), named)),
      );
      if (!photo) throw new Refusal(404, 'notFound');
      return c.body(new Uint8Array(photo.bytes), 200, { 'Content-Type': photo.contentType });
    });
