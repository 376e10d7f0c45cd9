import type { Fields } from './edits';
import { declarationOf, TABLES, type Table } from './rows';

/** Each accepted format, with how its first bytes read as Latin-1. */
const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  'image/webp': /^RIFF[^]{4}WEBP/,
};

/** Judged by the content, whatever its sender calls it. */
export function imageTypeOf(bytes: Uint8Array): string | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(start))?.[0];
}

export const photoPath = (farmId: string, photoId: string): string =>
  `/farms/${farmId}/media/${photoId}`;

export const photoIdIn = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/** Each field that holds a photo's path, or a list of them. */
export const PHOTO_COLUMNS = TABLES.flatMap((table) =>
  Object.entries(declarationOf(table).fields)
    .filter(([, { kind }]) => kind === 'photo')
    .map(([column]): [Table, string] => [table, column]),
);

export const photoIdsOf = (table: Table, row: object): string[] =>
  PHOTO_COLUMNS.flatMap(([other, column]) => (other === table ? (row as Fields)[column] : []))
    .filter((path) => typeof path === 'string')
    .map(photoIdIn);

export const bytesOfDataUri = (uri: string): Uint8Array =>
  Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (char) => char.charCodeAt(0));

/** Few enough to pass as the arguments of one call. */
const SLICE = 8192;

export function dataUriOf(bytes: Uint8Array): string {
  let latin1 = '';
  for (let start = 0; start < bytes.length; start += SLICE) {
    latin1 += String.fromCharCode(...bytes.subarray(start, start + SLICE));
  }
  return `data:${imageTypeOf(bytes)};base64,${btoa(latin1)}`;
}
