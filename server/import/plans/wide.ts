import { sumOf } from '@/domain/totals';

import { textOf, wordsOf, type Cell } from '../table/cells';
import { seasonIn } from '../table/dates';
import type { Grid } from '../table/grid';
import { gradeIn, subjectOf, unitIn, type Target } from '../table/headings';
import { mostlyNumbers } from '../table/numbers';
import { HEADINGS, UNITS } from '../table/words';

interface Column {
  heading: string;
  place: number;
  /** Its season or grade. */
  value: string;
}

function numberColumns(
  { headings, lines }: Grid,
  valueIn: (heading: string) => string | undefined,
) {
  return headings.flatMap((heading, place): Column[] => {
    const value = valueIn(heading);
    return value && mostlyNumbers(lines.map(({ cells }) => cells[place]).filter(textOf))
      ? [{ heading, place, value }]
      : [];
  });
}

const seasonColumns = (grid: Grid) =>
  numberColumns(grid, (heading) => {
    const years = subjectOf(heading);
    return /^\d/.test(years) && seasonIn(years) ? years : undefined;
  });

/** Near enough to tell whether columns add up. */
const roughly = (cell: Cell) => parseFloat(textOf(cell).replace(',', '.')) || 0;

/** None unless they hold all of a row's weight. */
function gradeColumns(grid: Grid, weight: Target): Column[] {
  // `Pieces` are a number of truffles, unless they follow two grades.
  const columns = numberColumns(grid, gradeIn).filter(
    ({ heading }, index) => index > 1 || !HEADINGS.count.includes(wordsOf(heading)),
  );
  const isOther = (place: number) => columns.every((column) => column.place !== place);
  if (columns.length < 2) return [];
  const total = grid.candidates(weight).find(({ place }) => isOther(place));
  const holdsAll = total
    ? grid.lines.every(
        ({ cells }) =>
          Math.abs(
            sumOf(columns, ({ place }) => roughly(cells[place])) - roughly(cells[total.place]),
          ) < 0.001,
      )
    : !grid.headings.some(
        (heading, place) =>
          isOther(place) && !heading.includes('/') && unitIn(heading, UNITS.weight),
      );
  return holdsAll ? columns : [];
}

function unfold(grid: Grid, key: 'season' | 'grade', columns: Column[]) {
  const { headings, lines } = grid;
  const kept = [...headings.keys()].filter((place) =>
    columns.every((column) => column.place !== place),
  );
  const joined = (mark: string) => columns.map(({ heading }) => heading).join(mark);
  grid.headings = grid.layout.headings = [
    joined(' | '),
    joined(' + '),
    ...kept.map((place) => headings[place] ?? ''),
  ];
  grid.lines = lines.flatMap(({ row, cells }) => {
    const filled = columns.filter(({ place }) => textOf(cells[place]));
    // A row without any weight stays, to be reported.
    return (filled.length > 0 ? filled : columns.slice(0, 1)).map(({ place, value }) => ({
      row,
      cells: [value, cells[place], ...kept.map((other) => cells[other])],
    }));
  });
  Object.assign(grid.implied, { [key]: joined(' | '), weightG: joined(' + ') });
  if (grid.lines.length === lines.length) return;
  // A row's number of truffles belongs to no one of its weights.
  grid.implied.count = null;
  grid.layout.fill.isTotal ??= true;
}

/** A table with a column of weights for each season, or for each grade, becomes a row for each weight. */
export function unfoldColumns(grid: Grid, weight: Target): void {
  if (grid.headings.includes(grid.choices.columns?.weightG ?? '')) return;
  const belongTogether = (columns: Column[]) =>
    columns.length > 1 &&
    new Set(columns.map(({ heading }) => unitIn(heading, UNITS.weight))).size === 1;
  const [seasons, grades] = [seasonColumns(grid), gradeColumns(grid, weight)];
  if (belongTogether(seasons)) unfold(grid, 'season', seasons);
  else if (belongTogether(grades)) unfold(grid, 'grade', grades);
}
