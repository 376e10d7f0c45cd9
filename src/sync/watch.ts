import type { Marks } from '@/domain/wire';
import { createApi, type Connection } from '@/services/api';

const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 60_000;

interface Listener {
  /** The server has something new, or can be reached again. */
  onNews(changed: { team: boolean }): void;
  /** While false, news can come only by asking. */
  onWatching(isWatching: boolean): void;
}

const pause = (ms: number, signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    const end = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    signal.addEventListener('abort', end);
  });

/** Keeps one request open, which the server answers when there is news. Gives the way to stop. */
export function watchServer(connection: Connection, listener: Listener): () => void {
  const stopping = new AbortController();
  const { signal } = stopping;
  const api = createApi({ ...connection, signal });

  async function watch() {
    let seen: Marks | null = null;
    for (let failures = 0; ;) {
      // Without marks it is answered at once, which shows that the line is back.
      const query: string = seen ? `?entries=${seen.entries}&team=${seen.team}` : '';
      const marks = await api<Marks | null>('GET', `/farms/watch${query}`).catch(() => null);
      if (signal.aborted) return;
      const last = seen;
      seen = typeof marks?.team === 'string' ? marks : null;
      listener.onWatching(seen !== null);
      if (seen) {
        failures = 0;
        const team = seen.team !== last?.team;
        if (team || seen.entries !== last?.entries) listener.onNews({ team });
      } else await pause(Math.min(FIRST_RETRY_MS * 2 ** failures++, LAST_RETRY_MS), signal);
    }
  }
  void watch();
  return () => {
    stopping.abort();
    listener.onWatching(false);
  };
}
