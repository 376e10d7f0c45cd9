import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { read, refusalOf } from '../support/importing';
import { IRRIGATION, PRUNING, RAINFALL } from '../support/notebook';

const finds = (content, choices) => read('harvests', content, choices);
const column = async (reading, key) => (await reading).rows.map((row) => row[key]);

const CLEAN = `Fecha,Peso (g),Calidad,Parcela,Perro
2024-12-13,85,Primera,La Peña,Luna
2024-12-03,1250,,La Peña,Luna
2025-01-20,42.4,Trozos,Norte,
`;

describe('a file as people save it reads as the clean one', () => {
  const european = `Fecha;Peso (g);Calidad;Parcela;Perro
13/12/24;85;Primera;La Peña;Luna
03/12/24;1.250;;La Peña;Luna
20/01/25;42,4;Trozos;Norte;
`;
  const FORMS = {
    'semicolons, decimal commas and two-digit years': european,
    'tabs and Windows line ends': CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n'),
    'a title above the heading': `Cosecha 2024, finca del norte\n\n${european}`,
    'empty rows and a totals row': `${european.replace('\n03', '\n;;;;\n\n03')}TOTAL;1.377,4;;;\n`,
    'other letter case': CLEAN.replace(/^.*/, (heading) => heading.toUpperCase())
      .replace('Primera', 'PRIMERA')
      .replace('La Peña,Luna\n2025', 'la peña,LUNA\n2025'),
    'the date in three columns':
      'Año;Mes;Día;Peso (g);Calidad;Parcela;Perro\n2024;12;13;85;Primera;La Peña;Luna\n2024;dic;3;1250;;La Peña;Luna\n2025;1;20;42,4;Trozos;Norte;',
    kilograms:
      'Fecha;Kg;Calidad;Parcela;Perro\n13-dic-24;0,085;1ª;La Peña;Luna\n3 de diciembre de 2024;1,250;;La Peña;Luna\n20.01.2025;0,0424;rota;Norte;',
    'month first':
      'Date,Weight,Grade,Plot,Dog\n12/13/2024,85 g,First,La Peña,Luna\n12/3/2024,1.25 kg,,La Peña,Luna\n1/20/2025,42.4 g,Broken,Norte,',
    'Windows-1252': iconv.encode(european, 'windows-1252'),
    'UTF-8 with a mark': `\uFEFF${european}`,
    'UTF-16 without a mark': iconv.encode(european, 'utf-16le'),
    'UTF-16 with a mark': iconv.encode(european, 'utf-16be', { addBOM: true }),
  };

  test('the clean one', async () => {
    const { rows, entries } = await finds(CLEAN);
    expect(rows).toMatchObject([
      {
        day: '2024-12-13',
        time: '12:00',
        weightG: 85,
        grade: 'first',
        plot: 'La Peña',
        dog: 'Luna',
      },
      { day: '2024-12-03', weightG: 1250, grade: null, isTotal: null },
      { day: '2025-01-20', weightG: 42, grade: 'broken', plot: 'Norte', dogId: null },
    ]);
    expect(entries.map(({ notes }) => notes)).toEqual([undefined, ['ungraded'], ['rounded']]);
  });

  test.each(Object.entries(FORMS))('%s', async (_, content) => {
    const [clean, saved] = [await finds(CLEAN), await finds(content)];
    expect(saved.rows).toEqual(clean.rows);
    expect(saved.entries.map(({ id }) => id)).toEqual(clean.entries.map(({ id }) => id));
  });

  test('a short UTF-8 file with a single accent', async () => {
    expect(await column(finds('Fecha;Peso (g);Parcela\n13/12/2024;85;La Peña\n'), 'plot')).toEqual([
      'La Peña',
    ]);
  });

  test('a long Windows-1252 file whose first accent comes late', async () => {
    const file = `Date;Poids (g);Notes\n${'13/12/2024;85;\n'.repeat(3000)}14/12/2024;85;à l’est\n${';;\n'.repeat(250_000)}`;
    expect((await column(finds(iconv.encode(file, 'windows-1252')), 'notes')).slice(2999)).toEqual([
      null,
      'à l’est',
    ]);
  });

  test('a workbook, whose likeliest sheet is read unless another is chosen', async () => {
    const day = (text) => ({ value: new Date(text), type: Date, format: 'dd/mm/yyyy' });
    const workbook = await writeExcelFile([
      { sheet: 'Notas', data: [['Temporada muy seca']] },
      {
        sheet: '2024',
        data: [['Cosecha'], [], ['Fecha', 'Hora', 'Peso (kg)'], [day('2024-12-03'), 0.4375, 1.005]],
      },
      {
        sheet: '2023',
        data: [
          ['Fecha', 'Peso (g)'],
          [day('2023-12-03'), 60],
        ],
      },
    ]).toBuffer();
    const name = 'finds.XLSX';
    expect((await finds(workbook, { name })).rows).toMatchObject([
      { day: '2024-12-03', time: '10:30', weightG: 1005 },
    ]);
    expect(await column(finds(workbook, { name, sheet: '2023' }), 'weightG')).toEqual([60]);
  });
});

