import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..');

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Expo's tools contact nobody. */
const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(...args: string[]): void {
  const { status } = spawnSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: ROOT,
    env: EXPO_ENV,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
