import equal from 'fast-deep-equal';

import { changedParts, withParts, type Fields, type Part } from '@/domain/edits';
import type { AnyRow, Table } from '@/domain/rows';

/** When a part was written by the corrected clock, and the row's `updatedAt` after. */
type Stamp = [at: number, writer: string, rowUpdatedAt: number, userId?: string];

/** By a part's name; `created` stands for every part that was never edited. */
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

/** What became of one part of a change. */
export interface Step {
  part: string;
  before: Fields;
  after: Fields;
  /** False when it lost to a later edit, and `before` still holds. */
  applied: boolean;
  /** The writes that its author had not seen, which make it a conflict. */
  rivals: Stamp[];
}

const newest = (stamps: Stamp[]) => stamps.reduce((a, b) => (b[2] > a[2] ? b : a));

/** A write of a whole group counts for each of its keys, and one of a key for the whole. */
function stampOf({ stamps }: Stamped, { name, group }: Part): Stamp {
  const touches = (written: string) =>
    written === name ||
    group.includes(written) ||
    (!name.includes('.') && group.includes(written.split('.')[0] ?? ''));
  const edits = Object.entries(stamps).flatMap(([written, stamp]) =>
    stamp && touches(written) ? [stamp] : [],
  );
  return edits.length > 0 ? newest(edits) : stamps.created;
}

const followsOwnWrite = (edit: Edit, [, writer]: Stamp) => edit.ordered && writer === edit.writer;

/** The later edit wins, unless this one was made in the knowledge of the other. */
function contest(edit: Edit, stamp: Stamp, wasSeen: boolean): Pick<Step, 'applied' | 'rivals'> {
  if (wasSeen || followsOwnWrite(edit, stamp)) return { applied: true, rivals: [] };
  return { applied: edit.at >= stamp[0], rivals: [stamp] };
}

export function mergeUpdate(table: Table, row: Stamped, wanted: Fields, edit: Edit): Step[] {
  const steps = changedParts(table, row, wanted).map((part): Step => {
    const before = part.of(row);
    const outcome = contest(edit, stampOf(row, part), equal(before, part.of(edit.base)));
    return { part: part.name, before, after: part.of(wanted), ...outcome };
  });
  const restores = wanted.deletedAt === null;
  // Entries are filed under another plot by the hundred, with no wish to keep any one of them.
  const onlyRefiles = !restores && steps.every(({ part }) => part === 'plotId');
  if (row.deletedAt === null || onlyRefiles) return steps;

  const deletion = row.stamps.deletedAt ?? row.stamps.created;
  const outcome = contest(edit, deletion, restores && edit.base.deletedAt === row.deletedAt);
  const before = { deletedAt: row.deletedAt };
  return [
    { part: 'deletedAt', before, after: { deletedAt: null }, ...outcome },
    ...(outcome.applied ? steps : steps.map((step) => ({ ...step, ...outcome }))),
  ];
}

export function mergeDelete(row: Stamped, edit: Edit): Step[] {
  if (row.deletedAt !== null) return [];
  const seen = Number(edit.base.updatedAt) || 0;
  const rivals = Object.entries(row.stamps).flatMap(([part, stamp]) => {
    if (!stamp || part === 'created' || stamp[2] <= seen) return [];
    const isKnown = stamp[1] === edit.writer && (edit.ordered || stamp[0] <= edit.at);
    return isKnown ? [] : [stamp];
  });
  const applied = rivals.every(([at]) => at <= edit.at);
  const [before, after] = [{ deletedAt: null }, { deletedAt: edit.at }];
  return [{ part: 'deletedAt', before, after, applied, rivals }];
}

export function withSteps<Row extends Stamped>(
  table: Table,
  row: Row,
  steps: Step[],
  edit: Edit,
  userId: string,
): Row {
  // Always forward, so that `updatedAt` tells any two versions of a row apart.
  const updatedAt = Math.max(edit.at, row.updatedAt + 1);
  let next = { ...row, updatedAt, stamps: { ...row.stamps } };
  for (const { part, after } of steps) {
    const header =
      part === 'deletedAt'
        ? { deletedBy: after.deletedAt === null ? null : userId, undone: null }
        : { editedAt: updatedAt };
    next = withParts(table, next, { ...after, ...header });
    next.stamps[part] = [edit.at, edit.writer, updatedAt, userId];
  }
  return next;
}
