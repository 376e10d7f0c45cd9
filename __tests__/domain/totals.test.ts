import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { totalMethodOf } from '@/domain/fields';
import { areaM2 } from '@/domain/geometry';
import {
  daysBySeason,
  driestFirst,
  fieldTotals,
  harvestFigures,
  isSummer,
  latestSummer,
  rainOf,
  seasonsBesideSummers,
  seasonUpTo,
  summerBefore,
  sumWater,
  waterByWeek,
  waterDays,
  weekOf,
  yieldOf,
} from '@/domain/totals';
import { fieldInputsOf, fieldOf } from '@/features/activity-types/fieldInputs';

import { PLOT_A } from '../support/farm';
import { at, byDay, dig, find, IRRIGATION, plot, RAINFALL, work } from '../support/notebook';

const AREA = areaM2(PLOT_A);
const on = (day, plotId = null) => ({ occurredAt: at(day), plotId });
const rain = (mm, day, plotId) => work(RAINFALL, { mm }, on(day, plotId));
const irrigation = (values, day, plotId) => work(IRRIGATION, values, on(day, plotId));

describe('a harvest', () => {
  test('a basket’s total counts as weight, and never as one large truffle', () => {
    const finds = [find({ weightG: 30, inNest: true }), find({ weightG: 90, count: 3 })];
    const counted = find({ weightG: 480, isTotal: true, count: 11, grade: null });
    const uncounted = find({ weightG: 12_000, isTotal: true });
    const digs = [dig('rotten', { count: 4 }), dig('unripe'), dig(null, { notedG: 70 })];

    expect(harvestFigures([...finds, counted], digs)).toMatchObject({
      ...{ grams: 600, count: 2, totals: 1, truffles: 15, meanGrams: 40 },
      ...{ nestShare: 0.25, rotten: 4, unripe: 1, rottenShare: 0.2 },
    });
    expect(harvestFigures([...finds, uncounted], digs)).toMatchObject({
      ...{ grams: 12_120, truffles: 4, meanGrams: 30, uncountedGrams: 12_000, rottenShare: null },
    });
    expect(harvestFigures([uncounted])).toMatchObject({ count: 0, meanGrams: null });
  });

  test('its yield leaves out holes, undrawn plots, uncounted trees and other land', () => {
    const [a, b, c] = PLOT_A;
    const plots = [
      plot('whole', { treeCount: 10 }),
      plot('half', { holes: [[a, b, c]] }),
      plot('undrawn', { polygon: [], treeCount: 10 }),
    ];
    const finds = [
      ...['R3-1', 'r3-01', 'R3-2'].map((tree) => find({ plotId: 'whole', tree, weightG: 100 })),
      find({ plotId: 'half', tree: 'R3-1', weightG: 600 }),
      find({ plotId: 'undrawn', tree: 'R3-1', weightG: 500 }),
      find({ weightG: 2000 }),
    ];
    const { kgPerHectare, ...byTree } = yieldOf(finds, plots);
    expect(kgPerHectare).toBeCloseTo(0.9 / ((1.5 * AREA) / 10_000), 3);
    expect(byTree).toEqual({
      trees: 20,
      producing: 3,
      producingShare: 0.15,
      unlabelled: 0,
      gramsPerTree: 40,
    });
    expect(yieldOf(finds, [plots[2]]).kgPerHectare).toBeNull();
    expect(yieldOf([...finds, find({ plotId: 'whole' })], plots).unlabelled).toBe(1);
  });

  test('a plot that was planted since changes no past yield', () => {
    const finds = [find({ plotId: 'A' })];
    const [a, young] = [
      plot('A', { treeCount: 10 }),
      plot('B', { treeCount: 900, plantingYear: 2026 }),
    ];
    expect(yieldOf(finds, [a, young])).toEqual(yieldOf(finds, [a]));
    expect(yieldOf(finds, [a, { ...young, plantingYear: 2015 }]).trees).toBe(910);
  });

  test('deleting a plot changes no yield that it had a part in', () => {
    const finds = [find({ plotId: 'A', tree: '1' }), find({ plotId: 'B', weightG: 900 })];
    const [a, b] = [plot('A', { treeCount: 10 }), plot('B', { treeCount: 30 })];
    const gone = { ...b, deletedAt: 1 };
    expect(yieldOf(finds, [a, gone])).toEqual(yieldOf(finds, [a, b]));
    expect(yieldOf(finds.slice(0, 1), [a, gone])).toEqual(yieldOf(finds.slice(0, 1), [a]));
    const summers = (plots) =>
      seasonsBesideSummers({ finds: byDay(finds), activities: [] }, plots, 2025, 11);
    expect(summers([a, gone])).toEqual(summers([a, b]));
  });
});

