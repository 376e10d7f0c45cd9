import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { flush } from '../database/disk';
import { clusterIn, connectCluster, connectEmbedded, lockDataFolder } from '../database/embedded';
import type { Engine } from '../database/engine';
import { askHolder } from '../database/folderLock';
import { connectPostgres } from '../database/postgres';
import { StartupError, type Settings } from '../settings';
import { backUpNow } from './daily';
import { checkBackupFile } from './file';
import { readRemovalLog } from './removalLog';
import { repeatRemovals } from './repeatRemovals';
import { restore } from './restore';

const using = <Result>(engine: Engine, work: (engine: Engine) => Promise<Result>) =>
  work(engine).finally(() => engine.close());

/**
 * Only the server that has the embedded database open can read it. Its own folder comes first,
 * since a service may be allowed to write nowhere else.
 */
async function backUpThroughServer(dataDir: string, file: string | undefined) {
  if (!file) return askHolder(dataDir);
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  const made = await askHolder(dataDir).catch(async (error: unknown) => {
    await askHolder(dataDir, path.resolve(file));
    if (!existsSync(file)) throw error;
    return file;
  });
  if (!made || made === file) return made;
  await copyFile(made, file).finally(() => rm(made));
  await flush(file);
  return file;
}

/** Files that root leaves there would keep the server's own user from starting it. */
function refuseRoot(dataDir: string) {
  const [owned] = [clusterIn(dataDir), dataDir].filter(existsSync);
  if (owned && process.getuid?.() === 0 && statSync(owned).uid !== 0) {
    throw new StartupError(`Run this as the user who owns ${owned}, not as root.`);
  }
}

export async function backupCommand(settings: Settings, file?: string): Promise<string[]> {
  const { DATABASE_URL, DATA_DIR, backups } = settings;
  if (file && existsSync(file)) throw new StartupError(`${file} exists. Give a new file's name.`);
  if (!DATABASE_URL && !existsSync(clusterIn(DATA_DIR))) {
    throw new StartupError(`There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  }
  const served = !DATABASE_URL && (await backUpThroughServer(DATA_DIR, file));
  if (served) return [`Backed up to ${served}`];
  if (!DATABASE_URL) refuseRoot(DATA_DIR);
  const opened = DATABASE_URL ? connectPostgres(DATABASE_URL) : await connectEmbedded(DATA_DIR);
  return [
    `Backed up to ${await using(opened, (engine) => backUpNow(engine, backups.folder, file))}`,
  ];
}

/** The present database stays where it is until the restored one is whole, and is then set aside. */
async function replaceEmbedded(dataDir: string, fill: (engine: Engine) => Promise<string[]>) {
  refuseRoot(dataDir);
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

const NO_LOG =
  'No removals.jsonl was found, so whoever and whatever was removed since the backup is back. If the old server has that file, put it in BACKUP_DIR before you start this one.';

export async function restoreCommand(settings: Settings, file: string): Promise<string[]> {
  const { DATABASE_URL, DATA_DIR, backups } = settings;
  const header = await checkBackupFile(file);
  const logs = await Promise.all([backups.folder, path.dirname(file)].map(readRemovalLog));
  async function fill(engine: Engine) {
    await restore(engine, file, header);
    const notes = logs.flat().length > 0 ? await repeatRemovals(engine, logs.flat()) : [NO_LOG];
    return [`Restored the backup of ${header.takenAt}.`, ...notes];
  }
  return DATABASE_URL
    ? using(connectPostgres(DATABASE_URL), fill)
    : replaceEmbedded(DATA_DIR, fill);
}
