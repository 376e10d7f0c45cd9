import {
  ALL_SHEETS,
  type ImportChoices,
  type ImportLimits,
  type Layout,
  type Question,
  type Skipped,
} from '@/domain/imports';
import type { ProblemCode } from '@/domain/problems';

import type { Sheet } from '../files/sheets';
import { ask, pastLimit, refuseFile, skip } from '../outcomes';
import { isDitto, nameKey, textOf, wordsOf, type Cell } from './cells';
import { rankOf, type Target } from './headings';
import { linesOf, type Line, type Lines } from './lines';
import { HEADINGS } from './words';

export const namedHeadings = ({ columns = {} }: ImportChoices): string[] =>
  Object.values(columns).filter((heading) => heading !== null);

export interface SheetChoice {
  names: string[];
  read: Sheet[];
  /** The others that hold the same kind of rows. */
  unread: string[];
}

/** A sheet's rows under their headings, and which column fills which field. */
export class Grid {
  readonly skipped: Skipped[];
  readonly layout: Layout;
  readonly starts: Lines['starts'];
  headings: string[];
  lines: Line[];
  /** Columns that the table's shape settles, unless the user chooses others. */
  readonly implied: NonNullable<ImportChoices['columns']> = {};
  private readonly places = new Map<string, number>();
  /** Fields for which two columns look equally right. */
  private readonly rivals = new Map<string, string[]>();

  constructor(
    private readonly sheets: SheetChoice,
    readonly choices: ImportChoices,
    limits: ImportLimits,
  ) {
    const { headings, lines, skipped, starts } = linesOf(sheets.read, namedHeadings(choices));
    if (lines.length > limits.rows) throw pastLimit(limits.rows, 'rows');
    [this.headings, this.lines, this.skipped, this.starts] = [headings, lines, skipped, starts];
    this.layout = {
      sheets: sheets.names,
      sheet: choices.sheet === ALL_SHEETS ? ALL_SHEETS : (sheets.read[0]?.name ?? ''),
      unreadSheets: sheets.unread,
      headings,
      columns: {},
      fill: { ...choices.fill },
    };
  }

  /** The app's own CSV writes decimal commas between semicolons, and never groups digits. */
  get exportsDecimalMark(): string | undefined {
    const separator = this.sheets.read[0]?.separator;
    const namesAuthor = this.headings.some((text) => HEADINGS.author.includes(wordsOf(text)));
    if (!separator || !(namesAuthor || this.places.has('id'))) return undefined;
    return separator === ';' ? ',' : '.';
  }

  /** The columns that could fill a target, the likeliest first. */
  candidates(target: Target): { place: number; rank: number }[] {
    const cellsAt = (place: number) => this.lines.map(({ cells }) => cells[place]).filter(textOf);
    return this.headings
      .flatMap((heading, place) => {
        const rank = rankOf(target, heading.replace(/ #\d+$/, ''));
        const fits = rank !== undefined && (target.accepts?.(cellsAt(place), heading) ?? true);
        return fits ? [{ place, rank }] : [];
      })
      .sort((a, b) => a.rank - b.rank);
  }

  /** The user's columns, then the guess for the rest. Earlier targets choose first. */
  assign(targets: readonly Target[]): void {
    const columns = { ...this.implied, ...this.choices.columns };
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

  /** Puts the cell above in place of each ditto mark, in the file or as the value for empty cells. */
  repeatAbove(): void {
    for (const [key, place] of this.places) {
      let above: Cell;
      for (const line of this.lines) {
        if (isDitto(this.text(line, key))) {
          if (!textOf(line.cells[place])) (line.leftEmpty ??= []).push(key);
          line.cells[place] = above;
        }
        above = line.cells[place];
      }
    }
  }

  ask(code: ProblemCode, question: Question) {
    return ask(code, question, this.layout);
  }

  askForColumn(field: string) {
    const answers = (this.rivals.get(field) ?? this.headings).map((value) => ({ value }));
    return this.ask('columnNeeded', { choice: 'columns', field, answers });
  }
}