describe('seasons', () => {
  test('one without finds stands empty between the others', () => {
    const days = byDay([find(on('2023-12-03')), find(on('2026-02-10'))]);
    const seasons = daysBySeason(days, 11).map(({ season, days }) => [season, days.length]);
    expect(seasons).toEqual([
      [2025, 1],
      [2024, 0],
      [2023, 1],
    ]);
  });

  test.each([
    ['2027-01-10', 2024, { from: '2024-11-01', to: '2025-01-10' }],
    ['2026-11-20', 2024, { from: '2024-11-01', to: '2024-11-20' }],
    ['2028-02-29', 2025, { from: '2025-11-01', to: '2026-02-28' }],
  ])('on %s, the season of %i is taken as far as the same date', (today, season, range) => {
    expect(seasonUpTo(today, season, 11)).toEqual(range);
  });

  test('a week ends with its season', () => {
    expect(weekOf('2025-11-09', 11)).toEqual({ from: '2025-11-08', to: '2025-11-14' });
    expect(weekOf('2026-10-31', 11)).toEqual({ from: '2026-10-31', to: '2026-10-31' });
  });
});

test('a field is summed or averaged as its type says, and units never mix', () => {
  const fields = [
    { key: 'ph', kind: 'number' },
    { key: 'straw', kind: 'number', unit: 'kg' },
    { key: 'depth', kind: 'number', unit: 'cm', total: 'average' },
    { key: 'traps', kind: 'number', total: 'sum' },
  ];
  const rows = [
    { values: { ph: 7, straw: 5, depth: 10, traps: 2 } },
    { values: { ph: 8, straw: 6, traps: 3 } },
  ];
  expect(fieldTotals({ fields }, rows).map(({ value, entries }) => [value, entries])).toEqual([
    [7.5, 2],
    [11, 2],
    [10, 1],
    [5, 2],
  ]);
  const doses = [
    [1, 'L/ha'],
    [3, 'L/ha'],
    [40, 'g/tree'],
  ].map(([dose, unit]) => ({ values: { dose, unit } }));
  expect(fieldTotals(BUILT_IN_TYPES[5], doses)).toMatchObject([
    { unit: 'L/ha', value: 2 },
    { unit: 'g/tree', value: 40 },
  ]);
});

test.each([
  ['pH', 'average'],
  ['°C', 'average'],
  ['%', 'average'],
  ['kg/ha', 'average'],
  ['kg', 'sum'],
])('a field in %s starts as: %s', (unit, method) => {
  expect(totalMethodOf({ unit })).toBe(method);
});

test('a field keeps its method when its unit is changed', () => {
  const [input] = fieldInputsOf([{ key: 'a', label: 'Acidity', kind: 'number' }]);
  expect(totalMethodOf(fieldOf({ ...input, unit: 'points' }))).toBe('average');
});

