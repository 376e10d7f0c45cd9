import { unzipSync } from 'fflate';

import type { ImportLimits } from '@/domain/imports';

import { pastLimit } from '../outcomes';

export const extensionOf = (name: string): string =>
  /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';

/** macOS packs a hidden twin beside every file. */
const isHidden = (path: string) => /(^|\/)(__MACOSX\/|\._)/.test(path);

/** Windows PowerShell writes folders with backslashes. */
const pathOf = (name: string) => name.replaceAll('\\', '/');

/** Sizes come from a zip's directory, and no entry is unpacked past the size given there. */
export function checkUnpackedSize(zips: Uint8Array[], { unpackedBytes }: ImportLimits): void {
  let total = 0;
  for (const zip of zips) {
    unzipSync(zip, { filter: ({ originalSize }) => ((total += originalSize), false) });
  }
  if (total > unpackedBytes) throw pastLimit(unpackedBytes, 'bytes unpacked');
}

export function unpack(
  bytes: Uint8Array,
  limits: ImportLimits,
  wanted: (path: string) => boolean,
): Map<string, Uint8Array> {
  checkUnpackedSize([bytes], limits);
  const isKept = (path: string) => !isHidden(path) && wanted(path);
  const files = unzipSync(bytes, { filter: ({ name }) => isKept(pathOf(name)) });
  return new Map(Object.entries(files).map(([name, content]) => [pathOf(name), content]));
}
