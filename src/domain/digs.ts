import type { Day } from './calendar';
import type { Dig, Harvest } from './rows';

type Days<Row> = readonly { day: Day; rows: readonly Row[] }[];

/** What a weighing takes from its dig, whatever the weigher's phone says. */
export const FROM_THE_DIG = [
  'occurredAt',
  'lat',
  'lng',
  'accuracyM',
  'plotId',
  'dogId',
  'tree',
] as const;

/** Whoever stood at the hole. For a bag, `createdBy` is whoever stood at the scale. */
export const diggerOf = ({ dugBy, createdBy }: Pick<Harvest, 'dugBy' | 'createdBy'>): string =>
  dugBy ?? createdBy;

/** The grades of one bag share a weighing. Two weighings of one bag are a conflict. */
export const weighingOf = ({ id, weighingId }: Pick<Harvest, 'id' | 'weighingId'>): string =>
  weighingId ?? id;

const NO_FINDS: readonly Harvest[] = [];
const weighedByDay = new WeakMap<object, ReadonlySet<string | null>>();
const leftByDay = new WeakMap<object, { finds: object; bags: Dig[] }>();

function weighedIn(finds: readonly Harvest[]) {
  let digIds = weighedByDay.get(finds);
  if (!digIds) weighedByDay.set(finds, (digIds = new Set(finds.map(({ digId }) => digId))));
  return digIds;
}

function leftOf(digs: readonly Dig[], finds: readonly Harvest[]): Dig[] {
  const known = leftByDay.get(digs);
  if (known?.finds === finds) return known.bags;
  const bags = digs.filter(({ id, condition }) => condition === null && !weighedIn(finds).has(id));
  leftByDay.set(digs, { finds, bags });
  return bags;
}

/**
 * The bags that no live harvest names, oldest first. Each day's answer is remembered, so this
 * costs the farm's days and not its finds.
 */
export function openBags(digs: Days<Dig>, harvests: Days<Harvest>): Dig[] {
  const findsOn = new Map(harvests.map(({ day, rows }) => [day, rows]));
  return (
    digs
      .flatMap(({ day, rows }) => leftOf(rows, findsOn.get(day) ?? NO_FINDS))
      // A find may have been moved to another day since it was weighed.
      .filter(({ id }) => !harvests.some(({ rows }) => weighedIn(rows).has(id)))
      .reverse()
  );
}

/**
 * Whole parts of `whole` in proportion to `shares`, each at least 1, whose sum is exact.
 * Null when there is not enough to go round.
 */
export function shareOut(whole: number, shares: readonly number[]): number[] | null {
  if (whole < shares.length) return null;
  let left = whole;
  let sharesLeft = shares.reduce((sum, share) => sum + share, 0);
  return shares.map((share, index) => {
    const others = shares.length - index - 1;
    const part = Math.min(Math.max(1, Math.round((left * share) / sharesLeft)), left - others);
    left -= part;
    sharesLeft -= share;
    return part;
  });
}
