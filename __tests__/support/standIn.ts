import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { pino } from 'pino';

import { createApi } from '@/services/api';

import { createApp } from '../../server/app';
import { Refusal } from '../../server/http/refusal';
import { listen } from '../../server/listen';
import { readSettings } from '../../server/settings';
import { openTestDatabase } from './database';

const CODES = { 401: 'signedOut', 403: 'forbidden', 409: 'conflict', 429: 'tooManyRequests' };

/**
 * The real server on a throwaway database, behind a line that can be told to misbehave.
 * A fault is `{ slowMs }`, `{ offline: true }`, `{ dropReply: true }` or `{ status }`, and may be
 * narrowed by `when(request)` and `times`.
 */
export async function startStandIn({ env = {}, webRoot = undefined, log = pino(), ...given } = {}) {
  const database = given.database ?? (await openTestDatabase());
  const codes = new Map();
  const mailer = async (email, code) => void codes.set(email, code);
  const settings = readSettings({ PROXY_HOPS: '1', ...env });
  const app = createApp({ database, mailer, settings, log }, webRoot);
  let fault = null;
  let http = null;

  async function handle(request, bindings) {
    const hit = fault && (await (fault.when?.(request.clone()) ?? true)) ? fault : null;
    if (hit && --hit.times === 0) fault = null;
    if (hit?.slowMs) await sleep(hit.slowMs);
    request.signal.throwIfAborted();
    if (hit?.offline) throw new TypeError('Network request failed');
    if (hit?.status) {
      const refusal = new Refusal(hit.status, CODES[hit.status] ?? 'serverError');
      return Response.json(refusal.body, { status: hit.status });
    }
    const response = await app.fetch(request, bindings);
    if (hit?.dropReply) throw new TypeError('Network request failed');
    return response;
  }

  const fetch = (url, init) => handle(new Request(url, init));
  const baseUrl = 'http://localhost';

  /** Signs in from an address of its own, so that tests do not share a rate limit. */
  async function signIn(email = `${randomUUID().slice(0, 8)}@example.com`) {
    const headers = { 'x-forwarded-for': randomUUID() };
    const direct = async (url, init) =>
      app.request(url, { ...init, headers: { ...init.headers, ...headers } });
    const open = createApi({ baseUrl, fetch: direct });
    await open('POST', '/auth/code', { email });
    const session = await open('POST', '/auth/verify', { email, code: codes.get(email) });
    // This `api` goes past the faults, for setting a test up and checking it.
    return { ...session, email, api: createApi({ baseUrl, fetch: direct, token: session.token }) };
  }

  return {
    app,
    database,
    baseUrl,
    fetch,
    signIn,
    codeFor: (email) => codes.get(email),
    misbehave: (next) => void (fault = { times: Infinity, ...next }),
    behave: () => void (fault = null),
    /** Also serves on loopback, where a fault that throws cuts the connection. */
    async listen() {
      const cut = (bindings) => {
        bindings.incoming.socket.destroy();
        return new Response(null, { status: 502 });
      };
      http = await listen(
        (request, bindings) => handle(request, bindings).catch(() => cut(bindings)),
        { HOST: '127.0.0.1', PORT: 0 },
      );
      return http.url;
    },
    async stop() {
      await http?.close();
      await database.close();
    },
  };
}

export const isPush = (request) =>
  request.method === 'POST' && new URL(request.url).pathname.endsWith('/changes');
