import { expect, test } from 'vitest';

import { createFilter, isFiltered, NO_FILTERS } from '@/features/notebook/filters';

const names = new Map([
  ['harvest', 'Harvest'],
  ['watering', 'Irrigation'],
  ['a', 'Plot A'],
  ['b', 'Plot B'],
  ['dog', 'Niña'],
]);
const days = [
  {
    day: '2026-01-10',
    finds: [
      { id: 'byDog', plotId: 'a', dogId: 'dog', species: 'Tuber aestivum' },
      { id: 'atTree', plotId: 'b', tree: 'R12-4', notes: "Cœur de l'Étang" },
    ],
    activities: [{ id: 'inA', typeId: 'watering', plotId: 'a', values: { litres: 400 } }],
  },
  {
    day: '2026-01-09',
    finds: [],
    activities: [{ id: 'inB', typeId: 'watering', plotId: 'b', values: { source: 'Balsa' } }],
  },
];

test.each([
  ['NINA', ['byDog']],
  ['r12-4', ['atTree']],
  ['coeur de l’etang', ['atTree']],
  ['aestivum', ['byDog']],
  ['balsa', ['inB']],
  ['harvest', ['byDog', 'atTree']],
  ['plot a', ['byDog', 'inA']],
  [' plot  b irrigation ', ['inB']],
  ['nina etang', []],
])('a search for "%s" finds %j', (query, ids) => {
  const found = createFilter({ ...NO_FILTERS, query }, names)(days);
  const entries = found.flatMap(({ finds, activities }) => [...finds, ...activities]);
  expect(entries.map(({ id }) => id)).toEqual(ids);
});

test('spaces alone are no search', () => {
  expect(isFiltered({ ...NO_FILTERS, query: '  ' })).toBe(false);
});
