import { parseNumber } from '@/domain/numbers';
import { remembered } from '@/domain/remembered';

import { RowProblem } from '../outcomes';
import { textOf, wordsOf, type Cell } from './cells';
import type { Grid } from './grid';
import type { Line } from './lines';
import { unitIn } from './headings';
import { unitOf, type Units } from './words';

const THOUSAND_OR_FRACTION = /^-?[1-9]\d{0,2}([.,])\d{3}$/;
const EXPONENT = /^[-+]?\d+([.,]\d+)?e[-+]?\d+$/i;
const WITH_UNIT = /^(.*\d) ?(\p{L}[\p{L}\d/. ]*)$/u;
/** As a coordinate is written. It has one reading, and is seldom repeated. */
const LONG_FRACTION = /^-?\d{1,3}[.,]\d{4,}$/;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** A spreadsheet keeps a duration as the moment that long after this one. */
const DAY_ZERO = Date.UTC(1899, 11, 30);

interface Written {
  digits: string;
  unit: string;
}

function separate(text: string): Written {
  const bare = text
    .normalize('NFKC')
    .replace(/[€$£]|^(EUR|USD|GBP|CHF)/gi, '')
    .trim()
    // Accounts write a negative amount in brackets, or with its sign last.
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^(.*\d) ?[−–-]$/, '-$1')
    .replace(/^[−–-] */, '-');
  const [, digits = bare, unit = ''] = (!EXPONENT.test(bare) && WITH_UNIT.exec(bare)) || [];
  return { digits: digits.trim(), unit: unit.trim() };
}

/** As it is written: `kg/ha` in `0,75 kg/ha`. */
export const unitAfter = (text: string): string => separate(text).unit;

/** The decimal mark that a number shows, unless it could be either. */
function markShownBy(digits: string): string | undefined {
  const marks = digits.match(/[.,]/g);
  const last = marks?.at(-1);
  if (!last || THOUSAND_OR_FRACTION.test(digits) || valueOf(digits, last) === undefined) return;
  const groups = marks?.filter((mark) => mark === last).length !== 1;
  return groups === (last === '.') ? ',' : '.';
}

function valueOf(digits: string, decimalMark: string): number | undefined {
  if (EXPONENT.test(digits)) return Number(digits.replace(',', '.'));
  const groups = THOUSAND_OR_FRACTION.test(digits) && !digits.includes(decimalMark);
  const read = parseNumber(groups ? digits.replace(/[.,]/, '') : digits, 'decimal', decimalMark);
  return read.problem ? undefined : read.value;
}

const isNumeric = (cell: Cell) =>
  typeof cell === 'number' || valueOf(separate(textOf(cell)).digits, '.') !== undefined;

/** For telling `Nombre` the count from `Nombre` the name. */
export const mostlyNumbers = (cells: Cell[]): boolean => {
  const some = cells.slice(0, 200);
  return some.filter(isNumeric).length * 2 >= some.length;
};

export interface NumberRules {
  units?: Units | undefined;
  /** The unit after a number converts nothing, since it is stored beside it. */
  anyUnit?: boolean;
  /** What `1.250` is where only one reading makes sense: a count, or a latitude. */
  threeDigits?: 'thousands' | 'decimals';
}

export interface NumberColumn {
  /** In the stored unit. Null for an empty cell. */
  read(line: Line, assumedUnit?: number): number | null;
  /** The numbers for which neither their cell nor the heading gives a unit. */
  withoutUnit(): number[];
}

function decimalMarkOf(grid: Grid, key: string, written: Written[]): string {
  const shown = new Set(written.map(({ digits }) => markShownBy(digits)).filter(Boolean));
  const [only] = shown.size === 1 ? shown : [];
  const mark = only ?? grid.choices.decimal;
  const exported = grid.exportsDecimalMark;
  const unclear = written.find(
    ({ digits }) => THOUSAND_OR_FRACTION.test(digits) && !(exported && digits.includes(exported)),
  )?.digits;
  if (mark || !unclear) return mark ?? exported ?? '.';
  const answers = ['.', ','].map((value) => ({ value, reading: String(valueOf(unclear, value)) }));
  throw grid.ask('ambiguousNumber', { choice: 'decimal', field: key, example: unclear, answers });
}

/** A column is read as a whole: one `12,5` in it settles every `1.250`. */
export function numberColumn(grid: Grid, key: string, rules: NumberRules = {}): NumberColumn {
  const { units = {}, threeDigits, anyUnit } = rules;
  const written = remembered(separate);
  const cells = grid.has(key) ? grid.lines.map((line) => grid.cell(line, key)) : [];
  const texts = () => [...new Set(cells.filter((cell) => typeof cell === 'string').map(textOf))];
  const columnMark = threeDigits ? '' : decimalMarkOf(grid, key, texts().map(written));
  const headingUnit = unitIn(grid.headingOf(key) ?? '', units);

  const parsed = remembered((text: string) => {
    const { digits, unit } = written(text);
    const ownMark = digits.includes(',') === (threeDigits === 'decimals') ? ',' : '.';
    return { value: valueOf(digits, columnMark || ownMark), unit: anyUnit ? '' : wordsOf(unit) };
  });
  function parse(cell: Cell) {
    if (typeof cell === 'number') return { value: cell, unit: '' };
    const text = textOf(cell);
    // Adding 0 turns -0 into 0.
    if (LONG_FRACTION.test(text)) return { value: Number(text.replace(',', '.')) + 0, unit: '' };
    return parsed(text);
  }

  return {
    read(line, assumedUnit = 1) {
      const cell = grid.cell(line, key);
      const text = textOf(cell);
      if (!text) return null;
      const minutes = units.h === 60 ? durationOf(cell) : undefined;
      if (minutes !== undefined) return minutes;
      const { value, unit } = parse(cell);
      const factor = unit ? unitOf(units, unit) : (headingUnit ?? assumedUnit);
      if (value === undefined || factor === undefined) {
        throw new RowProblem({ code: 'notANumber', field: key }, text);
      }
      // Twelve digits drop the noise of 1.005 × 1000.
      return factor === 1 ? value : Number((value * factor).toPrecision(12));
    },
    withoutUnit: () =>
      headingUnit === undefined
        ? cells.map(parse).flatMap(({ value, unit }) => (value && !unit ? [value] : []))
        : [],
  };
}

/** `1:30` and `1h30`, in minutes. */
function durationOf(cell: Cell): number | undefined {
  if (cell instanceof Date) {
    const elapsed = +cell - DAY_ZERO;
    return Math.round((elapsed < 60 * DAY_MS ? elapsed : elapsed % DAY_MS) / MINUTE_MS);
  }
  const [, hours, minutes] = /^(\d+) ?[:h] ?(\d\d)(?::00| ?min)?$/i.exec(textOf(cell)) ?? [];
  return hours ? Number(hours) * 60 + Number(minutes) : undefined;
}

export const median = (numbers: number[]): number =>
  Float64Array.from(numbers).sort()[Math.floor((numbers.length - 1) / 2)] ?? 0;
