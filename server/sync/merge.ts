import { changedGroups, pick, sameIn, type Fields } from '@/domain/edits';
import type { AnyRow, Table } from '@/domain/rows';

/** When a field was written by the corrected clock, by whom, and the row's `updatedAt` after. */
type Stamp = [at: number, writer: string, rowUpdatedAt: number];

/** By a field's first column; `created` stands for every field that was never edited. */
export type Stamps = { created: Stamp } & Partial<Record<string, Stamp>>;

type Stamped = AnyRow & { stamps: Stamps };

export interface Edit {
  at: number;
  /** The device, or the user where the client names none. */
  writer: string;
  /** Whether this writer's changes arrive in the order they were made. */
  ordered: boolean;
  base: Fields;
}

export interface Merged {
  /** Groups of columns to write. */
  writes: Fields[];
  /** The incoming values that lost a conflict. */
  lost: Fields;
  /** The stored values that lost one. */
  displaced: Fields;
}

const stampOf = (row: Stamped, column: string) => row.stamps[column] ?? row.stamps.created;

const followsOwnWrite = (edit: Edit, [, writer]: Stamp) => edit.ordered && writer === edit.writer;

export function mergeUpdate(table: Table, row: Stamped, wanted: Fields, edit: Edit): Merged {
  const merged: Merged = { writes: [], lost: {}, displaced: {} };
  const groups = changedGroups(table, row, wanted);

  if (row.deletedAt !== null) {
    const restoring = wanted.deletedAt === null;
    if (!restoring && groups.length === 0) return merged;
    const deletion = stampOf(row, 'deletedAt');
    const agreed =
      followsOwnWrite(edit, deletion) || (restoring && edit.base.deletedAt === row.deletedAt);
    if (!agreed && edit.at < deletion[0]) {
      return { ...merged, lost: { ...pick(wanted, groups.flat()), deletedAt: null } };
    }
    merged.writes.push({ deletedAt: null });
    if (!agreed) merged.displaced.deletedAt = row.deletedAt;
  }

  for (const group of groups) {
    const stamp = stampOf(row, group[0] ?? '');
    const uncontested = sameIn(group, row, edit.base) || followsOwnWrite(edit, stamp);
    if (!uncontested && edit.at < stamp[0]) {
      Object.assign(merged.lost, pick(wanted, group));
      continue;
    }
    merged.writes.push(pick(wanted, group));
    if (!uncontested) Object.assign(merged.displaced, pick(row, group));
  }
  return merged;
}

export function mergeDelete(row: Stamped, edit: Edit): Merged {
  if (row.deletedAt !== null) return { writes: [], lost: {}, displaced: {} };
  const seen = Number(edit.base.updatedAt) || 0;
  const unseen = Object.entries(row.stamps).flatMap(([column, stamp]) =>
    stamp && column !== 'created' && stamp[1] !== edit.writer && stamp[2] > seen ? [stamp[0]] : [],
  );
  const deletion = { deletedAt: edit.at };
  if (unseen.some((at) => at > edit.at)) return { writes: [], lost: deletion, displaced: {} };
  return { writes: [deletion], lost: {}, displaced: unseen.length > 0 ? { deletedAt: null } : {} };
}

export function withWrites<Row extends Stamped>(row: Row, writes: Fields[], edit: Edit): Row {
  // Always forward, so that `updatedAt` tells any two versions of a row apart.
  const updatedAt = Math.max(edit.at, row.updatedAt + 1);
  const next = { ...row, updatedAt, stamps: { ...row.stamps } };
  for (const write of writes) {
    Object.assign(next, write);
    next.stamps[Object.keys(write)[0] ?? ''] = [edit.at, edit.writer, updatedAt];
  }
  return next;
}
