import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { seasonOf } from '@/domain/calendar';

import { read, refusalOf } from '../support/importing';
import { IRRIGATION } from '../support/notebook';

// Tables in the shapes that growers give them. A bar ends a line.

const linesOf = (text) => text.replaceAll('|', '\n');
const finds = (text, choices) => read('harvests', linesOf(text), choices);
const told = async (reading, ...keys) =>
  (await reading).rows.map((row) => keys.map((key) => row[key] ?? '-').join(' '));

describe('weights', () => {
  test.each([
    ['Date;Poids net (g);Prix/kg;Total €|15/12/2024;320;800;256', ['320']],
    ['Fecha;Cantidad (kg);Precio;Total|15/12/2024;1,2;600;720', ['1200']],
    ['Date;Weight;Unit|15/12/2024;85;g|15/12/2024;1.2;KG|15/12/2024;3;', ['85', '1200']],
    ['Data;Peso (hg)|15/12/2024;12', ['1200']],
    ['Date;Poids total (g);Extra (g);Morceaux (g)|15/12/2024;900;200;50', ['900']],
    ['Data;Peso;Pezzi;Rotti|15/12/2024;900;22;5', ['900']],
    ['Data;Pezzi;Extra;Prima|15/12/2024;22;300;400', ['300', '400']],
    ['Fecha;Peso (g);Extra (€/kg);Primera (€/kg)|15/12/2024;850;900;700', ['850']],
    ['Parcela;Árboles 2020;Kg 2023;€/kg 2023;Kg 2024|Norte;400;12;600;15', ['12000', '15000']],
    ['Fecha;Parcela;Peso (g)|15/12/2024;Norte;20|idem;idem;30|idem;Sur;50', ['20', '30', '50']],
  ])('%s', async (file, grams) => {
    expect(await told(finds(file), 'weightG')).toEqual(grams);
  });

  test.each([
    ['Fecha;Peso|15/12/2024;12,450|16/12/2024;14,3|17/12/2024;9,875', 'unitNeeded'],
    ['Fecha;Cantidad;Total|15/12/2024;120;72', 'columnNeeded'],
  ])('%s is asked about', async (file, code) => {
    expect((await refusalOf(finds(file))).code).toBe(code);
  });

  test('rows of many truffles are baskets, however light', async () => {
    const file = 'Date,Weight (g),Truffles|2025-01-03,380,11|2025-01-04,2350,61|2025-01-05,290,9';
    expect(await told(finds(file), 'weightG', 'isTotal')).toEqual([
      '380 true',
      '2350 true',
      '290 true',
    ]);
  });

  test.each([
    'Date;Extra;First;Pieces;Truffles;Total (g)|15/12/2024;80;200;30;9;310|16/12/2024;;150;;4;150',
    'Fecha;Peso (g);;|;Extra;1ª;Trozos|15/12/2024;80;200;30|16/12/2024;;150;',
  ])('a column for each grade: %s', async (file) => {
    expect(await told(finds(file), 'weightG', 'grade', 'count', 'isTotal')).toEqual([
      '80 extra - true',
      '200 first - true',
      '30 broken - true',
      '150 first - true',
    ]);
  });

  test('a column for each season', async () => {
    const file =
      'Producción|Parcela;2022/23;2023/24;Total|Norte;1,5;2,5;4|Sur;;0,5;0,5|Total;1,5;3;4,5';
    expect((await refusalOf(finds(file))).code).toBe('unitNeeded');
    expect(
      await told(finds(file, { unit: 'kg' }), 'plot', 'day', 'weightG', 'isSeasonTotal'),
    ).toEqual([
      'Norte 2023-01-15 1500 true',
      'Norte 2024-01-15 2500 true',
      'Sur 2024-01-15 500 true',
    ]);
  });
});

