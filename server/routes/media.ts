import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import { Hono } from 'hono';
import * as v from 'valibot';

import { LIMITS } from '@/domain/limits';
import { imageTypeOf, photoPath } from '@/domain/photos';
import { manages } from '@/domain/roles';
import { uuid } from '@/domain/values';

import { media } from '../database/farmSchema';
import { readFarm, writeFarm } from '../http/access';
import type { Services, SignedIn } from '../http/context';
import { idParam, validated } from '../http/input';
import { Refusal } from '../http/refusal';
import { dropUnusedPhotos, storePhoto } from '../photos';
import { checkRoomForPhotos } from '../quotas';

/** A sender that names the photo can repeat the upload without doubling it. */
const uploadQuery = v.object({ id: v.optional(uuid, () => randomUUID()) });

export const mediaRoutes = ({ database, settings }: Services) =>
  new Hono<SignedIn>()
    .post('/farms/:farmId/media', async (c) => {
      const { id } = validated(uploadQuery, c.req.query());
      const bytes = new Uint8Array(await c.req.arrayBuffer());
      // In a transaction of its own, which a refusal for want of room does not take back.
      await writeFarm(database, c, 'worker', async (access) => {
        if (manages(access.role)) await dropUnusedPhotos(access);
      });
      const url = await writeFarm(database, c, 'worker', async (access) => {
        const contentType = imageTypeOf(bytes);
        if (bytes.length > LIMITS.photoBytes) throw new Refusal(413, 'tooLarge');
        if (!contentType) throw new Refusal(422, 'notAnImage');
        await storePhoto(access, { id, contentType, bytes });
        await checkRoomForPhotos(settings, access);
        return photoPath(access.farmId, id);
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
