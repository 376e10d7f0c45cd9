import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import { imageTypeOf } from '@/domain/photos';

import type { Services } from './http/context';
import { Refusal } from './http/refusal';

const CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_MS = 7 * 24 * 3600 * 1000;
/** Counted for each entry, so that tiles which the service lacks fill the cache too. */
const ENTRY_BYTES = 512;
const LARGEST_TILE_BYTES = 1024 * 1024;
const AT_ONCE = 4;
const TIMEOUT_MS = 10_000;
/** A few devices' worth. More would let one account keep everyone else waiting. */
const WAITING_A_USER = 24;

type Bytes = Uint8Array<ArrayBuffer>;

/** No bytes where the service has no picture. */
async function download(url: string): Promise<Bytes> {
  const { status, body } = await fetch(url, {
    headers: { 'User-Agent': 'truffle-notebook', Accept: 'image/jpeg, image/png, image/webp' },
    // The server asks no host but the one that the operator named.
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (status !== 200 || !body) {
    await body?.cancel();
    if (status === 404 || status === 204) return new Uint8Array();
    throw new Error(`It answered ${status}`);
  }
  const chunks: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of body) {
    length += chunk.length;
    if (length > LARGEST_TILE_BYTES) throw new Error('It sent more than 1 MB');
    chunks.push(chunk);
  }
  const bytes = new Uint8Array(Buffer.concat(chunks));
  // A WMTS reports its errors as XML under status 200.
  if (!imageTypeOf(bytes)) throw new Error('It sent no JPEG, PNG or WebP');
  return bytes;
}

/** Fetches tiles by the operator's template, once for all who ask, at a polite rate. */
export function createTileProxy(template: string, { settings, log }: Services) {
  const queue = new PQueue({
    concurrency: AT_ONCE,
    interval: 1000,
    intervalCap: settings.TILE_RATE,
    // Fixed windows would let twice the rate through where two of them meet.
    strict: true,
  });
  const cache = new LRUCache<string, Bytes>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + ENTRY_BYTES,
    ttl: CACHE_MS,
    ignoreFetchAbort: true,
    fetchMethod: (url) => queue.add(() => download(url)),
  });
  const waiting = new Map<string, number>();

  function count(userId: string, step: number) {
    const requests = (waiting.get(userId) ?? 0) + step;
    if (requests > 0) waiting.set(userId, requests);
    else waiting.delete(userId);
  }

  return async (userId: string, tile: Record<'z' | 'x' | 'y', number>): Promise<Bytes> => {
    if ((waiting.get(userId) ?? 0) >= WAITING_A_USER) throw new Refusal(429, 'tooManyRequests');
    const url = template.replace(/\{([zxy])\}/g, (_, part: keyof typeof tile) => `${tile[part]}`);
    count(userId, 1);
    try {
      return await cache.forceFetch(url);
    } catch (error) {
      // Not the address, which holds the operator's key and the farm's place.
      const { message, cause } = error as Error & { cause?: { code?: string } };
      log.warn({ reason: cause?.code ?? message.replace(url, 'TILE_URL') }, 'TILE_URL failed');
      throw new Refusal(502, 'imageryDown');
    } finally {
      count(userId, -1);
      if (settings.TILE_STORE === 'no') cache.delete(url);
    }
  };
}
