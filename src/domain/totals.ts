import { BUILT_IN_TYPES } from './builtInTypes';
import { isWithin, type Day, type DayRange } from './calendar';
import type { Activity, Harvest } from './rows';

export interface HarvestTotal {
  count: number;
  grams: number;
}

const [, RAINFALL] = BUILT_IN_TYPES;

const gramsOfDay = new WeakMap<object, number>();

/** Remembered for each list, so a season's sum costs its days and not its finds. */
export function gramsOf(finds: readonly Harvest[]): number {
  let grams = gramsOfDay.get(finds);
  if (grams === undefined) {
    grams = finds.reduce((sum, find) => sum + find.weightG, 0);
    gramsOfDay.set(finds, grams);
  }
  return grams;
}

export const daysWithin = <Group extends { day: Day }>(days: readonly Group[], range: DayRange) =>
  days.filter(({ day }) => isWithin(day, range));

export const harvestTotal = (days: readonly { rows: readonly Harvest[] }[]): HarvestTotal => ({
  count: days.reduce((sum, { rows }) => sum + rows.length, 0),
  grams: days.reduce((sum, { rows }) => sum + gramsOf(rows), 0),
});

/**
 * One day's rain. The same shower falls on every plot, so readings add up within a plot
 * (no plot counting as one) and are averaged across plots.
 */
export function rainOfDay(activities: readonly Activity[]): number {
  const readings = activities.filter(({ typeId }) => typeId === RAINFALL.id);
  if (readings.length === 0) return 0;
  const plots = new Set(readings.map(({ plotId }) => plotId)).size;
  return readings.reduce((sum, { values }) => sum + Number(values.mm), 0) / plots;
}
