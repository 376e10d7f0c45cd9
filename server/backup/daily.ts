import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import type { Engine } from '../database/engine';
import { backUp } from './backUp';
import { DiskTooFull, EXTENSION, UNFINISHED } from './file';

const DAY_MS = 24 * 60 * 60_000;
const ALWAYS_KEPT = 2;

const isDaily = (name: string) => name.startsWith('daily-') && name.endsWith(EXTENSION);

/** Makes the day's backup, unless it is there, and only then lets the oldest go. */
export async function backUpDaily(engine: Engine, folder: string, keep: number, now = new Date()) {
  const today = `daily-${now.toISOString().slice(0, 10)}${EXTENSION}`;
  const names = await readdir(folder).catch((): string[] => []);
  if (names.includes(today)) return null;
  for (const name of names.filter((one) => one.endsWith(UNFINISHED))) {
    const leftover = path.join(folder, name);
    if (now.getTime() - (await stat(leftover)).mtimeMs > DAY_MS) await rm(leftover);
  }
  const newestFirst = names.filter(isDaily).sort().reverse();
  await backUp(engine, path.join(folder, today)).catch(async (error: unknown) => {
    // Room for the next try: a recent backup is worth more than a long row of old ones.
    const oldest = error instanceof DiskTooFull && newestFirst.slice(ALWAYS_KEPT).at(-1);
    if (oldest) await rm(path.join(folder, oldest));
    throw error;
  });
  for (const name of newestFirst.slice(keep - 1))
    await rm(path.join(folder, name), { force: true });
  return path.join(folder, today);
}

/** A backup that the operator asks for. Rotation leaves it alone. */
export async function backUpNow(engine: Engine, folder: string, named?: string): Promise<string> {
  const time = new Date().toISOString().replace(/[:.]/g, '-');
  const file = named || path.resolve(folder, `manual-${time}${EXTENSION}`);
  await backUp(engine, file);
  return file;
}
