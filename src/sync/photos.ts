import type { Draft } from '@/db/drafts';
import type { LocalData } from '@/db/localData';
import type { Upload } from '@/db/photoStore';
import type { NewChange } from '@/db/queue';
import { photoIdsOf, photoPath } from '@/domain/photos';
import { ApiError, type Api } from '@/services/api';

interface Line {
  local: LocalData;
  api: Api;
}

/** Answers that another try would only repeat. */
const isRefusal = ({ status, code }: ApiError) =>
  [403, 409, 413, 422].includes(status) || code === 'photosFull';

async function upload({ local: { photos }, api }: Line, photo: Draft<Upload>) {
  const { farmId, key, value } = photo;
  const bytes = await photos.read(farmId, key);
  if (!bytes) return photos.update([photo], { state: 'refused', problem: 'lost' });
  try {
    await api('POST', `/farms/${farmId}/media?id=${key}`, bytes);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const problem = error.code;
    if (isRefusal(error)) return photos.update([photo], { state: 'refused', problem });
    await photos.update([photo], { attempts: value.attempts + 1, problem });
    throw error;
  }
  return photos.markSent(key);
}

/** An edit lists an entry's earlier photos too, and those need not wait for it. */
function photosAddedBy({ table, payload, base = {} }: NewChange): string[] {
  const earlier = photoIdsOf(table, base);
  return photoIdsOf(table, payload).filter((id) => !earlier.includes(id));
}

/** Sends the photos whose entries the server has. False when one has to be tried again. */
export async function uploadPhotos(line: Line): Promise<boolean> {
  const { local } = line;
  const { queue, photos } = local;
  await local.reviewPhotos();
  const waiting = photos.uploads().filter(({ value }) => value.state === 'waiting');
  if (waiting.length === 0) return true;
  const unsent = queue.list().filter(({ state }) => state !== 'conflict');
  const behindEntry = new Set(unsent.flatMap(photosAddedBy));
  const entriesWaiting = queue.summary().waiting;
  let allSent = true;
  // One that keeps failing goes last, so that it holds up no other.
  for (const photo of waiting.sort((a, b) => a.value.attempts - b.value.attempts)) {
    // An entry saved meanwhile goes first, in the sync that its save has asked for.
    if (queue.summary().waiting > entriesWaiting) break;
    if (behindEntry.has(photo.key)) continue;
    try {
      await upload(line, photo);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 500) return false;
      allSent = false;
    }
  }
  return allSent;
}

/** Lines up again the photos that these changes name, where this device has a copy. */
export async function resendPhotos({ photos }: LocalData, changes: NewChange[]) {
  for (const { farmId, table, payload } of changes) {
    for (const id of photoIdsOf(table, payload)) {
      if (await photos.read(farmId, id)) await photos.lineUp(farmId, id);
    }
  }
}

/** A photo from this device, or else from the server. */
export async function loadPhoto({ local, api }: Line, farmId: string, id: string) {
  const kept = await local.photos.read(farmId, id);
  if (kept) return kept;
  const bytes = await api<unknown>('GET', photoPath(farmId, id));
  if (!(bytes instanceof Uint8Array)) throw new ApiError(0, 'unreachable');
  // On a full device it is simply fetched again.
  await local.photos.keep(farmId, id, bytes).catch(() => undefined);
  return bytes;
}

/** Fetches these photos for use without signal. Rejects while any is still missing. */
export async function keepPhotos(line: Line, farmId: string, ids: string[], signal: AbortSignal) {
  const { photos } = line.local;
  let notYetSent: ApiError | undefined;
  for (const id of await photos.missing(ids)) {
    if (signal.aborted) return;
    await loadPhoto(line, farmId, id).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.status !== 404) throw error;
      notYetSent = error;
    });
  }
  await photos.trim(ids);
  if (notYetSent) throw notYetSent;
}
