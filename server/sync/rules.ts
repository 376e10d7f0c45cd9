import { sql } from 'drizzle-orm';

import { builtInType } from '@/domain/builtInTypes';
import type { Fields } from '@/domain/edits';
import {
  changesKind,
  customFields,
  keepRetired,
  valueProblems,
  type CustomField,
} from '@/domain/fields';
import { areaM2, lengthM } from '@/domain/geometry';
import {
  REFERENCES,
  type Activity,
  type ActivityType,
  type AnyRow,
  type Hose,
  type Plot,
  type Table,
} from '@/domain/rows';

import { validated } from '../http/input';
import { Refusal } from '../http/refusal';
import type { Merged } from './merge';
import { hasLiveRow } from './tables';
import type { RowKey, WorkingSet } from './workingSet';

// The rules that need more than the row itself.

/** The single rows that these fields name. */
export function referencesOf(table: Table, fields: Fields): RowKey[] {
  const found: RowKey[] = [];
  for (const [column, target] of REFERENCES[table]) {
    const id = fields[column];
    if (typeof id === 'string' && !(column === 'typeId' && builtInType(id)))
      found.push([target, id]);
  }
  return found;
}

export async function checkReferences(set: WorkingSet, table: Table, row: AnyRow) {
  const references = referencesOf(table, row);
  await set.load(references);
  if (references.some((reference) => !set.get(...reference))) {
    throw new Refusal(409, 'missingReference');
  }
  for (const [column, target] of REFERENCES[table]) {
    const ids = row[column];
    if (Array.isArray(ids) && !(await set.hasAll(target, ids as string[]))) {
      throw new Refusal(409, 'missingReference');
    }
  }
  if (table === 'activities') {
    const { typeId, values } = row as unknown as Activity;
    const type =
      builtInType(typeId) ?? (set.get('activityTypes', typeId) as unknown as ActivityType);
    const [problem] = valueProblems(type, values);
    if (problem) throw new Refusal(422, problem);
  }
  if (row.deletedAt !== null) return;
  for (const [target, id] of references) {
    const revivable = target === 'dogs' || target === 'activityTypes';
    if (revivable && set.get(target, id)?.deletedAt) set.revive(id);
  }
}

export function measurements(table: Table, row: AnyRow): Fields {
  if (table === 'plots') return { areaM2: areaM2((row as unknown as Plot).polygon) };
  if (table === 'hoses') return { lengthM: lengthM((row as unknown as Hose).path) };
  return {};
}

/** Whichever side's fields win, the other's stay as retired: entries may already use them. */
export function keepEveryField(type: AnyRow, wanted: Fields, merged: Merged): void {
  const [stored, incoming] = [type.fields, wanted.fields] as [CustomField[], CustomField[]];
  if (stored.some((before) => incoming.some((after) => changesKind(before, after)))) {
    throw new Refusal(409, 'fieldInUse');
  }
  const winning = merged.writes.find((write) => 'fields' in write);
  if (winning) winning.fields = validated(customFields, keepRetired(incoming, stored));
  else if ('fields' in merged.lost) {
    merged.writes.push({ fields: validated(customFields, keepRetired(stored, incoming)) });
  }
}

/** A dog with harvests stays; a type with entries is archived instead. */
export async function protectUsed(set: WorkingSet, table: Table, id: string, merged: Merged) {
  if (merged.writes.length === 0 || (table !== 'dogs' && table !== 'activityTypes')) return;
  await set.write();
  if (table === 'dogs') {
    const used = await hasLiveRow(set.access, 'harvests', sql`dog_id = ${id}`);
    if (used) throw new Refusal(409, 'dogHasHarvests');
  } else if (await hasLiveRow(set.access, 'activities', sql`type_id = ${id}`)) {
    merged.writes = [{ archived: true }];
    merged.displaced = {};
  }
}
