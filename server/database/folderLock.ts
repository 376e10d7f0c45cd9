import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { StartupError } from '../settings';

// The lock is a listening socket, because the kernel answers for a process that is busy or
// paused, and stops the moment it dies. A lock file with a heartbeat can tell neither.

type Unlock = () => Promise<unknown>;

/** The one thing that another process can ask of the lock's holder. */
export type Answer = (question: string) => Promise<string>;

type Reply = { answer: string } | { failure: string };

/** Longer socket paths are cut short without an error. */
const MAX_SOCKET_PATH_BYTES = 100;
const TRIES = 5;

async function listenOn(address: string, answer?: Answer): Promise<Unlock> {
  if (Buffer.byteLength(address) > MAX_SOCKET_PATH_BYTES) throw new Error(`${address} is too long`);
  const server = createServer((socket) => {
    const reply = (sent: Reply) => socket.end(JSON.stringify(sent));
    socket.on('error', () => undefined);
    socket.once('data', (question) => {
      if (!answer) return socket.destroy();
      answer(String(question).trim()).then(
        (given) => reply({ answer: given }),
        ({ message }: Error) => reply({ failure: message }),
      );
    });
  }).unref();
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
async function claim(folder: string, answer?: Answer): Promise<Unlock | null> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const own = path.join(folder, randomBytes(4).toString('hex'));
  const unlock = await listenOn(own, answer);
  const all = (await readdir(folder)).map((name) => path.join(folder, name));
  const others = all.filter((address) => address !== own);
  if ((await Promise.all(others.map(isAlive))).includes(true)) {
    await unlock();
    return null;
  }
  await Promise.all(others.map((address) => rm(address, { force: true })));
  return unlock;
}

function placesFor(dataDir: string) {
  const name = `truffle-${createHash('sha256').update(dataDir).digest('hex').slice(0, 16)}`;
  return {
    pipe: process.platform === 'win32' ? `\\\\.\\pipe\\${name}` : null,
    // Inside the folder, other containers see it too; but not every path or disk takes a socket.
    inside: path.join(dataDir, 'lock'),
    outside: path.join(tmpdir(), name),
  };
}

function tryLock(dataDir: string, answer?: Answer): Promise<Unlock | null> {
  const { pipe, inside, outside } = placesFor(dataDir);
  if (pipe) return listenOn(pipe, answer).catch(() => null);
  return claim(inside, answer).catch(() => claim(outside, answer));
}

export async function lockFolder(dataDir: string, answer?: Answer): Promise<Unlock> {
  for (let tried = 0; tried < TRIES; tried++) {
    const unlock = await tryLock(await realpath(dataDir), answer);
    if (unlock) return unlock;
    // Two that started together have both stepped back.
    await sleep(Math.random() * 200);
  }
  throw new StartupError(`Another server is using the data folder ${dataDir}.`);
}

const socketsIn = async (folder: string) =>
  (await readdir(folder).catch(() => [])).map((name) => path.join(folder, name));

/** The holder's answer, or null if no holder gives one. */
export async function askHolder(dataDir: string, question = ''): Promise<string | null> {
  const { pipe, inside, outside } = placesFor(await realpath(dataDir));
  const addresses = pipe ? [pipe] : [...(await socketsIn(inside)), ...(await socketsIn(outside))];
  for (const address of addresses) {
    const socket = connect(address, () => socket.write(`${question}\n`));
    const said = await text(socket).catch(() => '');
    if (!said) continue;
    const reply = JSON.parse(said) as Reply;
    if ('failure' in reply) throw new StartupError(reply.failure);
    return reply.answer;
  }
  return null;
}
