import { BUILT_IN_TYPES } from '../builtInTypes';
import { addDays, daysBetween, type Day, type DayRange } from '../calendar';
import { onceForEach } from '../remembered';
import type { Activity } from '../rows';
import { groupBy, ratio, sumOf, type DayOf } from './groups';
import { squareMetresOf, type Land } from './harvest';

const [IRRIGATION, RAINFALL] = BUILT_IN_TYPES;
const NEVER = '1900-01-01';

type Logged = Pick<Activity, 'typeId' | 'plotId' | 'values'> & { tree?: string | null };
export type WateredPlot = Land & { flowLitresPerHour?: number | null };

const numberAt = ({ values }: Logged, key: string) => {
  const value = values[key];
  return typeof value === 'number' ? value : null;
};

const isRain = ({ typeId }: Logged) => typeId === RAINFALL.id;

export const hasFarmRain = (days: readonly { rows: readonly Logged[] }[]): boolean =>
  days.some(({ rows }) => rows.some((one) => isRain(one) && one.plotId === null));

/** A day's readings, added up for each plot. Those without a plot stand under null. */
const readingsOf = onceForEach((activities: readonly Logged[]) => {
  const readings = new Map<string | null, number>();
  for (const one of activities) {
    if (!isRain(one)) continue;
    readings.set(one.plotId, (readings.get(one.plotId) ?? 0) + (numberAt(one, 'mm') ?? 0));
  }
  return readings;
});

/** A plot's own gauge, or else the reading that names no plot, which holds for the whole farm. */
const readingFor = (readings: Map<string | null, number>, plotId: string | null) =>
  readings.get(plotId) ?? readings.get(null);

/**
 * The farm's rain, or null if none was logged. One shower falls on every plot, and gauges are read
 * on different days, so it is the average of the totals of the places that have a reading.
 */
export function rainOf(days: readonly { rows: readonly Logged[] }[]) {
  const daily = days.filter(({ rows }) => rows.some(isRain)).map(({ rows }) => readingsOf(rows));
  const places = new Set(daily.flatMap((readings) => [...readings.keys()]));
  // Rain without a plot is in every plot's total, and is a place itself only beside a plot's gauge.
  if (places.size > 1 && !daily.some((readings) => readings.has(null) && readings.size > 1))
    places.delete(null);
  const byPlot = [...places].map((plotId) => ({
    plotId,
    mm: sumOf(daily, (readings) => readingFor(readings, plotId) ?? 0),
  }));
  const mm = ratio(
    sumOf(byPlot, (place) => place.mm),
    places.size,
  );
  if (mm === null) return null;
  return { mm, isAverage: byPlot.some((place) => Math.abs(place.mm - mm) > 1e-6), byPlot };
}

/** As typed, or through the plot's area or its flow rate. A millimetre is a litre a square metre. */
export function litresOf(irrigation: Logged, plot: WateredPlot | undefined): number | null {
  const litres = numberAt(irrigation, 'litres');
  if (litres !== null || !plot) return litres;
  const mm = numberAt(irrigation, 'mm');
  if (mm !== null && squareMetresOf(plot) > 0) return mm * squareMetresOf(plot);
  const minutes = numberAt(irrigation, 'minutes');
  return minutes !== null && plot.flowLitresPerHour
    ? (minutes / 60) * plot.flowLitresPerHour
    : null;
}

export function millimetresOf(irrigation: Logged, plot: WateredPlot): number | null {
  const litres = litresOf(irrigation, plot);
  // Where an entry has both, the litres hold here as they do in the Log.
  return (
    (litres === null ? null : ratio(litres, squareMetresOf(plot))) ?? numberAt(irrigation, 'mm')
  );
}

/** `leftOut` counts the entries whose litres cannot be known. */
export function irrigationOf(
  activities: readonly Logged[],
  plots: ReadonlyMap<string, WateredPlot>,
) {
  const irrigations = activities.filter(({ typeId }) => typeId === IRRIGATION.id);
  const litres = irrigations.map((one) => litresOf(one, plots.get(one.plotId ?? '')));
  return {
    entries: irrigations.length,
    litres: sumOf(litres, (amount) => amount ?? 0),
    leftOut: litres.filter((amount) => amount === null).length,
  };
}

