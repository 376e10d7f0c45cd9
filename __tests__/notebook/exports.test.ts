import { execFileSync } from 'node:child_process';

import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import { NO_FILTERS } from '@/core/notebook/filters';
import { LANGUAGES } from '@/domain/account';
import { subjectsFor } from '@/features/export/subjects';

import { exported, planFor } from '../support/exports';
import { at, dig, find, IRRIGATION, plot, RAINFALL, TREATMENT, work } from '../support/notebook';

const pdfText = (bytes) =>
  execFileSync('pdftotext', ['-layout', '-', '-'], { input: bytes }).toString();
const pagesOf = (text) => text.split('\f').slice(0, -1);
const many = (length, make) => Array.from({ length }, (_, index) => make(index));

async function records(bytes) {
  const [titles, ...rows] = await readSheet(bytes, { trim: false });
  return rows.map((cells) =>
    Object.fromEntries(titles.map((title, index) => [title, cells[index]])),
  );
}

const NOTES = 'Said "wet" <b>&,\nthen left';
const LATE = at('2026-01-09', '23:30');
const FARM = {
  plots: [plot('Peña; Chênes')],
  finds: [
    find({ id: 'one', tree: '3-12', notes: '00123', createdBy: 'stefan', lat: 40.14, lng: -0.82 }),
    find({
      occurredAt: at('2026-01-10', '09:00'),
      weightG: 12_000,
      isTotal: true,
      grade: null,
      notes: '=1+1',
    }),
  ],
  digs: [dig('rotten', { count: 2 })],
  activities: [
    work(RAINFALL, { mm: 7.8 }, { occurredAt: LATE, plotId: 'Peña; Chênes', notes: NOTES }),
  ],
};

describe('finds and activities', () => {
  test('in .xlsx numbers are numbers, dates are dates and text stays text', async () => {
    const { bytes, name } = await exported(FARM, { format: 'xlsx' });
    const day = new Date('2026-01-10T00:00Z');
    expect(name).toBe('notebook-Peña-Chênes-2026-02-10.xlsx');
    expect(await records(bytes)).toMatchObject([
      {
        Date: day,
        'Weight (g)': 85,
        Tree: '3-12',
        Notes: '00123',
        'Logged by': 'Ștefan',
        Id: 'one',
      },
      { 'Weight (g)': 12_000, Grade: null, Total: 'Yes', Notes: '=1+1' },
      { Date: day, Time: new Date('1899-12-30T00:30Z'), 'Rainfall: Rain (mm)': 7.8, Notes: NOTES },
    ]);
  });

  test.each([
    ['en', ',', '7.8'],
    ['es', ';', '7,8'],
  ])(
    'a CSV in %s suits that region’s spreadsheet, and runs no formula',
    async (language, delimiter, rain) => {
      const text = (await exported(FARM, { format: 'csv' }, language)).bytes.toString();
      const [, , total, shower] = Papa.parse(text, { delimiter }).data;
      expect(text[0]).toBe('\uFEFF');
      expect(text).not.toMatch(/40[.,]14/);
      expect(total).toContain("'=1+1");
      expect(shower.slice(0, 2)).toEqual(['2026-01-10', '00:30']);
      expect(shower).toEqual(expect.arrayContaining(['Peña; Chênes', rain, NOTES]));
    },
  );

  test('a PDF keeps any European name, and a note longer than a page', async () => {
    const notes = `${many(150, (line) => `line${line}`).join('\n')} Ελιά Дъжд 🐕`;
    const text = pdfText(
      (await exported({ finds: [...FARM.finds, find({ notes })] }, { format: 'pdf' })).bytes,
    );
    for (const part of ['Ștefan', '3-12', '12,000 g', 'line0', 'line149', 'Ελιά Дъжд'])
      expect(text).toContain(part);
    expect(text.match(/line\d+/g)).toHaveLength(150);
    for (const page of pagesOf(text)) expect(page).toContain('Logged by');
  });

  test.each(['xlsx', 'csv', 'geojson'])(
    'a long %s is written in steps, and loses no row',
    async (format) => {
      const finds = many(1501, (index) => find({ weightG: index + 1, lat: 40, lng: -1 }));
      const subject = format === 'geojson' ? 'positions' : 'entries';
      const { bytes, progress } = await exported({ finds }, { subject, format });
      const read = {
        xlsx: async () => (await records(bytes)).map((row) => row['Weight (g)']),
        csv: () =>
          Papa.parse(bytes.toString(), { header: true }).data.map((row) =>
            Number(row['Weight (g)']),
          ),
        geojson: () =>
          JSON.parse(bytes.toString()).features.map(({ properties }) => properties.weightG),
      };
      expect((await read[format]()).sort((a, b) => a - b)).toEqual(
        finds.map(({ weightG }) => weightG),
      );
      expect(progress.length).toBeGreaterThan(2);
      expect(progress.at(-1)).toBeCloseTo(1);
    },
  );

  test('rotten truffles have a file of their own', async () => {
    const { bytes } = await exported(FARM, { subject: 'spoiled', format: 'xlsx' });
    expect(await records(bytes)).toMatchObject([{ Type: 'Rotten', Truffles: 2 }]);
  });
});

