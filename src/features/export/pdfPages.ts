import fontkit from '@pdf-lib/fontkit';
import { PageSizes, PDFDocument, rgb, type PDFFont } from 'pdf-lib';

import palettes from '@/core/palettes.json';

export const MARGIN = 36;
export const LEADING = 1.35;

const colourOf = (hex: string) =>
  rgb(
    ...([1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255) as [
      number,
      number,
      number,
    ]),
  );

type Ink = 'ink' | 'muted' | 'brand' | 'danger' | 'line' | 'soft';

export interface Pen {
  size: number;
  strong?: boolean;
  ink?: Ink;
}

export interface FontFiles {
  regular: Uint8Array;
  strong: Uint8Array;
}

/** Wraps at spaces, and inside a word that is wider than the line. */
function wrap(text: string, room: number, widthOf: (text: string) => number): string[] {
  const lines: string[] = [];
  for (const paragraph of text.split('\n')) {
    let line = '';
    for (const word of paragraph.split(' ')) {
      const pieces = widthOf(word) > room ? [...word] : [word];
      pieces.forEach((piece, index) => {
        const longer = line + (line && index === 0 ? ' ' : '') + piece;
        if (line && widthOf(longer) > room) lines.push(line);
        line = line && widthOf(longer) > room ? piece : longer;
      });
    }
    lines.push(line);
  }
  return lines;
}

/** Letter by letter, as the text is drawn. Asking the font about whole words is far slower. */
function measurer(font: PDFFont) {
  const widths = new Map<string, number>();
  return (text: string) => {
    let sum = 0;
    for (const letter of text) {
      let width = widths.get(letter);
      if (width === undefined) widths.set(letter, (width = font.widthOfTextAtSize(letter, 1)));
      sum += width;
    }
    return sum;
  };
}

/** A4 pages to draw on, measured down from the top. */
export async function openPages(title: string, landscape: boolean, files: FontFiles) {
  const document = await PDFDocument.create();
  document.setTitle(title);
  // PDF's own fonts lack Ș, Ł, Greek and Cyrillic, which a crew's names may hold.
  document.registerFontkit(fontkit);
  // Inter's alternate glyphs stand for no character, so text with them could not be searched.
  const embed = (bytes: Uint8Array) =>
    document.embedFont(bytes, { features: { calt: false, ccmp: false } });
  const regular = await embed(files.regular);
  const strong = await embed(files.strong);
  const measure = { regular: measurer(regular), strong: measurer(strong) };
  const [short, long] = PageSizes.A4;
  const [width, height] = landscape ? [long, short] : [short, long];
  let page = document.addPage([width, height]);

  const widthOf = (text: string, pen: Pen) =>
    measure[pen.strong ? 'strong' : 'regular'](text) * pen.size;

  function text(line: string, x: number, top: number, pen: Pen) {
    if (!line) return;
    const font = pen.strong ? strong : regular;
    const color = colourOf(palettes.light[pen.ink ?? 'ink']);
    page.drawText(line, { x, y: height - top - pen.size, size: pen.size, font, color });
  }

  return {
    width: width - 2 * MARGIN,
    bottom: height - MARGIN - 10,
    widthOf,
    text,
    lines: (content: string, room: number, pen: Pen) =>
      wrap(content.normalize().replace(/[^\S\n\u00a0\u202f]/g, ' '), room, (some) =>
        widthOf(some, pen),
      ),
    box(x: number, top: number, size: { width: number; height: number }, ink: Ink) {
      page.drawRectangle({
        x,
        y: height - top - size.height,
        ...size,
        color: colourOf(palettes.light[ink]),
      });
    },
    turn() {
      page = document.addPage([width, height]);
    },
    finish(footer: string): Promise<Uint8Array> {
      const pen: Pen = { size: 7, ink: 'muted' };
      document.getPages().forEach((one, index, all) => {
        page = one;
        const number = `${index + 1} / ${all.length}`;
        text(footer, MARGIN, height - MARGIN, pen);
        text(number, width - MARGIN - widthOf(number, pen), height - MARGIN, pen);
      });
      return document.save({ objectsPerTick: 5 });
    },
  };
}

export type Pages = Awaited<ReturnType<typeof openPages>>;
