import { totalMethodOf, type FieldDefinition, type FieldSet } from '../fields';
import type { Activity } from '../rows';
import { groupBy, sumOf } from './groups';

export interface FieldTotal {
  field: FieldDefinition;
  unit: string | undefined;
  method: 'sum' | 'average';
  value: number;
  /** How many entries hold a value. */
  entries: number;
}

/** Each number field over entries of one type. Values in different units never mix. */
export function fieldTotals(
  { fields }: FieldSet,
  activities: readonly Pick<Activity, 'values'>[],
): FieldTotal[] {
  return fields
    .filter(({ kind }) => kind === 'number')
    .flatMap((field) => {
      const { key, unitField } = field;
      const method = totalMethodOf(field);
      const filled = activities.filter(({ values }) => typeof values[key] === 'number');
      const byUnit = groupBy(filled, ({ values }) =>
        unitField ? values[unitField]?.toString() : field.unit,
      );
      return [...byUnit].map(([unit, rows]) => {
        const sum = sumOf(rows, ({ values }) => Number(values[key]));
        const value = method === 'sum' ? sum : sum / rows.length;
        return { field, unit, method, value, entries: rows.length };
      });
    });
}
