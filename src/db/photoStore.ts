import type { Fields } from '@/domain/edits';
import { PHOTO_COLUMNS, photoIdsOf } from '@/domain/photos';
import type { ProblemCode } from '@/domain/problems';

import type { Device } from './device';
import { draftKind, type Draft } from './drafts';
import type { FarmView } from './farmView';
import { FLAG_AFTER_ATTEMPTS, type PendingChange, type Queue } from './queue';
import type { Records } from './records';

/** How long a photo that is on no entry waits for a form to name it. */
const LOOSE_MS = 86_400_000;
const KEPT_BYTES = 50 * 1024 * 1024;

export interface Upload {
  /** `loose` until an entry names it, as while its form is open. Only a waiting photo is sent. */
  state: 'loose' | 'waiting' | 'refused';
  addedAt: number;
  attempts: number;
  /** `lost` when its file is gone. */
  problem?: ProblemCode | 'lost';
}

/** Marks a photo that only this device has. It is keyed by the id at the end of the photo's path. */
export const UPLOAD = draftKind<Upload>('upload');

export const needsAttention = ({ value }: Draft<Upload>): boolean =>
  value.state === 'refused' || value.attempts >= FLAG_AFTER_ATTEMPTS;

/** Deleted entries count, since they can be restored. */
const photoIdsIn = (view: FarmView) =>
  new Set(
    PHOTO_COLUMNS.flatMap(([table, column]) =>
      (view.table(table).all() as unknown as readonly Fields[])
        .filter((row) => row[column])
        .flatMap((row) => photoIdsOf(table, row)),
    ),
  );

/** One user's photos, each in a file: those that wait to be sent, and copies of the server's. */
export class PhotoStore {
  constructor(
    private readonly device: Device,
    private readonly folder: string,
    private readonly drafts: Records<Draft>,
    private readonly queue: Queue,
  ) {
    // What fails here is made good by `review`.
    queue.subscribe((changes) => void this.attach(changes).catch(() => undefined));
  }

  readonly uploads = (): Draft<Upload>[] => this.drafts.list().filter((one) => UPLOAD.owns(one));

  read(farmId: string, id: string): Promise<Uint8Array | undefined> {
    return this.device.files.read(this.pathOf(farmId, id));
  }

  /** Stores a photo for a form to name, and gives its id. */
  async add(farmId: string, bytes: Uint8Array): Promise<string> {
    const id = this.device.newId();
    // Marked first, or the file could be cleared away as a mere copy.
    await this.lineUp(farmId, id, 'loose');
    await this.device.files.write(this.pathOf(farmId, id), bytes);
    return id;
  }

  keep(farmId: string, id: string, bytes: Uint8Array): Promise<void> {
    return this.device.files.write(this.pathOf(farmId, id), bytes);
  }

  lineUp(farmId: string, id: string, state: Upload['state'] = 'waiting'): Promise<void> {
    const value: Upload = { state, addedAt: this.device.now(), attempts: 0 };
    return this.drafts.put([{ key: id, farmId, kind: UPLOAD.name, value }]);
  }

  update(uploads: Draft<Upload>[], change: Partial<Upload>): Promise<void> {
    return this.drafts.replace(
      uploads.map((one) => ({ ...one, value: { ...one.value, ...change } })),
    );
  }

  /** The server has it, so its file is now a copy like any other. */
  markSent(id: string): Promise<void> {
    return this.drafts.remove([id]);
  }

  async discard({ farmId, key }: Draft<Upload>): Promise<void> {
    await this.drafts.remove([key]);
    await this.device.files.remove(this.pathOf(farmId, key));
  }

  /** Lines up the photos that these changes put on an entry. */
  private async attach(changes: readonly PendingChange[]): Promise<void> {
    const named = changes
      .filter(({ key }) => this.queue.get(key)?.state === 'waiting')
      .flatMap(({ table, payload }) => photoIdsOf(table, payload));
    if (named.length === 0) return;
    const loose = this.uploads().filter(
      ({ key, value }) => value.state === 'loose' && named.includes(key),
    );
    if (loose.length > 0) await this.update(loose, { state: 'waiting' });
  }

  /**
   * Makes the marks agree with the farm's entries. That mends what a kill left out of `attach`, and
   * keeps back a photo whose entry was discarded, or that was taken off again.
   */
  async review(view: FarmView): Promise<void> {
    const uploads = this.uploads().filter(({ farmId }) => farmId === view.farmId);
    if (uploads.length === 0) return;
    const onEntry = photoIdsIn(view);
    const isLoose = ({ value }: Draft<Upload>) => value.state === 'loose';
    const found = uploads.filter((one) => isLoose(one) && onEntry.has(one.key));
    // A device that holds only part of the farm cannot tell that no entry names a photo.
    const unnamed =
      view.status() === 'complete' ? uploads.filter(({ key }) => !onEntry.has(key)) : [];
    const dropped = unnamed.filter((one) => !isLoose(one));
    const stale = unnamed.filter(
      (one) => isLoose(one) && Math.abs(this.device.now() - one.value.addedAt) > LOOSE_MS,
    );
    await Promise.all([
      found.length > 0 && this.update(found, { state: 'waiting' }),
      dropped.length > 0 && this.update(dropped, { state: 'loose', attempts: 0 }),
    ]);
    for (const upload of stale) if (!this.mayComeBack(upload.key)) await this.discard(upload);
  }

  async missing(ids: readonly string[]): Promise<string[]> {
    const present = new Set((await this.files()).map(({ id }) => id));
    return ids.filter((id) => !present.has(id));
  }

  /** Keeps the copies within their allowance, dropping the oldest that are not `wanted`. */
  async trim(wanted: readonly string[]): Promise<void> {
    let total = 0;
    for (const { name, size, id } of (await this.copies()).sort(
      (a, b) => b.writtenAt - a.writtenAt,
    )) {
      total += size;
      if (total > KEPT_BYTES && !wanted.includes(id)) await this.remove(name);
    }
  }

  /** Removes the copies of one farm, or of all. What is unsent stays. */
  async clear(farmId = ''): Promise<void> {
    for (const { name } of await this.copies())
      if (name.startsWith(farmId)) await this.remove(name);
  }

  erase(): Promise<void> {
    return this.device.files.removeFolder(this.folder);
  }

  /** A half-filled form, a refused change or a conflict may yet put it on an entry. */
  private mayComeBack(id: string) {
    const forms = this.drafts.list().filter((draft) => !UPLOAD.owns(draft));
    return [...forms, ...this.queue.list()].some((record) => JSON.stringify(record).includes(id));
  }

  private async files() {
    const files = await this.device.files.list(this.folder);
    return files.map((file) => ({ ...file, id: file.name.slice(file.name.indexOf('_') + 1) }));
  }

  private async copies() {
    return (await this.files()).filter(({ id }) => !this.drafts.get(id));
  }

  private remove(name: string) {
    return this.device.files.remove(`${this.folder}/${name}`);
  }

  private pathOf(farmId: string, id: string) {
    return `${this.folder}/${farmId}_${id}`;
  }
}
