// No library does this file's work. @date-fns/tz reads offsets from Intl's zone names, which Hermes
// lacks, and asks Intl for every row: 20 times the cost of `dayOf`. Days need only UTC's fields.

/** A calendar date, `YYYY-MM-DD`. It belongs to no time zone and sorts as text. */
export type Day = `${number}-${number}-${number}`;

/** A season is named by the year in which it starts. */
export type Season = number;

export interface DayRange {
  from: Day;
  to: Day;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const DAY = /^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[1-3]\d)$/;

const dayNames = new Map<number, Day>();

function dayAtUtc(instant: number): Day {
  const number = Math.floor(instant / DAY_MS);
  let day = dayNames.get(number);
  if (!day) dayNames.set(number, (day = new Date(instant).toISOString().slice(0, 10) as Day));
  return day;
}

export const utcMidnightOf = (day: Day): number => Date.parse(`${day}T00:00:00Z`);

/** `month` runs from 1; months and dates out of range roll over. */
export const makeDay = (year: number, month: number, date: number): Day =>
  dayAtUtc(Date.UTC(year, month - 1, date));

export function isDay(text: unknown): text is Day {
  if (typeof text !== 'string' || !DAY.test(text)) return false;
  const date = Number(text.slice(8));
  // 30 February parses, as a day in March.
  return date <= 28 || new Date(utcMidnightOf(text as Day)).getUTCDate() === date;
}

export const yearOf = (day: Day): number => Number(day.slice(0, 4));
export const monthOf = (day: Day): number => Number(day.slice(5, 7));
export const addDays = (day: Day, days: number): Day =>
  dayAtUtc(utcMidnightOf(day) + days * DAY_MS);
export const daysBetween = (from: Day, to: Day): number =>
  (utcMidnightOf(to) - utcMidnightOf(from)) / DAY_MS;
export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;

export const seasonOf = (day: Day, startMonth: number): Season =>
  yearOf(day) - (monthOf(day) < startMonth ? 1 : 0);

export const seasonLabel = (season: Season, startMonth: number): string =>
  startMonth === 1 ? String(season) : `${season}/${String(season + 1).slice(-2)}`;

export const seasonRange = (season: Season, startMonth: number): DayRange => ({
  from: makeDay(season, startMonth, 1),
  to: makeDay(season + 1, startMonth, 0),
});

interface ZoneMemo {
  format: Intl.DateTimeFormat;
  offsetAtUtcMidnight: Map<number, number>;
}

const zones = new Map<string, ZoneMemo>();

function zoneMemo(timeZone: string): ZoneMemo {
  let zone = zones.get(timeZone);
  if (!zone) {
    // Only plain numeric fields: Hermes has no offset time zone names.
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zone = { format, offsetAtUtcMidnight: new Map() };
    zones.set(timeZone, zone);
  }
  return zone;
}

/** The zone that `america / new york` names, or empty text for none. */
export function timeZoneNamed(typed: string): string {
  const name = typed
    .trim()
    .replace(/\s+/g, '_')
    .replace(/_?\/_?/g, '/');
  // Intl takes BST for Bangladesh and IST for India. These few abbreviations are zones' own names.
  if (/^[a-z]{3}$/i.test(name) && !/^(UTC|GMT|[CEMW]ET)$/i.test(name)) return '';
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions();
    // Only its capitals: an engine may answer with another name for the zone.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return '';
  }
}

function exactOffset(zone: ZoneMemo, instant: number): number {
  const [month = 1, date = 1, year = 0, hour = 0, minute = 0] = zone.format
    .format(instant)
    .split(/\D+/)
    .map(Number);
  const wallClock = Date.UTC(year, month - 1, date, hour % 24, minute);
  return wallClock - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

function midnightOffset(zone: ZoneMemo, utcDay: number): number {
  let offset = zone.offsetAtUtcMidnight.get(utcDay);
  if (offset === undefined) {
    offset = exactOffset(zone, utcDay * DAY_MS);
    zone.offsetAtUtcMidnight.set(utcDay, offset);
  }
  return offset;
}

/** Intl is too slow to ask for every row, so it is asked once a day, unless the clocks change. */
function offsetAt(instant: number, timeZone: string): number {
  const zone = zoneMemo(timeZone);
  const utcDay = Math.floor(instant / DAY_MS);
  const offset = midnightOffset(zone, utcDay);
  return offset === midnightOffset(zone, utcDay + 1) ? offset : exactOffset(zone, instant);
}

/** The instant whose UTC fields read as the zone's wall clock does. */
export const wallClockOf = (instant: number, timeZone: string): number =>
  instant + offsetAt(instant, timeZone);

export const dayOf = (instant: number, timeZone: string): Day =>
  dayAtUtc(wallClockOf(instant, timeZone));

/** `HH:MM` on the zone's wall clock. */
export const timeOf = (instant: number, timeZone: string): string =>
  new Date(wallClockOf(instant, timeZone)).toISOString().slice(11, 16);

/** A time that the clocks skip moves on with them, and one that they repeat is its first passing. */
export function instantAt(day: Day, time: string, timeZone: string): number {
  const wallClock = Date.parse(`${day}T${time}:00Z`);
  const before = wallClock - offsetAt(wallClock - DAY_MS, timeZone);
  const after = wallClock - offsetAt(wallClock + DAY_MS, timeZone);
  return [before, after].find((instant) => wallClockOf(instant, timeZone) === wallClock) ?? before;
}
