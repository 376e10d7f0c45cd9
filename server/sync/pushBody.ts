import * as v from 'valibot';

import type { Fields } from '@/domain/edits';
import { LIMITS } from '@/domain/limits';
import { problemOf } from '@/domain/problems';
import { byTable, columnsOf, SCHEMAS, TABLES } from '@/domain/rows';
import { instant, uuid } from '@/domain/values';
import { fromWire, MAX_RECEIPTS, OPS, readInstant, type Change } from '@/domain/wire';

import { INTERNAL_COLUMNS } from '../database/tableAccess';
import { Refusal } from '../http/refusal';

// All that can be checked without the database, so that the farm's lock is not held for it.

const wireInstant = v.pipe(v.unknown(), v.transform(readInstant), instant);
const fields = v.custom<object>((value) => typeof value === 'object' && value !== null);

const changeShape = v.object({
  table: v.picklist(TABLES),
  op: v.picklist(OPS),
  payload: v.object({ id: uuid }),
  base: v.nullish(fields, {}),
  updatedAt: v.optional(wireInstant),
  late: v.optional(v.boolean()),
});

/** What the server sets itself is ignored, so that a pulled row can be sent back. */
const KNOWN_KEYS = byTable(
  (table) => new Set([...columnsOf(table), ...INTERNAL_COLUMNS, 'farmId']),
);

export interface Request extends Pick<Change, 'table' | 'op'> {
  rowId: string;
  payload: Fields;
  base: Fields;
  updatedAt: number | undefined;
  late?: boolean | undefined;
  /** An insert's payload as a row, if it is a valid one. */
  asRow: Fields | undefined;
}

/** A malformed change is refused alone, and does not fail its batch. */
export function readChange(change: unknown): Request | Refusal {
  const { success, output, issues } = v.safeParse(changeShape, change);
  if (!success) return new Refusal(422, problemOf(issues[0]));
  const { table, op, updatedAt, late } = output;
  const payload = fromWire((change as Change).payload);
  const field = Object.keys(payload).find((key) => !KNOWN_KEYS[table].has(key));
  if (field !== undefined)
    return new Refusal(422, { code: 'unknownColumn', field: field.slice(0, LIMITS.name) });
  const row = op === 'insert' ? v.safeParse(SCHEMAS[table], payload, { abortEarly: true }) : null;
  const asRow = row?.success ? row.output : undefined;
  const [rowId, base] = [output.payload.id, fromWire(output.base)];
  return { table, op, rowId, payload, base, updatedAt, late, asRow };
}

export const pushBody = v.object({
  sentAt: v.optional(wireInstant),
  deviceId: v.optional(uuid),
  /** The device's cursor and receipts, so that it recovers from a restore before it writes. */
  seen: v.optional(v.pipe(v.array(v.string()), v.maxLength(MAX_RECEIPTS, 'tooMany')), []),
  changes: v.pipe(
    v.custom<unknown[]>(Array.isArray),
    v.maxLength(LIMITS.batch, 'tooMany'),
    v.array(v.looseObject({ id: uuid })),
  ),
});

export type PushBody = v.InferOutput<typeof pushBody>;
