import { textOf, wordsOf, type Cell } from '../table/cells';
import { seasonIn } from '../table/dates';
import type { Grid } from '../table/grid';
import { gradeIn, unitIn } from '../table/headings';
import { mostlyNumbers } from '../table/numbers';
import { unitOf, UNITS } from '../table/words';

const isUnit = (word: string) => unitOf(UNITS.weight, word) !== undefined;

function seasonHeading(heading: string): string | undefined {
  const words = wordsOf(heading)
    .split(' ')
    .filter((word) => !isUnit(word));
  return seasonIn(words.join(' '))?.toString();
}

/** A table with a column of weights for each season, or for each grade, becomes a row for each weight. */
export function unfoldColumns(grid: Grid): void {
  const { headings, lines, choices } = grid;
  if (headings.includes(choices.columns?.weightG ?? '')) return;
  for (const [key, valueIn] of [
    ['season', seasonHeading],
    ['grade', gradeIn],
  ] as const) {
    const holdsNumbers = (place: number) =>
      mostlyNumbers(lines.map(({ cells }) => cells[place]).filter(textOf));
    const columns = headings
      .map((heading, place) => ({ heading, place, value: valueIn(heading) }))
      .filter(({ value, place }) => value && holdsNumbers(place));
    const units = new Set(columns.map(({ heading }) => unitIn(heading, UNITS.weight)));
    if (columns.length < 2 || units.size > 1) continue;

    const weightsOf = (cells: Cell[]) => columns.filter(({ place }) => textOf(cells[place]));
    const others = <Item>(row: Item[]) =>
      headings.flatMap((_, place) =>
        columns.some((one) => one.place === place) ? [] : [row[place] as Item],
      );
    const joined = (mark: string) => columns.map(({ heading }) => heading).join(mark);
    grid.headings = grid.layout.headings = [joined(' | '), joined(' + '), ...others(headings)];
    grid.lines = lines.flatMap(({ row, cells }) =>
      // A row without any weight stays, to be reported.
      (weightsOf(cells).length > 0 ? weightsOf(cells) : columns.slice(0, 1)).map(
        ({ place, value }) => ({ row, cells: [value, cells[place], ...others(cells)] }),
      ),
    );
    // A row's number of truffles belongs to no one of its weights.
    const areSeveral = grid.lines.length > lines.length;
    Object.assign(
      grid.implied,
      { [key]: joined(' | '), weightG: joined(' + ') },
      areSeveral && { count: null },
    );
    if (areSeveral) grid.layout.fill.isTotal ??= true;
    return;
  }
}
