import { areaM2, type Land as Outline } from '../geometry';
import type { Plot } from '../rows';
import { treeKey } from '../trees';
import { groupBy, ratio, sumOf } from './groups';

/** What the sums read of a harvest. */
interface Weighed {
  weightG: number;
  plotId?: string | null;
  tree?: string | null;
  count?: number | null;
  inNest?: boolean | null;
  isTotal?: boolean | null;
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
  grams: number;
}

const totalOfList = new WeakMap<object, Required<HarvestTotal>>();

/** Remembered for each list, so a season's sum costs its days and not its finds. */
export function totalOf(harvests: readonly Weighed[]): Required<HarvestTotal> {
  let total = totalOfList.get(harvests);
  if (!total) {
    total = { count: 0, totals: 0, grams: 0 };
    for (const { weightG, isTotal } of harvests) {
      total.grams += weightG;
      if (isTotal) total.totals++;
      else total.count++;
    }
    totalOfList.set(harvests, total);
  }
  return total;
}

export const gramsOf = (harvests: readonly Weighed[]): number => totalOf(harvests).grams;

export function harvestTotal(days: readonly { rows: readonly Weighed[] }[]) {
  const each = days.map(({ rows }) => totalOf(rows));
  return {
    count: sumOf(each, ({ count }) => count),
    totals: sumOf(each, ({ totals }) => totals),
    grams: sumOf(each, ({ grams }) => grams),
  };
}

export function gramsBy<Row extends Weighed, Key>(
  days: readonly { rows: readonly Row[] }[],
  keyOf: (harvest: Row) => Key,
): Map<Key, number> {
  const grams = new Map<Key, number>();
  for (const { rows } of days) {
    for (const row of rows) {
      const key = keyOf(row);
      grams.set(key, (grams.get(key) ?? 0) + row.weightG);
    }
  }
  return grams;
}

/** The heaviest group first. */
export const totalsBy = <Row extends Weighed, Key>(
  harvests: readonly Row[],
  keyOf: (harvest: Row) => Key,
) =>
  [...groupBy(harvests, keyOf)]
    .map(([key, rows]) => ({ key, rows, ...totalOf(rows) }))
    .sort((a, b) => b.grams - a.grams);

/**
 * A find is one truffle unless it has a count. A total without a count adds its weight and
 * no truffles, so it stays out of the mean, and leaves the share of rotten ones unknown.
 */
export function harvestFigures(harvests: readonly Weighed[], digs: readonly Dug[] = []) {
  let truffles = 0;
  let uncountedGrams = 0;
  let dugOneByOne = 0;
  let inNests = 0;
  for (const { weightG, count, isTotal, inNest } of harvests) {
    const number = count ?? (isTotal ? 0 : 1);
    truffles += number;
    if (number === 0) uncountedGrams += weightG;
    if (isTotal) continue;
    dugOneByOne += number;
    if (inNest) inNests += number;
  }
  const spoiled = (condition: string) =>
    sumOf(digs, (dig) => (dig.condition === condition ? (dig.count ?? 1) : 0));
  const [rotten, unripe] = [spoiled('rotten'), spoiled('unripe')];
  const total = totalOf(harvests);
  return {
    ...total,
    truffles,
    uncountedGrams,
    meanGrams: ratio(total.grams - uncountedGrams, truffles),
    nestShare: ratio(inNests, dugOneByOne),
    rotten,
    unripe,
    rottenShare: uncountedGrams > 0 ? null : ratio(rotten, truffles + rotten + unripe),
  };
}

export type HarvestFigures = ReturnType<typeof harvestFigures>;

export type Land = Outline & Pick<Plot, 'id' | 'treeCount'>;

const areaOfPlot = new WeakMap<object, number>();

export function squareMetresOf(plot: Outline): number {
  let area = areaOfPlot.get(plot);
  if (area === undefined) areaOfPlot.set(plot, (area = areaM2(plot.polygon, plot.holes)));
  return area;
}

export function kgPerHectare(plots: readonly Land[], gramsOn: (plot: Land) => number) {
  const drawn = plots.filter((plot) => squareMetresOf(plot) > 0);
  return ratio(sumOf(drawn, gramsOn) / 1000, sumOf(drawn, squareMetresOf) / 10_000);
}

function producingTrees(harvests: readonly Weighed[]): number {
  const labels = new Set<string>();
  for (const { tree } of harvests) if (tree) labels.add(tree);
  return new Set([...labels].map(treeKey)).size;
}

/**
 * What `plots` gave for their size. Harvests from anywhere else are left out, and each figure
 * leaves out the plots that lack its measure: a boundary, or a number of trees.
 */
export function yieldOf(harvests: readonly Weighed[], plots: readonly Land[]) {
  const byPlot = groupBy(plots.length > 0 ? harvests : [], ({ plotId }) => plotId);
  const each = plots.map((plot) => {
    const rows = byPlot.get(plot.id) ?? [];
    return { plot, grams: gramsOf(rows), producing: producingTrees(rows) };
  });
  const counted = each.filter(({ plot }) => plot.treeCount);
  const trees = sumOf(counted, ({ plot }) => plot.treeCount ?? 0);
  const producing = sumOf(counted, (one) => one.producing);
  return {
    kgPerHectare: kgPerHectare(plots, ({ id }) => gramsOf(byPlot.get(id) ?? [])),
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
