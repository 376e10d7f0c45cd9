import { hash } from 'node:crypto';

import * as v from 'valibot';

import type { Fields } from '@/domain/edits';
import type { FarmSettings } from '@/domain/farm';
import type { ImportReport, RowNote, Skipped } from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import { problemOf } from '@/domain/problems';
import { remembered } from '@/domain/remembered';
import { SCHEMAS, type Row, type Table } from '@/domain/rows';
import { uuid } from '@/domain/values';

import { RowProblem, skip } from '../outcomes';
import { nameKey, textOf, wordsOf } from '../table/cells';
import { looksLikeDate } from '../table/dates';
import type { Grid } from '../table/grid';
import type { Line, Lines } from '../table/lines';
import type { Target } from '../table/headings';
import { HEADINGS, meaningOf, TOTAL_LABEL, TOTAL_WORD } from '../table/words';

/** What a plan needs to know of the farm: its settings and its live plots, dogs and types. */
export interface FarmFacts extends FarmSettings {
  id: string;
  plots: Row<'plots'>[];
  dogs: Row<'dogs'>[];
  activityTypes: Row<'activityTypes'>[];
  /** Of its latest harvest. */
  species: string | undefined;
  /** It has no entries that other settings would move to another day, season or currency. */
  isEmpty: boolean;
  now: number;
}

export interface Planned {
  row: number;
  table: Table;
  id: string;
  /** They have passed the table's schema. */
  values: Fields;
  notes?: RowNote[];
}

export interface Photo {
  id: string;
  bytes: Uint8Array;
}

export interface Plan extends Pick<ImportReport, 'layout' | 'parcels' | 'skipped'> {
  entries: Planned[];
  /** Plots, dogs and types to create, if an entry that names them is added. */
  named: Planned[];
  starts?: Lines['starts'];
  photos?: Photo[];
  settings?: Omit<FarmSettings, 'name'>;
}

export interface Planner {
  /** Enough of the fields to tell the right sheet of a workbook. */
  targets: readonly Target[];
  /** Other names that a caller may give the fields. */
  aliases: Record<string, string>;
  plan(grid: Grid, farm: FarmFacts): Plan;
}

/** An id that follows from what a row says, so that the same row never lands twice. */
export function idFor(...parts: unknown[]): string {
  const hex = hash('sha256', JSON.stringify(parts));
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function checked(table: Table, values: Fields): Fields {
  const result = v.safeParse(SCHEMAS[table], values, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const isPlain = typeof issue.input === 'string' || typeof issue.input === 'number';
  throw new RowProblem(problemOf(issue), isPlain ? String(issue.input) : undefined);
}

/** Runs one row's work, noting the row as skipped if it has a problem. */
export function attempt(skipped: Skipped[], row: number, work: () => void): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof RowProblem)) throw error;
    skipped.push(skip(row, error.problem, error.value));
  }
}

const isUuid = (cell: unknown) => v.is(uuid, cell);

/** The app's own exports carry each entry's id, by which the farm knows them again. */
export const ID_TARGET: Target = {
  key: 'id',
  words: HEADINGS.id,
  accepts: (cells) => cells.some(isUuid),
};

export interface Reading {
  values: Fields;
  /** What makes it the same entry in another file. Notes do not, as they get corrected. */
  identity: unknown[];
  notes: (RowNote | false)[];
}

export function planLines(grid: Grid, table: Table, read: (line: Line) => Reading[]): Planned[] {
  const entries: Planned[] = [];
  const seen = new Map<string, number>();
  function add(line: Line, reading: Reading) {
    const values = checked(table, reading.values);
    const ownId = grid.text(line, 'id').toLowerCase();
    const identity = ownId && isUuid(ownId) ? ownId : JSON.stringify(reading.identity);
    // Two equal rows of one file are two entries: the first and the second of their kind.
    const earlier = seen.get(identity) ?? 0;
    seen.set(identity, earlier + 1);
    const id = identity === ownId && earlier === 0 ? ownId : idFor(table, identity, earlier);
    const notes = reading.notes.filter((note) => note !== false);
    entries.push({ row: line.row, table, id, values, ...(notes.length > 0 && { notes }) });
  }
  for (const line of grid.lines) {
    attempt(grid.skipped, line.row, () => read(line).forEach((reading) => add(line, reading)));
  }
  return entries;
}

