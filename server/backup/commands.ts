import { existsSync } from 'node:fs';
import { copyFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { flush } from '../database/disk';
import { clusterIn, connectCluster, connectEmbedded, lockDataFolder } from '../database/embedded';
import type { Engine } from '../database/engine';
import { askHolder } from '../database/folderLock';
import { connectPostgres } from '../database/postgres';
import { StartupError, type Settings } from '../settings';
import { backUp } from './backUp';
import { backUpNow } from './daily';
import { checkBackupFile } from './file';
import { readRemovalLog } from './removalLog';
import { repeatRemovals } from './repeatRemovals';
import { restore } from './restore';

const using = <Result>(engine: Engine, work: (engine: Engine) => Promise<Result>) =>
  work(engine).finally(() => engine.close());

/** Only the server that has the embedded database open can read it. */
async function backUpThroughServer(dataDir: string, file: string | undefined) {
  const made = await askHolder(dataDir);
  if (!made || !file) return made;
  await copyFile(made, file);
  await flush(file);
  await rm(made);
  return file;
}

export async function backupCommand(settings: Settings, file?: string): Promise<string[]> {
  const { DATABASE_URL, DATA_DIR, backups } = settings;
  if (file && existsSync(file)) throw new StartupError(`${file} exists. Give a new file's name.`);
  if (!DATABASE_URL && !existsSync(clusterIn(DATA_DIR))) {
    throw new StartupError(`There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  }
  const made =
    (DATABASE_URL ? null : await backUpThroughServer(DATA_DIR, file)) ??
    (await using(
      DATABASE_URL ? connectPostgres(DATABASE_URL) : await connectEmbedded(DATA_DIR),
      (engine) =>
        file ? backUp(engine, file).then(() => file) : backUpNow(engine, backups.folder),
    ));
  return [`Backed up to ${made}`];
}

/** The present database stays where it is until the restored one is whole, and is then set aside. */
async function replaceEmbedded(dataDir: string, fill: (engine: Engine) => Promise<string[]>) {
  const unlock = await lockDataFolder(dataDir);
  const cluster = clusterIn(dataDir);
  const [restored, aside] = [`${cluster}.restored`, `${cluster}.before-${Date.now()}`];
  const discard = () => rm(restored, { recursive: true, force: true });
  try {
    await discard();
    const notes = await using(await connectCluster(restored), fill);
    if (existsSync(cluster)) {
      await rename(cluster, aside);
      notes.push(`The database that was there is now ${aside}. Delete it when all is well.`);
    }
    await rename(restored, cluster);
    await flush(dataDir);
    return notes;
  } finally {
    await discard();
    await unlock();
  }
}

export async function restoreCommand(settings: Settings, file: string): Promise<string[]> {
  const { DATABASE_URL, DATA_DIR, backups } = settings;
  const header = await checkBackupFile(file);
  const logs = await Promise.all([backups.folder, path.dirname(file)].map(readRemovalLog));
  async function fill(engine: Engine) {
    await restore(engine, file, header);
    const notes = await repeatRemovals(engine, logs.flat());
    return [`Restored the backup of ${header.takenAt}.`, ...notes];
  }
  return DATABASE_URL
    ? using(connectPostgres(DATABASE_URL), fill)
    : replaceEmbedded(DATA_DIR, fill);
}
