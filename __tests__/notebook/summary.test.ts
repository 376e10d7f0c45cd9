import { describe, expect, test } from 'vitest';

import { countOf, listsOf } from '@/core/notebook/days';
import { createFilter, NO_FILTERS } from '@/core/notebook/filters';
import { GROUPINGS, groupsOf } from '@/core/notebook/groups';
import { plotsBySeason, seasonsToDate } from '@/core/notebook/seasonTables';
import { sumsText } from '@/core/notebook/sumsText';
import { gramsByWeek, harvestFigures } from '@/domain/totals';
import { rainAndGramsPerMonth } from '@/features/charts/series';

import { createChance } from '../../demo/chance';
import {
  at,
  byDay,
  dig,
  find,
  IRRIGATION,
  notebookOf,
  plot,
  PRUNING,
  RAINFALL,
  work,
} from '../support/notebook';

const DAY_MS = 86_400_000;

function generatedFarm(seed) {
  const { whole, oneOf, happens } = createChance(seed);
  const place = () => ({
    occurredAt: at('2023-10-01') + whole(0, 900) * DAY_MS,
    plotId: oneOf(['a', 'b', null]),
    createdBy: oneOf(['ana', 'stefan']),
    tree: oneOf(['R3-1', 'r3-01', 'R3-10', null]),
  });
  const hole = () => ({
    ...place(),
    dogId: oneOf(['luna', 'kira', null]),
    species: oneOf(['Tuber melanosporum', 'Tuber brumale']),
    grade: oneOf(['extra', 'broken', null]),
    count: oneOf([null, null, 3]),
  });
  const many = (length, make) => Array.from({ length }, make);
  return {
    finds: many(400, () =>
      find({
        ...hole(),
        weightG: whole(1, 2000),
        isTotal: happens(0.05),
        dugBy: oneOf([null, 'stefan']),
      }),
    ),
    digs: many(40, () => dig(oneOf(['rotten', 'unripe', null]), hole())),
    activities: many(60, () => work(PRUNING, { treeCount: 5 }, place())),
  };
}

// Worked out from the rows themselves, with none of the app's code.
const seasonStart = ({ occurredAt }) => {
  const date = new Date(occurredAt);
  return Date.UTC(date.getUTCFullYear() - (date.getUTCMonth() < 10 ? 1 : 0), 10, 1);
};
const KEYS = {
  plot: (row) => row.plotId,
  tree: (row) => row.tree && `${row.plotId} ${row.tree === 'R3-10'}`,
  dog: (row) => row.dogId,
  member: (row) => row.dugBy ?? row.createdBy,
  species: (row) => row.species,
  grade: (row) => row.grade,
  week: (row) =>
    `${seasonStart(row)} ${Math.floor((row.occurredAt - seasonStart(row)) / DAY_MS / 7)}`,
  season: seasonStart,
};

describe.each(['oak', 'hazel', 'lime'])('on the farm generated from "%s"', (seed) => {
  const farm = generatedFarm(seed);
  const { days, vocabulary } = notebookOf(farm);

  test.each(GROUPINGS)(
    'the sums by %s are right, and each row opens its own entries',
    (grouping) => {
      const filters = { ...NO_FILTERS, range: { from: '2023-12-05', to: '2026-01-20' } };
      const isShown = ({ occurredAt }) =>
        occurredAt >= at('2023-12-05') && occurredAt <= at('2026-01-20');
      const groups = groupsOf(createFilter(filters, vocabulary)(days), grouping, {
        ...filters,
        seasonStartMonth: 11,
      });
      const keyOf = KEYS[grouping];
      const withFinds = groups.filter(({ finds }) => finds.length > 0);
      expect(withFinds).toHaveLength(new Set(farm.finds.filter(isShown).map(keyOf)).size);

      for (const group of withFinds) {
        const isOwn = (row) => isShown(row) && keyOf(row) === keyOf(group.finds[0]);
        const expected = { grams: 0, truffles: 0, rotten: 0 };
        for (const row of farm.finds.filter(isOwn)) {
          expected.grams += row.weightG;
          expected.truffles += row.count ?? (row.isTotal ? 0 : 1);
        }
        for (const row of farm.digs.filter(isOwn)) {
          if (row.condition === 'rotten') expected.rotten += row.count ?? 1;
        }
        expect(harvestFigures(group.finds, group.spoiled)).toMatchObject(expected);

        const opened = createFilter({ ...filters, ...group.filters }, vocabulary)(days);
        const activities = group.work.flatMap((page) => page.activities);
        expect(opened.flatMap(({ finds }) => finds)).toEqual(group.finds);
        expect(countOf(opened)).toBe(group.finds.length + group.spoiled.length + activities.length);
      }
    },
  );
});

function lineFor(farm) {
  const { days, vocabulary } = notebookOf({ plots: [plot('El Soto')], ...farm });
  return sumsText(days, vocabulary).replaceAll('\u00a0', ' ');
}

