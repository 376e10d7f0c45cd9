import { gzipSync } from 'fflate';

import { SESSION_ENDINGS, type SessionEnding } from '@/domain/account';
import { isProblemCode, type ProblemCode } from '@/domain/problems';

/** A request is given up when nothing has come for this long, however long it has run. */
const SILENCE_MS = 30_000;
/** `fetch` tells nothing of an upload's progress, so it is given the time that 16 kbit/s needs. */
const SLOWEST_BYTES_PER_MS = 2;
const WORTH_COMPRESSING = 1000;

/** Status 0 means that our server did not answer, whatever else on the way did. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }
}

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

type Call = [method: Method, path: string, body?: unknown, options?: { compress: boolean }];

/** Bodies and replies are JSON, but an image travels as a `Uint8Array`. */
export type Api = <Reply = void>(...call: Call) => Promise<Reply>;

export interface Connection {
  baseUrl: string;
  token?: string;
  fetch?: typeof fetch;
  timeoutMs?: number;
  onSignedOut?: (ending: SessionEnding | undefined) => void;
  /** Ends every request in flight, and all later ones. */
  signal?: AbortSignal;
}

function encode(body: unknown, compress = false) {
  if (body instanceof Uint8Array) {
    return { sent: body, headers: { 'Content-Type': 'application/octet-stream' } };
  }
  const json = body === undefined ? undefined : JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json' };
  if (!compress || !json || json.length < WORTH_COMPRESSING) return { sent: json, headers };
  const sent = gzipSync(new TextEncoder().encode(json), { level: 1 });
  return { sent, headers: { ...headers, 'Content-Encoding': 'gzip' } };
}

async function readAll({ body }: Response, onBytes: () => void): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const reader = body?.getReader();
  for (let part = await reader?.read(); part?.done === false; part = await reader?.read()) {
    parts.push(part.value);
    onBytes();
  }
  const whole = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

async function exchange(connection: Connection, ...[method, path, body, options]: Call) {
  const { baseUrl, token, signal, fetch: send = fetch, timeoutMs = SILENCE_MS } = connection;
  const { sent, headers } = encode(body, options?.compress);
  const abort = new AbortController();
  const giveUp = () => abort.abort();
  const uploadMs = (sent?.length ?? 0) / SLOWEST_BYTES_PER_MS;
  let timer = setTimeout(giveUp, signal?.aborted ? 0 : timeoutMs + uploadMs);
  function heard() {
    clearTimeout(timer);
    timer = setTimeout(giveUp, timeoutMs);
  }
  signal?.addEventListener('abort', giveUp);
  try {
    const response = await send(baseUrl + path, {
      method,
      signal: abort.signal,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      ...(sent !== undefined && { body: sent as BodyInit }),
    });
    heard();
    const { status } = response;
    // A proxy's own "too large" page is not JSON, but means the same as ours.
    if (status === 413) return { status, reply: { error: { code: 'tooLarge' } } };
    if (status === 204) return { status, reply: undefined };
    const bytes = await readAll(response, heard);
    if (response.headers.get('Content-Type')?.startsWith('image/')) return { status, reply: bytes };
    return { status, reply: JSON.parse(new TextDecoder().decode(bytes)) as unknown };
  } catch {
    throw new ApiError(0, 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  }
}

export const createApi =
  (connection: Connection): Api =>
  async <Reply>(...call: Call) => {
    const { status, reply } = await exchange(connection, ...call);
    if (status < 300) return reply as Reply;
    const { error } = (reply ?? {}) as { error?: Record<string, unknown> };
    if (typeof error?.code !== 'string') throw new ApiError(0, 'unreachable');
    if (error.code === 'signedOut') {
      connection.onSignedOut?.(SESSION_ENDINGS.find((ending) => ending === error.ending));
    }
    throw new ApiError(status, isProblemCode(error.code) ? error.code : 'invalid', error);
  };
