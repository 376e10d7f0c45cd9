import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener, type HttpBindings } from '@hono/node-server';

import { StartupError, type Settings } from './settings';

const GRACE_MS = 5000;
/** Longer than a proxy keeps an idle connection, or it would send on one that is just closing. */
const KEEP_ALIVE_MS = 125_000;
const SILENCE_MS = 5 * 60_000;

export type Bindings = HttpBindings & { stopping: AbortSignal };

export async function listen(
  handle: (request: Request, bindings: Bindings) => unknown,
  { HOST, PORT }: Pick<Settings, 'HOST' | 'PORT'>,
) {
  const stop = new AbortController();
  const listener = getRequestListener((request, bindings) =>
    handle(request, { ...(bindings as HttpBindings), stopping: stop.signal }),
  );
  const server = createServer((request, response) => void listener(request, response));
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  // An upload on one bar of signal may take any time, as long as it keeps coming.
  server.requestTimeout = 0;
  server.timeout = SILENCE_MS;
  await once(server.listen(PORT, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Set PORT to a free one.`
        : `Cannot listen on HOST ${HOST}, PORT ${PORT}: ${error.code}.`,
    );
  });
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`,
    /** Lets requests in flight finish, for a while. */
    async close() {
      stop.abort();
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearTimeout(deadline);
      clearInterval(sweep);
    },
  };
}
