import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { StartupError } from '../settings';

// The lock is a listening socket, because the kernel answers for a process that is busy or
// paused, and stops the moment it dies. A lock file with a heartbeat can tell neither.

type Unlock = () => Promise<unknown>;

/** Longer socket paths are cut short without an error. */
const MAX_SOCKET_PATH_BYTES = 100;
const TRIES = 5;

async function listenOn(address: string): Promise<Unlock> {
  if (Buffer.byteLength(address) > MAX_SOCKET_PATH_BYTES) throw new Error(`${address} is too long`);
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(address), 'listening');
  return () => once(server.close(), 'close');
}

async function isAlive(address: string): Promise<boolean> {
  const socket = connect(address);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return !['ECONNREFUSED', 'ENOENT'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    socket.destroy();
  }
}

/** Each server shows itself before it looks for others, so two can never both find nobody. */
async function claim(folder: string): Promise<Unlock | null> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const own = path.join(folder, randomBytes(4).toString('hex'));
  const unlock = await listenOn(own);
  const all = (await readdir(folder)).map((name) => path.join(folder, name));
  const others = all.filter((address) => address !== own);
  if ((await Promise.all(others.map(isAlive))).includes(true)) {
    await unlock();
    return null;
  }
  await Promise.all(others.map((address) => rm(address, { force: true })));
  return unlock;
}

function tryLock(dataDir: string): Promise<Unlock | null> {
  const name = `truffle-${createHash('sha256').update(dataDir).digest('hex').slice(0, 16)}`;
  if (process.platform === 'win32') return listenOn(`\\\\.\\pipe\\${name}`).catch(() => null);
  // Inside the folder, other containers see it too; but not every path or disk takes a socket.
  return claim(path.join(dataDir, 'lock')).catch(() => claim(path.join(tmpdir(), name)));
}

export async function lockFolder(dataDir: string): Promise<Unlock> {
  for (let tried = 0; tried < TRIES; tried++) {
    const unlock = await tryLock(await realpath(dataDir));
    if (unlock) return unlock;
    // Two that started together have both stepped back.
    await sleep(Math.random() * 200);
  }
  throw new StartupError(`Another server is using the data folder ${dataDir}.`);
}
