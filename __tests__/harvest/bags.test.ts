import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { nextLabel, seriesName, stopgapSeries } from '@/domain/bagLabels';
import { openBags } from '@/domain/digs';
import { gramsOf, sumOf } from '@/domain/totals';
import { bagAfter, basketsOf, withLabel } from '@/features/harvest/bagOrder';
import { weighed } from '@/features/harvest/entries';
import { nearbyTrees } from '@/features/harvest/nearbyTrees';
import { daysAtTree } from '@/features/trees/treeHistory';

import { HOUR, IN_A, TEN, ZONE } from './digger';

const newId = () => crypto.randomUUID();
const bag = (label, more = {}) => ({
  ...{ id: label, label, condition: null, count: null, createdBy: 'ana', occurredAt: TEN },
  ...more,
});
const labels = (bags) => bags.map(({ label }) => label);

describe('labels', () => {
  test('no two devices get the same letters, and none looks like a digit', () => {
    const names = Array.from({ length: 4368 }, (_, number) => seriesName(number));
    expect(new Set(names).size).toBe(names.length);
    expect([names[0], names[15], names[16], names.at(-1)]).toEqual(['A', 'Y', 'AA', 'YYY']);
    expect(names.join('')).not.toMatch(/[BDGILOQSZ]/);
    expect(stopgapSeries('0f3a9c1e-0000-4000-8000-000000000000')).toBe('AYFR');
  });

  test('the next follows the highest of its series, typed and earlier ones included', () => {
    expect(nextLabel('A', [])).toBe('A1');
    expect(nextLabel('A', ['A9', 'a-12', 'AA40', 'C99', '77', null])).toBe('A13');
  });

  test('a search takes the number alone, and prefers a whole label', () => {
    const bags = ['K15', 'A15', 'K150', 'AM-1'].map((label) => bag(label));
    expect(labels(withLabel(bags, '15'))).toEqual(['K15', 'A15']);
    expect(labels(withLabel(bags, 'k 015'))).toEqual(['K15']);
    expect(labels(withLabel(bags, 'k'))).toEqual(['K15', 'K150']);
    expect(labels(withLabel(bags, 'am1'))).toEqual(['AM-1']);
  });
});

test('bags go by day and digger, and round again to those that were skipped', () => {
  const bags = [
    bag('A1'),
    bag('C1', { createdBy: 'ben' }),
    bag('A2'),
    bag('A3', { occurredAt: TEN + 24 * HOUR }),
  ];
  const order = basketsOf(bags, ZONE).flatMap((basket) => basket.bags);
  expect(labels(order)).toEqual(['A1', 'A2', 'C1', 'A3']);
  expect(bagAfter(order, [order[1]]).label).toBe('C1');
  expect(bagAfter(order, [order[3]]).label).toBe('A1');
  expect(bagAfter(order, order)).toBeUndefined();
});

test('a bag is open until a find names it, even one that was moved to another day', () => {
  const digs = [
    {
      day: '2026-12-09',
      rows: [bag('R', { condition: 'rotten' }), bag('A3'), bag('A2'), bag('A1')],
    },
  ];
  expect(labels(openBags(digs, []))).toEqual(['A1', 'A2', 'A3']);
  const finds = [
    { day: '2026-12-09', rows: [{ digId: 'A1' }, { digId: null }] },
    { day: '2026-12-02', rows: [{ digId: 'A3' }] },
  ];
  expect(labels(openBags(digs, finds))).toEqual(['A2']);
});

describe('a weighing', () => {
  test('shares a weight by the number of truffles', () => {
    const finds = weighed(
      [bag('A1', { count: 3 }), bag('A2')],
      [{ weightG: 101, grade: 'first' }],
      newId,
    );
    expect(finds).toMatchObject([
      { digId: 'A1', weightG: 76, count: 3, isShared: true },
      { digId: 'A2', weightG: 25, count: null, isShared: true },
    ]);
  });

  test('adds up to the gram in every grade, or is refused when a bag would get nothing', () => {
    const anyCounts = fc.array(fc.option(fc.integer({ min: 1, max: 40 })), {
      minLength: 1,
      maxLength: 30,
    });
    const anyGrams = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1, maxLength: 4 });
    const property = fc.property(anyCounts, anyGrams, (counts, grams) => {
      const bags = counts.map((count, place) => bag(`A${place}`, { count }));
      const finds = weighed(
        bags,
        grams.map((weightG, grade) => ({ weightG, grade })),
        newId,
      );
      if (Math.min(...grams) < bags.length) return void expect(finds).toBeNull();
      expect(
        grams.map((_, grade) => gramsOf(finds.filter((find) => find.grade === grade))),
      ).toEqual(grams);
      expect(finds.every(({ weightG }) => Number.isInteger(weightG) && weightG >= 1)).toBe(true);
      expect(new Set(finds.map(({ weighingId }) => weighingId)).size).toBe(1);
      for (const { id, count } of bags.filter((one) => one.count >= grams.length))
        expect(
          sumOf(
            finds.filter(({ digId }) => digId === id),
            (find) => find.count,
          ),
        ).toBe(count);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('trees', () => {
  const north = (metres, tree, more = {}) => ({
    ...IN_A,
    lat: IN_A.lat + metres / 111_195,
    plotId: 'A',
    tree,
    ...more,
  });
  const rows = [
    north(11, 'R3-1'),
    north(13, 'r3 01'),
    north(-6, 'R3-2'),
    north(60, 'R3-9'),
    north(1, 'R3-1', { plotId: 'B' }),
    north(1, 'R7-7', { accuracyM: 80 }),
    north(0, null),
  ];

  test('the nearest of the plot are offered, each once', () => {
    const offers = nearbyTrees([{ rows }], 'A', IN_A);
    expect(offers.map(({ tree, metres }) => [tree, Math.round(metres)])).toEqual([
      ['R3-2', 6],
      ['R3-1', 12],
    ]);
  });

  test('a tree’s page has every spelling of its label, in its plot only', () => {
    const [found] = daysAtTree([{ day: '2026-12-09', rows }], { plotId: 'A', tree: 'R3 1' });
    expect(found.rows).toEqual(rows.slice(0, 2));
  });
});