describe('dates', () => {
  test.each([
    'Date;Poids (kg)|décembre 2024;0,35|janvier 2025;0,2',
    'Mes;Año;Kg|diciembre;2024;0,35|enero;2025;0,2',
    'Date;Kg|12/2024;0,35|01/2025;0,2',
    'Mes;Kg|dic-24;0,35|ene-25;0,2',
    'Mes;2023/24 (kg);2024/25 (kg)|Diciembre;;0,35|Enero;;0,2',
  ])('a month’s total is in its month: %s', async (file) => {
    expect(await told(finds(file), 'day', 'isTotal', 'isSeasonTotal')).toEqual([
      '2024-12-15 true -',
      '2025-01-15 true -',
    ]);
  });

  test.each([
    ['Saison;Date;Poids (g)|2024/25;15/12;80|2024/25;12-janv;40', {}],
    ['Temporada;Mes;Día;Peso (g)|2024/25;Diciembre;15;80|2024/25;Enero;12;40', {}],
    ['Année;Date;Poids (g)|2024;15/12;80|2025;12/01;40', {}],
    ['Date;Poids (g)|15/12;80|12/01;40', { fill: { season: '2024/25' } }],
  ])('a date without its year: %s', async (file, choices) => {
    expect(await told(finds(file, choices), 'day', 'isTotal')).toEqual([
      '2024-12-15 -',
      '2025-01-12 -',
    ]);
  });

  test('11/12 under Date is not the season of 2011', async () => {
    const file = 'Date;Poids (g)|11/12;80|01/02;40';
    expect((await refusalOf(finds(file, { dates: 'dmy' }))).code).toBe('seasonNeeded');
  });

  test('an empty date is skipped or, if asked for, the one above, but a sum is never a find', async () => {
    const file =
      'Año;Fecha;Perro;Peso (g)|2025;15/01/2025;Luna;80|2025;;idem;40|2025;;;120|2025;16/01/2025;Sol;30|;;;150';
    expect(await told(finds(file), 'weightG')).toEqual(['80', '30']);
    const filled = finds(file, { fill: { occurredAt: 'idem' } });
    expect(await told(filled, 'day', 'dog', 'weightG')).toEqual([
      '2025-01-15 Luna 80',
      '2025-01-15 Luna 40',
      '2025-01-16 Sol 30',
    ]);
    expect((await filled).reasons).toEqual([
      [4, 'totalsRow'],
      [6, 'totalsRow'],
    ]);
  });

  test('a season’s total stays in its season, and the same entry, when the farm moves the start', async () => {
    const file = 'Campaña;Kg|2024/25;12,5';
    const [before, after] = [
      await finds(file),
      await finds(file, { farm: { seasonStartMonth: 12 } }),
    ];
    expect([7, 10, 12].map((month) => seasonOf(before.rows[0].day, month))).toEqual([
      2024, 2024, 2024,
    ]);
    expect(after.entries[0].id).toBe(before.entries[0].id);
  });
});

test('a workbook with a sheet for each season names the others, and gives them all if asked', async () => {
  const workbook = await writeExcelFile([
    {
      sheet: '2023-24',
      data: [
        ['Fecha', 'Peso (g)'],
        ['15/12', 60],
      ],
    },
    {
      sheet: 'Gastos',
      data: [
        ['Fecha', 'Importe'],
        ['15/12/2023', 900],
      ],
    },
    { sheet: '2024-25', data: [['Cosecha'], ['PESO (G)', 'Fecha'], [70, '20/01'], [0, '21/01']] },
  ]).toBuffer();
  const name = 'finds.xlsx';
  expect((await refusalOf(read('harvests', workbook, { name }))).layout.unreadSheets).toEqual([
    '2024-25',
  ]);
  expect(await told(read('harvests', workbook, { name, sheet: '*' }), 'day', 'weightG')).toEqual([
    '2023-12-15 60',
    '2025-01-20 70',
  ]);
});

