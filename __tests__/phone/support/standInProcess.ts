import { Hono } from 'hono';

import { listen } from '../../../server/listen';
import { createFarm } from '../../support/farm';
import { startStandIn } from '../../support/standIn';

// The server cannot load inside Jest's React Native environment, so it runs beside it.
async function main() {
  const server = await startStandIn();
  const app = new Hono()
    .post('/test/farm', async (c) => {
      const { role, rows, settings } = await c.req.json();
      const farm = await createFarm(server, settings);
      for (const [table, entries] of Object.entries(rows)) await farm.add(table, entries);
      return c.json({ farm, member: role === 'owner' ? farm.owner : await farm.join(role) });
    })
    .get('/test/code/:email', (c) => c.json(server.codeFor(c.req.param('email'))))
    .all('*', (c) => server.app.fetch(c.req.raw, c.env));
  process.send((await listen(app.fetch, { HOST: '127.0.0.1', PORT: 0 })).url);
  process.on('disconnect', () => process.exit());
}

void main();
