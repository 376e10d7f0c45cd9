import * as v from 'valibot';

import { FarmCache, isBulky } from './cache';
import { isStorageFull, within, type Device, type Storage } from './device';
import type { Draft } from './drafts';
import { movePhotosToFiles } from './earlierPhotos';
import { FarmView } from './farmView';
import { upgradeFinds } from './firstFinds';
import { ensureFormat } from './format';
import { Holdings } from './holdings';
import { PhotoStore } from './photoStore';
import { Queue } from './queue';
import { Records } from './records';
import { storedDeviceId, storedDraft, storedFarm } from './stored';

const CACHES = 'cache/';
const QUEUE = 'queue/';
const DRAFTS = 'drafts/';
const FARMS = 'farms/';
const DEVICE_ID = 'device';

/** How far back a full device keeps large tables, in days: the first holds the newest season. */
const SHORTER_SPANS = [366, 183, 31, 1];
const DAY_MS = 86_400_000;

/** Everything that one user keeps on this device. */
export class LocalData {
  readonly queue: Queue;
  readonly drafts: Records<Draft>;
  /** Every farm that was opened here, which outlives its membership. */
  readonly farms: Records<v.InferOutput<typeof storedFarm>>;
  readonly photos: PhotoStore;
  readonly holdings = new Holdings();
  readonly storage: Storage;
  private view: FarmView | null = null;
  private readonly stopFollowingTabs: () => void;

  private constructor(
    readonly device: Device,
    readonly userId: string,
    /** Tells the server which changes were made one after another on this device. */
    readonly deviceId: string,
    storage: Storage,
    photoFolder: string,
  ) {
    this.storage = storage;
    const firstInLine = { ...storage, write: this.writeMakingRoom };
    this.queue = new Queue({ ...device, storage: within(firstInLine, QUEUE) });
    this.drafts = new Records(within(firstInLine, DRAFTS), storedDraft);
    this.farms = new Records(within(storage, FARMS), storedFarm);
    this.photos = new PhotoStore(device, photoFolder, this.drafts, this.queue);
    // What is missed here is read again before the next sync.
    this.stopFollowingTabs = storage.onOutsideChange(
      (keys) => void this.catchUp(keys).catch(() => undefined),
    );
  }

  static async open(
    device: Device,
    userId: string,
    photoFolder = `photos/${userId}`,
  ): Promise<LocalData> {
    await ensureFormat(device.storage);
    const storage = within(device.storage, `user/${userId}/`);
    const [known] = await storage.read([DEVICE_ID]);
    const deviceId = v.is(storedDeviceId, known) ? known : device.newId();
    if (deviceId !== known) await storage.write([[DEVICE_ID, deviceId]]);
    const local = new LocalData(device, userId, deviceId, storage, photoFolder);
    await Promise.all([local.queue, local.drafts, local.farms].map((records) => records.reload()));
    // A full device still opens, with its drafts as they were until a later start.
    await upgradeFinds(local).catch(() => undefined);
    // What a full device cannot move now stays where it is, for the next start.
    await movePhotosToFiles(local).catch(() => undefined);
    return local;
  }

  cache(farmId: string): FarmCache {
    const storage = within(this.storage, `${CACHES}${farmId}/`);
    return new FarmCache({ ...this.device, storage }, (holding) =>
      this.holdings.set(farmId, holding),
    );
  }

  async cachedFarmIds(): Promise<string[]> {
    const keys = await this.storage.keys(CACHES);
    return [...new Set(keys.flatMap((key) => key.split('/')[1] ?? []))];
  }

  /** One farm is in memory at a time. A failed read shows as an incomplete farm. */
  openFarm(farmId: string, timeZone: string): FarmView {
    if (this.view?.farmId === farmId && this.view.timeZone === timeZone) return this.view;
    this.view?.close();
    const { userId, queue } = this;
    this.view = new FarmView({ farmId, timeZone, userId, queue, cache: this.cache(farmId) });
    this.view.refresh().catch(() => undefined);
    return this.view;
  }

  /** A farm as it stands, whether or not it is the open one. */
  async readFarm(farmId: string): Promise<FarmView> {
    const { userId, queue } = this;
    const source = { farmId, timeZone: 'UTC', userId, queue, cache: this.cache(farmId) };
    const view = this.viewOf(farmId) ?? new FarmView(source);
    if (view !== this.view) view.close();
    await view.refresh().catch(() => undefined);
    return view;
  }

  viewOf(farmId: string): FarmView | null {
    return this.view?.farmId === farmId ? this.view : null;
  }

  /** Reads what other tabs stored: the cache first, so a sent entry never blinks out. */
  async catchUp(keys?: string[]): Promise<void> {
    const under = (prefix: string) =>
      keys?.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    await this.view?.refresh().catch(() => undefined);
    await Promise.all([this.queue.reload(under(QUEUE)), this.drafts.reload(under(DRAFTS))]);
  }

  async reviewPhotos(): Promise<void> {
    if (this.view) await this.photos.review(this.view);
  }

  /** Leaves the queue, the drafts and unsent photos. */
  async clearCaches(which?: (chunk: string) => boolean): Promise<void> {
    for (const farmId of await this.cachedFarmIds()) await this.cache(farmId).clear(which);
    await this.photos.clear();
  }

  async erase(): Promise<void> {
    await this.photos.erase();
    await this.storage.remove(await this.storage.keys(''));
  }

  close(): void {
    this.stopFollowingTabs();
    this.view?.close();
    this.view = null;
  }

  /**
   * While storage is full the caches give way, pictures first and then the oldest rows: the server
   * has those, and only this device has the rest. `write` is told from when rows are kept.
   */
  async makingRoom<Result>(write: (keepsFrom?: number) => Promise<Result>): Promise<Result> {
    const cutOffs = SHORTER_SPANS.map((days) => this.device.now() - days * DAY_MS);
    for (let attempt = 0; ; attempt++) {
      try {
        return await write(cutOffs[attempt - 2]);
      } catch (error) {
        if (!isStorageFull(error) || attempt > cutOffs.length) throw error;
      }
      const cutOff = cutOffs[attempt - 1];
      await (cutOff === undefined ? this.dropPictures() : this.keepFrom(cutOff));
    }
  }

  private dropPictures() {
    return this.photos.clear();
  }

  private async keepFrom(instant: number) {
    for (const farmId of await this.cachedFarmIds()) {
      // If even the shorter cursor cannot be written, the farm is pulled afresh.
      await this.cache(farmId)
        .keepFrom(instant)
        .catch(() => undefined);
    }
    await this.view?.refresh().catch(() => undefined);
  }

  private readonly writeMakingRoom: Storage['write'] = (entries) =>
    this.makingRoom(() => this.storage.write(entries)).catch(async (error: unknown) => {
      if (!isStorageFull(error)) throw error;
      await this.clearCaches(isBulky);
      this.view?.markIncomplete();
      await this.storage.write(entries);
    });
}
