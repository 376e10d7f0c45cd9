import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { createApi } from '@/services/api';

import { createScratchDatabase, POSTGRES_URL } from './scratchDatabase';

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'truffle-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings for a database that nothing has been written to. */
export async function emptyDatabase() {
  const DATA_DIR = path.join(scratchFolder(), 'data');
  if (!POSTGRES_URL) return { DATA_DIR };
  const { url, drop } = await createScratchDatabase();
  onTestFinished(drop);
  return { DATA_DIR, DATABASE_URL: url };
}

function launch(bundle, settings, args) {
  const child = spawn(process.execPath, [bundle, ...args], { env: { PORT: '0', ...settings } });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => child.emit('output', (output += text)));
  }

  async function printed(pattern) {
    while (!pattern.test(output)) {
      if (child.stderr.closed && child.stdout.closed) throw new Error(output);
      await Promise.race([once(child, 'output'), closed]);
    }
    return pattern.exec(output)[1];
  }
  async function end(signal) {
    child.kill(signal);
    await closed;
  }
  onTestFinished(() => end('SIGKILL'));

  return {
    output: () => output,
    printed,
    /** Of a command that ends by itself. */
    result: () => closed.then(([code]) => ({ code, output })),
    signal: (name) => child.kill(name),
    kill: () => end('SIGKILL'),
    stop: () => end('SIGTERM'),
    /** The server's address, or a rejection with what it printed before it gave up. */
    ready: () => printed(/Listening on (\S+)\n/),
  };
}

/**
 * Bundles the server for the calling test file, and gives the way to start it as a process.
 * Whatever a test starts is killed when the test ends.
 */
export function serverProcesses() {
  // One folder below the root, like the real bundle, so that it finds its migrations.
  const outfile = path.resolve('dist', `server-${randomUUID()}.js`);
  beforeAll(() =>
    build({
      entryPoints: ['server/main.ts'],
      outfile,
      bundle: true,
      platform: 'node',
      packages: 'external',
    }),
  );
  afterAll(() => rmSync(outfile, { force: true }));
  return (settings, ...args) => launch(outfile, settings, args);
}

/** Stands where a proxy would: clients keep one address while the process behind it is replaced. */
export async function frontOf(first) {
  let url;
  const front = {
    process: first,
    baseUrl: '',
    fetch: (route, init) => fetch(url + route, init),
    async switchTo(next) {
      url = await next.ready();
      front.process = next;
    },
    async signIn(email = `${randomUUID().slice(0, 8)}@example.com`) {
      const open = createApi(front);
      await open('POST', '/auth/code', { email });
      const code = await front.process.printed(new RegExp(`code for ${email}: (\\d{6})`));
      const session = await open('POST', '/auth/verify', { email, code });
      return { ...session, email, api: createApi({ ...front, token: session.token }) };
    },
  };
  await front.switchTo(first);
  return front;
}
