import * as v from 'valibot';

import type { Fields } from '@/domain/edits';
import { PROBLEMS } from '@/domain/problems';
import { canChange, canCreate } from '@/domain/roles';
import { SCHEMAS, type AnyRow } from '@/domain/rows';
import { instant, orNull } from '@/domain/values';
import { toWire } from '@/domain/wire';

import type { RememberedOutcome } from '../database/farmSchema';
import { validated } from '../http/input';
import { Refusal } from '../http/refusal';
import { mergeDelete, mergeUpdate, withWrites, type Edit, type Merged } from './merge';
import type { Request } from './pushBody';
import { checkReferences, keepEveryField, measurements, protectUsed } from './rules';
import type { ServerRow } from './tables';
import type { WorkingSet } from './workingSet';

const deletion = v.object({ deletedAt: orNull(instant) });
const isEmpty = (fields: Fields) => Object.keys(fields).length === 0;

async function store(set: WorkingSet, { table }: Request, row: AnyRow & Pick<ServerRow, 'stamps'>) {
  await checkReferences(set, table, row);
  set.put(table, Object.assign(row, measurements(table, row)));
}

function newRow(set: WorkingSet, { table, rowId, payload, asRow }: Request, { at, writer }: Edit) {
  const stamps: ServerRow['stamps'] = { created: [at, writer, at] };
  // Assigned, as a spread followed by more keys is many times slower.
  return Object.assign(asRow ?? validated(SCHEMAS[table], payload), {
    // A row recovered after a restore may be one that was already deleted.
    deletedAt: 'deletedAt' in payload ? validated(deletion, payload).deletedAt : null,
    deletedBy: null,
    undone: null,
    editedAt: null,
    id: rowId,
    createdBy: set.access.userId,
    updatedAt: at,
    stamps,
  });
}

async function merge(set: WorkingSet, request: Request, row: ServerRow, edit: Edit) {
  const { table, op, payload } = request;
  if (op === 'delete') {
    const merged = mergeDelete(row, edit);
    await protectUsed(set, table, row.id, merged);
    return merged;
  }
  const wanted: Fields = validated(SCHEMAS[table], { ...row, ...payload });
  if (op === 'update' && payload.deletedAt === null) wanted.deletedAt = null;
  // A second insert of a row knows nothing of what happened to it since the first.
  const merged = mergeUpdate(
    table,
    row,
    wanted,
    op === 'insert' ? { ...edit, ordered: false } : edit,
  );
  if (table === 'activityTypes') keepEveryField(row, wanted, merged);
  return merged;
}

function conflictOutcome(
  { table }: Request,
  { lost, displaced }: Merged,
): RememberedOutcome | null {
  if (isEmpty(lost) && isEmpty(displaced)) return null;
  const [status, losing] = isEmpty(lost) ? ([200, displaced] as const) : ([409, lost] as const);
  return { status, code: 'conflict', message: PROBLEMS.conflict, losing: toWire(losing), table };
}

/** Applies one change, or throws its refusal having changed nothing. Null is a plain success. */
export async function applyChange(
  set: WorkingSet,
  request: Request,
  edit: Edit,
): Promise<RememberedOutcome | null> {
  const { table, op, rowId } = request;
  if (!canCreate(set.access.role, table)) throw new Refusal(403, 'forbidden');
  const row = set.get(table, rowId);
  if (!row) {
    if (op !== 'insert') throw new Refusal(409, 'missingRow');
    await store(set, request, newRow(set, request, edit));
    return null;
  }
  if (!canChange(set.access, table, row)) throw new Refusal(403, 'notYourEntry');
  if (op === 'insert' && row.createdBy !== set.access.userId) throw new Refusal(409, 'idTaken');
  const merged = await merge(set, request, row, edit);
  if (merged.writes.length > 0) await store(set, request, withWrites(row, merged.writes, edit));
  return conflictOutcome(request, merged);
}
