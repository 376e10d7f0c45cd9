import type { Format } from '@/core/format';

import { cellText, type Cell, type Sheet } from './sheet';

export interface PrintedTable {
  heading?: string;
  /** Widths are shares of the page. Without titles, the table has no row of them. */
  columns: readonly { title: string; width: number; isFigure?: boolean }[];
  rows: Iterable<{ cells: readonly string[]; tone?: 'flagged' | 'strong' | undefined }>;
  count: number;
}

export interface PrintedBars {
  heading: string;
  bars: readonly { label: string; value: number; text: string }[];
}

/** What a PDF says, apart from how it is drawn. */
export interface Printout {
  title: string;
  subtitle: string;
  notes: readonly string[];
  footer: string;
  landscape: boolean;
  /** A pair stands side by side. */
  blocks: readonly (PrintedTable | PrintedBars | readonly [PrintedTable, PrintedTable])[];
}

export function printedTable(sheet: Sheet, format: Format): PrintedTable {
  const stacks: number[][] = [];
  sheet.columns.forEach(({ onPaper }, index) => {
    if (onPaper === 'under') stacks.at(-1)?.push(index);
    else if (!onPaper) stacks.push([index]);
  });
  const stacked = (cells: readonly Cell[], textOf: (cell: Cell, index: number) => string) =>
    stacks.map((stack) =>
      stack
        .map((index) => textOf(cells[index], index))
        .join('\n')
        .trimEnd(),
    );
  const titles = stacked(
    sheet.columns.map(({ title }) => title),
    String,
  );
  function* rows() {
    for (const row of sheet.rows()) {
      yield {
        cells: stacked(row, (cell, index) => cellText(cell, sheet.columns[index]?.kind, format)),
        tone: sheet.flagsRows && row.at(-1) ? ('flagged' as const) : undefined,
      };
    }
  }
  const columns = stacks.map(([first = 0], index) => {
    const { width = 1, kind } = sheet.columns[first] ?? {};
    return { title: titles[index] ?? '', width, isFigure: kind === 'number' || kind === 'money' };
  });
  return { columns, rows: rows(), count: sheet.count };
}
