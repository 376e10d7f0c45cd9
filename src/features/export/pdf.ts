import { sumOf } from '@/domain/totals';

import { inBatches, type Output } from './output';
import { LEADING, MARGIN, openPages, type FontFiles, type Pages, type Pen } from './pdfPages';
import type { PrintedBars, PrintedTable, Printout } from './printout';

const PADDING = 3;
const GAP = 14;
const BARS_HEIGHT = 56;
const BODY: Pen = { size: 8 };
const SMALL: Pen = { size: 7, ink: 'muted' };
const HEADING: Pen = { size: 11, strong: true, ink: 'brand' };

/** A column of the page, and how far down it is filled. */
interface Frame {
  pages: Pages;
  left: number;
  width: number;
  top: number;
}

function drawParagraph(frame: Frame, text: string, pen: Pen, after = 3) {
  for (const line of frame.pages.lines(text, frame.width, pen)) {
    frame.pages.text(line, frame.left, frame.top, pen);
    frame.top += pen.size * LEADING;
  }
  frame.top += after;
}

async function drawTable(frame: Frame, table: PrintedTable, output: Output) {
  const { pages } = frame;
  const scale = frame.width / sumOf(table.columns, ({ width }) => width);
  const columns = table.columns.map(({ width, isFigure }, index) => ({
    isFigure,
    left: frame.left + scale * sumOf(table.columns.slice(0, index), (one) => one.width) + PADDING,
    room: scale * width - 2 * PADDING,
  }));
  const titles = table.columns.map(({ title }) => title);

  function drawRow(cells: readonly string[], tone?: 'flagged' | 'strong' | 'titles') {
    const pen: Pen =
      tone === 'titles' ? { ...SMALL, strong: true } : { ...BODY, strong: tone === 'strong' };
    const step = pen.size * LEADING;
    const wrapped = columns.map(({ room }, index) => pages.lines(cells[index] ?? '', room, pen));
    const depth = Math.max(...wrapped.map(({ length }) => length));
    // A row moves whole to the next page, unless it is so long that it has to be split.
    if (frame.top + Math.min(depth, 12) * step + 2 * PADDING > pages.bottom) turnPage();
    if (tone === 'titles')
      pages.box(
        frame.left,
        frame.top,
        { width: frame.width, height: depth * step + 2 * PADDING },
        'soft',
      );
    frame.top += PADDING;
    for (let line = 0; line < depth; line++) {
      if (frame.top + step > pages.bottom) turnPage();
      columns.forEach(({ left, room, isFigure }, index) => {
        const text = wrapped[index]?.[line] ?? '';
        const warns = tone === 'flagged' && index === columns.length - 1;
        const x = isFigure ? left + room - pages.widthOf(text, pen) : left;
        pages.text(text, x, frame.top, warns ? { ...pen, ink: 'danger' } : pen);
      });
      if (tone === 'flagged')
        pages.box(frame.left - 4, frame.top, { width: 2, height: step }, 'danger');
      frame.top += step;
    }
    frame.top += PADDING;
    pages.box(frame.left, frame.top, { width: frame.width, height: 0.5 }, 'line');
  }
  function drawTitles() {
    if (titles.some(Boolean)) drawRow(titles, 'titles');
  }
  function turnPage() {
    pages.turn();
    frame.top = MARGIN;
    drawTitles();
  }

  if (table.heading) drawParagraph(frame, table.heading, HEADING);
  drawTitles();
  await inBatches({ items: table.rows, count: table.count, size: 20 }, output, (rows) =>
    rows.forEach(({ cells, tone }) => drawRow(cells, tone)),
  );
}

function drawBars(frame: Frame, { heading, bars }: PrintedBars) {
  const { pages } = frame;
  drawParagraph(frame, heading, HEADING, 12);
  const most = Math.max(...bars.map(({ value }) => value));
  const step = frame.width / Math.max(bars.length, 12);
  const base = frame.top + BARS_HEIGHT;
  const every = Math.ceil(40 / step);
  bars.forEach(({ label, value, text }, index) => {
    const [x, height] = [frame.left + index * step, (BARS_HEIGHT * value) / most];
    pages.box(x, base - height, { width: step * 0.8, height }, 'brand');
    if (value === most || (value > 0 && pages.widthOf(text, SMALL) < step - 2))
      pages.text(text, x, base - height - 10, SMALL);
    if (index % every === 0) pages.text(label, x, base + 3, SMALL);
  });
  pages.box(frame.left, base, { width: frame.width, height: 0.5 }, 'muted');
  frame.top = base + 12;
}

export async function writePdf(
  printout: Printout,
  fonts: FontFiles,
  output: Output,
): Promise<void> {
  const pages = await openPages(printout.title, printout.landscape, fonts);
  const frame: Frame = { pages, left: MARGIN, width: pages.width, top: MARGIN };
  drawParagraph(frame, printout.title, { ...HEADING, size: 20 }, 0);
  drawParagraph(frame, printout.subtitle, { size: 10 });
  for (const note of printout.notes) drawParagraph(frame, note, { ...BODY, ink: 'muted' });

  for (const block of printout.blocks) {
    frame.top += GAP;
    if ('bars' in block) drawBars(frame, block);
    else if ('columns' in block) await drawTable(frame, block, output);
    else {
      const half = { ...frame, width: (frame.width - GAP) / 2 };
      const [left, right] = [half, { ...half, left: half.left + half.width + GAP }];
      await drawTable(left, block[0], output);
      await drawTable(right, block[1], output);
      frame.top = Math.max(left.top, right.top);
    }
  }
  output.write(await pages.finish(printout.footer));
}
