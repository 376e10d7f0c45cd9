import type { ImportChoices, ImportLimits, Layout, Question, Skipped } from '@/domain/imports';
import type { ProblemCode } from '@/domain/problems';

import type { Sheet } from '../files/sheets';
import { ask, pastLimit, refuseFile, skip } from '../outcomes';
import { nameKey, textOf, wordsOf, type Cell } from './cells';
import { headingIndex, headingScore, isUnitsRow, rankOf, type Target } from './headings';
import { HEADINGS } from './words';

export interface Line {
  row: number;
  cells: Cell[];
}

export const namedHeadings = ({ columns = {} }: ImportChoices): string[] =>
  Object.values(columns).filter((heading) => heading !== null);

/** Two columns of one name, or none, still have to be told apart when the user chooses. */
const distinct = (headings: string[]) =>
  headings.map((heading, index) =>
    heading && headings.indexOf(heading) === index ? heading : `${heading} #${index + 1}`.trim(),
  );

/** A date that is spread over three columns gets one of its own. */
function withWholeDates(headings: string[], lines: Line[]) {
  const words = headings.map(wordsOf);
  const places = [HEADINGS.year, HEADINGS.month, HEADINGS.dayOfMonth].map((names) =>
    words.findIndex((heading) => names.includes(heading)),
  );
  const hasDate = words.some((heading, at) => HEADINGS.date.includes(heading) && at !== places[2]);
  if (hasDate || places.includes(-1)) return { headings, lines };
  const joined = (cells: Cell[], joiner: string) =>
    places.map((place) => textOf(cells[place])).join(joiner);
  return {
    headings: [joined(headings, ' + '), ...headings],
    lines: lines.map(({ row, cells }) => ({ row, cells: [joined(cells, '-'), ...cells] })),
  };
}

