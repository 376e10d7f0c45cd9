import { sql } from 'drizzle-orm';

import { TABLES, type AnyRow, type Table } from '@/domain/rows';

import type { FarmAccess } from '../http/access';
import { addCommit, type Commit } from './history';
import type { Stamps } from './merge';
import { insertRows, selectRows, updateRows, type ServerRow } from './tables';

/**
 * The rows that one push touches. Changes are applied here one by one, and written in sets:
 * by then each is known to be valid, so no bad row can abort the set.
 */
export class WorkingSet {
  private readonly rows = new Map<string, ServerRow | null>();
  private readonly unwritten = new Map<string, { table: Table; isNew: boolean }>();
  private readonly toRevive = new Set<string>();
  private readonly counters: Omit<Commit, 'token'>;

  constructor(
    readonly access: FarmAccess,
    private readonly head: Commit,
  ) {
    this.counters = { version: head.version, rowCounts: { ...head.rowCounts } };
  }

  async load(wanted: Iterable<readonly [Table, string]>): Promise<void> {
    const missing = new Map<Table, string[]>();
    for (const [table, id] of wanted) {
      if (this.rows.has(table + id)) continue;
      this.rows.set(table + id, null);
      if (!missing.get(table)?.push(id)) missing.set(table, [id]);
    }
    for (const [table, ids] of missing) {
      for (const row of await selectRows(this.access, table, ids)) {
        this.rows.set(table + row.id, row);
      }
    }
  }

  get(table: Table, id: string): ServerRow | null {
    return this.rows.get(table + id) ?? null;
  }

  put(table: Table, row: AnyRow & { stamps: Stamps }): void {
    const key = table + row.id;
    const existing = this.rows.get(key);
    const { rowCounts } = this.counters;
    const ordinal = existing?.ordinal ?? rowCounts[table] ?? 0;
    if (!existing) rowCounts[table] = ordinal + 1;
    this.rows.set(key, Object.assign(row, { ordinal, version: ++this.counters.version }));
    if (!this.unwritten.has(key)) this.unwritten.set(key, { table, isNew: !existing });
  }

  /** Brings back a deleted dog or type when the push ends. */
  revive(id: string): void {
    this.toRevive.add(id);
  }

  async write(): Promise<void> {
    const entries = [...this.unwritten];
    this.unwritten.clear();
    for (const table of TABLES) {
      const select = (isNew: boolean) =>
        entries.flatMap(([key, entry]) =>
          entry.table === table && entry.isNew === isNew ? (this.rows.get(key) ?? []) : [],
        );
      const [created, changed] = [select(true), select(false)];
      if (created.length > 0) await insertRows(this.access, table, created);
      if (changed.length > 0) await updateRows(this.access, table, changed);
    }
  }

  async commit(): Promise<Commit> {
    await this.write();
    const { tx, farmId } = this.access;
    for (const id of this.toRevive) {
      await tx.execute(sql`select revive(${farmId}, ${id}, ${++this.counters.version})`);
    }
    if (this.counters.version === this.head.version) return this.head;
    return addCommit(this.access, this.counters);
  }
}
