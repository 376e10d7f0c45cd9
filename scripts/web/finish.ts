import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

import { HASHED_NAME } from '../../server/http/web';
import { writeFonts } from './fonts';

// What Expo's export lacks for a weak signal: a page that shows at once, small files, and a
// service worker.

/** A linked style sheet would keep the page blank for two more round trips. */
async function inlineStyles(webDir: string) {
  const file = path.join(webDir, 'index.html');
  const fonts = await writeFonts(webDir);
  const page = readFileSync(file, 'utf8')
    .replace(/<link rel="preload" href="[^"]+" as="style">/g, '')
    .replace(
      /<link rel="stylesheet" href="([^"]+)">/g,
      (_, url: string) => `<style>${readFileSync(path.join(webDir, url), 'utf8')}</style>`,
    )
    .replace('</head>', `${fonts}</head>`);
  writeFileSync(file, page);
  rmSync(path.join(webDir, '_expo/static/css'), { recursive: true });
}

export async function writeServiceWorker(webDir: string) {
  const { generateSW } = await import('workbox-build');
  const integrityOf = (url: string) =>
    `sha256-${createHash('sha256')
      .update(readFileSync(path.join(webDir, url)))
      .digest('base64')}`;
  await generateSW({
    swDest: path.join(webDir, 'service-worker.js'),
    globDirectory: webDir,
    globPatterns: ['index.html', '{_expo,assets,fonts}/**/*.{js,woff2,ttf,png}'],
    // Pictures are exported under a node_modules path, which is skipped by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // The page has just fetched these, so they come from the browser's cache.
    dontCacheBustURLsMatching: HASHED_NAME,
    // A Wi-Fi portal answers every address with its own page, which must not be kept as the app.
    manifestTransforms: [
      (files) => ({
        manifest: files.map((file) => ({ ...file, integrity: integrityOf(file.url) })),
      }),
    ],
    navigateFallback: '/index.html',
    // A sign-in provider sends the browser to the server itself, not to the app.
    navigateFallbackDenylist: [/^\/auth\//, /^\/health$/],
    // An open page keeps the code it has loaded, so a new version shows at the next start.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

/** A fifth smaller than what the server could afford to make for each request. */
async function precompress(webDir: string) {
  const names = (await readdir(webDir, { recursive: true })).filter((name) =>
    /\.(js|html)$/.test(name),
  );
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  for (const file of names.map((name) => path.join(webDir, name))) {
    await writeFile(
      `${file}.br`,
      await promisify(brotliCompress)(await readFile(file), { params }),
    );
  }
}

export async function finishWeb(webDir: string): Promise<void> {
  await inlineStyles(webDir);
  await writeServiceWorker(webDir);
  await precompress(webDir);
}
