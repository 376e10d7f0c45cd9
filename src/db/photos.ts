import type { Storage } from './device';
import { draftKind } from './drafts';

/** A photo that only this device has, keyed by the id in its dog's `photoUrl`. */
export const UNSENT_PHOTO = draftKind<{ dogId: string; dataUri: string; failed?: true }>('photo');

/** Copies of the server's photos. Each dog has one place, so a new photo displaces the old. */
export class PhotoCache {
  constructor(private readonly storage: Storage) {}

  async read(farmId: string, dogId: string, photoUrl: string): Promise<string | undefined> {
    const [stored] = await this.storage.read([`${farmId}/${dogId}`]);
    const [url, dataUri] = stored?.split(' ') ?? [];
    return url === photoUrl ? dataUri : undefined;
  }

  /** On a full device the photo is simply fetched again. */
  keep(farmId: string, dogId: string, photoUrl: string, dataUri: string): Promise<void> {
    const entry: [string, string] = [`${farmId}/${dogId}`, `${photoUrl} ${dataUri}`];
    return this.storage.write([entry]).catch(() => undefined);
  }

  /** Of one farm, or of all. */
  async clear(farmId = ''): Promise<void> {
    await this.storage.remove(await this.storage.keys(farmId));
  }
}
