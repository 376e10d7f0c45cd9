import { makeDay, monthOf, seasonRange, yearOf, type Day, type Season } from '@/domain/calendar';
import type { Activity, Harvest, Plot } from '@/domain/rows';
import {
  apartFromSeasonTotals,
  daysWithin,
  harvestTotal,
  hemisphereOf,
  rainOf,
  summerBefore,
  type DayOf,
} from '@/domain/totals';

/** Three to five round marks from zero, the last at or above `most`. */
export function axisMarks(most: number): number[] {
  const rough = (most || 1) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  return Array.from({ length: Math.ceil((most || 1) / step) + 1 }, (_, index) => index * step);
}

interface Farm {
  finds: readonly DayOf<Harvest>[];
  activities: readonly DayOf<Activity>[];
  plots: readonly Plot[];
  startMonth: number;
  today: Day;
}

/**
 * A season's months, from the first with rain or a find to the last. Rain belongs with the crop
 * that it feeds, so they start with the summer before, and leave the next summer to the next
 * season once that has begun. `grams` is null in the months before the season.
 */
export function rainAndGramsPerMonth(
  season: Season,
  { finds, activities, plots, startMonth, today }: Farm,
) {
  const range = seasonRange(season, startMonth);
  const summerStart = (of: Season) => summerBefore(of, startMonth, hemisphereOf(plots)).from;
  const start = summerStart(season) < range.from ? summerStart(season) : range.from;
  const { dated } = apartFromSeasonTotals(daysWithin(finds, range));
  const months = [];
  for (let from = start; from <= range.to; from = makeDay(yearOf(from), monthOf(from) + 1, 1)) {
    const month = { from, to: makeDay(yearOf(from), monthOf(from) + 1, 0) };
    const rain = rainOf(daysWithin(activities, month));
    const grams = from < range.from ? null : harvestTotal(daysWithin(dated, month)).grams;
    const feedsNextCrop = from >= summerStart(season + 1) && today > range.to;
    months.push({ month: from, rain, grams, filled: Boolean(grams || (rain && !feedsNextCrop)) });
  }
  const filled = months.map((month) => month.filled);
  return months.slice(Math.max(0, filled.indexOf(true)), filled.lastIndexOf(true) + 1);
}
