import { bytesOfDataUri, photoIdIn } from '@/domain/photos';

import { within, type Storage } from './device';
import { draftKind, type Draft } from './drafts';
import type { PhotoStore } from './photoStore';
import type { Records } from './records';

interface Stored {
  drafts: Records<Draft>;
  photos: PhotoStore;
  storage: Storage;
}

const UNSENT = draftKind<{ dataUri: string }>('photo');

/** Moves into files the dog photos that release 0.1.0 stored as text. It can be run again. */
export async function movePhotosToFiles({ drafts, photos, storage }: Stored): Promise<void> {
  for (const { farmId, key, value } of drafts.list().filter((draft) => UNSENT.owns(draft))) {
    await photos.keep(farmId, key, bytesOfDataUri(value.dataUri));
    // Under the same key, so this takes the draft's place.
    await photos.lineUp(farmId, key);
  }
  const copies = within(storage, 'photos/');
  for (const key of await copies.keys('')) {
    const [path, dataUri] = (await copies.read([key]))[0]?.split(' ') ?? [];
    const [farmId = ''] = key.split('/');
    if (path && dataUri) await photos.keep(farmId, photoIdIn(path), bytesOfDataUri(dataUri));
    await copies.remove([key]);
  }
}
