import type { LocalData } from '@/db/localData';
import { UNSENT_PHOTO } from '@/db/photos';
import type { NewChange } from '@/db/queue';
import { photoPath, toDataUri } from '@/domain/photos';
import type { ProblemCode } from '@/domain/problems';
import { ApiError, type Api } from '@/services/api';

const FINAL_REFUSALS: ProblemCode[] = ['forbidden', 'memberRemoved', 'farmDeleted', 'notAnImage'];

const toBytes = (dataUri: string) =>
  Uint8Array.from(atob(dataUri.slice(dataUri.indexOf(',') + 1)), (char) => char.charCodeAt(0));

/** Sends the photos that wait. False when one has to be tried again. */
export async function uploadPhotos({ drafts, queue, photos }: LocalData, api: Api) {
  let allSent = true;
  for (const draft of drafts.list().filter((one) => UNSENT_PHOTO.owns(one))) {
    const { key, farmId, value } = draft;
    // The dog goes first, its conflicts settled: an upload clears out photos that no dog names.
    if (queue.forRow(value.dogId).length > 0) continue;
    try {
      await api('POST', `/farms/${farmId}/media?id=${key}`, toBytes(value.dataUri));
      await photos.keep(farmId, value.dogId, photoPath(farmId, key), value.dataUri);
    } catch (error) {
      if (!(error instanceof ApiError && FINAL_REFUSALS.includes(error.code))) {
        allSent = false;
        if (!value.failed) await drafts.replace([{ ...draft, value: { ...value, failed: true } }]);
        continue;
      }
    }
    await drafts.remove([key]);
  }
  return allSent;
}

/** Lines up again the photos that these changes name, where this device has a copy. */
export async function resendPhotos({ drafts, photos }: LocalData, changes: NewChange[]) {
  for (const { farmId, table, payload } of changes) {
    const { id: dogId, photoUrl } = payload;
    if (table !== 'dogs' || typeof photoUrl !== 'string') continue;
    const dataUri = await photos.read(farmId, dogId, photoUrl);
    if (!dataUri) continue;
    const key = photoUrl.slice(photoPath(farmId, '').length);
    await drafts.put([{ key, farmId, kind: UNSENT_PHOTO.name, value: { dogId, dataUri } }]);
  }
}

/** A dog's photo as a data URI, from this device or else from the server. */
export async function loadPhoto(
  { local: { photos }, api }: { local: LocalData; api: Api },
  { farmId, dogId, photoUrl }: { farmId: string; dogId: string; photoUrl: string },
): Promise<string> {
  const kept = await photos.read(farmId, dogId, photoUrl);
  if (kept) return kept;
  const bytes = await api<unknown>('GET', photoUrl);
  if (!(bytes instanceof Uint8Array)) throw new ApiError(0, 'unreachable');
  const dataUri = toDataUri(bytes);
  await photos.keep(farmId, dogId, photoUrl, dataUri);
  return dataUri;
}
