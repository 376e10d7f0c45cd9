import { sql } from 'drizzle-orm';

import { NOT_A_SALE } from '@/domain/accounts';
import { builtInType } from '@/domain/builtInTypes';
import type { Fields } from '@/domain/edits';
import { valueProblems } from '@/domain/fields';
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

import { Refusal } from '../http/refusal';
import type { Step } from './merge';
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
  for (const [field, target] of REFERENCES[table]) {
    const named = row[field];
    const isKnown = Array.isArray(named)
      ? named === set.get(table, row.id)?.[field] || (await set.hasAll(target, named as string[]))
      : references.every(([, id]) => id !== named || set.get(target, id));
    if (!isKnown) throw new Refusal(409, { code: 'missingReference', field });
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
    if (revivable && set.get(target, id)?.deletedAt) set.revive(target, id);
  }
}

/** What follows from a row's other fields, whoever wrote them. */
export function derivedFields(table: Table, row: AnyRow): Fields {
  if (table === 'plots') {
    const { polygon, holes } = row as unknown as Plot;
    return { areaM2: areaM2(polygon, holes) };
  }
  if (table === 'hoses') return { lengthM: lengthM((row as unknown as Hose).path) };
  // One member may have made it an expense while another filled in the sale.
  if (table === 'transactions' && row.kind === 'expense') return NOT_A_SALE;
  return {};
}

/** A dog with harvests stays; a type with entries is archived instead. */
export async function protectUsed(set: WorkingSet, table: Table, row: AnyRow, deleting: Step[]) {
  if (!deleting[0]?.applied || (table !== 'dogs' && table !== 'activityTypes')) return deleting;
  await set.write();
  if (table === 'dogs') {
    const used = await hasLiveRow(set.access, 'harvests', sql`dog_id = ${row.id}`);
    if (used) throw new Refusal(409, 'dogHasHarvests');
    return deleting;
  }
  if (!(await hasLiveRow(set.access, 'activities', sql`type_id = ${row.id}`))) return deleting;
  const archiving = { part: 'archived', before: { archived: false }, after: { archived: true } };
  return row.archived ? [] : [{ ...archiving, applied: true, rivals: [] }];
}
