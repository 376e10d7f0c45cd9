import Papa from 'papaparse';

import { inBatches, writeText, type Output } from './output';
import type { Cell, Sheet } from './sheet';

/** Without it, Excel reads the file in a legacy encoding and breaks the accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** What a spreadsheet would run. A plain negative number is left a number. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

export async function writeCsv(sheet: Sheet, decimalMark: string, output: Output): Promise<void> {
  // Where the comma marks decimals, spreadsheets split columns at semicolons.
  const delimiter = decimalMark === ',' ? ';' : ',';
  const written = (cell: Cell) =>
    typeof cell === 'number' ? String(cell).replace('.', decimalMark) : cell;
  const lines = (rows: Cell[][]) =>
    Papa.unparse(
      rows.map((cells) => cells.map(written)),
      { delimiter, escapeFormulae: FORMULA },
    );
  writeText(output, BYTE_ORDER_MARK + lines([sheet.columns.map(({ title }) => title)]));
  await inBatches({ items: sheet.rows(), count: sheet.count }, output, (rows) =>
    writeText(output, `\r\n${lines(rows)}`),
  );
}
