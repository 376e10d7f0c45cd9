import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';

import type { ImportLimits } from '@/domain/imports';

import { pastLimit, refuseFile } from '../outcomes';
import type { Cell } from '../table/cells';
import { headingIndex, TITLE_ROWS } from '../table/headings';
import { checkUnpackedSize } from './archive';
import { decodeText } from './text';

export interface Sheet {
  name: string;
  rows: Cell[][];
  /** For rows that come from shapes, and so stand under no heading row. */
  headings?: string[];
  separator?: string;
}

export function readCsv(bytes: Uint8Array, limits: ImportLimits, named: string[]): Sheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  // The parser is shown the heading alone: titles and decimal commas would mislead it.
  const lines = text.split('\n', TITLE_ROWS).map((line) => Papa.parse<string[]>(line));
  const cells = lines.map(({ data }) => data[0] ?? []);
  const heading = headingIndex(cells, named);
  const separator =
    (cells[heading]?.length ?? 0) > 1 ? (lines[heading]?.meta.delimiter ?? ',') : '\t';

  const rows: string[][] = [];
  let filled = 0;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    step({ data, errors }) {
      const row = rows.length + 1;
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw refuseFile({ code: 'brokenQuotes' }, `See row ${row}.`, { row });
      }
      // A spreadsheet can end in a million rows of bare separators.
      const isFilled = data.some(Boolean);
      rows.push(isFilled ? data : []);
      if (isFilled && ++filled > limits.rows + TITLE_ROWS) throw pastLimit(limits.rows, 'rows');
    },
  });
  return { name: '', rows, separator };
}

export async function readWorkbook(bytes: Uint8Array, limits: ImportLimits): Promise<Sheet[]> {
  checkUnpackedSize([bytes], limits);
  const sheets = await readExcelFile(Uint8Array.from(bytes).buffer);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
}
