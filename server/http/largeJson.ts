import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

/** Level 4 takes half the time of the middleware's fixed level, for 3% more bytes. */
export async function largeJson(c: Context, body: object): Promise<Response> {
  const encoding = accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: '' });
  if (!encoding) return c.json(body);
  return c.body(await promisify(gzip)(JSON.stringify(body), { level: 4 }), 200, {
    'Content-Type': 'application/json',
    'Content-Encoding': encoding,
    Vary: 'Accept-Encoding',
  });
}
