import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { LANGUAGES } from '@/domain/account';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { pick } from '@/domain/edits';
import { accountsSheet } from '@/features/export/accountsSheet';
import { writeCsv } from '@/features/export/csv';
import { entriesSheet } from '@/features/export/entriesSheet';
import { writeGeoJson } from '@/features/export/geoJson';
import { registerSheet } from '@/features/export/registerSheet';
import { writeXlsx } from '@/features/export/xlsx';

import { FARM, read } from '../support/importing';
import { at, find, notebookOf, plot, work } from '../support/notebook';

const own = (rows) =>
  rows.map((row, minute) => ({
    ...row,
    id: randomUUID(),
    occurredAt: at('2026-01-03', `10:${59 - minute}`),
  }));

const finds = own([
  find({
    weightG: 1250,
    grade: 'extra',
    plotId: 'Peña',
    tree: 'R3-1',
    count: 2,
    inNest: true,
    isShared: true,
    notes: '=1+1; "deep"',
  }),
  find({ weightG: 900, grade: 'second', species: 'Tuber aestivum' }),
  find({ weightG: 700, grade: 'broken' }),
  find({ weightG: 600, grade: 'first' }),
  find({ weightG: 12_500, grade: null, isTotal: true }),
  find({ weightG: 53_540, grade: null, isTotal: true, isSeasonTotal: true }),
]);
const everyField = ({ fields }) =>
  Object.fromEntries(
    fields.map(({ key, kind, whole }) => [
      key,
      kind === 'text' ? `a ${key}` : whole ? 1250 : 1.125,
    ]),
  );
const activities = own(BUILT_IN_TYPES.map((type) => work(type.id, everyField(type))));
const sale = {
  id: randomUUID(),
  date: '2026-01-03',
  kind: 'income',
  category: 'Venta',
  amountCents: 125_000,
  buyer: 'Manjares',
  weightG: 1250,
};
const transactions = [
  sale,
  { id: randomUUID(), date: '2026-02-01', kind: 'expense', category: 'Total', amountCents: 1999 },
];

async function written(write) {
  const parts = [];
  await write({ write: (bytes) => parts.push(bytes), advance: async () => {} });
  return Buffer.concat(parts);
}

const expectSame = (plan, rows, fields) =>
  expect(plan.entries.map(({ id, values }) => [id, pick(values, fields)])).toEqual(
    rows.map((row) => [row.id, pick(row, fields)]),
  );

const FIND_FIELDS = [
  'occurredAt',
  'weightG',
  'grade',
  'species',
  'tree',
  'count',
  'inNest',
  'notes',
];

test.each(
  LANGUAGES.flatMap((language) => [
    [language, 'csv'],
    [language, 'xlsx'],
  ]),
)('the app’s export in %s, as %s, imports with no question', async (language, extension) => {
  const { days, vocabulary } = notebookOf({ finds, activities, plots: [plot('Peña')] }, language);
  const fileOf = (sheet) =>
    written((output) =>
      extension === 'csv'
        ? writeCsv(sheet, vocabulary.format.decimalMark, output)
        : writeXlsx(sheet, output),
    );
  const name = `export.${extension}`;
  const entries = await fileOf(entriesSheet(days, vocabulary));

  const harvests = await read('harvests', entries, { name });
  expectSame(harvests, finds, [...FIND_FIELDS, 'isTotal', 'isSeasonTotal', 'isShared']);
  expect(harvests.rows[0].plot).toBe('Peña');
  expect(harvests.skipped.map(({ code }) => code)).toEqual(activities.map(() => 'otherKind'));
  expectSame(await read('activities', entries, { name }), activities, [
    'typeId',
    'occurredAt',
    'values',
  ]);

  const register = await fileOf(registerSheet(days, vocabulary));
  expectSame(await read('activities', register, { name }), activities.slice(-1), [
    'typeId',
    'occurredAt',
    'values',
  ]);

  const accounts = await fileOf(
    accountsSheet(transactions, { ...vocabulary, farm: FARM, rowOf: () => undefined }),
  );
  expectSame(
    await read('transactions', accounts, { name }),
    transactions,
    Object.keys(sale).slice(1),
  );
});

test('so does its map of finds', async () => {
  const located = finds
    .slice(0, 4)
    .map((row) => ({ ...row, lat: 40.141, lng: -0.819, accuracyM: 4.125 }));
  const file = await written((output) => writeGeoJson(located, new Map(), output));
  expectSame(await read('harvests', file, { name: 'finds.geojson' }), located, [
    ...FIND_FIELDS,
    'lat',
    'lng',
    'accuracyM',
  ]);
});