test('an abbreviated host tree is not the truffle’s species', async () => {
  expect(await told(finds('Date,Variety,Weight (g)|15/12/2024,Q. ilex,80'), 'species')).toEqual([
    'Tuber melanosporum',
  ]);
});

describe('accounts', () => {
  const amounts = (text, choices) =>
    told(read('transactions', linesOf(text), choices), 'kind', 'amountCents');

  test('one negative amount in a list may be a refund or the only expense, so it is asked', async () => {
    const file =
      'Fecha;Concepto;Importe|15/03/2024;a;1|15/03/2024;b;2|15/03/2024;c;3|15/03/2024;d;-4';
    expect((await refusalOf(amounts(file))).question.answers).toHaveLength(3);
    expect(await amounts(file, { fill: { kind: 'expense' } })).toEqual([
      'expense 100',
      'expense 200',
      'expense 300',
      'income 400',
    ]);
    expect(await amounts(file, { fill: { kind: 'signed' } })).toEqual([
      'income 100',
      'income 200',
      'income 300',
      'expense 400',
    ]);
  });

  test('a bank’s types of movement are not kinds, and a column of costs is not the amounts', async () => {
    const bank =
      'Fecha;Tipo;Importe|15/12/2024;Compra;-5|15/12/2024;Transferencia;50|15/12/2024;Recibo;-8';
    expect(await amounts(bank)).toEqual(['expense 500', 'income 5000', 'expense 800']);
    const sales = 'Fecha;Concepto;Importe;Gastos|15/12/2024;Trufa;8;1|16/12/2024;Trufa;5;';
    expect(await amounts(sales, { fill: { kind: 'income' } })).toEqual([
      'income 800',
      'income 500',
    ]);
  });

  test('two columns, with a spreadsheet’s dash for zero, a refund, and both in one row', async () => {
    const file =
      'Date;Libellé;Recettes;Dépenses|15/03/2024;a; -   € ; 9,00 € |16/03/2024;b;;-2|17/03/2024;c;12;1';
    expect(await amounts(file)).toEqual([
      'expense 900',
      'income 200',
      'income 1200',
      'expense 100',
    ]);
  });
});

describe('a diary of work', () => {
  test('makes the types that the farm lacks, and keeps in the notes what has no field', async () => {
    const file =
      'Fecha;Labor;Horas|15/03/2024;Riego aspersión;2|16/03/2024;Laboreo;3|17/03/2024;LABOREO;';
    const { rows, named } = await read('activities', linesOf(file));
    expect(named).toMatchObject([{ table: 'activityTypes', values: { name: 'Laboreo' } }]);
    expect(rows).toMatchObject([
      { typeId: IRRIGATION, values: { minutes: 120 }, notes: 'Labor: Riego aspersión' },
      { typeId: named[0].id, notes: 'Horas: 3' },
      { typeId: named[0].id, notes: null },
    ]);
  });

  test('is not irrigation just because it counts hours', async () => {
    const { rows, named } = await read(
      'activities',
      linesOf('Fecha;Trabajo;Horas|15/03/2024;Desbroce;6'),
    );
    expect(rows).toMatchObject([{ typeId: named[0].id }]);
  });

  test('follows a column of units', async () => {
    const { rows } = await read('activities', linesOf('Fecha;Agua;Unidad|15/07/2024;30;m3'));
    expect(rows).toMatchObject([{ values: { litres: 30_000 } }]);
  });

  test('reads a duration of more than a day', async () => {
    const duration = { value: 26 / 24, format: '[h]:mm' };
    const workbook = await writeExcelFile([
      {
        sheet: 'Riego',
        data: [
          ['Fecha', 'Duración'],
          ['15/07/2024', duration],
        ],
      },
    ]).toBuffer();
    expect((await read('activities', workbook, { name: 'a.xlsx' })).rows).toMatchObject([
      { values: { minutes: 1560 } },
    ]);
  });
});
