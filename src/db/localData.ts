import { FarmCache, isBulky } from './cache';
import { isStorageFull, within, type Device, type Storage } from './device';
import type { Draft } from './drafts';
import { FarmView } from './farmView';
import { ensureFormat } from './format';
import { PhotoCache } from './photos';
import { Queue } from './queue';
import { Records } from './records';

const CACHES = 'cache/';
const QUEUE = 'queue/';
const DRAFTS = 'drafts/';
const PHOTOS = 'photos/';
const DEVICE_ID = 'device';

/** Everything that one user keeps on this device. */
export class LocalData {
  readonly queue: Queue;
  readonly drafts: Records<Draft>;
  readonly photos: PhotoCache;
  readonly storage: Storage;
  private view: FarmView | null = null;
  private readonly stopFollowingTabs: () => void;

  private constructor(
    readonly device: Device,
    readonly userId: string,
    /** Tells the server which changes were made one after another on this device. */
    readonly deviceId: string,
    storage: Storage,
  ) {
    this.storage = storage;
    const makingRoom = { ...storage, write: this.writeMakingRoom };
    this.queue = new Queue({ ...device, storage: within(makingRoom, QUEUE) });
    this.drafts = new Records(within(makingRoom, DRAFTS));
    this.photos = new PhotoCache(within(storage, PHOTOS));
    // What is missed here is read again before the next sync.
    this.stopFollowingTabs = storage.onOutsideChange(
      (keys) => void this.catchUp(keys).catch(() => undefined),
    );
  }

  static async open(device: Device, userId: string): Promise<LocalData> {
    await ensureFormat(device.storage);
    const storage = within(device.storage, `user/${userId}/`);
    const [known] = await storage.read([DEVICE_ID]);
    const deviceId = known ?? device.newId();
    if (!known) await storage.write([[DEVICE_ID, deviceId]]);
    const local = new LocalData(device, userId, deviceId, storage);
    await Promise.all([local.queue.reload(), local.drafts.reload()]);
    return local;
  }

  cache(farmId: string): FarmCache {
    return new FarmCache({ ...this.device, storage: within(this.storage, `${CACHES}${farmId}/`) });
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

  /** Leaves the queue and the drafts. */
  async clearCaches(which?: (chunk: string) => boolean): Promise<void> {
    for (const farmId of await this.cachedFarmIds()) await this.cache(farmId).clear(which);
    await this.photos.clear();
  }

  async erase(): Promise<void> {
    await this.storage.remove(await this.storage.keys(''));
  }

  close(): void {
    this.stopFollowingTabs();
    this.view?.close();
    this.view = null;
  }

  /** When storage is full the cache gives way: the server has its rows, and only we have these. */
  private readonly writeMakingRoom: Storage['write'] = async (entries) => {
    try {
      await this.storage.write(entries);
    } catch (error) {
      if (!isStorageFull(error)) throw error;
      await this.clearCaches(isBulky);
      this.view?.markIncomplete();
      await this.storage.write(entries);
    }
  };
}
