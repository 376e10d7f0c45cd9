import type { StoredRow } from '@/domain/columns';
import { sameIn } from '@/domain/edits';
import { declarationOf, type AnyRow, type Row, type Table } from '@/domain/rows';
import { SECRETS } from '@/domain/secrets';

import { Observable } from './observable';
import { Timeline, type DayRows } from './timeline';

type DatedRow = AnyRow & { occurredAt: number };

/** One table in memory: the cached rows with the queue laid over them. */
export class TableView<T extends Table> extends Observable {
  private readonly chunks = new Map<string, StoredRow[]>();
  private readonly cached = new Map<string, StoredRow>();
  /** Only the rows that the queue adds or changes. */
  private readonly overlaid = new Map<string, AnyRow>();
  private readonly timeline: Timeline<DatedRow> | null;
  private lists: {
    all?: readonly Row<T>[];
    live?: readonly Row<T>[];
    byId?: ReadonlyMap<string, Row<T>>;
  } = {};
  private changed = false;

  constructor(
    private readonly table: T,
    timeZone: string,
    private readonly withQueued: (id: string, cached: AnyRow | undefined) => AnyRow | undefined,
  ) {
    super();
    this.timeline = declarationOf(table).large ? new Timeline(timeZone) : null;
  }

  /** Deleted rows too. */
  get(id: string): Row<T> | undefined {
    return (this.overlaid.get(id) ?? this.cached.get(id)) as Row<T> | undefined;
  }

  /** As the server last gave it. */
  getCached(id: string): StoredRow | undefined {
    return this.cached.get(id);
  }

  readonly all = () =>
    (this.lists.all ??= [
      ...[...this.cached.values()].filter(({ id }) => !this.overlaid.has(id)),
      ...this.overlaid.values(),
    ] as unknown as Row<T>[]);

  readonly live = () => (this.lists.live ??= this.all().filter((row) => row.deletedAt === null));

  readonly byId = () => (this.lists.byId ??= new Map(this.all().map((row) => [row.id, row])));

  /** Large tables only: the live rows by farm day. */
  readonly days = () => this.timeline?.days() as unknown as readonly DayRows<Row<T>>[];

  setChunk(name: string, incoming: StoredRow[]): void {
    const rows = incoming.map((row) => {
      const known = this.cached.get(row.id);
      // The same object for an unchanged row spares its day from being drawn again.
      const unchanged = known?.updatedAt === row.updatedAt && known.ordinal === row.ordinal;
      // Its secrets come and go with the member's rights, and not by an edit.
      if (unchanged && sameIn(SECRETS[this.table], known, row)) return known;
      this.cached.set(row.id, row);
      this.layQueueOver(row.id, known, row);
      return row;
    });
    const earlier = this.chunks.get(name);
    this.chunks.set(name, rows);
    const kept = new Set(earlier && rows);
    for (const row of earlier ?? []) {
      if (kept.has(row) || this.cached.get(row.id) !== row) continue;
      this.cached.delete(row.id);
      this.layQueueOver(row.id, row, undefined);
    }
    this.timeline?.settle();
  }

  /** For when the row's queued changes are no longer the same. */
  recompute(id: string): void {
    const cached = this.cached.get(id);
    this.layQueueOver(id, cached, cached);
  }

  /** Tells listeners once, after any number of changes. */
  publish(): void {
    if (!this.changed) return;
    this.changed = false;
    this.notify();
  }

  private layQueueOver(id: string, cachedBefore: AnyRow | undefined, cached: AnyRow | undefined) {
    const overlaidBefore = this.overlaid.get(id);
    const before = overlaidBefore ?? cachedBefore;
    const after = this.withQueued(id, cached);
    if (after && after !== cached) this.overlaid.set(id, after);
    else if (overlaidBefore) this.overlaid.delete(id);
    if (before === after) return;
    if (before?.deletedAt === null) this.timeline?.remove(before as DatedRow);
    if (after?.deletedAt === null) this.timeline?.add(after as DatedRow);
    this.lists = {};
    this.changed = true;
  }
}
