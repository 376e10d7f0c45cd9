import { remembered } from '@/domain/remembered';
import { storableText } from '@/domain/values';

/** A date cell's UTC fields read as the wall clock did. */
export type Cell = string | number | boolean | Date | null | undefined;

/** What spreadsheets and scripts write where there is no value. */
const NO_VALUE = /^([€$£\s]*(-+|[–—])[€$£\s]*|n\/[ad]|#n\/[ad]|nan|null)$/i;
/** An export guards what a spreadsheet would run with an apostrophe. */
const GUARD = /^'(?=[=+\-@])/;
/** After a separator and a space, a CSV parser takes the quotes for part of the text. */
const LATE_QUOTES = /^\s+"(.*)"\s*$/s;

/** A number or a date, which needs no tidying and is seldom repeated. */
const FIGURES = /^\d[!-~]*$/;

const tidied = remembered((cell: string) => {
  const text = storableText(cell.replace(LATE_QUOTES, '$1'));
  if (NO_VALUE.test(text)) return '';
  return text
    .normalize('NFC')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(GUARD, '');
});

const dateText = remembered((at: number) =>
  (new Date(at).toJSON() ?? '').replace(/T00:00:00.000Z$/, ''),
);

export function textOf(cell: Cell): string {
  if (typeof cell === 'string') return FIGURES.test(cell) ? cell : tidied(cell);
  if (cell instanceof Date) return dateText(+cell);
  return String(cell ?? '');
}

/** Stands for the cell above. */
export const isDitto = (text: string): boolean =>
  /^(id[e.]m?\.?|ídem|ditto|["”〃»]|'')$/i.test(text);

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b-\u200d\ufeff]/g, '')
    .toLowerCase();

/** A heading or keyword without case, accents or punctuation: `Peso_(Kg)` is `peso kg`. */
export const wordsOf = (text: string): string =>
  (fold(text).match(/[\p{L}\p{N}]+/gu) ?? []).join(' ');

/** One key for a name however it was typed. Its punctuation stays, as A+ is not A-. */
export const nameKey = (name: string): string =>
  fold(name)
    .replace(/[‘’]/g, "'")
    .replace(/[‐-—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/(?<=.)\.$/, '')
    .trim();
