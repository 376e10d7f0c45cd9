import { LANGUAGES } from '@/domain/account';
import {
  dayOf,
  instantAt,
  isDay,
  makeDay,
  monthOf,
  timeOf,
  yearOf,
  type Day,
} from '@/domain/calendar';
import { DATE_ORDERS, type DateOrder } from '@/domain/imports';
import { remembered } from '@/domain/remembered';

import { RowProblem } from '../outcomes';
import { textOf, wordsOf, type Cell } from './cells';
import type { Grid } from './grid';
import type { Line } from './lines';

/** A row without a time is put in the middle of its day, which no change of clocks moves it from. */
const NOON = '12:00';

const MONTHS = LANGUAGES.flatMap((language) =>
  Array.from({ length: 12 }, (_, month) => {
    const name = new Date(2000, month, 15).toLocaleString(language, { month: 'long' });
    return { name: wordsOf(name), number: month + 1 };
  }),
);

const CLOCK =
  /(?:^|[\sT,]+)(\d{1,2}) ?[:h] ?(\d\d)?(?::(\d\d(?:[.,]\d+)?))? ?([ap]\.? ?m\.?)? ?(Z|UTC|[+-]\d\d:?(?:\d\d)?)?$/i;

interface Written {
  /** The day under each order that gives one. */
  days: Partial<Record<DateOrder, Day>>;
  time?: string | undefined;
  /** Where the text gives its offset from UTC. */
  instant?: number;
  /** `15/12` is read in a leap year, and `December 2024` as its 15th. */
  lacksYear?: boolean;
  lacksDay?: boolean;
}

function clockTime([, hours, minutes = '00', , half]: (string | undefined)[]): string | undefined {
  const hour = half ? (Number(hours) % 12) + (/^p/i.test(half) ? 12 : 0) : Number(hours);
  return hour < 24 && Number(minutes) < 60
    ? `${String(hour).padStart(2, '0')}:${minutes}`
    : undefined;
}

function dayFrom(year = '', month = '', date = '', thisYear: number): Day | undefined {
  const century = Number(year) + 2000 > thisYear + 1 ? '19' : '20';
  const fullYear = year.length === 2 ? century + year : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : undefined;
}

const inEveryOrder = (day: Day | undefined) => (day ? { dmy: day, mdy: day, ymd: day } : {});

