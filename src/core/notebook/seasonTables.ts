import { seasonLabel, seasonOf, type Day } from '@/domain/calendar';
import type { Harvest } from '@/domain/rows';
import {
  apartFromSeasonTotals,
  daysBySeason,
  daysWithin,
  gramsBy,
  harvestTotal,
  seasonsSpanning,
  seasonUpTo,
  sumOf,
  type DayOf,
} from '@/domain/totals';

import { FACETS } from './facets';
import { facetText, type Vocabulary } from './vocabulary';

type Days = readonly DayOf<Harvest>[];

/** A row for each plot, the heaviest first, and a column for each season, the newest first. */
export function plotsBySeason(days: Days, startMonth: number, vocabulary: Vocabulary) {
  const { t, format } = vocabulary;
  const seasons = daysBySeason(days, startMonth).map(({ season, days: own }) => ({
    label: seasonLabel(season, startMonth),
    byPlot: gramsBy(own, FACETS.plotId),
    grams: harvestTotal(own).grams,
  }));
  const plotIds = [...new Set(seasons.flatMap(({ byPlot }) => [...byPlot.keys()]))];
  const weightOf = (plotId: string) => sumOf(seasons, ({ byPlot }) => byPlot.get(plotId) ?? 0);
  // The caption names the unit, which leaves room for one more season.
  const cell = (grams: number | undefined) =>
    grams ? format.kilograms(grams).replace(/\skg$/, '') : '–';
  return {
    columns: [t('common.plot'), ...seasons.map(({ label }) => label)],
    rows: plotIds
      .sort((a, b) => weightOf(b) - weightOf(a))
      .map((plotId) => [
        facetText(vocabulary, 'plotId', plotId),
        ...seasons.map(({ byPlot }) => cell(byPlot.get(plotId))),
      ]),
    foot: [t('summary.all'), ...seasons.map(({ grams }) => cell(grams))],
  };
}

/** This season so far, beside how far the earlier ones had come by the same date. */
export function seasonsToDate(days: Days, today: Day, startMonth: number, vocabulary: Vocabulary) {
  const { t, format } = vocabulary;
  const current = seasonOf(today, startMonth);
  const bySeason = new Map(daysBySeason(days, startMonth).map((one) => [one.season, one.days]));
  const weight = (own: Days) => format.kilograms(harvestTotal(own).grams);
  return {
    columns: [t('common.season'), t('summary.soFar'), t('summary.wholeSeason')],
    rows: seasonsSpanning([current, ...bySeason.keys()])
      .filter((season) => season <= current)
      .reverse()
      .map((season) => {
        const own = bySeason.get(season) ?? [];
        const soFar = daysWithin(own, seasonUpTo(today, season, startMonth));
        const isUnknown = season < current && apartFromSeasonTotals(own).undatedGrams > 0;
        return [
          seasonLabel(season, startMonth),
          isUnknown ? '–' : weight(soFar),
          season < current ? weight(own) : '–',
        ];
      }),
  };
}
