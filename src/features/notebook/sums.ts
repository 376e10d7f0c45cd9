import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { gramsOf, rainOf } from '@/domain/totals';

import type { NotebookDay } from './days';

const [IRRIGATION, , PLANTING, NESTS, PRUNING] = BUILT_IN_TYPES;

export const countOf = (days: readonly NotebookDay[]): number =>
  days.reduce((count, { finds, activities }) => count + finds.length + activities.length, 0);

export function sumsOf(days: readonly NotebookDay[]) {
  const sums = { grams: 0, litres: 0, minutes: 0, rainMm: 0, planted: 0, nests: 0, pruned: 0 };
  for (const { finds, activities } of days) {
    if (finds.length > 0) sums.grams += gramsOf(finds);
    sums.rainMm += rainOf([{ rows: activities }])?.mm ?? 0;
    for (const { typeId, values } of activities) {
      if (typeId === IRRIGATION.id) {
        sums.litres += Number(values.litres ?? 0);
        sums.minutes += Number(values.minutes ?? 0);
      } else if (typeId === PLANTING.id) sums.planted += Number(values.treeCount);
      else if (typeId === NESTS.id) sums.nests += Number(values.count);
      else if (typeId === PRUNING.id) sums.pruned += Number(values.treeCount);
    }
  }
  return sums;
}
