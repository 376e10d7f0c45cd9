import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';

import { LIMITS } from '@/domain/limits';

import { requireSession } from './auth/sessions';
import { compressReplies } from './http/compress';
import type { Services } from './http/context';
import { answerFailures } from './http/failures';
import { Refusal } from './http/refusal';
import { securityHeaders, webApp } from './http/web';
import { bagRoutes } from './routes/bags';
import { changeRoutes } from './routes/changes';
import { configRoutes } from './routes/config';
import { farmRoutes } from './routes/farms';
import { healthRoutes } from './routes/health';
import { importRoutes, IMPORTS_PATH } from './routes/imports';
import { inviteRoutes } from './routes/invites';
import { meRoutes } from './routes/me';
import { mediaRoutes } from './routes/media';
import { memberRoutes } from './routes/members';
import { signInRoutes } from './routes/signIn';
import { tileRoutes } from './routes/tiles';
import { watchRoutes } from './routes/watch';

const SIGNED_IN_PATHS = ['/me/*', '/farms/*', '/invites/*', '/tiles/*'];

const ROUTES = [
  healthRoutes,
  configRoutes,
  signInRoutes,
  meRoutes,
  watchRoutes,
  farmRoutes,
  memberRoutes,
  inviteRoutes,
  changeRoutes,
  bagRoutes,
  mediaRoutes,
  importRoutes,
  tileRoutes,
];

export function createApp(services: Services, webRoot?: string): Hono {
  const app = new Hono();
  app.use(securityHeaders(services.settings), compressReplies, async (c, next) => {
    await next();
    if (!c.res.headers.has('Cache-Control')) c.header('Cache-Control', 'no-store');
  });
  const smallBody = bodyLimit({
    maxSize: LIMITS.bodyBytes,
    onError: (c) => c.json(new Refusal(413, 'tooLarge').body, 413),
  });
  // An import has limits of its own, and is read only once its sender is known.
  app.use(except(IMPORTS_PATH, smallBody));
  for (const path of SIGNED_IN_PATHS) app.use(path, requireSession(services.database));
  for (const routes of ROUTES) app.route('/', routes(services) as Hono);
  if (webRoot) app.route('/', webApp(webRoot));

  app.notFound((c) => c.json(new Refusal(404, 'notFound').body, 404));
  app.onError(answerFailures(services.log));
  return app;
}
