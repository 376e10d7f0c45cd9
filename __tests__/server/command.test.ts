import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { version } from '../../package.json';
import { readSettings } from '../../server/settings';

function launch(args, env) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function run(args, env = {}) {
  const child = launch(args, env);
  const [out, error, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, out, error };
}

const failure = (line) => ({ code: 1, out: '', error: `${line}\n` });

test('the command answers --help and --version, and names a mistake in one line', async () => {
  const [help, shown, flag, setting] = await Promise.all([
    run(['--help'], { PORT: 'wrong' }),
    run(['--version']),
    run(['--port', '80']),
    run([], { PORT: 'eighty' }),
  ]);
  expect(help.code).toBe(0);
  const { providers: _, backups: __, ...defaults } = readSettings({});
  for (const name of Object.keys(defaults)) expect(help.out).toContain(name);
  expect(shown).toEqual({ code: 0, out: `${version}\n`, error: '' });
  expect(flag).toEqual(
    failure('Unknown argument --port. Settings are environment variables: see --help.'),
  );
  expect(setting).toEqual(failure('PORT must be a whole number from 0 to 65535.'));
});

test('it starts with a provider down, frees its data when stopped, and reports a busy port', async () => {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'truffle-'));
  const occupant = createServer((socket) => socket.destroy());
  await once(occupant.listen(0, '127.0.0.1'), 'listening');
  const { port } = occupant.address();
  onTestFinished(async () => {
    occupant.close();
    await rm(DATA_DIR, { recursive: true });
  });

  const provider = { OIDC_OAK_ISSUER: `http://127.0.0.1:${port}`, OIDC_OAK_CLIENT_ID: 'notebook' };
  const server = launch([], { DATA_DIR, PORT: '0', ...provider });
  const [line] = await once(createInterface(server.stdout), 'line');
  const health = await fetch(`${line.replace('Listening on ', '')}/health`);
  expect(await health.json()).toEqual({ status: 'ok' });
  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);

  expect(await run([], { DATA_DIR, PORT: String(port) })).toEqual(
    failure(`Port ${port} is in use. Set PORT to a free one.`),
  );
});
