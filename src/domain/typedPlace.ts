import type { LatLng } from './geometry';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const DEGREES = String.raw`(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?"?)?)?)?`;
const BETWEEN = String.raw`(?: ?[,;/] ?| )`;

/** With signs, with letters after the numbers, or with letters before them. */
const LAYOUTS = [
  `(?<a>[-+]?${DEGREES})${BETWEEN}(?<b>[-+]?${DEGREES})`,
  `(?<a>${DEGREES} ?[NSEWO])${BETWEEN}?(?<b>${DEGREES} ?[NSEWO])`,
  `(?<a>[NSEWO] ?${DEGREES})${BETWEEN}?(?<b>[NSEWO] ?${DEGREES})`,
].map((layout) => new RegExp(`^${layout}$`));

function degreesOf(text: string): number {
  const [, ...parts] = new RegExp(DEGREES).exec(text) ?? [];
  const [whole = 0, minutes = 0, seconds = 0] = parts.map((part = '0') =>
    Number(part.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) return NaN;
  // O is west in Spanish, French and Italian.
  return (/[-SWO]/.test(text) ? -1 : 1) * (whole + minutes / 60 + seconds / 3600);
}

/** Reads a position as map apps and GPS units show one. Without letters, the latitude is first. */
export function parsePlace(typed: string): LatLng | undefined {
  const text = typed
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[’′´]/g, "'")
    .replace(/[”″]|''/g, '"')
    .replace(/[()\s]+/g, ' ')
    .trim();
  // "40,14" is half a position, and "40,14,5" could be cut in two places.
  if (text.length > 80 || /^[-+\d,]+$/.test(text)) return undefined;
  const { a, b } = LAYOUTS.map((layout) => layout.exec(text)).find(Boolean)?.groups ?? {};
  if (!a || !b) return undefined;
  const [north, east] = /[EWO]/.test(a) ? [b, a] : [a, b];
  const place = { lat: degreesOf(north), lng: degreesOf(east) };
  const isMixedUp = /[EWO]/.test(north) || /[NS]/.test(east);
  return !isMixedUp && Math.abs(place.lat) <= 85 && Math.abs(place.lng) <= 180 ? place : undefined;
}
