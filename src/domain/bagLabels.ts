import { treeKey } from './trees';

/** No letter that a marker on a wet bag turns into a digit or another letter: B, D, G, I, L, O, Q, S, V, Z. */
const LETTERS = 'ACEFHJKMNPRTUWXY';

/** The letters of a farm's nth device, from 0: A, C … Y, AA, AC … */
export function seriesName(number: number): string {
  const before = Math.floor(number / LETTERS.length);
  return (before > 0 ? seriesName(before - 1) : '') + LETTERS.charAt(number % LETTERS.length);
}

/** For a device that has not been given its letters yet: four, which no farm gets to by counting. */
export const stopgapSeries = (deviceId: string): string =>
  [...deviceId.slice(0, 4)].map((digit) => LETTERS.charAt(parseInt(digit, 16))).join('');

/** "k 07" and "K7" are one label. */
export const labelKey = (label: string | null): string => treeKey(label) ?? '';

/** The label after the highest of a series, so that none is given twice. */
export function nextLabel(series: string, given: readonly (string | null)[]): string {
  const ofSeries = new RegExp(`^${series}[ -]?(\\d{1,6})$`, 'i');
  const highest = given.reduce(
    (most, label) => Math.max(most, Number(ofSeries.exec(label ?? '')?.[1] ?? 0)),
    0,
  );
  return `${series}${highest + 1}`;
}
