import { sql } from 'drizzle-orm';

import type { Fields } from '@/domain/edits';
import { byTable, TABLES, type AnyRow, type Table } from '@/domain/rows';
import { groupBy } from '@/domain/totals';

import { history } from '../database/historySchema';
import * as schema from '../database/syncedSchema';
import type { FarmAccess } from '../http/access';
import { insertRows, updateRows, type Rewrite } from './bulk';
import { addCommit, type Commit } from './commits';
import type { Edit, Stamps, Step } from './merge';
import { countRows, selectRows, type ServerRow } from './tables';

export type RowKey = readonly [table: Table, id: string];

interface Shelf {
  /** Null for an id that was looked up and has no row. */
  rows: Map<string, ServerRow | null>;
  created: Map<string, ServerRow>;
  changed: Map<string, Rewrite>;
}

/**
 * The rows that one push touches. Changes are applied here one by one, and written in sets:
 * by then each is known to be valid, so no bad row can abort the set.
 */
export class WorkingSet {
  /** The time of the changes that the server itself makes in it. */
  readonly openedAt = Date.now();
  private readonly shelves = byTable<Shelf>(() => ({
    rows: new Map(),
    created: new Map(),
    changed: new Map(),
  }));
  private readonly toRevive = new Map<string, Table>();
  private readonly steps: Fields[] = [];
  private readonly counters: Omit<Commit, 'token'>;

  constructor(
    readonly access: FarmAccess,
    readonly head: Commit,
  ) {
    this.counters = { version: head.version, rowCounts: { ...head.rowCounts } };
  }

  async load(wanted: readonly RowKey[]): Promise<void> {
    const missing = wanted.filter(([table, id]) => !this.shelves[table].rows.has(id));
    if (missing.length === 0) return;
    const ids = [...groupBy(missing, ([table]) => table)].map(
      ([table, keys]): [Table, string[]] => [table, [...new Set(keys.map(([, id]) => id))]],
    );
    const found = await selectRows(this.access, ids);
    for (const [table, sought] of ids) {
      const { rows } = this.shelves[table];
      for (const id of sought) rows.set(id, null);
      for (const row of found[table] ?? []) rows.set(row.id, row);
    }
  }

  get(table: Table, id: string): ServerRow | null {
    return this.shelves[table].rows.get(id) ?? null;
  }

  /** Without loading them: a batch of sales can name every find of the farm. */
  async hasAll(table: Table, ids: string[]): Promise<boolean> {
    const unseen = ids.filter((id) => !this.get(table, id));
    return (await countRows(this.access, table, unseen)) === unseen.length;
  }

  put(table: Table, values: AnyRow & { stamps: Stamps }): void {
    const { rows, created, changed } = this.shelves[table];
    const existing = rows.get(values.id);
    const { rowCounts } = this.counters;
    const ordinal = existing?.ordinal ?? rowCounts[table] ?? 0;
    if (!existing) rowCounts[table] = ordinal + 1;
    const row = Object.assign(values, { ordinal, version: ++this.counters.version });
    rows.set(row.id, row);
    if (!existing || created.has(row.id)) created.set(row.id, row);
    else changed.set(row.id, [changed.get(row.id)?.[0] ?? existing, row]);
  }

  /** Notes what a change did to a row, after any `put`. One that lost takes a version too. */
  record(tableName: Table, rowId: string, steps: Step[], edit: Omit<Edit, 'ordered'>): void {
    if (!steps.some(({ applied }) => applied)) this.counters.version++;
    const [author, at, version] = [this.access.userId, edit.at, this.counters.version];
    for (const { part, before, after, applied, rivals } of steps) {
      // A sender that names no earlier values has not raced anyone, as far as can be told.
      const raced = applied && Object.keys(edit.base).length > 0 ? rivals : [];
      const others = raced.map(([, writer]) => writer).filter((writer) => writer !== edit.writer);
      const overruled = others.length > 0 ? others : null;
      this.steps.push({
        tableName,
        rowId,
        version,
        part,
        at,
        author,
        before,
        after,
        applied,
        overruled,
      });
    }
  }

  /** Brings back a deleted dog or type when the push ends. */
  revive(table: Table, id: string): void {
    this.toRevive.set(id, table);
  }

  async write(): Promise<void> {
    for (const table of TABLES) {
      const { created, changed } = this.shelves[table];
      await insertRows(this.access, schema[table], [...created.values()]);
      await updateRows(this.access, schema[table], [...changed.values()]);
      created.clear();
      changed.clear();
    }
  }

  async commit(): Promise<Commit> {
    await this.write();
    const { tx, farmId, userId } = this.access;
    for (const [id, table] of this.toRevive) {
      const before = { deletedAt: this.get(table, id)?.deletedAt ?? null };
      if (before.deletedAt === null) continue;
      await tx.execute(sql`select revive(${farmId}, ${id}, ${++this.counters.version})`);
      const step = {
        part: 'deletedAt',
        before,
        after: { deletedAt: null },
        applied: true,
        rivals: [],
      };
      this.record(table, id, [step], { at: this.openedAt, writer: userId, base: {} });
    }
    await insertRows(this.access, history, this.steps.splice(0));
    if (this.counters.version === this.head.version) return this.head;
    return addCommit(this.access, this.counters);
  }
}
