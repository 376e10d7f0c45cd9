import type { Entry } from '@/db/repository';
import { FROM_THE_DIG, shareOut } from '@/domain/digs';
import { pick } from '@/domain/edits';
import { LIMITS } from '@/domain/limits';
import type { Condition, Dig, Plot } from '@/domain/rows';

import { placeOf, plotOf, timeOf, type Find, type Moment, type Portion } from './find';

// From a find as its form holds it to the rows that are stored.

const MINUTE_MS = 60_000;

/** A find at the instant when it is stored, with what is known of the farm. */
export interface Snapshot {
  find: Find;
  moment: Moment;
  plots: readonly Plot[];
  /** The harvests of the find's day. */
  sameDay: readonly { id: string; occurredAt: number }[];
}

/** A typed time has only minutes, so finds that share one keep their order in its milliseconds. */
function instantOf({ find, moment, sameDay }: Snapshot): number {
  const time = timeOf(find, moment.at);
  if (find.time === null || time % MINUTE_MS !== 0) return time;
  const inThatMinute = sameDay.filter(
    ({ occurredAt }) => occurredAt >= time && occurredAt < time + MINUTE_MS,
  );
  if (inThatMinute.some(({ id, occurredAt }) => id === find.id && occurredAt === time)) return time;
  return Math.max(time, ...inThatMinute.map(({ occurredAt }) => occurredAt + 1));
}

export const placeFactsOf = ({ find, moment, plots }: Snapshot) => ({
  ...{ lat: null, lng: null, accuracyM: null, ...placeOf(find, moment) },
  plotId: plotOf(find, moment, plots),
});

/** What a harvest and a dig both store. */
export function factsOf(snapshot: Snapshot) {
  const { find } = snapshot;
  const { id, grade, species, dogId, notes, isTotal } = find;
  return {
    ...{ id, grade, species, dogId, notes },
    ...placeFactsOf(snapshot),
    occurredAt: instantOf(snapshot),
    count: Number(find.count) || null,
    photos: find.photos ?? null,
    tree: isTotal ? null : find.tree,
    inNest: (find.inNest && !isTotal) || null,
    isTotal: isTotal || null,
  };
}

export function digOf(snapshot: Snapshot, condition: Condition | null): Entry<'digs'> {
  const { weight, label } = snapshot.find;
  const grams = /^\d+$/.test(weight.trim()) ? Number(weight) : 0;
  const notedG = grams >= 1 && grams <= LIMITS.totalWeightG ? grams : null;
  return { ...factsOf(snapshot), condition, notedG, label: condition ? null : label };
}

/**
 * The finds that come of putting `bags` on the scale, one for each bag and grade. Bags that are
 * weighed together share the weight by their number of truffles. Null if that leaves one no gram.
 */
export function weighed(
  bags: readonly Dig[],
  portions: readonly Portion[],
  newId: () => string,
): Entry<'harvests'>[] | null {
  const truffles = bags.map(({ count }) => count ?? 1);
  const shares = portions.map(({ weightG }) => shareOut(weightG, truffles));
  if (shares.includes(null)) return null;
  const weighingId = newId();
  return bags.flatMap((bag, place) => {
    const { id: digId, createdBy: dugBy, species, inNest, notes, photos, count } = bag;
    const counts =
      count &&
      shareOut(
        count,
        portions.map(({ weightG }) => weightG),
      );
    return portions.map(({ grade }, part) => ({
      ...(pick({ ...bag }, FROM_THE_DIG) as Pick<Dig, (typeof FROM_THE_DIG)[number]>),
      ...{ id: newId(), digId, dugBy, weighingId, grade, species, inNest, notes, photos },
      weightG: shares[part]?.[place] ?? 0,
      count: (counts && counts[part]) || null,
      isShared: bags.length > 1 || null,
    }));
  });
}
