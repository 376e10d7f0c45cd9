import { textOf, wordsOf, type Cell } from './cells';
import {
  FIELD_HEADINGS,
  FILLERS,
  GRADE_FILLERS,
  GRADE_NAMES,
  HEADINGS,
  meaningOf,
  MISLEADING,
  unitOf,
  UNITS,
  VAGUE,
  type Units,
} from './words';

/** How far down the headings are looked for. */
export const TITLE_ROWS = 40;

/** A field that a column may fill. */
export interface Target {
  key: string;
  words: readonly string[];
  units?: Units | undefined;
  /** Also matched by a longer heading: `Poids produit` for `poids`. */
  loose?: boolean;
  /** Whether these cells can be what their heading suggests. */
  accepts?: (cells: Cell[], heading: string) => boolean;
  /** Targets of different groups may share a column. */
  group?: string;
}

const writtenAs = (heading: string) => wordsOf(heading.replace(/[€$£]/g, ' eur '));

const plain = (words: string, units: Units = {}) =>
  words
    .split(' ')
    .filter((word) => !FILLERS.has(word) && unitOf(units, word) === undefined)
    .join(' ');

/** Past every place in a list of words, so that any exact match comes first. */
const LOOSE_RANK = 1000;
const VAGUE_RANK = 2000;

/** Lower is better; undefined for a heading that does not name the target. */
export function rankOf({ words, units, loose }: Target, heading: string): number | undefined {
  const written = writtenAs(heading);
  const name = plain(written, units);
  // In `Litres (L)` the name is a unit too.
  const [, before = '', bracketed = ''] = /^(.*)\((.*)\)$/.exec(heading) ?? [];
  const beforeUnit = unitOf(units ?? {}, wordsOf(bracketed)) && wordsOf(before);
  const exact = words.findIndex(
    (word) => word === written || (name && plain(word) === name) || word === beforeUnit,
  );
  if (exact >= 0) return loose && VAGUE.has(written) ? VAGUE_RANK : exact;
  const parts = name.split(' ');
  if (!loose || parts.some((part) => MISLEADING.has(part))) return undefined;
  const within = words.findIndex((word) => ` ${name} `.includes(` ${word} `));
  return within < 0 ? undefined : LOOSE_RANK + within;
}

/** The last unit that a heading names: `Rain in mm` is not in inches. */
export const unitIn = (heading: string, units: Units): number | undefined =>
  wordsOf(heading)
    .split(' ')
    .map((word) => unitOf(units, word))
    .findLast((factor) => factor !== undefined);

const ALL_UNITS = Object.assign({}, ...Object.values(UNITS)) as Units;
const KNOWN = new Set(
  [...Object.values(HEADINGS), ...Object.values(FIELD_HEADINGS)].flatMap((words) => words ?? []),
);

const isKnown = (words: string) => KNOWN.has(words) || KNOWN.has(plain(words, ALL_UNITS));

/** How much a row looks like headings. `named` are those that the user has chosen. */
function headingScore(cells: Cell[], named: string[]): number {
  const texts = [...new Set(cells.map((cell) => wordsOf(textOf(cell))))].filter(Boolean);
  // A season, such as 2024/25, may head a column.
  const words = texts.filter((text) => !/^\d/.test(text) || /^20\d\d( (20)?\d\d)?$/.test(text));
  const known = words.filter((text) => isKnown(text) || KNOWN.has(text.split(' ')[0] ?? ''));
  const chosen = named.filter((heading) => texts.includes(wordsOf(heading)));
  const figures = texts.length - words.length;
  return chosen.length * 100 + known.length * 10 + words.length - Math.min(figures, 2) * 10;
}

/** A row of data can look as much like headings, so a later row has to look more so. */
export function headingIndex(rows: Cell[][], named: string[]): number {
  const scores = rows
    .slice(0, TITLE_ROWS)
    .map((cells) => (cells.some(textOf) ? headingScore(cells, named) : -Infinity));
  return scores.indexOf(Math.max(...scores));
}

const WEIGHT_WORDS = new Set([...HEADINGS.weight, ...HEADINGS.season]);

/** What a column of weights is for: `primera` in `Peso primera (g)`. Of a price, its currency stays. */
export const subjectOf = (heading: string): string =>
  plain(writtenAs(heading).replace(GRADE_FILLERS, ''), UNITS.weight)
    .split(' ')
    .filter((word) => word && !WEIGHT_WORDS.has(word))
    .join(' ');

export function gradeIn(heading: string): string | undefined {
  const grade = subjectOf(heading);
  return grade.length > 1 && meaningOf(GRADE_NAMES, grade) ? grade : undefined;
}

/** Some tables give their units, or the grades of their weights, in a row under the headings. */
export function isSubheadingRow(cells: Cell[]): boolean {
  const texts = cells.map(textOf).filter(Boolean);
  const qualifies = (text: string) => unitOf(ALL_UNITS, wordsOf(text)) ?? gradeIn(text);
  return texts.some(qualifies) && texts.every((text) => qualifies(text) ?? !/\d/.test(text));
}
