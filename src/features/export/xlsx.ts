import { Zip, ZipDeflate } from 'fflate';

import { daysBetween, type Day } from '@/domain/calendar';

import { inBatches, type Output } from './output';
import type { Cell, Sheet } from './sheet';

// The spreadsheet libraries hold every cell until the file is whole, which a phone has no room for.
// One plain sheet is little XML, and this way it is zipped as it is written.

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MIME = 'application/vnd.openxmlformats';
const DAY_ZERO = '1899-12-30';

/** Built-in number formats, which each reader shows in its own region's way. */
const NUMBER_FORMATS = { number: 0, day: 14, time: 20, money: 4, text: 49, heading: 49 };
type Style = keyof typeof NUMBER_FORMATS;
const STYLES = Object.keys(NUMBER_FORMATS) as Style[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** XML's own marks, what XML cannot hold, and text that Excel would take for its escape of that. */
const SPECIAL = /[&<>"\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/g;

const escaped = (text: string) =>
  text.replace(
    SPECIAL,
    (mark) => ENTITIES[mark] ?? `_x${mark.charCodeAt(0).toString(16).padStart(4, '0')}_`,
  );

const lettersOf = (index: number): string =>
  (index >= 26 ? lettersOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

const relations = (...links: [type: string, target: string][]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const part = (name: string, type: string) =>
  `<Override PartName="/xl/${name}.xml" ContentType="${MIME}-officedocument.spreadsheetml.${type}+xml"/>`;

const font = (weight: string) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;

const fixedParts = (title: string) => ({
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="${MIME}-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${part('workbook', 'sheet.main')}${part('worksheets/sheet1', 'worksheet')}${part('styles', 'styles')}</Types>`,
  '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
  'xl/_rels/workbook.xml.rels': relations(
    ['worksheet', 'worksheets/sheet1.xml'],
    ['styles', 'styles.xml'],
  ),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets><sheet name="${escaped(title.slice(0, 31))}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/styles.xml': [
    `<styleSheet ${MAIN}><fonts count="2">${font('')}${font('<b/>')}</fonts>`,
    '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
    '<borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs>',
    `<cellXfs count="${STYLES.length}">`,
    ...STYLES.map(
      (style) =>
        `<xf numFmtId="${NUMBER_FORMATS[style]}" fontId="${Number(style === 'heading')}" xfId="0" applyNumberFormat="1" applyFont="1"/>`,
    ),
    '</cellXfs></styleSheet>',
  ].join(''),
});

/** Dates count days, and times are parts of a day. */
function numberIn(cell: string | number, style: Style): number | null {
  if (typeof cell === 'number') return cell;
  if (style === 'day') return daysBetween(DAY_ZERO, cell as Day);
  return style === 'time' ? (Number(cell.slice(0, 2)) * 60 + Number(cell.slice(3))) / 1440 : null;
}

function cellXml(cell: Cell, place: string, style: Style): string {
  if (cell === null || cell === undefined || cell === '') return '';
  const start = `<c r="${place}" s="${STYLES.indexOf(style)}"`;
  const number = numberIn(cell, style);
  if (number !== null) return `${start}><v>${number}</v></c>`;
  return `${start} t="inlineStr"><is><t xml:space="preserve">${escaped(String(cell))}</t></is></c>`;
}

export async function writeXlsx(sheet: Sheet, output: Output): Promise<void> {
  const { columns, count } = sheet;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.write(bytes);
  });
  function startPart(name: string) {
    const file = new ZipDeflate(name, { level: 3 });
    zip.add(file);
    return (xml: string, isLast = false) => file.push(new TextEncoder().encode(xml), isLast);
  }
  for (const [name, xml] of Object.entries(fixedParts(sheet.title)))
    startPart(name)(XML + xml, true);

  const letters = columns.map((_, index) => lettersOf(index));
  const rowXml = (cells: Cell[], line: number) =>
    `<row r="${line}">${cells
      .map((cell, index) =>
        cellXml(
          cell,
          `${letters[index]}${line}`,
          line === 1 ? 'heading' : (columns[index]?.kind ?? 'text'),
        ),
      )
      .join('')}</row>`;
  const widths = columns.map(({ title, width }, index) => {
    const place = `min="${index + 1}" max="${index + 1}"`;
    return `<col ${place} width="${Math.max(width, title.length) + 3}" customWidth="1"/>`;
  });
  const area = `A1:${letters.at(-1)}${count + 1}`;

  const add = startPart('xl/worksheets/sheet1.xml');
  add(`${XML}<worksheet ${MAIN}><dimension ref="${area}"/>`);
  add(
    '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>',
  );
  add(
    `<cols>${widths.join('')}</cols><sheetData>${rowXml(
      columns.map(({ title }) => title),
      1,
    )}`,
  );
  await inBatches({ items: sheet.rows(), count, size: 250 }, output, (rows, before) =>
    add(rows.map((cells, index) => rowXml(cells, before + index + 2)).join('')),
  );
  add('</sheetData></worksheet>', true);
  zip.end();
}
