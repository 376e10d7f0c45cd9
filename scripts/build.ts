import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../package.json';
import { buildBlankDatabase } from './blankDatabase';
import { ROOT, runExpo } from './run';
import { finishWeb } from './web/finish';

const WEB_DIR = 'dist/web';
const STAMP = 'dist/web.stamp';
const WEB_SOURCES = [
  ...['index.ts', 'app', 'src', 'public', 'assets', 'scripts/build.ts', 'scripts/web'],
  ...['app.json', 'pnpm-lock.yaml', 'babel.config.js', 'metro.config.js', 'tailwind.config.js'],
];

const filesUnder = (entry: string): string[] =>
  statSync(entry).isDirectory()
    ? readdirSync(entry).flatMap((name) => filesUnder(path.join(entry, name)))
    : [entry];

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of WEB_SOURCES.filter(existsSync).flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildWeb() {
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  rmSync(STAMP, { force: true });
  runExpo('export', '--platform', 'web', '--output-dir', WEB_DIR);
  await finishWeb(WEB_DIR);
  writeFileSync(STAMP, sources);
}

const buildServer = () =>
  build({
    entryPoints: { server: 'server/main.ts', importWorker: 'server/import/worker.ts' },
    outdir: 'dist',
    banner: { js: '#!/usr/bin/env node' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    // An install has only these, so anything else that the server imports is bundled.
    external: Object.keys(dependencies),
  });

process.chdir(ROOT);
void buildWeb().then(buildServer).then(buildBlankDatabase);
