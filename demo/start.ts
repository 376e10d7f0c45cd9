import { existsSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { LANGUAGES, type Language } from '@/domain/account';
import { dayOf } from '@/domain/calendar';
import { ROLES } from '@/domain/roles';

import { ROOT } from '../scripts/run';
import { generateFarm } from './generate';
import { FARM } from './plan';
import { startServerProcess } from './serverProcess';
import { emailOf, uploadFarm } from './upload';
import { WORDS } from './words';

const DATA_DIR = path.join(ROOT, 'data-demo');
const SHARED_SETTINGS = /^(PORT|HOST|TILE_\w+)$/;

const count = v.pipe(
  v.string(),
  v.regex(/^\d{1,6}$/, '--harvests must be a whole number below a million.'),
  v.transform(Number),
);

const language = v.picklist(LANGUAGES, `--language must be one of ${LANGUAGES.join(', ')}.`);

function systemLanguage(): Language {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return LANGUAGES.find((code) => locale.split('-')[0] === code) ?? 'en';
}

/** Filled under another name, so that an interrupted run leaves no half-made farm. */
async function plant(harvests: number, spoken: Language) {
  console.log(`Generating a farm with ${harvests} harvests…`);
  const unfinished = `${DATA_DIR}.tmp.new`;
  rmSync(unfinished, { recursive: true, force: true });
  const rows = generateFarm(
    {
      seed: 'demo',
      today: dayOf(Date.now(), FARM.timeZone),
      seasons: Math.max(3, Math.ceil(harvests / 5000)),
      harvests,
      activities: Math.max(400, Math.round(harvests / 10)),
    },
    spoken,
  );
  const server = await startServerProcess({ DATA_DIR: unfinished, PORT: '0' });
  const { farm, members } = WORDS[spoken];
  try {
    const { crew } = await uploadFarm(server, rows, { name: farm });
    for (const role of ROLES) await crew[role].api('PATCH', '/me', { displayName: members[role] });
  } finally {
    await server.stop();
  }
  rmSync(DATA_DIR, { recursive: true, force: true });
  renameSync(unfinished, DATA_DIR);
}

async function main() {
  const { values } = parseArgs({
    options: { harvests: { type: 'string' }, language: { type: 'string' } },
  });
  if (values.harvests || values.language || !existsSync(DATA_DIR)) {
    await plant(
      v.parse(count, values.harvests ?? '3000'),
      v.parse(language, values.language ?? systemLanguage()),
    );
  }

  const shared = Object.entries(process.env).filter(([name]) => SHARED_SETTINGS.test(name));
  const server = await startServerProcess({ ...Object.fromEntries(shared), DATA_DIR });
  server.output.on('line', console.log);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop());
  console.log(`The demo farm is at ${server.url}`);
  console.log(`Sign in as ${ROLES.map((role) => emailOf(role)).join(', ')}.`);
  console.log('The code will be printed here.');
  await server.exited;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
