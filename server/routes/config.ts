import { Hono } from 'hono';

import type { ServerConfig } from '@/domain/account';

import type { Services } from '../http/context';

export function configRoutes({ settings }: Services) {
  const { TILE_URL, TILE_ATTRIBUTION, TILE_MAX_ZOOM } = settings;
  const config: ServerConfig = {
    tiles: TILE_URL
      ? { url: TILE_URL, attribution: TILE_ATTRIBUTION, maxZoom: TILE_MAX_ZOOM }
      : null,
    providers: settings.providers.map(({ id, NAME }) => ({ id, name: NAME })),
    sendsMail: settings.SMTP_URL !== undefined,
  };
  return new Hono()
    .get('/health', (c) => c.json({ status: 'ok' }))
    .get('/config', (c) => c.json(config));
}
