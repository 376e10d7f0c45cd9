import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import type { Settings } from '../settings';

/** No setting may shape the policy: a service worker keeps the one that it was installed with. */
export const securityHeaders = ({ PUBLIC_URL }: Settings) =>
  secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles inline.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // Photos and tiles are fetched with the token, so they show from memory.
      imgSrc: ["'self'", 'data:', 'blob:'],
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

/** A file with a hash in its name never changes. */
export const HASHED_NAME = /[-.][\da-f]{32}[.@]/;

/** The web build. Every page is the same document. */
export function webApp(root: string) {
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  return new Hono()
    .use(async (c, next) => {
      await next();
      const hashed = c.res.ok && HASHED_NAME.test(c.req.path);
      c.header('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', (c, next) =>
      c.req.header('accept')?.includes('text/html') ? page(c, next) : next(),
    );
}
