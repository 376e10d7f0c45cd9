import { LIMITS } from '@/domain/limits';

import { RowProblem } from '../outcomes';
import { textOf, wordsOf } from '../table/cells';
import type { Grid } from '../table/grid';
import type { Line } from '../table/lines';
import { median, numberColumn } from '../table/numbers';
import { unitOf, UNITS } from '../table/words';

/** Below this, a typical unlabelled weight is as likely a basket in kilograms as a truffle. */
const SURELY_GRAMS = 10;
/** One hole seldom gives more. */
const TRUFFLES_A_FIND = 5;

export const askForUnit = (grid: Grid, example: number) =>
  grid.ask('unitNeeded', {
    choice: 'unit',
    field: 'weightG',
    example: String(example),
    answers: [{ value: 'g' }, { value: 'kg' }],
  });

/** Grams in one of the column's unit, for the weights that name none. */
function assumedUnit(grid: Grid, bare: number[]): number {
  if (bare.length === 0) return 1;
  const typical = median(bare);
  // Kilograms are written to the gram, and grams seldom past a tenth.
  const fraction = typical < 2 * SURELY_GRAMS ? /\./ : /\.\d\d/;
  const areFine = bare.filter((weight) => fraction.test(String(weight))).length * 2 > bare.length;
  const plainlyGrams = grid.has('occurredAt')
    ? typical >= SURELY_GRAMS && !areFine
    : typical > 1000;
  const unit = grid.choices.unit ?? (plainlyGrams ? 'g' : undefined);
  if (!unit) throw askForUnit(grid, typical);
  grid.layout.unit = unit;
  return unit === 'kg' ? 1000 : 1;
}

/** Reads grams, by the unit in the cell, in the heading, or in a column of units. */
export function weightColumn(grid: Grid): (line: Line) => number | null {
  const weights = numberColumn(grid, 'weightG', { units: UNITS.weight });
  if (!grid.has('unit')) {
    const unit = assumedUnit(grid, weights.withoutUnit());
    return (line) => weights.read(line, unit);
  }
  return (line) => {
    const word = grid.text(line, 'unit');
    const grams = weights.read(line, unitOf(UNITS.weight, wordsOf(word)) ?? NaN);
    if (Number.isNaN(grams))
      throw new RowProblem(
        { code: word ? 'unknownWord' : 'required', field: 'unit' },
        word || undefined,
      );
    return grams;
  };
}

/** For judging a column as a whole, where a cell that cannot be read says nothing. */
export const orZero = (read: (line: Line) => number | null) => (line: Line) => {
  try {
    return read(line) ?? 0;
  } catch {
    return 0;
  }
};

/** Rows that name nothing, and weigh as much as the day's rows, as those since the last sum, or as all. */
export function leaveOutSums(grid: Grid, gramsOf: (line: Line) => number): void {
  const dateKey = grid.headingOf('occurredAt') ? 'occurredAt' : 'season';
  const fresh = () => ({ rows: 0, grams: 0 });
  const sums = { ofDay: fresh(), ofPart: fresh(), ofAll: fresh() };
  grid.leaveOut((line) => {
    const grams = gramsOf(line);
    const names = (key: string) =>
      !grid.implied[key] && textOf(grid.own(line, key)) && !line.leftEmpty?.includes(key);
    if (names(dateKey)) sums.ofDay = fresh();
    const running = [sums.ofDay, sums.ofPart, sums.ofAll];
    if (
      ![dateKey, 'plotId', 'dogId', 'grade'].some(names) &&
      running.some((sum) => sum.rows > 1 && Math.abs(sum.grams - grams) < 1)
    ) {
      sums.ofPart = fresh();
      return 'totalsRow';
    }
    for (const sum of running) {
      sum.rows++;
      sum.grams += grams;
    }
    return false;
  });
}

/** Where most rows outweigh all but the rarest truffle, or count many, they are baskets. */
export function areTotals(
  grid: Grid,
  gramsOf: (line: Line) => number,
  countOf: (line: Line) => number,
): boolean {
  if (grid.has('lat') || grid.has('id')) return false;
  const weighed = grid.lines.map(gramsOf).filter((grams) => grams > 0);
  const isTelling = weighed.length >= 3 || weighed.some((grams) => grams > LIMITS.weightG);
  return (
    isTelling &&
    (median(weighed) > LIMITS.confirmWeightG || median(grid.lines.map(countOf)) > TRUFFLES_A_FIND)
  );
}
