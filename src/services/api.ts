import { SESSION_ENDINGS, type SessionEnding } from '@/domain/account';
import { isProblemCode, type ProblemCode } from '@/domain/problems';

const TIMEOUT_MS = 30_000;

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

/** Bodies and replies are JSON, but an image travels as a `Uint8Array`. */
export type Api = <Reply = void>(method: Method, path: string, body?: unknown) => Promise<Reply>;

export interface Connection {
  baseUrl: string;
  token?: string;
  fetch?: typeof fetch;
  timeoutMs?: number;
  onSignedOut?: (ending: SessionEnding | undefined) => void;
  /** Ends every request in flight, and all later ones. */
  signal?: AbortSignal;
}

async function exchange(connection: Connection, method: Method, path: string, body: unknown) {
  const { baseUrl, token, signal, fetch: send = fetch, timeoutMs = TIMEOUT_MS } = connection;
  const abort = new AbortController();
  const giveUp = () => abort.abort();
  const timer = setTimeout(giveUp, signal?.aborted ? 0 : timeoutMs);
  signal?.addEventListener('abort', giveUp);
  const isBytes = body instanceof Uint8Array;
  try {
    const response = await send(baseUrl + path, {
      method,
      signal: abort.signal,
      headers: {
        'Content-Type': isBytes ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      ...(body !== undefined && { body: isBytes ? (body as BodyInit) : JSON.stringify(body) }),
    });
    const { status } = response;
    // A proxy's own "too large" page is not JSON, but means the same as ours.
    if (status === 413) return { status, reply: { error: { code: 'tooLarge' } } };
    if (response.headers.get('Content-Type')?.startsWith('image/')) {
      return { status, reply: new Uint8Array(await response.arrayBuffer()) };
    }
    return { status, reply: status === 204 ? undefined : ((await response.json()) as unknown) };
  } catch {
    throw new ApiError(0, 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  }
}

export const createApi =
  (connection: Connection): Api =>
  async <Reply>(method: Method, path: string, body?: unknown) => {
    const { status, reply } = await exchange(connection, method, path, body);
    if (status < 300) return reply as Reply;
    const { error } = (reply ?? {}) as { error?: Record<string, unknown> };
    if (typeof error?.code !== 'string') throw new ApiError(0, 'unreachable');
    if (error.code === 'signedOut') {
      connection.onSignedOut?.(SESSION_ENDINGS.find((ending) => ending === error.ending));
    }
    throw new ApiError(status, isProblemCode(error.code) ? error.code : 'invalid', error);
  };
