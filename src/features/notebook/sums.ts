import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { gramsOf, rainOfDay } from '@/domain/totals';

import type { NotebookDay } from './days';

const [IRRIGATION, , PLANTING, , PRUNING] = BUILT_IN_TYPES;

export function sumsOf(days: readonly NotebookDay[]) {
  const sums = { entries: 0, grams: 0, litres: 0, rainMm: 0, planted: 0, pruned: 0 };
  for (const { finds, activities } of days) {
    sums.entries += finds.length + activities.length;
    sums.grams += gramsOf(finds);
    sums.rainMm += rainOfDay(activities);
    for (const { typeId, values } of activities) {
      if (typeId === IRRIGATION.id) sums.litres += Number(values.litres ?? 0);
      if (typeId === PLANTING.id) sums.planted += Number(values.treeCount);
      if (typeId === PRUNING.id) sums.pruned += Number(values.treeCount);
    }
  }
  return sums;
}