describe('what can be read two ways is asked', () => {
  test('03/04/25', async () => {
    const file = 'Date,Weight (g)\n03/04/25,85\n05/04/25,90';
    expect((await refusalOf(finds(file))).question).toMatchObject({
      choice: 'dates',
      answers: [
        { value: 'dmy', reading: '2025-04-03' },
        { value: 'mdy', reading: '2025-03-04' },
      ],
    });
    expect(await column(finds(file, { dates: 'mdy' }), 'day')).toEqual([
      '2025-03-04',
      '2025-05-04',
    ]);
  });

  test('the year first, in two digits', async () => {
    const { question } = await refusalOf(finds('Date,Weight (g)\n24-12-13,85\n24-12-20,90'));
    expect(question.answers.map(({ value }) => value)).toEqual(['dmy', 'ymd']);
  });

  test('1.250', async () => {
    const file = 'Date;Weight (g)\n2025-01-03;1.250\n2025-01-04;85';
    expect(await refusalOf(finds(file))).toMatchObject({
      code: 'ambiguousNumber',
      question: { example: '1.250' },
    });
    expect(await column(finds(file, { decimal: ',' }), 'weightG')).toEqual([1250, 85]);
    expect(await column(finds(file, { decimal: '.' }), 'weightG')).toEqual([1, 85]);
  });

  test('small weights without a unit', async () => {
    const file = 'Fecha;Peso\n2025-01-03;1,5\n2025-01-04;2,25\n2025-01-05;3';
    expect((await refusalOf(finds(file))).code).toBe('unitNeeded');
    expect((await finds(file, { unit: 'kg' })).rows).toMatchObject(
      [1500, 2250, 3000].map((weightG) => ({ weightG, isTotal: true })),
    );
  });

  test('two columns of weights', async () => {
    const file = 'Fecha;Peso bruto (g);Peso limpio (g)\n2025-01-03;90;85';
    expect((await refusalOf(finds(file))).question.answers).toHaveLength(2);
    expect(
      await column(finds(file, { columns: { weightG: 'peso limpio (g)' } }), 'weightG'),
    ).toEqual([85]);
  });

  test('a table by plot and host tree, with no harvest date', async () => {
    const file = `Parcelle;Espèce;Date de plantation;Poids moyen (g);Poids produit (g);Nombre de truffes
A1;Chêne vert;01/03/14;40;4000;100
A2;Noisetier;01/03/14;0;0;0
A3;Noisetier;01/03/15;25;50;2
;;;;4050;102`;
    expect((await refusalOf(finds(file))).code).toBe('seasonNeeded');
    const { rows, reasons } = await finds(file, { fill: { season: '2024/25' } });
    expect(rows).toMatchObject([
      {
        day: '2025-01-15',
        plot: 'A1',
        weightG: 4000,
        count: 100,
        isTotal: true,
        species: 'Tuber melanosporum',
      },
      { plot: 'A3', weightG: 50, isTotal: true, isSeasonTotal: true },
    ]);
    expect(reasons).toEqual([
      [3, 'zeroWeight'],
      [5, 'totalsRow'],
    ]);
  });
});

test('every row that is left out has its number and its reason', async () => {
  const { rows, reasons } = await finds(`Date,Weight (g),Grade
2025-01-03,85,Extra
2025-02-30,85,Extra

2025-01-03,2500,Extra
2025-01-03,heavy,Extra
2025-01-03,85,Third
2025-01-03,12,5,Extra
Date,Weight (g),Grade
,85,
2025-01-03,,`);
  expect(rows).toMatchObject([{ grade: 'extra' }, { grade: null, notes: 'Grade: Third' }]);
  expect(reasons).toEqual([
    [3, 'invalidDate'],
    [5, 'weightRange'],
    [6, 'notANumber'],
    [8, 'extraCells'],
    [9, 'headingRow'],
    [10, 'required'],
    [11, 'required'],
  ]);
});

test.each([
  [
    'an unclosed quote',
    'Date,Weight,Notes\n2025-01-03,85,"deep\n2025-01-04,90,',
    {},
    'brokenQuotes',
  ],
  ['a row past the limit', `Date,Weight\n${'2025-01-03,85\n'.repeat(200_001)}`, {}, 'fileTooLarge'],
  ['only headings', 'Date,Weight\n', {}, 'emptyFile'],
  ['a column that is not there', CLEAN, { columns: { weightG: 'Poids' } }, 'unknownColumn'],
  ['a field that is not there', CLEAN, { fill: { colour: 'black' } }, 'invalid'],
  ['text under the name of a workbook', CLEAN, { name: 'a.xlsx' }, 'unreadableFile'],
  ['another format', CLEAN, { name: 'a.pdf' }, 'wrongFile'],
])('%s is refused', async (_, content, choices, code) => {
  expect((await refusalOf(finds(content, choices))).code).toBe(code);
});

