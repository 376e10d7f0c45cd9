import { and, eq } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import { imageTypeOf } from '@/domain/photos';

import { media } from '../database/farmSchema';
import { Refusal } from '../http/refusal';
import type { Photo } from '../import/plans/plan';
import type { Step } from '../import/steps';
import { storePhoto } from '../photos';
import { checkRoomForPhotos } from '../quotas';
import type { Settings } from '../settings';
import { PHOTO_FOLDER } from './format';

/** One at a time, so that a farm's photos are never all in memory. */
export async function* photoFiles(
  step: Step,
  ids: string[],
): AsyncGenerator<[path: string, bytes: Uint8Array]> {
  for (const id of ids) {
    const [photo] = await step(({ tx, farmId }) =>
      tx
        .select()
        .from(media)
        .where(and(eq(media.farmId, farmId), eq(media.id, id))),
    );
    // An entry may name one that its phone has not sent yet.
    if (photo)
      yield [`${PHOTO_FOLDER}${id}.${photo.contentType.replace('image/', '')}`, photo.bytes];
  }
}

export async function storePhotos(step: Step, settings: Settings, photos: Photo[]): Promise<void> {
  for (const { id, bytes } of photos) {
    const contentType = imageTypeOf(bytes);
    if (!contentType || bytes.length > LIMITS.photoBytes) throw new Refusal(422, 'notAnImage');
    await step(async (access) => {
      await storePhoto(access, { id, contentType, bytes });
      await checkRoomForPhotos(settings, access);
    });
  }
}