describe('the treatment register', () => {
  const whole = {
    product: 'Dipel',
    authorisationNumber: '00123',
    dose: 0.75,
    unit: 'kg/ha',
    areaHa: 2.5,
  };
  const farm = {
    plots: [
      plot('El Soto', { reference: '44:201:0:0:12:34:1', hostSpecies: 'Holm oak' }),
      plot('La Loma'),
    ],
    activities: [
      work(
        TREATMENT,
        { ...whole, applicator: 'Ana' },
        { occurredAt: at('2026-04-01'), plotId: 'El Soto' },
      ),
      work(
        TREATMENT,
        { product: 'Copper', dose: 0 },
        { occurredAt: at('2026-05-01'), plotId: 'La Loma' },
      ),
      work(TREATMENT, whole, { occurredAt: at('2025-04-01') }),
      work(IRRIGATION, { litres: 5 }, { occurredAt: at('2026-04-02') }),
    ],
  };
  // The Log's other filters must not thin a register out.
  const filters = {
    ...NO_FILTERS,
    plotId: 'El Soto',
    range: { from: '2026-01-01', to: '2026-12-31' },
  };

  test('has every treatment of its dates, and names what each lacks', async () => {
    const { bytes, name } = await exported(farm, { subject: 'register', format: 'xlsx', filters });
    expect(name).toBe('treatments-Peña-Chênes-2026-01-01-2026-12-31.xlsx');
    expect(await records(bytes)).toMatchObject([
      {
        Product: 'Dipel',
        'Authorisation number': '00123',
        Dose: 0.75,
        Crop: 'Holm oak',
        Missing: null,
      },
      {
        Product: 'Copper',
        Missing: 'Authorisation number, Unit, Parcel reference, Area treated (ha), Crop',
      },
    ]);
  });

  test('says so on paper, and claims no compliance', async () => {
    const text = pdfText(
      (await exported(farm, { subject: 'register', format: 'pdf', filters })).bytes,
    );
    for (const part of [
      '1 entry lacks a required field.',
      'does not check',
      '44:201:0:0:12:34:1',
      '00123',
    ]) {
      expect(text).toContain(part);
    }
  });
});

test('accounts come out in the farm’s currency, with the price of what was sold', async () => {
  const row = (date, values) => ({
    id: date,
    date,
    category: 'Sale',
    kind: 'income',
    weightG: null,
    ...values,
  });
  const transactions = [
    row('2026-01-12', { amountCents: 6800, harvestIds: ['one'], buyer: 'Casa Juan' }),
    row('2026-01-11', { amountCents: 30_005, kind: 'expense' }),
    row('2025-01-01', { amountCents: 1 }),
  ];
  const filters = { ...NO_FILTERS, range: { from: '2026-01-01', to: '2026-01-31' } };
  const { bytes } = await exported(
    { ...FARM, transactions },
    { subject: 'accounts', format: 'xlsx', filters },
  );
  expect(await records(bytes)).toMatchObject([
    { Kind: 'Expense', 'Amount (EUR)': 300.05, 'Price per kg (EUR)': null },
    { Kind: 'Income', Buyer: 'Casa Juan', 'Weight (g)': 85, 'Price per kg (EUR)': 800 },
  ]);
});

test.each(LANGUAGES)('the season report of a large farm is one page in %s', async (language) => {
  const plots = many(30, (index) =>
    plot(`Barranco de las Encinas Viejas del Abuelo Mariano MMXXVI ${index}`, { treeCount: 300 }),
  );
  const grades = ['extra', 'first', 'second', 'broken', null];
  const finds = many(600, (index) =>
    find({
      occurredAt: at('2026-10-30') - index * 5 * 86_400_000,
      ...{
        plotId: plots[index % 30].id,
        grade: grades[index % 5],
        tree: `1-${index}`,
        inNest: index % 2 === 0,
      },
    }),
  );
  const farm = {
    plots,
    finds: [...finds, find({ isTotal: true, weightG: 10_000 })],
    digs: [dig('rotten'), dig('unripe')],
    activities: [
      work(IRRIGATION, { minutes: 5 }, { occurredAt: at('2025-07-01'), plotId: plots[0].id }),
    ],
  };
  const text = pdfText(
    (await exported(farm, { subject: 'report', format: 'pdf' }, language)).bytes,
  );
  expect(pagesOf(text)).toHaveLength(1);
  // 73 finds of 85 g fall in the season, beside the basket.
  expect(text).toMatch(/16[.,]21 kg/);
});

test('a file is named in the user’s language', () => {
  expect(planFor(FARM, { subject: 'report', format: 'pdf' }, 'es').name).toBe(
    'campaña-Peña-Chênes-2025-26.pdf',
  );
});

test.each([
  ['manager', true],
  ['worker', false],
  ['viewer', false],
])('a %s is offered positions and accounts: %s', (role, offered) => {
  expect(['positions', 'accounts'].map((one) => subjectsFor(role).includes(one))).toEqual([
    offered,
    offered,
  ]);
});