describe('activities', () => {
  test('a weather station gives rainfall, without its dry days', async () => {
    const { rows, reasons } = await read(
      'activities',
      'Fecha;Dia;Hora Temp Max;Precipitación (mm)\n13/01/2024;13;17:40;0\n14/01/2024;14;15:00;2,4\n15/01/2024;15;15:00;Ip',
    );
    expect(rows).toMatchObject([
      { typeId: RAINFALL, day: '2024-01-14', time: '12:00', values: { mm: 2.4 } },
    ]);
    expect(reasons).toEqual([
      [2, 'dryDay'],
      [4, 'dryDay'],
    ]);
  });

  test('a notebook of several types, the farm’s own among them, in other units', async () => {
    const soil = {
      id: '22222222-2222-4222-8222-222222222222',
      name: 'Sol',
      fields: [
        { key: 'f1', label: 'pH', kind: 'number' },
        { key: 'f2', label: 'État', kind: 'choice', options: ['Sec'] },
      ],
    };
    const { rows, reasons } = await read(
      'activities',
      `Date;Travail;Volume (m³);Durée;Arbres;pH;État
2024-06-13;Arrosage;12,5;1h30;;;
2024-03-13;taille;;;40;;
2024-03-14;SOL;;;;7,8;sec
2024-03-15;Tonte;;;;;
2024-03-16;Taille;;;;;`,
      { farm: { activityTypes: [soil] } },
    );
    expect(rows.map(({ typeId, values }) => [typeId, values])).toEqual([
      [IRRIGATION, { litres: 12_500, minutes: 90 }],
      [PRUNING, { treeCount: 40 }],
      [soil.id, { f1: 7.8, f2: 'Sec' }],
      [expect.any(String), {}],
    ]);
    expect(reasons).toEqual([[6, 'required']]);
  });

  test('the type is asked where the headings fit two', async () => {
    const file = 'Date,Trees\n2024-03-13,40';
    expect((await refusalOf(read('activities', file))).code).toBe('typeNeeded');
    expect(await column(read('activities', file, { type: 'pruning' }), 'typeId')).toEqual([
      PRUNING,
    ]);
  });
});

describe('accounts', () => {
  test.each([
    'Data;Tipo;Categoria;Importo\n13/01/2025;Entrata;Vendita;1.200,50 €\n14/01/2025;Uscita;Gasolio;300',
    'Date,Category,Amount\n2025-01-13,Vendita,"1,200.50"\n2025-01-14,Gasolio,(300.00)',
    'Date;Libellé;Recettes;Dépenses\n13/01/2025;Vendita;1 200,50;\n14/01/2025;Gasolio;;300,00-',
  ])('the kind comes from a word, a sign or a column: %#', async (file) => {
    expect((await read('transactions', file)).rows).toMatchObject([
      { date: '2025-01-13', kind: 'income', category: 'Vendita', amountCents: 120_050 },
      { date: '2025-01-14', kind: 'expense', category: 'Gasolio', amountCents: 30_000 },
    ]);
  });

  test('and is asked where nothing tells it', async () => {
    const { question } = await refusalOf(
      read('transactions', 'Date,Category,Amount\n2025-01-13,Vet,80'),
    );
    expect(question).toMatchObject({ choice: 'fill', field: 'kind' });
  });
});

test.each(['Litros/m2', 'l/m²', 'Litres / m2'])(
  'irrigation under %s is a depth',
  async (heading) => {
    const reading = read('activities', `Fecha;Parcela;${heading}\n13/07/2024;Norte;25\n`, {
      type: 'irrigation',
    });
    expect(await column(reading, 'values')).toEqual([{ mm: 25 }]);
  },
);

test('a dose keeps the unit that is written after it', async () => {
  const file = 'Fecha;Producto;Dosis\n13/04/2024;Bt;0,75 kg/ha\n14/04/2024;Cobre;2\n';
  expect(await column(read('activities', file), 'values')).toEqual([
    { product: 'Bt', dose: 0.75, unit: 'kg/ha' },
    { product: 'Cobre', dose: 2 },
  ]);
});

test('two rows are baskets if one of them outweighs any truffle', async () => {
  const reading = finds('Fecha;Peso (kg)\n13/12/2024;1,5\n14/12/2024;2,25\n');
  expect(await column(reading, 'isTotal')).toEqual([true, true]);
});
