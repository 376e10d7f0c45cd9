import equal from 'fast-deep-equal';

import {
  totalMethodOf,
  type FieldDefinition,
  type FieldSet,
  type FieldValues,
} from '@/domain/fields';
import type { Activity, Plot } from '@/domain/rows';
import { squareMetresOf, sumOf } from '@/domain/totals';

// One piece of work on several plots is stored as an entry for each.

type Land = Pick<Plot, 'polygon' | 'treeCount'>;

/** Litres, trees and nests can be shared between plots; a dose or a depth of water cannot. */
export const isShareable = (field: FieldDefinition): boolean =>
  field.kind === 'number' && !field.perPlot && totalMethodOf(field) === 'sum';

export const hectaresOf = (plot: Land): number => Math.round(squareMetresOf(plot) / 100) / 100;

/** Whole parts in proportion to the weights, which add up to the total exactly. */
function divide(total: number, weights: readonly number[]): number[] {
  const whole = sumOf(weights, (weight) => weight);
  let [weighed, given] = [0, 0];
  return weights.map((weight) => {
    weighed += weight;
    const part = Math.round((total * weighed) / whole) - given;
    given += part;
    return part;
  });
}

/** Trees and nests go by each plot's trees where all are counted, and the rest by area. */
function sharesOf(field: FieldDefinition, total: number, plots: readonly Land[]): number[] {
  const trees = plots.map(({ treeCount }) => treeCount ?? 0);
  const weights = field.counts && !trees.includes(0) ? trees : plots.map(squareMetresOf);
  // Thousands of litres stay whole, but 1 kg between three plots must not leave two with none.
  const scale = field.whole || (Number.isInteger(total) && Math.abs(total) >= 1000) ? 1 : 1000;
  return divide(total * scale, weights).map((part) => part / scale);
}

/** An area that is the whole plot's is left for the form to fill in, so that it follows the plot. */
export const withoutWholeArea = (
  { fields }: FieldSet,
  values: FieldValues,
  plot: Land | undefined,
): FieldValues =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) =>
        !(
          plot &&
          value === hectaresOf(plot) &&
          fields.some((field) => field.key === key && field.perPlot === 'area')
        ),
    ),
  );

/** Each plot's values, in the order of the plots. Without a typed area, the work covers all of each. */
export function valuesPerPlot(
  { fields }: FieldSet,
  values: FieldValues,
  plots: readonly Land[],
  shared: boolean,
): FieldValues[] {
  const each = plots.map(() => ({ ...values }));
  for (const field of fields) {
    const total = values[field.key];
    const parts =
      field.perPlot === 'area'
        ? plots.map(
            (plot) => (plots.length === 1 ? total : undefined) ?? (hectaresOf(plot) || undefined),
          )
        : shared && plots.length > 1 && isShareable(field) && typeof total === 'number'
          ? sharesOf(field, total, plots)
          : [];
    parts.forEach(
      (part, index) =>
        part !== undefined && Object.assign(each[index] ?? {}, { [field.key]: part }),
    );
  }
  return each;
}

type Saved = Pick<Activity, 'id' | 'typeId' | 'plotId' | 'occurredAt' | 'createdBy' | 'values'>;

/** The work that `source` was saved as part of, found among the entries of its day. */
export function wholeWork({ fields }: FieldSet, source: Saved, day: readonly Saved[]) {
  const varying = fields.filter((field) => isShareable(field) || field.perPlot === 'area');
  const fixed = ({ values }: Saved) =>
    Object.fromEntries(
      Object.entries(values).filter(([key]) => !varying.some((field) => field.key === key)),
    );
  const isPart = (entry: Saved) =>
    entry.typeId === source.typeId &&
    entry.occurredAt === source.occurredAt &&
    entry.createdBy === source.createdBy &&
    equal(fixed(entry), fixed(source));
  const byPlot = new Map([...day.filter(isPart), source].map((entry) => [entry.plotId, entry]));
  byPlot.delete(null);
  const parts = source.plotId ? [...byPlot.values()] : [];
  const plotIds = parts.flatMap(({ plotId }) => plotId ?? []);
  if (parts.length < 2) return { plotIds, values: source.values, shared: false };

  const amounts = varying.filter(isShareable).filter(({ key }) => key in source.values);
  const shared = amounts.some(({ key }) =>
    parts.some(({ values }) => values[key] !== source.values[key]),
  );
  const values = fixed(source);
  for (const { key } of amounts) {
    const counted = shared ? parts : [source];
    values[key] = Number(sumOf(counted, (part) => Number(part.values[key] ?? 0)).toFixed(6));
  }
  return { plotIds, values, shared };
}
