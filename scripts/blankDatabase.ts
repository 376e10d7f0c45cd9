import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { create } from 'tar';

import { dependencies } from '../package.json';
import { openCluster } from '../server/database/cluster';
import { BLANK_DATABASE } from '../server/paths';

const STAMP = 'dist/blank-database.stamp';

/** Making a cluster takes more memory than a small server has, so the build makes it once. */
export async function buildBlankDatabase(): Promise<void> {
  const version = dependencies['@electric-sql/pglite'];
  if (existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === version) return;
  const folder = await mkdtemp(path.join(tmpdir(), 'truffle-blank-'));
  await (await openCluster(folder)).close();
  const file = `${BLANK_DATABASE}.new`;
  await create({ file, cwd: folder, gzip: true, portable: true }, ['.']);
  await rename(file, BLANK_DATABASE);
  await rm(folder, { recursive: true });
  await writeFile(STAMP, version);
}