function daysIn(text: string, thisYear: number): Written['days'] {
  // What a spreadsheet leaves of a date when its format is lost: days since 1900.
  if (/^[2-6]\d{4}$/.test(text)) return inEveryOrder(makeDay(1899, 12, 30 + Number(text)));
  const parts =
    wordsOf(text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')).match(/\d+|[a-z]+/g) ?? [];
  const [a = '', b, c = '', ...more] = parts.filter((part) => /\d/.test(part));
  const day = (year?: string, month?: string, date?: string) =>
    dayFrom(year, month, date, thisYear);
  if (more.length > 0) return {};
  if (c && a.length === 4) return inEveryOrder(day(a, b, c));
  if (c) {
    const readings = { dmy: day(c, b, a), mdy: day(c, a, b), ymd: day(a, b, c) };
    return Object.fromEntries(Object.entries(readings).filter(([, reading]) => reading));
  }
  // The last word, as `mar` is also a Tuesday.
  const months = parts
    .filter((part) => part.length >= 3)
    .map(
      (part) =>
        new Set(MONTHS.flatMap(({ name, number }) => (name.startsWith(part) ? number : []))),
    )
    .findLast(({ size }) => size > 0);
  if (months?.size !== 1) return {};
  const month = String([...months][0]);
  return inEveryOrder(a.length === 4 ? day(a, month, b) : day(b, month, a));
}

function parse(typed: string, thisYear: number): Written {
  const text = typed.normalize('NFKC');
  const clock = CLOCK.exec(text);
  const days = daysIn(clock ? text.slice(0, clock.index) : text, thisYear);
  if (!clock) return { days };
  const time = clockTime(clock);
  if (!time) return { days: {} };
  const [, , , seconds = '00', , zone] = clock;
  if (!zone || !days.ymd) return { days, time };
  const offset = zone
    .replace(/^(UTC|z)$/i, 'Z')
    .replace(/^([+-]\d\d):?(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`);
  return { days, instant: Date.parse(`${days.ymd}T${time}:${seconds.replace(',', '.')}${offset}`) };
}

const hasDay = ({ days }: Written) => Object.keys(days).length > 0;

function parseAny(typed: string, thisYear: number): Written {
  const whole = parse(typed, thisYear);
  if (hasDay(whole)) return whole;
  // A spreadsheet writes a month as nov-24, and a day as 24-nov.
  const text = typed.replace(/^(\p{L}+\.?-)(\d\d)$/u, (_, month, year) => `${month}20${year}`);
  const [, before = '', year, after = ''] = /^(.*)\b(\d{4})\b(.*)$/.exec(text) ?? [];
  if (year)
    return seasonIn(text)
      ? whole
      : { days: daysIn(`${year} ${before} ${after} 15`, thisYear), lacksDay: true };
  const lacksDay = !/\d/.test(text);
  return {
    days: daysIn(`${lacksDay ? 15 : ''} ${text} 2000`, thisYear),
    lacksYear: true,
    lacksDay,
  };
}

/** A spreadsheet's date belongs to no time zone. Its times are fractions, so a moment short. */
const asText = (cell: Cell) =>
  cell instanceof Date
    ? textOf(new Date(Math.round(+cell / 1000) * 1000)).replace(/Z$/, '')
    : textOf(cell);

export const looksLikeDate = (cell: Cell): boolean => hasDay(parse(asText(cell), 2100));

export const holdsDates = (cells: Cell[]): boolean =>
  cells.slice(0, 200).some((cell) => hasDay(parseAny(asText(cell), 2100)));

/** The order that reads most of the column. Where two do equally well, the user decides. */
function orderOf(grid: Grid, key: string, column: [text: string, Written][]): DateOrder {
  const daysUnder = (order: DateOrder) => column.flatMap(([, { days }]) => days[order] ?? []);
  const years = (order: DateOrder) => new Set(daysUnder(order).map(yearOf)).size;
  // 13/12/24 could be in 2013, but then the years would run as fast as the days do.
  const unlikely = (order: DateOrder) =>
    order === 'ymd' && years('ymd') >= Math.max(years('dmy'), years('mdy'));
  const most = Math.max(...DATE_ORDERS.map((order) => daysUnder(order).length));
  const fitting = DATE_ORDERS.filter(
    (order) => daysUnder(order).length === most && !unlikely(order),
  );
  const [first = daysUnder('mdy').length > daysUnder('dmy').length ? 'mdy' : 'dmy'] = fitting;
  const unclear = column.find(([, { days }]) =>
    fitting.some((order) => days[order] !== days[first]),
  );
  if (!unclear) return first;
  const [example, { days }] = unclear;
  const answers = fitting.map((value) => ({ value, ...(days[value] && { reading: days[value] }) }));
  throw grid.ask('ambiguousDate', { choice: 'dates', field: key, example, answers });
}

function timeIn(cell: Cell): string | undefined {
  const text = asText(cell);
  if (cell instanceof Date) return text.slice(11, 16) || '00:00';
  if (typeof cell === 'number' && cell >= 0 && cell < 1) {
    return timeOf(Math.round(cell * 1440) * 60_000, 'UTC');
  }
  const clock = CLOCK.exec(text.replace(/^(\d{1,2})(?:[.,](\d\d))?$/, '$1:$2'));
  const time = clock ? clockTime(clock) : undefined;
  if (text && !time) throw new RowProblem({ code: 'invalid', field: 'time' }, text);
  return time;
}

export interface Moment {
  day: Day;
  instant: number;
  /** The same for the same row in any time zone that the farm may later take. */
  key: string;
  isMonth?: true;
}

export const momentOn = (day: Day, timeZone: string, time = NOON): Moment => ({
  day,
  instant: instantAt(day, time, timeZone),
  key: `${day} ${time}`,
});

/**
 * Reads a column of dates, with the times of the `time` column. Null for an empty cell.
 * `yearFor` completes a date that names no year.
 */
export function dateColumn(
  grid: Grid,
  key: string,
  { timeZone, now }: { timeZone: string; now: number },
  yearFor?: (line: Line, month: number) => number,
) {
  const thisYear = yearOf(dayOf(now, timeZone));
  const written = remembered((text: string) => parseAny(text, thisYear));
  const texts = [...new Set(grid.lines.map((line) => asText(grid.cell(line, key))))];
  const order =
    grid.choices.dates ??
    orderOf(
      grid,
      key,
      texts.map((text) => [text, written(text)]),
    );

  // Among whole dates, a month heads or sums the rows beside it.
  const hasDays = texts.map(written).some((one) => hasDay(one) && !one.lacksDay);
  const hasYears = texts.map(written).some((one) => hasDay(one) && !one.lacksYear);

  function dayIn(line: Line, { days, lacksDay, lacksYear }: Written) {
    const day = days[order];
    if ((lacksDay && hasDays) || (lacksYear && hasYears && !grid.has('season'))) return undefined;
    if (!day || !lacksYear) return day;
    const completed = `${yearFor?.(line, monthOf(day))}${day.slice(4)}`;
    return isDay(completed) ? completed : undefined;
  }

  return (line: Line): Moment | null => {
    const text = asText(grid.cell(line, key));
    if (!text) return null;
    const { time, instant, lacksDay } = written(text);
    const day = dayIn(line, written(text));
    if (!day || Number.isNaN(instant))
      throw new RowProblem({ code: 'invalidDate', field: key }, text);
    if (lacksDay) return { ...momentOn(day, timeZone), isMonth: true };
    if (instant !== undefined) {
      return {
        ...momentOn(dayOf(instant, timeZone), timeZone, timeOf(instant, timeZone)),
        instant,
      };
    }
    return momentOn(
      day,
      timeZone,
      timeIn(grid.cell(line, 'time')) ?? (time === '00:00' ? NOON : time),
    );
  };
}

/** `2024/25`, `2024-2025` and `24/25` all start in 2024, as does a bare `2024`. */
export function seasonIn(cell: Cell): number | undefined {
  const [, words = '', first, second] =
    /^(\D*)(\d{4}|\d\d(?=\D+\d))(?:\D+(\d{4}|\d\d))?$/.exec(textOf(cell)) ?? [];
  const namesMonth = hasDay({ days: daysIn(`1 ${words} 2000`, 2000) });
  if (!first || namesMonth) return undefined;
  const year = Number(first) + (first.length === 2 ? 2000 : 0);
  const follows = !second || Number(second) % 100 === (year + 1) % 100;
  return follows && year >= 1900 && year < 2199 ? year : undefined;
}
