import * as v from 'valibot';

import { builtInType } from '@/domain/builtInTypes';
import { diff, withParts, type Fields } from '@/domain/edits';
import { problemOf, type Problem } from '@/domain/problems';
import {
  editSchema,
  REFERENCES,
  SCHEMAS,
  type AnyRow,
  type Row,
  type Table,
  type Values,
} from '@/domain/rows';

import type { FarmView } from './farmView';
import type { LocalData } from './localData';
import { overlay } from './overlay';
import type { NewChange } from './queue';

export type Entry<T extends Table> = v.InferInput<(typeof SCHEMAS)[T]> & { id: string };

/** An entry opened in a form. */
export interface Editing<T extends Table> {
  /** With what the server refused laid over it, so that it can be corrected. */
  row: Row<T>;
  /** The fields that name a dog, plot or type which the server refused or never got. */
  dangling: string[];
  save(values: Partial<Values<T>>): Promise<void>;
}

/** Writes to one table of the open farm. Each promise resolves once the change is stored. */
export interface Repository<T extends Table> {
  create(...entries: Entry<T>[]): Promise<void>;
  /** Sends only what differs from the row given, which should be the one that the user saw. */
  update(rows: Row<T> | readonly Row<T>[], values: Partial<Values<T>>): Promise<void>;
  edit(id: string): Editing<T> | undefined;
  /** Makes an earlier or a losing version of some of its parts the current one. */
  putBack(id: string, parts: Fields): Promise<void>;
  remove(...ids: string[]): Promise<void>;
  /** Takes back entries that were just saved. They are not listed as deleted. */
  undo(...ids: string[]): Promise<void>;
  restore(...ids: string[]): Promise<void>;
}

const failure = ({ code }: Problem) => Object.assign(new Error(code), { code });

function valid<Schema extends v.GenericSchema>(schema: Schema, input: unknown) {
  const result = v.safeParse(schema, input);
  if (!result.success) throw failure(problemOf(result.issues[0]));
  return result.output;
}

export function createRepository<T extends Table>(
  { queue, drafts, userId }: LocalData,
  view: FarmView,
  table: T,
): Repository<T> {
  const rows = view.table(table);
  const target = { farmId: view.farmId, table };
  const shown = (id: string) => rows.get(id) as AnyRow | undefined;

  function changeTo(id: string, before: AnyRow | undefined, values: Fields): NewChange[] {
    if (!before)
      return [{ ...target, op: 'insert', payload: { ...valid(SCHEMAS[table], values), id } }];
    const typed = valid(editSchema(table, before, values), values);
    const edit = diff(table, before, { ...before, ...typed });
    return edit
      ? [{ ...target, op: 'update', payload: { ...edit.payload, id }, base: edit.base }]
      : [];
  }

  const danglingIn = (row: Fields) =>
    REFERENCES[table].flatMap(([column, other]) => {
      const id = row[column];
      return typeof id === 'string' && !builtInType(id) && !view.table(other).get(id) ? column : [];
    });

  function restoration(id: string): NewChange {
    const base = { deletedAt: shown(id)?.deletedAt ?? null };
    return { ...target, op: 'update', payload: { id, deletedAt: null }, base };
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
      const refused = own.filter((change) => change.state === 'refused');
      const row = overlay(
        before,
        refused.filter(({ op }) => op !== 'delete'),
        userId,
      );
      if (!row) return undefined;
      return {
        row: row as unknown as Row<T>,
        dangling: refused.length > 0 ? danglingIn(row) : [],
        async save(values) {
          await queue.add(changeTo(id, before, { ...row, ...values }));
          await queue.remove(refused.map(({ key }) => key));
        },
      };
    },
    remove: (...ids) => queue.add(ids.map((id) => deletion({ id }))),
    undo: (...ids) => queue.add(ids.map((id) => deletion({ id, undone: true }))),
    restore: (...ids) => queue.add(ids.map(restoration)),
    async putBack(id, { deletedAt, ...parts }) {
      const row = shown(id);
      if (!row) throw failure({ code: 'missingRow' });
      if (deletedAt) return queue.add([deletion({ id })]);
      const edit = changeTo(id, row, withParts(table, row, parts));
      await queue.add(row.deletedAt === null ? edit : [restoration(id), ...edit]);
    },
  };
}
