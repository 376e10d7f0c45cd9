import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

const FONTS = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/source-serif-4/500Medium/SourceSerif4_500Medium.ttf',
];

/** Europe's Latin alphabets, punctuation, currencies, arrows and signs. The browser has the rest. */
const RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x3bc, 0x3bc],
  [0x2000, 0x206f],
  [0x20a0, 0x20bf],
  [0x2190, 0x2193],
  [0x2212, 0x2265],
  [0x2713, 0x2713],
] as const;

const CHARACTERS = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, step) => String.fromCodePoint(first + step)),
).join('');

/** Writes the fonts at a tenth of their size, and gives the tags that load them. */
export async function writeFonts(webDir: string): Promise<string> {
  await mkdir(path.join(webDir, 'fonts'), { recursive: true });
  let tags = '';
  for (const font of FONTS) {
    const family = path.basename(font, '.ttf');
    const whole = await readFile(require.resolve(font));
    const subset = await subsetFont(whole, CHARACTERS, { targetFormat: 'woff2' });
    const url = `/fonts/${family}.${createHash('md5').update(subset).digest('hex')}.woff2`;
    await writeFile(path.join(webDir, url), subset);
    tags += `<link rel="preload" href="${url}" as="font" crossorigin>`;
    tags += `<style>@font-face{font-family:${family};src:url(${url});font-display:swap}</style>`;
  }
  return tags;
}
