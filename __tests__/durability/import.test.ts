import { build } from 'esbuild';
import { beforeAll, expect, test } from 'vitest';

import { importPath } from '@/features/import/choices';

import { createFarm } from '../support/farm';
import { importFile, liveRows, manyFinds } from '../support/importing';
import { emptyDatabase, frontOf, serverProcesses } from '../support/serverProcess';

const start = serverProcesses();

beforeAll(() =>
  build({
    entryPoints: ['server/import/worker.ts'],
    outfile: 'dist/importWorker.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
  }),
);

test('an import that the server dies in is gone at its next start', async () => {
  const settings = await emptyDatabase();
  const server = await frontOf(start(settings));
  const farm = await createFarm(server);
  const file = manyFinds(4000);

  const response = await server.fetch(importPath(farm.id, { into: 'harvests', name: 'a.csv' }), {
    method: 'POST',
    body: file,
    headers: { Authorization: `Bearer ${farm.owner.token}`, Accept: 'text/event-stream' },
  });
  const { value } = await response.body.getReader().read();
  await server.process.kill();
  expect(Buffer.from(value).toString()).toMatch(/^data: {"progress":0\./);

  await server.switchTo(start(settings));
  expect([await liveRows(farm, 'harvests'), await liveRows(farm, 'plots')]).toEqual([[], []]);
  expect((await importFile(farm, file)).added).toBe(4000);
  expect(await liveRows(farm, 'harvests')).toHaveLength(4000);
});
