import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createFilter,
  filtersFromParams,
  filtersToParams,
  isFiltered,
  NO_FILTERS,
} from '@/core/notebook/filters';
import { sumsText } from '@/core/notebook/sumsText';

import {
  at,
  dig,
  find,
  IRRIGATION,
  notebookOf,
  plot,
  PRUNING,
  RAINFALL,
  work,
} from '../support/notebook';

const FARM = {
  plots: ['El Soto', 'La Loma', 'Plot A', 'Plot B', 'Plot 2', 'B2'].map((name) => plot(name)),
  dogs: [{ id: 'dog', name: 'Niña' }],
  finds: [
    find({ id: 'byDog', plotId: 'Plot A', dogId: 'dog', species: 'Tuber aestivum', weightG: 1250 }),
    find({
      id: 'atTree',
      plotId: 'Plot B',
      tree: 'R12-4',
      notes: "A cœur de l'Étang",
      grade: 'extra',
    }),
    find({
      id: 'bagged',
      plotId: 'Plot 2',
      weightG: 185,
      dugBy: 'stefan',
      grade: null,
      occurredAt: at('2026-01-10', '08:05'),
    }),
  ],
  digs: [dig('rotten', { id: 'rotten' }), dig(null, { id: 'bag' })],
  activities: [
    work(IRRIGATION, { litres: 40_695 }, { id: 'soto', plotId: 'El Soto' }),
    work(IRRIGATION, { minutes: 2 }, { id: 'loma', plotId: 'La Loma', createdBy: 'stefan' }),
    work(IRRIGATION, { litres: 400 }, { id: 'inB2', plotId: 'B2' }),
    work(RAINFALL, { mm: 7.8 }, { id: 'rain', plotId: 'El Soto', notes: 'Дъжд' }),
    work(PRUNING, { treeCount: 2 }, { id: 'pruned', plotId: 'Plot B' }),
  ],
};

function found(query, language = 'en', farm = FARM) {
  const { days, vocabulary } = notebookOf(farm, language);
  return createFilter(
    { ...NO_FILTERS, query },
    vocabulary,
  )(days)
    .flatMap(({ finds, spoiled, activities }) => [...finds, ...spoiled, ...activities])
    .map(({ id }) => id)
    .sort();
}

test.each([
  ['irrigation el soto', ['soto']],
  ['NINA', ['byDog']],
  ['ni', ['byDog']],
  ['irrigation el s', ['soto']],
  ['ungraded', ['bagged']],
  ['coeur de l’etang', ['atTree']],
  ['дъжд', ['rain']],
  ['aestivum', ['byDog']],
  ['harvest', ['atTree', 'bagged', 'byDog', 'rotten']],
  ['rotten', ['rotten']],
  ['plot a', ['byDog']],
  ['plot 2', ['bagged']],
  [' plot  b pruning ', ['pruned']],
  ['b2 400', ['inB2']],
  ['nina etang', []],
  ['85', ['atTree']],
  ['85g', ['atTree']],
  ['1,250 g', ['byDog']],
  ['1250', ['byDog']],
  ['40,695 L', ['soto']],
  ['7.8 mm', ['rain']],
  ['7,8', ['rain']],
  ['2 trees', ['pruned']],
  ['9:05', ['bagged']],
  ['extra', ['atTree']],
  ['stefan', ['bagged', 'loma']],
  ['r12', ['atTree']],
])('a search for "%s" finds %j', (query, ids) => {
  expect(found(query)).toEqual(ids);
});

test('a search is in the app’s language, and reads numbers as the region prints them', () => {
  expect(found('riego la loma', 'es')).toEqual(['loma']);
  expect(found('40.695', 'es')).toEqual(['soto']);
});

test('the order of the words never matters', () => {
  const words = 'irrigation el soto la loma plot a b 2 b2 400 l ana rain g'.split(' ');
  const queries = fc
    .subarray(words, { minLength: 2, maxLength: 4 })
    .chain((some) =>
      fc.tuple(fc.constant(some), fc.shuffledSubarray(some, { minLength: some.length })),
    );
  fc.assert(
    fc.property(queries, ([one, other]) => {
      expect(found(other.join(' '))).toEqual(found(one.join(' ')));
    }),
    { seed: 1, numRuns: 150 },
  );
});

test.each(['R3-1', 'r3-01', 'R3 1'])('tree "%s" is not R3-10 to R3-19', (query) => {
  const own = ['R3-1', 'r3-01', 'R3 1', 'R3-1'].map((tree) => find({ tree, weightG: 68 }));
  const others = ['R3-10', 'R3-19', 'R13-1', 'R3-1b', 'R1-3'].map((tree) =>
    find({ tree, weightG: 1 }),
  );
  const { days, vocabulary } = notebookOf({ finds: [...own, ...others] });
  const shown = createFilter({ ...NO_FILTERS, query }, vocabulary)(days);
  expect(sumsText(shown, vocabulary)).toMatch(/^4\sentries · 0.27\skg \(272\sg\)$/);
});

test('a whole season’s total is in its season, and in no week or month', () => {
  const whole = { occurredAt: at('2025-12-01', '12:00'), isTotal: true, isSeasonTotal: true };
  const { days, vocabulary } = notebookOf({ finds: [find(whole)] });
  const shown = (filters) => createFilter({ ...NO_FILTERS, ...filters }, vocabulary)(days).length;
  expect(shown({ range: { from: '2025-11-01', to: '2026-10-31' } })).toBe(1);
  expect(shown({ range: { from: '2025-12-01', to: '2025-12-31' } })).toBe(0);
  expect(shown({ query: 'december' })).toBe(0);
});

test('spaces alone are no search', () => {
  expect(isFiltered({ ...NO_FILTERS, query: '  ' })).toBe(false);
});

test('filters pass through a link whole, and dates that are none are dropped', () => {
  const range = { from: '2026-01-01', to: '2026-01-31' };
  const filters = { plotId: 'a', tree: 'R3-1', grade: 'none', query: 'boar', range };
  expect(filtersFromParams(filtersToParams(filters))).toMatchObject(filters);
  expect(isFiltered(filtersFromParams({ from: '2026-02-30', to: 'soon' }))).toBe(false);
});

test.each([
  ['1.50 kg in all', ['basket']],
  ['1,5 kg', ['basket']],
  ['december', ['basket', 'later']],
  ['8 Dec', ['basket']],
  ['8', []],
])('a basket’s kilograms and a day’s heading are found: %s', (query, ids) => {
  const finds = [
    find({ id: 'basket', weightG: 1500, isTotal: true, occurredAt: at('2025-12-08') }),
    find({ id: 'later', occurredAt: at('2025-12-18') }),
    find({ id: 'january', occurredAt: at('2026-01-08') }),
  ];
  expect(found(query, 'en', { finds })).toEqual(ids);
});