/** Null stands for nothing logged, which is not the same as no water. */
export interface Water {
  rainMm: number | null;
  irrigationMm: number | null;
  /** Irrigations that give no depth: the plot lacks a flow rate for minutes, or a boundary. */
  unmeasured: number;
}

const plus = (a: number | null, b: number | null) => (a === null ? b : a + (b ?? 0));

export const sumWater = (parts: readonly Water[]): Water =>
  parts.reduce(
    (sum, part) => ({
      rainMm: plus(sum.rainMm, part.rainMm),
      irrigationMm: plus(sum.irrigationMm, part.irrigationMm),
      unmeasured: sum.unmeasured + part.unmeasured,
    }),
    { rainMm: null, irrigationMm: null, unmeasured: 0 },
  );

export const millimetresIn = ({ rainMm, irrigationMm }: Water) => plus(rainMm, irrigationMm);

export type WaterDay = Water & { day: Day };

function waterOfDay({ day, rows }: DayOf<Logged>, plot: WateredPlot): WaterDay | null {
  const rainMm = readingFor(readingsOf(rows), plot.id) ?? null;
  const amounts = rows
    // A bucket for one tree is not the plot's water.
    .filter((one) => one.typeId === IRRIGATION.id && one.plotId === plot.id && !one.tree)
    // Minutes are water even where they cannot be converted, unless there are none.
    .map((one) => millimetresOf(one, plot) ?? (numberAt(one, 'minutes') === 0 ? 0 : null));
  if (rainMm === null && amounts.length === 0) return null;
  const unmeasured = amounts.filter((mm) => mm === null).length;
  return { day, rainMm, irrigationMm: amounts.reduce(plus, null), unmeasured };
}

/** The days on which rain or irrigation was logged for a plot. */
export const waterDays = (days: readonly DayOf<Logged>[], plot: WateredPlot): WaterDay[] =>
  days.map((day) => waterOfDay(day, plot)).filter((water) => water !== null);

/** `days` run newest first. A reading of 0 mm is no water. */
export function lastWatered(days: readonly DayOf<Logged>[], plot: WateredPlot, today: Day) {
  for (const day of days) {
    const water = day.day <= today && waterOfDay(day, plot);
    if (water && (millimetresIn(water) || water.unmeasured)) return water;
  }
  return null;
}

/** Plots with no water logged come first. */
export const driestFirst = <Plot extends WateredPlot>(
  days: readonly DayOf<Logged>[],
  plots: readonly Plot[],
  today: Day,
) =>
  plots
    .map((plot) => ({ plot, last: lastWatered(days, plot, today) }))
    .sort((a, b) => daysBetween(b.last?.day ?? NEVER, a.last?.day ?? NEVER));

/** Seven days at a time from the start of `range`, the latest first. */
export function waterByWeek(days: readonly WaterDay[], range: DayRange) {
  const weeks = groupBy(days, ({ day }) => Math.floor(daysBetween(range.from, day) / 7));
  return Array.from(
    { length: Math.floor(daysBetween(range.from, range.to) / 7) + 1 },
    (_, week) => ({
      from: addDays(range.from, week * 7),
      ...sumWater(weeks.get(week) ?? []),
    }),
  ).reverse();
}

/** The water of several plots as one figure, in which each weighs as much as its area. */
export function waterOver(days: readonly DayOf<Logged>[], plots: readonly WateredPlot[]): Water {
  const area = sumOf(plots, squareMetresOf);
  const each = plots.map((plot) => {
    const { rainMm, irrigationMm, unmeasured } = sumWater(waterDays(days, plot));
    const share = ratio(squareMetresOf(plot), area) ?? 1 / plots.length;
    return {
      rainMm,
      irrigationMm: irrigationMm === null ? null : irrigationMm * share,
      unmeasured,
    };
  });
  // A plot without a gauge is not a dry one, so the farm's rain is the average of its readings.
  return { ...sumWater(each), ...(plots.length !== 1 && { rainMm: rainOf(days)?.mm ?? null }) };
}