test('differing rain is called an average, beside each plot’s own figure', () => {
  const activities = [work(RAINFALL, { mm: 4 }), work(RAINFALL, { mm: 20 }, { plotId: 'El Soto' })];
  expect(lineFor({ activities })).toBe(
    '2 entries · 12 mm on average · El Soto 20 mm · No plot 4 mm',
  );
});

test('a sum of litres says what it leaves out, until the plot has a flow rate', () => {
  const logged = (values) => work(IRRIGATION, values, { plotId: 'El Soto' });
  const activities = [
    logged({ litres: 40_695 }),
    ...[15, 15, 15, 15].map((minutes) => logged({ minutes })),
  ];
  expect(lineFor({ activities })).toContain('40,695 L, without 4 irrigations that have no litres');
  const plots = [plot('El Soto', { flowLitresPerHour: 1000 })];
  expect(lineFor({ activities, plots })).toMatch(/^5 entries · 41,695 L · 60 min/);
});

test('a 4 g find shows its grams beside its kilograms', () => {
  expect(lineFor({ finds: [find({ weightG: 4 })] })).toBe('1 entry · 0.00 kg (4 g)');
  expect(notebookOf({}).vocabulary.format.kilograms(4)).toBe('0.00 kg (4 g)');
});

test('a custom reading is averaged', () => {
  const types = [
    { id: 'soil', name: 'Soil', fields: [{ key: 'ph', label: 'pH', kind: 'number' }] },
  ];
  const activities = [7.6, 8].map((ph) => work('soil', { ph }));
  expect(lineFor({ types, activities })).toBe('2 entries · pH: 7.8 on average');
});

const on = (day, weightG, plotId = null) => find({ occurredAt: at(day), weightG, plotId });

test('plots stand by season, and seasons beside the same day of earlier ones', () => {
  const finds = [on('2024-01-10', 100, 'A'), on('2024-01-11', 200), on('2025-12-01', 700, 'A')];
  const { days, vocabulary } = notebookOf({ finds, plots: [plot('A', { deletedAt: 1 })] });
  expect(plotsBySeason(listsOf(days, 'finds'), 11, vocabulary)).toEqual({
    columns: ['Plot', '2025/26', '2024/25', '2023/24'],
    rows: [
      ['A (deleted)', '0.70', '–', '0.10'],
      ['No plot', '–', '–', '0.20'],
    ],
    foot: ['In all', '0.70', '–', '0.30'],
  });
  expect(seasonsToDate(listsOf(days, 'finds'), '2026-01-10', 11, vocabulary).rows).toEqual([
    ['2025/26', '0.70 kg', '–'],
    ['2024/25', '0.00 kg', '0.00 kg'],
    ['2023/24', '0.10 kg', '0.30 kg'],
  ]);
});

test('a total for a whole season is in no week or month, and is not “so far”', () => {
  const whole = { ...on('2024-11-01', 53_540), isTotal: true, isSeasonTotal: true };
  const { days, vocabulary } = notebookOf({ finds: [whole, on('2024-12-01', 100)] });
  const finds = listsOf(days, 'finds');
  expect(seasonsToDate(finds, '2026-01-10', 11, vocabulary).rows[1]).toEqual([
    '2024/25',
    '–',
    '53.64 kg',
  ]);
  expect(gramsByWeek(finds, 11)).toEqual({
    weeks: [{ start: '2024-11-29', grams: 100 }],
    undatedGrams: 53_540,
  });
  // Nor once the farm's seasons start in another month.
  expect(gramsByWeek(finds, 10).undatedGrams).toBe(53_540);
  const farm = { finds, activities: [], plots: [], startMonth: 11, today: '2026-01-10' };
  expect(rainAndGramsPerMonth(2024, farm)).toMatchObject([{ month: '2024-12-01', grams: 100 }]);
});

test('a basket weighed on a season’s first day is in its first week', () => {
  const finds = byDay([on('2024-11-16', 100), { ...on('2024-11-01', 900), isTotal: true }]);
  const { weeks, undatedGrams } = gramsByWeek(finds, 11);
  expect([weeks.map(({ grams }) => grams), undatedGrams]).toEqual([[900, 0, 100], 0]);
});

test('summer rain is charted with the crop that follows, and a month without rain has none', () => {
  const rain = (day, mm) => work(RAINFALL, { mm }, { occurredAt: at(day) });
  const months = rainAndGramsPerMonth(2025, {
    finds: byDay([on('2025-11-20', 100)]),
    activities: byDay([rain('2025-08-15', 30), rain('2025-10-01', 0), rain('2026-07-01', 50)]),
    ...{ plots: [], startMonth: 11, today: '2026-12-01' },
  });
  expect(months.map(({ month, rain, grams }) => [month, rain?.mm, grams])).toEqual([
    ['2025-08-01', 30, null],
    ['2025-09-01', undefined, null],
    ['2025-10-01', 0, null],
    ['2025-11-01', undefined, 100],
  ]);
});
