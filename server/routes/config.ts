import { Hono } from 'hono';

import type { ServerConfig } from '@/domain/account';

import { digest } from '../auth/secrets';
import type { Services } from '../http/context';
import type { Settings } from '../settings';

function tileConfig(settings: Settings): ServerConfig['tiles'] {
  const { TILE_URL, TILE_ATTRIBUTION, TILE_MAX_ZOOM, TILE_STORE } = settings;
  if (!TILE_URL) return null;
  // Not the whole address: a new key or year must not cost every phone its stored map.
  const service = digest(
    `${new URL(TILE_URL).origin} ${TILE_ATTRIBUTION.replace(/\P{L}/gu, '')}`,
  ).slice(0, 12);
  return {
    url: '/tiles/{z}/{x}/{y}',
    attribution: TILE_ATTRIBUTION,
    maxZoom: TILE_MAX_ZOOM,
    storeAs: TILE_STORE === 'yes' ? service : null,
  };
}

export function configRoutes({ settings }: Services) {
  const config: ServerConfig = {
    tiles: tileConfig(settings),
    providers: settings.providers.map(({ id, NAME }) => ({ id, name: NAME })),
    sendsMail: settings.SMTP_URL !== undefined,
  };
  return new Hono().get('/config', (c) => c.json(config));
}
