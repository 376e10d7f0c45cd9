import { createSerial } from '@/core/serial';
import { TABLES, type AnyRow, type Table } from '@/domain/rows';

import {
  isBulky,
  isWhole,
  numberOfChunk,
  tableOfChunk,
  type CacheIndex,
  type Chunks,
  type FarmCache,
} from './cache';
import { Observable } from './observable';
import { overlay } from './overlay';
import type { PendingChange, Queue } from './queue';
import { TableView } from './tableView';

/** Few enough that a key press never waits long behind a read. */
const CHUNKS_PER_READ = 2;

/**
 * `opening`: nothing is read yet. `loading`: all but the large tables are.
 * `incomplete`: the device holds only part of the farm, so totals may be too low.
 */
export type FarmStatus = 'opening' | 'loading' | 'incomplete' | 'complete';

interface Source {
  farmId: string;
  userId: string;
  timeZone: string;
  cache: FarmCache;
  queue: Queue;
}

/** The open farm in memory. It follows the cache and the queue, and writes to neither. */
export class FarmView extends Observable {
  readonly farmId: string;
  readonly timeZone: string;
  readonly close: () => void;
  private readonly tables = new Map<Table, TableView<Table>>();
  private readonly loadedMarks = new Map<string, string | undefined>();
  private readonly inTurn = createSerial();
  private currentStatus: FarmStatus = 'opening';

  constructor(private readonly source: Source) {
    super();
    const { farmId, timeZone, queue, userId } = source;
    this.farmId = farmId;
    this.timeZone = timeZone;
    for (const table of TABLES) {
      const applies = (change: PendingChange) =>
        change.state === 'waiting' && change.table === table && change.farmId === farmId;
      const withQueued = (id: string, cached: AnyRow | undefined) => {
        const changes = queue.forRow(id);
        return changes.length > 0 ? overlay(cached, changes.filter(applies), userId) : cached;
      };
      this.tables.set(table, new TableView(table, timeZone, withQueued));
    }
    this.follow(queue.list());
    this.close = queue.subscribe((changes) => this.follow(changes));
  }

  readonly status = (): FarmStatus => this.currentStatus;

  table<T extends Table>(table: T): TableView<T> {
    return this.tables.get(table) as unknown as TableView<T>;
  }

  /** Catches up with the cache. `written` saves reading back what a pull has just stored. */
  refresh(written?: { index: CacheIndex; chunks: Chunks }): Promise<void> {
    return this.inTurn(async () => {
      let complete = false;
      try {
        const index = written?.index ?? (await this.source.cache.index());
        complete = (await this.load(index, written?.chunks)) && isWhole(index);
      } finally {
        this.publish(complete ? 'complete' : 'incomplete');
      }
    });
  }

  /** For when the server has rows that could not be stored. */
  markIncomplete(): void {
    this.publish('incomplete');
  }

  private async load({ manifest, names }: CacheIndex, atHand: Chunks = new Map()) {
    const markOf = (name: string) => manifest?.chunks[name];
    const show = (chunks: Chunks) => {
      for (const [name, rows] of chunks) {
        this.table(tableOfChunk(name)).setChunk(name, rows);
        this.loadedMarks.set(name, markOf(name));
      }
    };

    const present = new Set(names);
    for (const name of this.loadedMarks.keys()) {
      if (present.has(name)) continue;
      this.table(tableOfChunk(name)).setChunk(name, []);
      this.loadedMarks.delete(name);
    }
    show(atHand);
    const stale = names.filter(
      (name) => !this.loadedMarks.has(name) || this.loadedMarks.get(name) !== markOf(name),
    );
    let found = 0;
    const read = async (some: string[]) => {
      const chunks = await this.source.cache.read(some);
      found += chunks.size;
      show(chunks);
    };

    await read(stale.filter((name) => !isBulky(name)));
    // Today's finds first, which the harvest form counts while the rest is still being read.
    const bulky = stale.filter(isBulky).sort((a, b) => numberOfChunk(b) - numberOfChunk(a));
    if (this.currentStatus === 'opening' && bulky.length > 0) this.publish('loading');
    for (let start = 0; start < bulky.length; start += CHUNKS_PER_READ) {
      // A save goes first.
      await this.source.queue.whenIdle();
      await read(bulky.slice(start, start + CHUNKS_PER_READ));
    }
    if (found < stale.length) await this.source.cache.distrust();
    return found === stale.length;
  }

  private follow(changes: readonly PendingChange[]) {
    for (const { farmId, table, payload } of changes) {
      if (farmId === this.farmId) this.table(table).recompute(payload.id);
    }
    this.publish(this.currentStatus);
  }

  private publish(status: FarmStatus) {
    for (const table of this.tables.values()) table.publish();
    if (status === this.currentStatus) return;
    this.currentStatus = status;
    this.notify();
  }
}
