import {
  makeDay,
  monthOf,
  seasonOf,
  yearOf,
  type Day,
  type DayRange,
  type Season,
} from '../calendar';
import type { Activity, Harvest } from '../rows';
import { daysWithin, sumOf, type DayOf } from './groups';
import { gramsBy, kgPerHectare, landInUse, lastYearOf, type Land } from './harvest';
import { daysBySeason, seasonsSpanning } from './seasons';
import { millimetresIn, waterOver, type WateredPlot } from './water';

type Hemisphere = 'north' | 'south';

export const hemisphereOf = (plots: readonly Pick<Land, 'polygon'>[]): Hemisphere =>
  sumOf(plots, ({ polygon }) => polygon[0]?.lat ?? 0) < 0 ? 'south' : 'north';

const SUMMER_STARTS = { north: 6, south: 12 };
const MIDWINTER = { north: 1, south: 7 };

const summerFrom = (year: number, hemisphere: Hemisphere): DayRange => ({
  from: makeDay(year, SUMMER_STARTS[hemisphere], 1),
  to: makeDay(year, SUMMER_STARTS[hemisphere] + 3, 0),
});

export const isSummer = (day: Day, hemisphere: Hemisphere): boolean =>
  (monthOf(day) - SUMMER_STARTS[hemisphere] + 12) % 12 < 3;

/** The summer under way, as far as today, or else the last one. */
export function latestSummer(today: Day, hemisphere: Hemisphere): DayRange {
  const hasBegun = monthOf(today) >= SUMMER_STARTS[hemisphere];
  const { from, to } = summerFrom(yearOf(today) - Number(!hasBegun), hemisphere);
  return { from, to: to < today ? to : today };
}

/** The summer that fed a season's crop: the last one before the winter that the season holds. */
export const summerBefore = (season: Season, startMonth: number, hemisphere: Hemisphere) =>
  summerFrom(MIDWINTER[hemisphere] < startMonth ? season : season - 1, hemisphere);

/** From `latest` back to the first season with a crop on `plots`, or with water in its summer. */
export function seasonsBesideSummers(
  {
    finds,
    activities,
  }: { finds: readonly DayOf<Harvest>[]; activities: readonly DayOf<Activity>[] },
  plots: readonly WateredPlot[],
  latest: Season,
  startMonth: number,
) {
  const hemisphere = hemisphereOf(plots);
  const crops = new Map(daysBySeason(finds, startMonth).map(({ season, days }) => [season, days]));
  const worked = activities.map(({ day }) => seasonOf(day, startMonth));
  const rows = seasonsSpanning([latest, ...crops.keys(), ...worked])
    .filter((season) => season <= latest)
    .map((season) => {
      const byPlot = gramsBy(crops.get(season) ?? [], ({ plotId }) => plotId);
      const gramsOn = ({ id }: Land) => byPlot.get(id) ?? 0;
      const land = landInUse(
        plots,
        gramsOn,
        lastYearOf(crops.get(season)?.[0]?.rows ?? []) ?? season + 1,
      );
      const summer = daysWithin(activities, summerBefore(season, startMonth, hemisphere));
      return {
        season,
        kgPerHectare: kgPerHectare(land, gramsOn) || null,
        water: waterOver(summer, plots.length === 1 ? plots : land),
      };
    });
  const first = rows.findIndex(
    ({ kgPerHectare: crop, water }) => crop || millimetresIn(water) !== null || water.unmeasured,
  );
  return first < 0 ? [] : rows.slice(first).reverse();
}
