import { listsOf, type NotebookDay } from '@/core/notebook/days';
import { FACETS } from '@/core/notebook/facets';
import { harvestFacts } from '@/core/notebook/facts';
import { landOf } from '@/core/notebook/groups';
import { facetText, type Vocabulary } from '@/core/notebook/vocabulary';
import { millimetresText, summerTable } from '@/core/notebook/waterText';
import { seasonLabel, seasonRange, type Season } from '@/domain/calendar';
import type { Harvest } from '@/domain/rows';
import {
  daysWithin,
  gramsByWeek,
  gramsOf,
  harvestFigures,
  hemisphereOf,
  millimetresIn,
  rowsOf,
  seasonsBesideSummers,
  summerBefore,
  sumWater,
  totalsBy,
  waterDays,
  yieldOf,
} from '@/domain/totals';

import type { PrintedTable, Printout } from './printout';

/** These keep the report on one page. */
const MOST = { plots: 8, seasons: 4, grades: 5, nameLength: 34 };

const clipped = (name: string) =>
  name.length > MOST.nameLength ? `${name.slice(0, MOST.nameLength - 1)}…` : name;

function table(
  heading: string,
  titles: readonly string[],
  rows: readonly (readonly string[])[],
  nameWidth = 2,
): PrintedTable {
  return {
    heading,
    columns: titles.map((title, index) => ({
      title,
      width: index === 0 ? nameWidth : 1,
      isFigure: index > 0,
    })),
    rows: rows.map((cells) => ({ cells })),
    count: rows.length,
  };
}

/** The heaviest groups by name, and the rest as one. */
function heaviest(
  finds: readonly Harvest[],
  facet: 'plotId' | 'grade',
  most: number,
  vocabulary: Vocabulary,
) {
  const groups = totalsBy(finds, (find) => FACETS[facet](find) ?? '');
  const rest = groups.length > most ? groups.splice(most - 1) : [];
  const others = {
    key: '',
    name: vocabulary.t('exporting.report.others', { count: rest.length }),
    rows: rowsOf(rest),
  };
  const named = groups.map(({ key, rows }) => ({
    key,
    rows,
    name: clipped(facetText(vocabulary, facet, key)),
  }));
  return rest.length > 0 ? [...named, others] : named;
}

/** One season on one page: its figures, weeks, plots, and the summers beside the crops. */
export function seasonReport(
  everyDay: readonly NotebookDay[],
  season: Season,
  startMonth: number,
  vocabulary: Vocabulary,
): Pick<Printout, 'title' | 'notes' | 'blocks'> {
  const { t, format, plots } = vocabulary;
  const days = daysWithin(everyDay, seasonRange(season, startMonth));
  const finds = rowsOf(listsOf(days, 'finds'));
  const work = listsOf(everyDay, 'activities');
  const land = landOf({}, plots);
  const figures = harvestFigures(finds, rowsOf(listsOf(days, 'spoiled')));
  const summer = daysWithin(work, summerBefore(season, startMonth, hemisphereOf(land)));
  const figure = (value: number | null, decimals: number) =>
    value ? format.number(value, decimals) : '–';
  const share = (part: number) =>
    t('summary.percent', { amount: format.number((100 * part) / figures.grams, 0) });

  const facts = [
    [t('summary.figures.weight'), format.kilograms(figures.grams)],
    ...harvestFacts(figures, yieldOf(finds, land), vocabulary).map(({ label, text }) => [
      label,
      text,
    ]),
  ];
  const grades = heaviest(finds, 'grade', MOST.grades, vocabulary).map(({ name, rows }) => [
    name,
    format.kilograms(gramsOf(rows)),
    share(gramsOf(rows)),
  ]);
  const byPlot = heaviest(finds, 'plotId', MOST.plots, vocabulary).map(({ key, name, rows }) => {
    const plot = plots.get(key);
    const { grams, truffles, meanGrams } = harvestFigures(rows);
    const water = plot && sumWater(waterDays(summer, plot));
    const cells = [
      name,
      format.kilograms(grams),
      figure(truffles, 0),
      meanGrams ? format.grams(Math.round(meanGrams)) : '–',
      figure(yieldOf(rows, plot ? [plot] : []).kgPerHectare, 2),
      water ? millimetresText(millimetresIn(water), water.unmeasured, format) : '–',
    ];
    return { cells, unmeasured: water?.unmeasured };
  });
  const plotTitles = [
    t('common.plot'),
    ...(['weight', 'truffles', 'mean'] as const).map((key) => t(`summary.figures.${key}`)),
    t('water.kgPerHectare'),
    `${t('water.summerBefore')} (mm)`,
  ];
  const crops = seasonsBesideSummers(
    { finds: listsOf(everyDay, 'finds'), activities: work },
    land,
    season,
    startMonth,
  ).slice(0, MOST.seasons);
  const summers = summerTable(crops, startMonth, t, format);
  const { weeks, undatedGrams } = gramsByWeek(listsOf(days, 'finds'), startMonth);
  const bars = weeks.map(({ start, grams }) => ({
    label: format.day(start, 'short'),
    value: grams,
    text: format.number(grams / 1000, 2),
  }));

  return {
    title: `${t('exporting.subjects.report.name')} ${seasonLabel(season, startMonth)}`,
    notes: [
      figures.uncountedGrams > 0 &&
        t('summary.uncounted', { weight: format.kilograms(figures.uncountedGrams) }),
      undatedGrams > 0 && t('charts.undated', { weight: format.kilograms(undatedGrams) }),
      (summers.unmeasured || byPlot.some(({ unmeasured }) => unmeasured)) && t('water.unmeasured'),
    ].filter((note) => typeof note === 'string'),
    blocks: [
      [
        table(t('summary.all'), ['', ''], facts, 1),
        table(t('charts.byGrade'), ['', '', ''], grades),
      ],
      { heading: t('charts.perWeek'), bars },
      table(
        t('charts.byPlot'),
        plotTitles,
        byPlot.map(({ cells }) => cells),
        2.4,
      ),
      table(t('water.summerAndCrop'), summers.columns, summers.rows, 1),
    ],
  };
}
