import { spawn } from 'node:child_process';
import { EventEmitter, on, once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Session } from '@/domain/account';
import { createApi } from '@/services/api';

import { ROOT } from '../scripts/run';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/**
 * The built server, with these settings alone: an operator's own database or mail settings
 * must never receive invented data.
 */
export async function startServerProcess(
  settings: Record<string, string | undefined>,
  root = ROOT,
) {
  const child = spawn(process.execPath, [path.join(root, 'dist', 'server.js')], {
    env: settings as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const output: EventEmitter = createInterface({ input: child.stdout });

  async function printed(prefix: string): Promise<string> {
    for await (const [line] of on(output, 'line', { close: ['close'] })) {
      if (String(line).startsWith(prefix)) return String(line).slice(prefix.length);
    }
    throw new Error('The server stopped.');
  }

  const url = await printed('Listening on ');
  const nextCodeFor = (email: string) => printed(`Sign-in code for ${email}: `);
  return {
    url,
    pid: child.pid,
    output,
    exited,
    nextCodeFor,
    async signIn(email: string) {
      const open = createApi({ baseUrl: url });
      const [code] = await Promise.all([nextCodeFor(email), open('POST', '/auth/code', { email })]);
      const session = await open<Session>('POST', '/auth/verify', { email, code });
      return { ...session, email, api: createApi({ baseUrl: url, token: session.token }) };
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
