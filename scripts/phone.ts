import { spawn } from 'node:child_process';

import { readSettings } from '../server/settings';
import { startServer } from '../server/start';
import { EXPO_CLI, ROOT } from './run';

/** The API and Expo's dev server, both open to the local network so that a phone can reach them. */
async function main() {
  const server = await startServer(readSettings({ HOST: '0.0.0.0', ...process.env }));
  console.log(`Listening on ${server.url}`);
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], {
    cwd: ROOT,
    // Not offline: on an iPhone, Expo Go opens only what is signed for its own account.
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: new URL(server.url).port },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (code) => void server.stop().then(() => process.exit(code ?? 0)));
}

void main();
