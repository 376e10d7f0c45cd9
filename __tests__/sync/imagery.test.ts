import { afterAll, beforeEach, expect, test } from 'vitest';

import { aheadOfTiles, SEEN_LIMIT_BYTES, sizeOf, TileStore } from '@/db/tiles';
import { createApi } from '@/services/api';
import { Imagery } from '@/sync/imagery';

import { PLOT_A } from '../support/farm';
import { memoryFiles } from '../support/memoryFiles';
import { startStandIn } from '../support/standIn';
import { startTileService } from '../support/tileService';

const service = await startTileService(PLOT_A[0]);
const server = await startStandIn({
  env: { TILE_URL: service.template, TILE_RATE: '1000' },
});
const { token } = await server.signIn();
afterAll(() => Promise.all([server.stop(), service.stop()]));
beforeEach(() => server.behave());

const KEYS = Array.from({ length: 20 }, (_, column) => `9-${column}-7`);
service.answer = ({ column }) => (column === 3 ? new Response(null, { status: 404 }) : undefined);

/** As after a start of the app. */
async function open(files, source = 'first') {
  const asked = [];
  const fetch = (url, init) => (asked.push(url), server.fetch(url, init));
  const store = new TileStore(files, 'user');
  await store.serve(source);
  const imagery = new Imagery(createApi({ ...server, fetch, token }), store, 'farm');
  return { imagery, store, asked };
}

test('a download cut short resumes after a restart, and then needs no signal', async () => {
  const files = memoryFiles();
  const first = await open(files);
  server.misbehave({ offline: true, when: ({ url }) => Number(url.split('/').at(-2)) >= 8 });
  await first.imagery.keep(KEYS);
  expect(first.imagery.download()).toMatchObject({ done: 8, failure: { code: 'unreachable' } });

  server.behave();
  const { imagery, asked } = await open(files);
  await imagery.keep(KEYS);
  expect(imagery.download()).toEqual({ done: 20, running: false });
  expect(asked).toHaveLength(12);

  server.misbehave({ offline: true });
  const tiles = await Promise.all(KEYS.map((key) => imagery.look(key)));
  expect(tiles.map(({ length }) => length > 0)).toEqual(KEYS.map((key) => key !== '9-3-7'));
  await imagery.remove();
  await expect(imagery.look(KEYS[0])).rejects.toMatchObject({ code: 'unreachable' });
});

test('a download stops when told to', async () => {
  const { imagery } = await open(memoryFiles());
  imagery.subscribe(() => imagery.download().done === 5 && imagery.stop());
  await imagery.keep(KEYS);
  expect(imagery.download().done).toBeLessThan(8);
});

test('the oldest seen tiles make way at the limit, and kept ones never do', async () => {
  const { store } = await open(memoryFiles());
  const fifth = new Uint8Array(SEEN_LIMIT_BYTES / 5);
  await store.keep('farm', 'kept', fifth);
  for (const key of KEYS.slice(0, 7)) await store.remember(key, fifth);
  expect((await store.listSeen()).map(({ name }) => name)).toEqual(KEYS.slice(2, 7));
  expect(sizeOf(await store.listKept('farm'))).toBe(fifth.length);
});

test.each([
  ['the same service', 'first', true],
  ['another service', 'second', false],
  ['a ban on storing', null, false],
])('what was seen, after %s', async (_, source, remains) => {
  const files = memoryFiles();
  await (await open(files)).imagery.look(KEYS[0]);
  const { imagery } = await open(files, source);
  expect(Boolean(await imagery.stored(KEYS[0]))).toBe(remains);
  await imagery.look(KEYS[1]);
  expect(files.all.size > 0).toBe(source !== null);
});

test('a nearly full device shows tiles and stores none', async () => {
  const files = memoryFiles(90e6);
  const { imagery } = await open(files);
  expect((await imagery.look(KEYS[0])).length).toBeGreaterThan(0);
  await imagery.keep(KEYS);
  expect(imagery.download()).toMatchObject({ done: 0, failure: expect.any(Error) });
  expect(files.all.size).toBe(0);
});

test('tiles give way to an entry that finds the device full', async () => {
  const files = memoryFiles();
  await (await open(files)).imagery.keep(KEYS);
  const written = [];
  const storage = {
    async write(entries) {
      if (files.all.size > 0) throw new Error('database or disk is full');
      written.push(...entries);
    },
  };
  await aheadOfTiles(storage, files).write([['queue/1', 'a find']]);
  expect(written).toEqual([['queue/1', 'a find']]);
});

test('a download that the signal cut goes on when the server is heard again', async () => {
  const { imagery } = await open(memoryFiles());
  server.misbehave({ offline: true });
  await imagery.keep(KEYS);
  server.behave();
  imagery.resume();
  await expect.poll(imagery.download, { timeout: 60_000 }).toEqual({ done: 20, running: false });
});

test('a map of which the service has no picture is not called kept', async () => {
  const { imagery, store } = await open(memoryFiles());
  await imagery.keep(['9-3-1', '9-3-2']);
  expect(imagery.download().failure).toMatchObject({ code: 'noImagery' });
  expect(await store.listKept('farm')).toEqual([]);
});
