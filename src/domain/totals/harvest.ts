import { areaM2, type Land as Outline } from '../geometry';
import { onceForEach } from '../remembered';
import type { Plot } from '../rows';
import { treeKeyOf } from '../trees';
import { groupBy, ratio, sumOf } from './groups';

/** What the sums read of a harvest. */
interface Weighed {
  weightG: number;
  occurredAt?: number;
  plotId?: string | null;
  tree?: string | null;
  count?: number | null;
  inNest?: boolean | null;
  isTotal?: boolean | null;
  isSeasonTotal?: boolean | null;
}

/** What they read of a dig. */
interface Dug {
  condition?: string | null;
  count?: number | null;
}

export interface HarvestTotal {
  /** Finds. A basket weighed as one total is not among them. */
  count: number;
  totals?: number;
  /** Those of the totals that stand for a whole season. */
  seasonTotals?: number;
  grams: number;
}

/** A find is one truffle unless it has a count. A total without a count adds none. */
export const trufflesIn = ({ count, isTotal }: Weighed): number => count ?? (isTotal ? 0 : 1);

function tally(harvests: readonly Weighed[]) {
  const sums = {
    count: 0,
    totals: 0,
    seasonTotals: 0,
    grams: 0,
    truffles: 0,
    uncountedGrams: 0,
    dug: 0,
    inNests: 0,
  };
  harvests.forEach((harvest) => {
    const { weightG, isTotal, inNest } = harvest;
    const truffles = trufflesIn(harvest);
    sums.grams += weightG;
    sums.truffles += truffles;
    if (truffles === 0) sums.uncountedGrams += weightG;
    if (harvest.isSeasonTotal) sums.seasonTotals++;
    if (isTotal) return void sums.totals++;
    sums.count++;
    sums.dug += truffles;
    if (inNest) sums.inNests += truffles;
  });
  return sums;
}

const tallyOf = onceForEach(tally);

export function harvestTotal(days: readonly { rows: readonly Weighed[] }[]) {
  const total = { count: 0, totals: 0, seasonTotals: 0, grams: 0 };
  for (const { rows } of days) {
    const { count, totals, seasonTotals, grams } = tallyOf(rows);
    total.count += count;
    total.totals += totals;
    total.seasonTotals += seasonTotals;
    total.grams += grams;
  }
  return total;
}

export const totalOf = (rows: readonly Weighed[]) => harvestTotal([{ rows }]);

export const gramsOf = (harvests: readonly Weighed[]): number => tallyOf(harvests).grams;

export function gramsBy<Row extends Weighed, Key>(
  days: readonly { rows: readonly Row[] }[],
  keyOf: (harvest: Row) => Key,
): Map<Key, number> {
  const sums = new Map<Key, { grams: number }>();
  function add(row: Row) {
    const key = keyOf(row);
    const sum = sums.get(key);
    if (sum) sum.grams += row.weightG;
    else sums.set(key, { grams: row.weightG });
  }
  for (const { rows } of days) rows.forEach(add);
  return new Map([...sums].map(([key, { grams }]) => [key, grams]));
}

/** The heaviest group first. */
export const totalsBy = <Row extends Weighed, Key>(
  harvests: readonly Row[],
  keyOf: (harvest: Row) => Key,
) =>
  [...groupBy(harvests, keyOf)]
    .map(([key, rows]) => ({ key, rows, ...totalOf(rows) }))
    .sort((a, b) => b.grams - a.grams);

/** A total without a count stays out of the mean, and leaves the share of rotten ones unknown. */
export function harvestFigures(harvests: readonly Weighed[], digs: readonly Dug[] = []) {
  const { dug, inNests, ...sums } = tallyOf(harvests);
  const { grams, truffles, uncountedGrams } = sums;
  const spoiled = (condition: string) =>
    sumOf(digs, (dig) => (dig.condition === condition ? (dig.count ?? 1) : 0));
  const [rotten, unripe] = [spoiled('rotten'), spoiled('unripe')];
  return {
    ...sums,
    meanGrams: ratio(grams - uncountedGrams, truffles),
    nestShare: ratio(inNests, dug),
    rotten,
    unripe,
    rottenShare: uncountedGrams > 0 ? null : ratio(rotten, truffles + rotten + unripe),
  };
}

export type HarvestFigures = ReturnType<typeof harvestFigures>;

export type Land = Outline &
  Pick<Plot, 'id' | 'treeCount'> &
  Partial<Pick<Plot, 'deletedAt' | 'plantingYear'>>;

/**
 * The plots that a harvest ending in `year` is measured against: those that gave some of it, and
 * the living ones planted before then. So neither a planting nor a deletion changes a past yield.
 */
export const landInUse = <One extends Land>(
  plots: readonly One[],
  gramsOn: (plot: Land) => number,
  year: number,
) =>
  plots.filter((plot) => gramsOn(plot) > 0 || (!plot.deletedAt && (plot.plantingYear ?? 0) < year));

/** Of harvests that run newest first. */
export const lastYearOf = ([newest]: readonly Weighed[]) =>
  newest?.occurredAt === undefined ? undefined : new Date(newest.occurredAt).getUTCFullYear();

export const squareMetresOf = onceForEach((plot: Outline) => areaM2(plot.polygon, plot.holes));

export function kgPerHectare(plots: readonly Land[], gramsOn: (plot: Land) => number) {
  const drawn = plots.filter((plot) => squareMetresOf(plot) > 0);
  return ratio(sumOf(drawn, gramsOn) / 1000, sumOf(drawn, squareMetresOf) / 10_000);
}

/**
 * What `plots` gave for their size. Harvests from anywhere else are left out, and each figure
 * leaves out the plots that lack its measure: a boundary, or a number of trees.
 */
export function yieldOf(harvests: readonly Weighed[], plots: readonly Land[]) {
  const byPlot = new Map<unknown, { grams: number; labels: Set<string>; unlabelled: number }>(
    plots.map(({ id }) => [id, { grams: 0, labels: new Set(), unlabelled: 0 }]),
  );
  (plots.length > 0 ? harvests : []).forEach(({ plotId, weightG, tree }) => {
    const own = byPlot.get(plotId);
    if (!own) return;
    own.grams += weightG;
    if (tree) own.labels.add(tree);
    else own.unlabelled++;
  });
  const gramsOn = ({ id }: Land) => byPlot.get(id)?.grams ?? 0;
  const land = landInUse(plots, gramsOn, lastYearOf(harvests) ?? Infinity);
  const counted = land.flatMap(({ id, treeCount }) => (treeCount && byPlot.get(id)) || []);
  const trees = sumOf(land, ({ treeCount }) => treeCount ?? 0);
  const producing = sumOf(counted, ({ labels }) => new Set([...labels].map(treeKeyOf)).size);
  return {
    kgPerHectare: kgPerHectare(land, gramsOn),
    /** The entries that `producing` knows nothing of. */
    unlabelled: sumOf(counted, ({ unlabelled }) => unlabelled),
    gramsPerTree: ratio(
      sumOf(counted, ({ grams }) => grams),
      trees,
    ),
    trees,
    producing,
    // A farm that labels no tree has not found that none produces.
    producingShare: producing > 0 ? ratio(producing, trees) : null,
  };
}

export type Yield = ReturnType<typeof yieldOf>;
