import fontkit from '@pdf-lib/fontkit';
import {
  beginText,
  endText,
  moveText,
  PageSizes,
  PDFDocument,
  PDFHexString,
  PDFName,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
} from 'pdf-lib';

import palettes from '@/core/palettes.json';
import { sumOf } from '@/domain/totals';

export const MARGIN = 36;
export const LEADING = 1.35;

type Ink = keyof typeof palettes.light;

function colourOf(ink: Ink) {
  const part = (at: number) => parseInt(palettes.light[ink].slice(at, at + 2), 16) / 255;
  return rgb(part(1), part(3), part(5));
}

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

/** Sets text letter by letter. Having the font shape each line costs ten times as much. */
async function embedFace(document: PDFDocument, file: Uint8Array, name: string) {
  // Whole, since the library drops glyphs from a subset of Inter.
  const font = await document.embedFont(file);
  const letters = new Map<string, { code: string; width: number }>();
  const lettersOf = (text: string) =>
    Array.from(text, (letter) => {
      let known = letters.get(letter);
      if (!known) {
        known = {
          code: font.encodeText(letter).asString(),
          width: font.widthOfTextAtSize(letter, 1),
        };
        letters.set(letter, known);
      }
      return known;
    });
  return {
    name: PDFName.of(name),
    ref: font.ref,
    widthOf: (text: string) => sumOf(lettersOf(text), ({ width }) => width),
    encode: (text: string) =>
      PDFHexString.of(
        lettersOf(text)
          .map(({ code }) => code)
          .join(''),
      ),
  };
}

/** A4 pages to draw on, measured down from the top. */
export async function openPages(title: string, landscape: boolean, files: FontFiles) {
  const document = await PDFDocument.create();
  document.setTitle(title);
  // PDF's own fonts lack Ș, Ł, Greek and Cyrillic, which a crew's names may hold.
  document.registerFontkit(fontkit);
  const regular = await embedFace(document, files.regular, 'Regular');
  const strong = await embedFace(document, files.strong, 'Strong');
  const [short, long] = PageSizes.A4;
  const [width, height] = landscape ? [long, short] : [short, long];

  function addPage() {
    const added = document.addPage([width, height]);
    for (const { name, ref } of [regular, strong]) added.node.setFontDictionary(name, ref);
    return added;
  }
  let page = addPage();

  const faceOf = (pen: Pen) => (pen.strong ? strong : regular);
  const widthOf = (text: string, pen: Pen) => faceOf(pen).widthOf(text) * pen.size;

  function text(line: string, x: number, top: number, pen: Pen) {
    if (!line) return;
    page.pushOperators(
      beginText(),
      setFillingColor(colourOf(pen.ink ?? 'ink')),
      setFontAndSize(faceOf(pen).name, pen.size),
      moveText(x, height - top - pen.size),
      showText(faceOf(pen).encode(line)),
      endText(),
    );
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
        color: colourOf(ink),
      });
    },
    turn() {
      page = addPage();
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