describe('water', () => {
  test('rain adds up within a plot and is averaged across plots', () => {
    const rainOn = (...readings) =>
      rainOf(byDay(readings.map(([mm, plotId]) => rain(mm, '2026-07-01', plotId))));
    expect(rainOn([20, 'a'], [20, 'b'], [20, 'c'])).toMatchObject({ mm: 20, isAverage: false });
    expect(rainOn([5, 'a'], [7, 'a'])).toMatchObject({ mm: 12, isAverage: false });
    expect(rainOn([20, 'a'], [4, null])).toMatchObject({ mm: 12, isAverage: true });
    expect(rainOn([0, null])).toMatchObject({ mm: 0 });
    expect(rainOn()).toBeNull();
  });

  test('one storm, read on two plots a day apart, fell once', () => {
    expect(rainOf(byDay([rain(30, '2026-07-10', 'a'), rain(30, '2026-07-11', 'b')])).mm).toBe(30);
  });

  test('a bucket for one tree does not water its plot', () => {
    const bucket = { ...irrigation({ litres: 10 }, '2026-07-10', 'a'), tree: 'R1-1' };
    expect(waterDays(byDay([bucket]), plot('a'))).toEqual([]);
  });

  const days = byDay([
    rain(4, '2026-07-01'),
    rain(20, '2026-07-01', 'piped'),
    irrigation({ litres: AREA * 3 }, '2026-07-02', 'piped'),
    irrigation({ mm: 10 }, '2026-07-08', 'piped'),
    irrigation({ minutes: 30 }, '2026-07-09', 'piped'),
    irrigation({ minutes: 30 }, '2026-07-03', 'hosed'),
    irrigation({ litres: 5000 }, '2026-07-10'),
    rain(0, '2026-07-11'),
    rain(9, '2026-08-30'),
  ]);
  const [piped, hosed] = [plot('piped', { flowLitresPerHour: AREA * 4 }), plot('hosed')];

  test('litres, millimetres and minutes all give millimetres, week by week', () => {
    const range = { from: '2026-07-01', to: '2026-07-21' };
    const weeks = (one) => waterByWeek(waterDays(days, one), range);
    expect(weeks(piped)).toEqual([
      { from: '2026-07-15', rainMm: null, irrigationMm: null, unmeasured: 0 },
      { from: '2026-07-08', rainMm: 0, irrigationMm: expect.closeTo(12), unmeasured: 0 },
      { from: '2026-07-01', rainMm: 20, irrigationMm: expect.closeTo(3), unmeasured: 0 },
    ]);
    expect(weeks(hosed)[2]).toMatchObject({ rainMm: 4, irrigationMm: null, unmeasured: 1 });
  });

  test('a dry spell ends with any water, but not with 0 mm or a day still to come', () => {
    const order = driestFirst(days, [piped, hosed, plot('other')], '2026-07-20');
    expect(order.map(({ plot, last }) => [plot.id, last.day])).toEqual([
      ['other', '2026-07-01'],
      ['hosed', '2026-07-03'],
      ['piped', '2026-07-09'],
    ]);
  });

  test('the weeks of a generated plot hold all of its water', () => {
    const entries = fc.array(
      fc.record({
        date: fc.integer({ min: 10, max: 30 }),
        key: fc.constantFrom('litres', 'mm', 'minutes'),
        amount: fc.integer({ min: 0, max: 400 }),
        plotId: fc.constantFrom('piped', 'hosed', null),
      }),
    );
    const depth = { litres: 1 / AREA, mm: 1, minutes: 4 / 60 };
    fc.assert(
      fc.property(entries, (all) => {
        const logged = all.map(({ date, key, amount, plotId }) =>
          irrigation({ [key]: amount }, `2026-07-${date}`, plotId),
        );
        const weeks = waterByWeek(waterDays(byDay(logged), piped), {
          from: '2026-07-01',
          to: '2026-07-31',
        });
        let expected = 0;
        for (const { key, amount, plotId } of all)
          if (plotId === 'piped') expected += amount * depth[key];
        expect(sumWater(weeks).irrigationMm ?? 0).toBeCloseTo(expected);
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['north', 11, 2025, '2025-06-01', '2025-08-31'],
    ['north', 7, 2025, '2025-06-01', '2025-08-31'],
    ['north', 1, 2026, '2025-06-01', '2025-08-31'],
    ['south', 6, 2024, '2023-12-01', '2024-02-29'],
    ['south', 1, 2026, '2025-12-01', '2026-02-28'],
    ['south', 11, 2025, '2025-12-01', '2026-02-28'],
  ])(
    'in the %s, a season from month %i of %i is fed from %s to %s',
    (side, month, season, from, to) => {
      expect(summerBefore(season, month, side)).toEqual({ from, to });
    },
  );

  test('a southern summer runs from December to February', () => {
    const months = ['11-30', '12-01', '01-15', '02-28', '03-01', '07-01'];
    expect(months.filter((date) => isSummer(`2026-${date}`, 'south'))).toEqual([
      '12-01',
      '01-15',
      '02-28',
    ]);
    expect(latestSummer('2027-01-10', 'south')).toEqual({ from: '2026-12-01', to: '2027-01-10' });
    expect(latestSummer('2027-01-10', 'north')).toEqual({ from: '2026-06-01', to: '2026-08-31' });
  });

  test('a crop stands beside the summer before it, not the one after', () => {
    const finds = byDay([find({ ...on('2027-01-05', 'piped'), weightG: 1000 })]);
    const activities = [...byDay([rain(99, '2027-07-01')]), ...days];
    expect(seasonsBesideSummers({ finds, activities }, [piped], 2026, 11)).toEqual([
      {
        season: 2026,
        kgPerHectare: expect.closeTo(10_000 / AREA),
        water: { rainMm: 29, irrigationMm: expect.closeTo(15), unmeasured: 0 },
      },
    ]);
  });
});
