import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { accepts } from 'hono/accepts';
import { createMiddleware } from 'hono/factory';

const WHOLE_TEXT = /^(application\/json|text\/(html|javascript))/;
const WORTH_COMPRESSING = 1000;
/** In one piece, and in less than half the time of Hono's own, for 4% more bytes. */
const QUICKLY = { level: 4, chunkSize: 256 * 1024 };

export const compressReplies = createMiddleware(async (c, next) => {
  await next();
  const { headers } = c.res;
  const isFinal =
    headers.has('Content-Encoding') ||
    headers.has('Content-Range') ||
    headers.get('Cache-Control')?.includes('no-transform');
  if (isFinal || !WHOLE_TEXT.test(headers.get('Content-Type') ?? '') || !c.res.body) return;
  c.header('Vary', 'Accept-Encoding');
  if (!accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: '' })) return;
  const body = await c.res.arrayBuffer();
  const isLong = body.byteLength >= WORTH_COMPRESSING;
  c.res = new Response(isLong ? await promisify(gzip)(body, QUICKLY) : body, c.res);
  if (!isLong) return;
  c.res.headers.delete('Content-Length');
  c.res.headers.set('Content-Encoding', 'gzip');
});
