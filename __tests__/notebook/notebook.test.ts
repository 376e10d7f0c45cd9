import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { i18n } from '@/core/i18n';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { toCsv } from '@/features/notebook/csv';
import { addMonths, weeksAround } from '@/features/notebook/monthGrid';
import { sumsOf } from '@/features/notebook/sums';

const RAINFALL = { ...BUILT_IN_TYPES[1], name: 'Rainfall' };
const rain = (mm, more = {}) => ({
  typeId: RAINFALL.id,
  occurredAt: Date.UTC(2026, 0, 9, 23, 30),
  plotId: 'plot',
  values: { mm },
  ...more,
});
const oneDay = (activities) => [{ day: '2026-01-10', finds: [], activities }];

test.each([
  [',', ';'],
  ['.', ','],
])('the CSV suits a spreadsheet whose decimal mark is "%s"', (decimalMark, delimiter) => {
  const notes = 'Said "wet",\nthen left';
  const csv = toCsv(oneDay([rain(7.8, { notes }), rain(-2.5, { notes: '=1+1\nmore' })]), {
    t: i18n.t,
    timeZone: 'Europe/Madrid',
    decimalMark,
    names: new Map([
      ['plot', 'Peña; Chênes'],
      [RAINFALL.id, 'Rainfall'],
    ]),
    types: [RAINFALL],
    authorName: () => 'Ana',
  });

  const start = ['2026-01-10', '00:30', 'Rainfall', 'Peña; Chênes'];
  expect(csv[0]).toBe('\uFEFF');
  expect(Papa.parse(csv, { delimiter }).data.slice(1)).toEqual([
    [...start, `7${decimalMark}8`, notes, 'Ana'],
    [...start, `-2${decimalMark}5`, "'=1+1\nmore", 'Ana'],
  ]);
});

test('one shower logged for three plots counts once', () => {
  const readings = ['a', 'b', 'c'].map((plotId) => rain(20, { plotId }));
  expect(sumsOf(oneDay(readings)).rainMm).toBe(20);
});

test('readings add up within a plot, and no plot counts as one', () => {
  const readings = [rain(4), rain(6), rain(20, { plotId: null })];
  expect(sumsOf(oneDay(readings)).rainMm).toBe(15);
});

test('the calendar steps into a shorter month and starts its weeks on the given day', () => {
  expect(addMonths('2026-01-31', 1)).toBe('2026-02-28');
  expect(weeksAround('2026-02-10', 0)).toHaveLength(4);
  expect(weeksAround('2026-02-10', 1)[0][0]).toBe('2026-01-26');
});
