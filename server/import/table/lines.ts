import type { Skipped } from '@/domain/imports';

import type { Sheet } from '../files/sheets';
import { skip } from '../outcomes';
import { nameKey, textOf, wordsOf, type Cell } from './cells';
import { headingIndex, isSubheadingRow } from './headings';
import { HEADINGS } from './words';

export interface Line {
  row: number;
  cells: Cell[];
  /** The fields that were empty, and have been given the value above. */
  leftEmpty?: string[];
}

export interface Lines {
  headings: string[];
  lines: Line[];
  skipped: Skipped[];
  /** Of several sheets, whose rows are numbered on from one to the next. */
  starts?: { sheet: string; after: number }[];
}

/** Two columns of one name, or none, still have to be told apart when the user chooses. */
const distinct = (headings: string[]) =>
  headings.map((heading, index) =>
    heading && headings.indexOf(heading) === index ? heading : `${heading} #${index + 1}`.trim(),
  );

const isDayOfMonth = (cell: Cell) => textOf(cell).replace(/\D/g, '').length <= 2;

/** A date or a month that is spread over several columns gets one of its own. */
function withWholeDates(headings: string[], lines: Line[]) {
  const words = headings.map(wordsOf);
  const [year = -1, month = -1, day = -1] = [
    HEADINGS.year,
    HEADINGS.month,
    HEADINGS.dayOfMonth,
  ].map((names) => words.findIndex((heading) => names.includes(heading)));
  const places = (year < 0 ? [day, month] : [year, month, day]).filter((place) => place >= 0);
  const hasDate = words.some(
    (heading, at) =>
      HEADINGS.date.includes(heading) &&
      (!places.includes(at) || !isDayOfMonth(lines[0]?.cells[at])),
  );
  if (hasDate || month < 0 || places.length < 2) return { headings, lines };
  const joined = (cells: Cell[], joiner: string) =>
    places.map((place) => textOf(cells[place])).join(joiner);
  return {
    headings: [joined(headings, ' + '), ...headings],
    lines: lines.map(({ row, cells }) => ({ row, cells: [joined(cells, '-'), ...cells] })),
  };
}

function split({ rows, headings, separator }: Sheet, named: string[]): Lines {
  const numbered = rows.map((cells, index) => ({ row: index + 1, cells }));
  if (headings) return { headings, lines: numbered, skipped: [] };
  const top = headingIndex(rows, named);
  const own = (rows[top] ?? []).map(textOf);
  const below = numbered.slice(top + 1).filter(({ cells }) => cells.some(textOf));
  const units = below[0] && isSubheadingRow(below[0].cells) ? below.shift()?.cells : undefined;
  // A heading that is merged over several columns stands only in the first.
  const withUnits = own.map((heading, at) =>
    textOf(units?.[at])
      ? `${own.slice(0, at + 1).findLast(Boolean) ?? ''} (${textOf(units?.[at])})`
      : heading,
  );
  const skipped: Skipped[] = [];
  const lines = below.filter(({ row, cells }) => {
    const repeats = own.every((heading, at) => heading === textOf(cells[at]));
    // An unquoted comma has moved every later cell under the wrong heading.
    const overflows = separator !== undefined && cells.slice(own.length).some(textOf);
    if (repeats || overflows)
      skipped.push(skip(row, { code: repeats ? 'headingRow' : 'extraCells' }));
    return !repeats && !overflows;
  });
  return { ...withWholeDates(distinct(withUnits), lines), skipped };
}

/** Several sheets become one table. Its first column holds their names, which may be plots or seasons. */
export function linesOf(sheets: Sheet[], named: string[]): Lines {
  if (sheets[0] && sheets.length === 1) return split(sheets[0], named);
  const joined: Required<Lines> = {
    headings: [sheets.map(({ name }) => name).join(' | ')],
    lines: [],
    skipped: [],
    starts: [],
  };
  const placeOf = (heading: string) => {
    const place = joined.headings.map(nameKey).indexOf(nameKey(heading));
    return place < 0 ? joined.headings.push(heading) - 1 : place;
  };
  let after = 0;
  for (const sheet of sheets) {
    const { headings, lines, skipped } = split(sheet, named);
    const places = headings.map(placeOf);
    for (const line of lines) {
      const cells: Cell[] = [sheet.name];
      places.forEach((place, own) => (cells[place] = line.cells[own]));
      joined.lines.push({ row: after + line.row, cells });
    }
    for (const one of skipped) joined.skipped.push({ ...one, row: after + one.row });
    joined.starts.push({ sheet: sheet.name, after });
    after += sheet.rows.length;
  }
  return joined;
}
