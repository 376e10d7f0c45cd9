import { open, statfs } from 'node:fs/promises';

export const MB = 1024 * 1024;

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Makes a file, or a folder's list of files, survive a power cut. */
export async function flush(file: string): Promise<void> {
  // Windows cannot flush a folder, or a file that is open only for reading.
  if (process.platform === 'win32') return;
  const handle = await open(file);
  await handle.sync().finally(() => handle.close());
}