/** A row's notes, after those of its cells for which its entry has no field. */
export const notesWith = (grid: Grid, line: Line, keys: string[]): string =>
  [
    ...new Set(
      keys
        .filter((key) => textOf(grid.own(line, key)))
        .map((key) => `${grid.headingOf(key)}: ${grid.text(line, key)}`),
    ),
    grid.text(line, 'notes'),
  ]
    .filter(Boolean)
    .join('\n');

/** A row labelled as a total, where a date or a plot's name would be. */
function leaveOutTotals(grid: Grid, dateKey: string): void {
  const words = remembered(wordsOf);
  const isDated = remembered(looksLikeDate);
  grid.leaveOut((line) => {
    const namesTotal = ['plotId', 'dogId'].some((key) =>
      TOTAL_WORD.test(words(textOf(grid.own(line, key)))),
    );
    const labels = line.cells.filter(
      (cell) => cell !== grid.own(line, 'notes') && typeof cell === 'string',
    );
    const isLabelled = () => labels.some((cell) => TOTAL_LABEL.test(words(textOf(cell))));
    return (
      (namesTotal || (!isDated(textOf(grid.own(line, dateKey))) && isLabelled())) && 'totalsRow'
    );
  });
}

/** Gives each field its column, and leaves the rows that are entries, with their ditto marks spelt out. */
export function prepare(grid: Grid, targets: readonly Target[], dateKey: string): void {
  grid.assign(targets);
  leaveOutTotals(grid, dateKey);
  grid.repeatAbove();
}

/** Finds a plot or dog by its name, id or reference, and plans one for a name that is new. */
export function nameColumn(grid: Grid, table: 'plots' | 'dogs', farm: FarmFacts, named: Planned[]) {
  const key = table === 'plots' ? 'plotId' : 'dogId';
  const rows: { id: string; name: string; reference?: string | null }[] = farm[table];
  const ids = new Map<string, string>();
  for (const { id, reference } of rows) ids.set(nameKey(reference ?? id), id).set(id, id);
  for (const { id, name } of rows) ids.set(nameKey(name), id);

  const find = remembered((name: string) => {
    const identity = nameKey(name);
    const known = rows.find((row) => row.name === name)?.id ?? ids.get(identity);
    if (known) return { id: known, identity };
    if (name.length > LIMITS.name) throw new RowProblem({ code: 'tooLong', field: key }, name);
    if (isUuid(name)) throw new RowProblem({ code: 'missingReference', field: key }, name);
    const id = idFor(table, identity);
    ids.set(identity, id);
    // An earlier import's plot is known by its id, whatever it has been renamed to.
    if (!ids.has(id))
      named.push({ row: 0, table, id, values: checked(table, { name, polygon: [] }) });
    return { id, identity };
  });
  return (line: Line) => {
    const name = grid.text(line, key).replace(/\s+/g, ' ');
    return name ? find(name) : { id: null, identity: '' };
  };
}

/** Reads a column of keywords. Null for an empty cell. */
export function wordColumn<Key extends string>(
  grid: Grid,
  key: string,
  names: Record<Key, string[]>,
) {
  const meaning = remembered((text: string) => meaningOf(names, wordsOf(text)));
  return (line: Line): Key | null => {
    const text = grid.text(line, key);
    const word = text ? meaning(text) : null;
    if (word === undefined) throw new RowProblem({ code: 'unknownWord', field: key }, text);
    return word;
  };
}

export function required<Value>(value: Value | null, field: string): Value {
  if (value === null) throw new RowProblem({ code: 'required', field });
  return value;
}