function split({ rows, headings, separator }: Sheet, named: string[]) {
  const numbered = rows.map((cells, index) => ({ row: index + 1, cells }));
  if (headings) return { headings, lines: numbered, skipped: [] };
  const top = headingIndex(rows, named);
  const own = (rows[top] ?? []).map(textOf);
  const below = numbered.slice(top + 1).filter(({ cells }) => cells.some(textOf));
  const units = below[0] && isUnitsRow(below[0].cells) ? below.shift()?.cells : undefined;
  const withUnits = own.map((heading, at) =>
    textOf(units?.[at]) ? `${heading} (${textOf(units?.[at])})` : heading,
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

/** A sheet's rows under their headings, and which column fills which field. */
export class Grid {
  readonly headings: string[];
  readonly skipped: Skipped[];
  readonly layout: Layout;
  lines: Line[];
  private readonly places = new Map<string, number>();
  /** Fields for which two columns look equally right. */
  private readonly rivals = new Map<string, string[]>();

  constructor(
    readonly sheet: Sheet,
    sheets: Sheet[],
    readonly choices: ImportChoices,
    limits: ImportLimits,
  ) {
    const { headings, lines, skipped } = split(sheet, namedHeadings(choices));
    if (lines.length > limits.rows) throw pastLimit(limits.rows, 'rows');
    [this.headings, this.lines, this.skipped] = [headings, lines, skipped];
    this.layout = {
      sheets: sheets.map(({ name }) => name),
      sheet: sheet.name,
      headings,
      columns: {},
      fill: { ...choices.fill },
    };
  }

  /** The app's own CSV writes decimal commas between semicolons, and never groups digits. */
  get exportsDecimalMark(): string | undefined {
    const namesAuthor = this.headings.some((text) => HEADINGS.author.includes(wordsOf(text)));
    if (!this.sheet.separator || !(namesAuthor || this.places.has('id'))) return undefined;
    return this.sheet.separator === ';' ? ',' : '.';
  }

  /** The columns that could fill a target, the likeliest first. */
  candidates(target: Target): { place: number; rank: number }[] {
    const cellsAt = (place: number) => this.lines.map(({ cells }) => cells[place]).filter(textOf);
    return this.headings
      .flatMap((heading, place) => {
        const rank = rankOf(target, heading.replace(/ #\d+$/, ''));
        const fits = rank !== undefined && (target.accepts?.(cellsAt(place)) ?? true);
        return fits ? [{ place, rank }] : [];
      })
      .sort((a, b) => a.rank - b.rank);
  }

  /** The user's columns, then the guess for the rest. Earlier targets choose first. */
  assign(targets: readonly Target[]): void {
    const { columns = {} } = this.choices;
    const taken: { place: number; group: string | undefined }[] = [];
    const take = ({ key, group }: Target, place: number) => {
      this.places.set(key, place);
      taken.push({ place, group });
    };
    for (const target of targets) {
      const heading = columns[target.key];
      if (heading) take(target, this.placeOf(heading, target.key));
    }
    for (const target of targets) {
      if (target.key in columns) continue;
      const shares = (group?: string) => group && target.group && group !== target.group;
      const free = this.candidates(target).filter(({ place }) =>
        taken.every((other) => other.place !== place || shares(other.group)),
      );
      const best = free.filter(({ rank }) => rank === free[0]?.rank).map(({ place }) => place);
      if (best.length > 1 && target.loose) {
        this.rivals.set(
          target.key,
          best.map((place) => this.headings[place] ?? ''),
        );
      } else if (best[0] !== undefined) take(target, best[0]);
    }
    for (const { key } of targets) this.layout.columns[key] = this.headingOf(key);

    const stray = Object.keys({ ...columns, ...this.choices.fill }).find(
      (key) => !targets.some((target) => target.key === key),
    );
    if (stray) {
      const fields = targets.map(({ key }) => key).join(', ');
      throw refuseFile({ code: 'invalid', field: stray }, `The fields are: ${fields}.`);
    }
    const [contested] = this.rivals.keys();
    if (contested) throw this.askForColumn(contested);
  }

  private placeOf(heading: string, field: string): number {
    const exact = this.headings.indexOf(heading);
    const place = exact < 0 ? this.headings.map(nameKey).indexOf(nameKey(heading)) : exact;
    if (place >= 0) return place;
    const particulars = `No column is headed ${heading}. There are: ${this.headings.join('; ')}.`;
    throw refuseFile({ code: 'unknownColumn', field }, particulars);
  }

  headingOf(key: string): string | null {
    return this.headings[this.places.get(key) ?? -1] ?? null;
  }

  has(key: string): boolean {
    return this.places.has(key) || Object.hasOwn(this.layout.fill, key);
  }

  /** The row's own cell, without the value given for rows that lack one. */
  own({ cells }: Line, key: string): Cell {
    const place = this.places.get(key);
    return place === undefined ? null : cells[place];
  }

  cell(line: Line, key: string): Cell {
    const own = this.own(line, key);
    return textOf(own) ? own : this.layout.fill[key];
  }

  text(line: Line, key: string): string {
    return textOf(this.own(line, key)) || textOf(this.layout.fill[key]);
  }

  /** Takes rows out before their columns are judged, so that they raise no question. */
  leaveOut(reason: (line: Line) => ProblemCode | false | undefined): void {
    this.lines = this.lines.filter((line) => {
      const code = reason(line);
      if (code) this.skipped.push(skip(line.row, { code }));
      return !code;
    });
  }

  ask(code: ProblemCode, question: Question) {
    return ask(code, question, this.layout);
  }

  askForColumn(field: string) {
    const answers = (this.rivals.get(field) ?? this.headings).map((value) => ({ value }));
    return this.ask('columnNeeded', { choice: 'columns', field, answers });
  }
}

/** The sheet that the user chose, or else the one whose headings name most of the targets. */
export function chooseSheet(sheets: Sheet[], targets: readonly Target[], choices: ImportChoices) {
  const named = namedHeadings(choices);
  if (choices.sheet !== undefined) {
    const wanted = sheets.find(({ name }) => nameKey(name) === nameKey(choices.sheet ?? ''));
    if (wanted) return wanted;
    const names = sheets.map(({ name }) => name).join('; ');
    throw refuseFile({ code: 'unknownColumn', field: 'sheet' }, `The sheets are: ${names}.`);
  }
  const fit = ({ rows, headings }: Sheet) => {
    const cells = headings ?? rows[headingIndex(rows, named)] ?? [];
    const texts = cells.map(textOf);
    const found = targets.filter((target) =>
      texts.some((text) => rankOf(target, text) !== undefined),
    );
    return rows.length === 0 ? -1 : found.length + (headingScore(cells, named) >= 100 ? 100 : 0);
  };
  const fits = sheets.map(fit);
  return sheets[fits.indexOf(Math.max(...fits))];
}
