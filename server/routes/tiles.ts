import { Hono } from 'hono';

import { imageTypeOf } from '@/domain/photos';

import type { Services, SignedIn } from '../http/context';
import { Refusal } from '../http/refusal';
import { createTileProxy } from '../tiles';

export function tileRoutes(services: Services) {
  const { TILE_URL, TILE_MAX_ZOOM } = services.settings;
  const routes = new Hono<SignedIn>();
  if (!TILE_URL) return routes;
  const fetchTile = createTileProxy(TILE_URL, services);
  return routes.get('/tiles/:z{\\d+}/:x{\\d+}/:y{\\d+}', async (c) => {
    const number = (part: 'z' | 'x' | 'y') => Number(c.req.param(part));
    const [z, x, y] = [number('z'), number('x'), number('y')];
    if (z > TILE_MAX_ZOOM || Math.max(x, y) >= 2 ** z) throw new Refusal(404, 'noImagery');
    const bytes = await fetchTile(c.get('userId'), { z, x, y });
    const type = imageTypeOf(bytes);
    if (!type) throw new Refusal(404, 'noImagery');
    return c.body(bytes, 200, { 'Content-Type': type });
  });
}
