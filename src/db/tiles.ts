import { createSerial } from '@/core/serial';

import { isStorageFull, type Storage } from './device';
import type { FileEntry, Files } from './fileTypes';

const MEGABYTE = 1_000_000;
/** For the tiles that were only looked at. */
export const SEEN_LIMIT_BYTES = 50 * MEGABYTE;
/** No tile is stored into this last room of the device. */
const RESERVE_BYTES = 100 * MEGABYTE;

const ROOT = 'tiles';
const SEEN = 'seen';
const SOURCE = 'source';

export const sizeOf = (tiles: readonly FileEntry[]) =>
  tiles.reduce((sum, { size }) => sum + size, 0);

/** The same store, for which every stored tile gives way when the device is full. */
export const aheadOfTiles = (storage: Storage, files: Files): Storage => ({
  ...storage,
  write: (entries) =>
    storage.write(entries).catch(async (error: unknown) => {
      if (isStorageFull(error)) await files.removeFolder(ROOT).then(() => storage.write(entries));
      else throw error;
    }),
});

/**
 * One user's map tiles: a folder for each farm whose map is kept, and one for those lately seen.
 * An empty file says that the service has no picture there.
 */
export class TileStore {
  private readonly folder: string;
  private readonly inTurn = createSerial();
  /** Null while nothing may be stored. */
  private source: string | null = null;
  /** Oldest first, once they have been listed. */
  private seen: FileEntry[] | undefined;

  constructor(
    private readonly files: Files,
    userId: string,
  ) {
    this.folder = `${ROOT}/${userId}`;
  }

  /** Drops what came from another service, or everything once storing is forbidden. */
  serve(source: string | null): Promise<void> {
    return this.inTurn(async () => {
      if (source !== null && source === this.source) return;
      this.source = null;
      const names = await this.files.list(`${this.folder}/${SOURCE}`);
      if (names[0]?.name !== source) await this.erase();
      this.source = source;
    });
  }

  async read(farmId: string, key: string): Promise<Uint8Array | undefined> {
    await this.inTurn(() => Promise.resolve());
    if (!this.source) return undefined;
    const from = (shelf: string) => this.files.read(`${this.folder}/${shelf}/${key}`);
    return (await from(farmId)) ?? from(SEEN);
  }

  /** The oldest that were seen make way for it. */
  remember(key: string, bytes: Uint8Array): Promise<void> {
    return this.inTurn(async () => {
      const seen = (this.seen ??= (await this.listSeen()).sort(oldestFirst));
      await this.write(SEEN, key, bytes);
      seen.push({ name: key, size: bytes.length, writtenAt: Infinity });
      while (sizeOf(seen) > SEEN_LIMIT_BYTES) {
        await this.files.remove(`${this.folder}/${SEEN}/${seen.shift()?.name}`);
      }
    });
  }

  keep(farmId: string, key: string, bytes: Uint8Array): Promise<void> {
    return this.inTurn(() => this.write(farmId, key, bytes));
  }

  listKept = (farmId: string) => this.files.list(`${this.folder}/${farmId}`);

  listSeen = () => this.listKept(SEEN);

  /** The farm's kept map, and all that was seen. */
  remove(farmId: string): Promise<void> {
    return this.inTurn(async () => {
      this.seen = undefined;
      for (const shelf of [farmId, SEEN]) await this.files.removeFolder(`${this.folder}/${shelf}`);
    });
  }

  private erase() {
    this.seen = undefined;
    return this.files.removeFolder(this.folder);
  }

  private async write(shelf: string, key: string, bytes: Uint8Array) {
    if (!this.source) throw new Error('Tiles may not be stored');
    if ((await this.files.freeBytes()) < RESERVE_BYTES) throw new Error('Storage is nearly full');
    // Each time, since a full device drops the folder with this mark in it.
    const mark = `${this.folder}/${SOURCE}/${this.source}`;
    if (!(await this.files.read(mark))) await this.files.write(mark, new Uint8Array());
    await this.files.write(`${this.folder}/${shelf}/${key}`, bytes);
  }
}

const oldestFirst = (a: FileEntry, b: FileEntry) => a.writtenAt - b.writtenAt;
