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

interface Matched {
  digs: readonly Dig[];
  finds: readonly Harvest[];
  unweighed: Dig[];
  /** Bags of other days, whose finds were moved to this one after the weighing. */
  elsewhere: string[];
}

const NONE: readonly never[] = [];
const matchedDays = new WeakMap<object, Matched>();

function match(digs: readonly Dig[], finds: readonly Harvest[]): Matched {
  const key = digs === NONE ? finds : digs;
  const known = matchedDays.get(key);
  if (known?.digs === digs && known.finds === finds) return known;
  const named = new Set<string>();
  for (const { digId } of finds) if (digId) named.add(digId);
  const unweighed = digs.filter(({ id, condition }) => !named.delete(id) && condition === null);
  const matched = { digs, finds, unweighed, elsewhere: [...named] };
  matchedDays.set(key, matched);
  return matched;
}

/**
 * The bags that no live harvest names, oldest first. Each day's answer is remembered, so this
 * costs the farm's days and not its finds.
 */
export function openBags(digs: Days<Dig>, harvests: Days<Harvest>): Dig[] {
  const findsOn = new Map(harvests.map(({ day, rows }) => [day, rows]));
  const left = digs.flatMap(({ day, rows }) => match(rows, findsOn.get(day) ?? NONE).unweighed);
  if (left.length === 0) return left;
  const digsOn = new Map(digs.map(({ day, rows }) => [day, rows]));
  const moved = new Set(
    harvests.flatMap(({ day, rows }) => match(digsOn.get(day) ?? NONE, rows).elsewhere),
  );
  return left.filter(({ id }) => !moved.has(id)).reverse();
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
