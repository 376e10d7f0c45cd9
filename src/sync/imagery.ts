import { createSerial } from '@/core/serial';
import { Observable } from '@/db/observable';
import { sizeOf, type TileStore } from '@/db/tiles';
import { ApiError, type Api } from '@/services/api';

/** With two for the map and two for keeping it, a browser has connections left for sync. */
const LANES = 2;
/** One bad tile does not stop a download, but this many in a row mean that the line is down. */
const FAILURES_IN_A_ROW = 6;

export interface Download {
  /** How many of the tiles asked for are on the device. */
  done: number;
  running: boolean;
  /** Why it ended short. */
  failure?: unknown;
}

/**
 * One farm's tiles, from the device or else from the server. A tile's key is `zoom-column-row`,
 * and it has no bytes where the service has no picture.
 */
export class Imagery extends Observable {
  private readonly lanes = Array.from({ length: LANES }, createSerial);
  private asked = 0;
  private wanted: readonly string[] = [];
  private state: Download = { done: 0, running: false };
  private stopping = new AbortController();

  constructor(
    private readonly api: Api,
    readonly store: TileStore,
    private readonly farmId: string,
  ) {
    super();
  }

  /** A store that cannot be read is no reason to show no map. */
  stored = (key: string) => this.store.read(this.farmId, key).catch(() => undefined);

  /** For the map. A tile that has left the view before its turn is not fetched. */
  async look(key: string, signal?: AbortSignal): Promise<Uint8Array> {
    const stored = await this.stored(key);
    // The service may have got the picture since it said that it had none.
    if (stored?.length) return stored;
    const inTurn = this.lanes[this.asked++ % LANES] ?? createSerial();
    const bytes = await inTurn(() =>
      signal?.aborted ? Promise.reject(new Error('No longer in view')) : this.fetch(key),
    ).catch((error: Error) => stored ?? Promise.reject(error));
    if (bytes.length > 0) await this.store.remember(key, bytes).catch(() => undefined);
    return bytes;
  }

  readonly download = (): Download => this.state;

  /** Stores those of the tiles that are not kept yet, so calling it again resumes. */
  async keep(keys: readonly string[]): Promise<void> {
    if (this.state.running) return;
    this.wanted = keys;
    this.stopping = new AbortController();
    this.report({ done: 0, running: true });
    const failure = await this.keepMissing(keys).catch((error: unknown) => {
      this.stop();
      return error;
    });
    this.report({ done: this.state.done, running: false, failure });
  }

  /** Goes on with a download that a lost signal ended. */
  resume(): void {
    const { failure } = this.state;
    if (failure instanceof ApiError && failure.status === 0) void this.keep(this.wanted);
  }

  stop(): void {
    this.stopping.abort();
  }

  async remove(): Promise<void> {
    await this.store.remove(this.farmId);
    this.report({ done: 0, running: false });
  }

  /** Resolves to the last failure to fetch, and rejects when a tile cannot be stored. */
  private async keepMissing(keys: readonly string[]): Promise<unknown> {
    const { signal } = this.stopping;
    const kept = new Set((await this.store.listKept(this.farmId)).map(({ name }) => name));
    const missing = keys.filter((key) => !kept.has(key));
    this.report({ done: keys.length - missing.length, running: true });
    let failure: unknown;
    let inARow = 0;
    const work = async () => {
      for (let key; inARow < FAILURES_IN_A_ROW && (key = missing.shift());) {
        const bytes =
          (await this.stored(key)) ??
          (await this.fetch(key).catch((error: unknown) => void (failure = error)));
        if (signal.aborted) return;
        inARow = bytes ? 0 : inARow + 1;
        if (!bytes) continue;
        await this.store.keep(this.farmId, key, bytes);
        this.report({ ...this.state, done: this.state.done + 1 });
      }
    };
    await Promise.all(Array.from({ length: LANES }, work));
    if (failure || signal.aborted || sizeOf(await this.store.listKept(this.farmId)) > 0)
      return failure;
    await this.store.remove(this.farmId);
    return new ApiError(404, 'noImagery');
  }

  private fetch(key: string): Promise<Uint8Array> {
    return this.api<Uint8Array>('GET', `/tiles/${key.replaceAll('-', '/')}`).catch((error) => {
      if (error instanceof ApiError && error.code === 'noImagery') return new Uint8Array();
      throw error;
    });
  }

  private report(state: Download) {
    this.state = state;
    this.notify();
  }
}
