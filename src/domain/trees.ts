import { remembered } from './remembered';

/** Growers name a tree by its row and its place in the row, and write that in many ways: R3-1, r3-01, "R3 1". */

const PARTS = /\d+|[A-Z\u00c0-\u1fff]+/g;
const MARKS = /[\u0300-\u036f]/g;
const LAST_NUMBER = /(\d+)(\D*)$/;

const isNumber = (part: string) => /^\d/.test(part);

function partsOf(label: string): string[] {
  const parts = label.normalize('NFKD').replace(MARKS, '').toUpperCase().match(PARTS) ?? [];
  return parts.map((part) => part.replace(/^0+(?=\d)/, ''));
}

/**
 * One spelling for every way of writing a label: "R3-1". Null where there is no label.
 * Labels repeat from plot to plot, so a tree is a plot and a key.
 */
export function treeKey(label: string | null | undefined): string | null {
  const written = label?.trim();
  if (!written) return null;
  const key = partsOf(written).reduce((sofar, part, index, parts) => {
    const before = parts[index - 1];
    // "R 3" and "R3" are one row, while "3 1" is not tree 31.
    return before === undefined || (!isNumber(before) && isNumber(part))
      ? sofar + part
      : `${sofar}-${part}`;
  }, '');
  return key || written;
}

/** The same, for the labels of a whole farm. */
export const treeKeyOf = remembered<string, string | null>(treeKey);

/** The neighbour along the row, spelt like `label`: 12-09 gives 12-10. Null where there is none. */
export function nextTree(label: string, step: 1 | -1 = 1): string | null {
  const [, place, rest] = LAST_NUMBER.exec(label.trim()) ?? [];
  if (place === undefined) return null;
  const next = Number(place) + step;
  if (next < 1 || !Number.isSafeInteger(next)) return null;
  const width = place.startsWith('0') ? place.length : 0;
  return label.trim().replace(LAST_NUMBER, () => String(next).padStart(width, '0') + rest);
}
