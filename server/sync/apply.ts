import * as v from 'valibot';

import { isEmpty, joinParts, withUpdate, type Fields } from '@/domain/edits';
import { PROBLEMS } from '@/domain/problems';
import { canChange, canCreate } from '@/domain/roles';
import { editSchema, SCHEMAS, type AnyRow, type Table } from '@/domain/rows';
import { isHiddenFrom, SECRETS } from '@/domain/secrets';
import { instant, orNull } from '@/domain/values';
import { toWire } from '@/domain/wire';

import type { RememberedOutcome } from '../database/farmSchema';
import { validated } from '../http/input';
import { Refusal } from '../http/refusal';
import { mergeDelete, mergeUpdate, withSteps, type Edit, type Step } from './merge';
import type { Request } from './pushBody';
import { checkReferences, derivedFields, protectUsed } from './rules';
import type { ServerRow } from './tables';
import { fieldsAfter, limitFields, wantedFields } from './typeFields';
import { tieToBag } from './weighing';
import type { WorkingSet } from './workingSet';

/** Past this, taking back a new entry is a deletion like any other. */
const UNDO_WITHIN_MS = 12 * 3_600_000;

const deletion = v.object({ deletedAt: orNull(instant) });

async function store(set: WorkingSet, table: Table, row: AnyRow & Pick<ServerRow, 'stamps'>) {
  if (table === 'harvests') await tieToBag(set, row);
  await checkReferences(set, table, row);
  set.put(table, Object.assign(row, derivedFields(table, row)));
}

function newRow(set: WorkingSet, { table, rowId, payload, asRow }: Request, { at, writer }: Edit) {
  const stamps: ServerRow['stamps'] = { created: [at, writer, at] };
  // Added to, as a copy would take longer than all the rest of an insert.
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

function wantedBy({ table, op, payload, base }: Request, row: ServerRow): Fields {
  const typed = validated(editSchema(table, row, payload), payload);
  const wanted: Fields = withUpdate(table, row, typed, base);
  if (op === 'update' && payload.deletedAt === null) wanted.deletedAt = null;
  if (table === 'activityTypes') wanted.fields = wantedFields(row, wanted);
  return wanted;
}

function isUndo({ op, payload }: Request, row: ServerRow, edit: Edit): boolean {
  const [createdAt, creator] = row.stamps.created;
  const isFresh = row.editedAt === null && edit.at - createdAt < UNDO_WITHIN_MS;
  return op === 'delete' && payload.undone === true && creator === edit.writer && isFresh;
}

async function merge(set: WorkingSet, request: Request, row: ServerRow, edit: Edit) {
  const { table, op } = request;
  const wanted = op === 'delete' ? null : wantedBy(request, row);
  let steps = wanted
    ? // A second insert of a row knows nothing of what happened to it since the first.
      mergeUpdate(table, row, wanted, op === 'insert' ? { ...edit, ordered: false } : edit)
    : await protectUsed(set, table, row, mergeDelete(row, edit));
  if (table === 'activityTypes') steps = limitFields(row, steps);
  if (steps.length === 0) return steps;

  const applied = steps.filter((step) => step.applied);
  const next = withSteps(table, row, applied, edit, set.access.userId);
  if (isUndo(request, row, edit) && next.deletedAt !== null) next.undone = true;
  const touchesFields = table === 'activityTypes' && steps.some(({ after }) => 'fields' in after);
  if (wanted && touchesFields) next.fields = fieldsAfter(next, row, wanted);
  // A deletion changes no field, so there is nothing to check again.
  if (!wanted && applied.length > 0) set.put(table, next);
  else if (applied.length > 0 || touchesFields) await store(set, table, next);
  set.record(table, row.id, steps, edit);
  return steps;
}

function conflictOutcome(table: Table, steps: Step[]): RememberedOutcome | null {
  const join = (parts: Fields[]) => toWire(parts.reduce((a, b) => joinParts(table, a, b), {}));
  const lost = join(steps.filter(({ applied }) => !applied).map(({ after }) => after));
  const won = steps.filter(({ applied, rivals }) => applied && rivals.length > 0);
  const displaced = join(won.map(({ before }) => before));
  if (isEmpty(lost) && isEmpty(displaced)) return null;
  const by = steps.flatMap(({ rivals }) => rivals).find(([, , , userId]) => userId)?.[3];
  return {
    ...{ table, code: 'conflict', message: PROBLEMS.conflict, ...(by && { by }) },
    ...(isEmpty(lost)
      ? { status: 200, losing: displaced }
      : { status: 409, losing: lost, ...(!isEmpty(displaced) && { displaced }) }),
  };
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
    await store(set, table, newRow(set, request, edit));
    return null;
  }
  if (!canChange(set.access, table, row)) throw new Refusal(403, 'notYourEntry');
  if (op === 'insert' && row.createdBy !== set.access.userId) throw new Refusal(409, 'idTaken');
  if (isHiddenFrom(set.access, table, row)) {
    // The database would keep the hidden place, and the edit would be acknowledged but lost.
    const movesIt = SECRETS[table].some((key) => (request.payload[key] ?? null) !== null);
    if (movesIt) throw new Refusal(403, 'forbidden');
  }
  return conflictOutcome(table, await merge(set, request, row, edit));
}
