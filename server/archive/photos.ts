import { and, eq } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import { imageTypeOf } from '@/domain/photos';

import { media } from '../database/farmSchema';
import { Refusal } from '../http/refusal';
import type { Photo } from '../import/plans/plan';
import type { Step } from '../import/steps';
import { PHOTO_FOLDER } from './format';

/** One at a time, so that a farm's photos are never all in memory. */
export async function* photoFiles(step: Step): AsyncGenerator<[path: string, bytes: Uint8Array]> {
  const all = await step(({ tx, farmId }) =>
    tx.select({ id: media.id }).from(media).where(eq(media.farmId, farmId)),
  );
  for (const { id } of all) {
    const [photo] = await step(({ tx, farmId }) =>
      tx
        .select()
        .from(media)
        .where(and(eq(media.farmId, farmId), eq(media.id, id))),
    );
    if (photo)
      yield [`${PHOTO_FOLDER}${id}.${photo.contentType.replace('image/', '')}`, photo.bytes];
  }
}

export async function storePhotos(step: Step, photos: Photo[]): Promise<void> {
  for (const { id, bytes } of photos) {
    const contentType = imageTypeOf(bytes);
    if (!contentType || bytes.length > LIMITS.photoBytes) throw new Refusal(422, 'notAnImage');
    await step(({ tx, farmId }) =>
      tx.insert(media).values({ farmId, id, contentType, bytes }).onConflictDoNothing(),
    );
  }
}
