import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import type { Settings } from '../settings';

export const securityHeaders = ({ TILE_URL, PUBLIC_URL }: Settings) =>
  secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles inline.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A dog's photo is fetched with the token, or not yet uploaded, so it shows from memory.
      imgSrc: ["'self'", 'data:', 'blob:', ...(TILE_URL ? [new URL(TILE_URL).origin] : [])],
      connectSrc: ["'self'", 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    permissionsPolicy: { geolocation: ['self'], camera: ['self'], microphone: [], payment: [] },
    strictTransportSecurity: PUBLIC_URL ? 'max-age=31536000' : false,
    xFrameOptions: 'DENY',
  });

/** The web build. Every page is the same document; files with a hash in their name never change. */
export function webApp(root: string) {
  const page = serveStatic({ root, path: 'index.html' });
  return new Hono()
    .use(async (c, next) => {
      await next();
      const hashed = c.res.ok && /[-.][\da-f]{32}[.@]/.test(c.req.path);
      c.header('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root }))
    .get('*', (c, next) =>
      c.req.header('accept')?.includes('text/html') ? page(c, next) : next(),
    );
}
