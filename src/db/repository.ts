import * as v from 'valibot';

import { diff } from '@/domain/edits';
import { SCHEMAS, type AnyRow, type Row, type Table, type Values } from '@/domain/rows';

import type { FarmView } from './farmView';
import type { LocalData } from './localData';
import { overlay } from './overlay';
import type { NewChange } from './queue';

export type Entry<T extends Table> = v.InferInput<(typeof SCHEMAS)[T]> & { id: string };

/** An entry opened in a form. */
export interface Editing<T extends Table> {
  /** With what the server refused laid over it, so that it can be corrected. */
  row: Row<T>;
  save(values: Partial<Values<T>>): Promise<void>;
}

/** Writes to one table of the open farm. Each promise resolves once the change is stored. */
export interface Repository<T extends Table> {
  create(...entries: Entry<T>[]): Promise<void>;
  /** Sends only what differs from the row given, which should be the one that the user saw. */
  update(rows: Row<T> | readonly Row<T>[], values: Partial<Values<T>>): Promise<void>;
  edit(id: string): Editing<T> | undefined;
  remove(...ids: string[]): Promise<void>;
  /** Takes back entries that were just saved. They are not listed as deleted. */
  undo(...ids: string[]): Promise<void>;
  restore(...ids: string[]): Promise<void>;
}

export function createRepository<T extends Table>(
  { queue, drafts, userId }: LocalData,
  view: FarmView,
  table: T,
): Repository<T> {
  const rows = view.table(table);
  const target = { farmId: view.farmId, table };
  const shown = (id: string) => rows.get(id) as AnyRow | undefined;

  function changeTo(id: string, before: AnyRow | undefined, values: object): NewChange[] {
    const valid = v.parse(SCHEMAS[table], { ...before, ...values });
    if (!before) return [{ ...target, op: 'insert', payload: { ...valid, id } }];
    const edit = diff(table, before, valid);
    return edit
      ? [{ ...target, op: 'update', payload: { ...edit.payload, id }, base: edit.base }]
      : [];
  }

  function deletion(payload: NewChange['payload']): NewChange {
    const base = { updatedAt: rows.getCached(payload.id)?.updatedAt ?? null };
    return { ...target, op: 'delete', payload, base };
  }

  return {
    async create(...entries) {
      await queue.add(entries.flatMap((entry) => changeTo(entry.id, shown(entry.id), entry)));
      // A draft whose entry is queued is already hidden, so the save need not wait for this.
      const saved = entries.map(({ id }) => id).filter((id) => drafts.get(id));
      drafts.remove(saved).catch(() => undefined);
    },
    async update(seen, values) {
      const before = [seen].flat() as AnyRow[];
      await queue.add(before.flatMap((row) => changeTo(row.id, row, values)));
    },
    edit(id) {
      const before = shown(id);
      const own = queue.forRow(id).filter((change) => change.farmId === view.farmId);
      const refused = own.filter((change) => change.state === 'refused' && change.op !== 'delete');
      const row = overlay(before, refused, userId);
      if (!row) return undefined;
      return {
        row: row as unknown as Row<T>,
        async save(values) {
          await queue.add(changeTo(id, before, { ...row, ...values }));
          await queue.remove(refused.map(({ key }) => key));
        },
      };
    },
    remove: (...ids) => queue.add(ids.map((id) => deletion({ id }))),
    undo: (...ids) => queue.add(ids.map((id) => deletion({ id, undone: true }))),
    restore: (...ids) =>
      queue.add(
        ids.map((id) => {
          const base = { deletedAt: shown(id)?.deletedAt ?? null };
          return { ...target, op: 'update', payload: { id, deletedAt: null }, base };
        }),
      ),
  };
}
