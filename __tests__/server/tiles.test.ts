import { pino } from 'pino';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { imageTypeOf } from '@/domain/photos';

import { createApp } from '../../server/app';
import { readSettings } from '../../server/settings';
import { createTileProxy } from '../../server/tiles';
import { PLOT_A } from '../support/farm';
import { startStandIn } from '../support/standIn';
import { down, startTileService } from '../support/tileService';

const service = await startTileService(PLOT_A[0]);
const server = await startStandIn();
const { token } = await server.signIn();
afterAll(() => Promise.all([server.stop(), service.stop()]));
beforeEach(() => void Object.assign(service, { answer: undefined, requests: [] }));

function serverWith(env = {}) {
  const logged = [];
  const app = createApp({
    database: server.database,
    mailer: async () => undefined,
    settings: readSettings({ TILE_URL: service.template, TILE_RATE: '1000', ...env }),
    log: pino({}, { write: (line) => logged.push(line) }),
  });
  const get = (path, bearer = token) =>
    app.request(path, {
      headers: { Authorization: `Bearer ${bearer}`, 'x-forwarded-for': '192.0.2.7' },
    });
  return { get, logged };
}

test('a tile comes by the template, and the service learns nothing of who asked', async () => {
  const { get } = serverWith();
  const response = await get('/tiles/3/1/2?key=mine');
  expect(response.headers.get('content-type')).toBe('image/png');
  expect(imageTypeOf(new Uint8Array(await response.arrayBuffer()))).toBe('image/png');
  expect(service.requests).toMatchObject([
    { url: expect.stringMatching(/\/3\/2\/1\?key=secret$/) },
  ]);
  expect(JSON.stringify(service.requests)).not.toMatch(new RegExp(`${token}|192\\.0\\.2\\.7`));
  expect(await (await get('/config')).text()).not.toMatch(/secret|127\.0\.0\.1/);
});

test.each([
  ['/tiles/3/1/2', 'nobody', 401],
  ['/tiles/20/1/1', token, 404],
  ['/tiles/3/8/1', token, 404],
  ['/tiles/3/1/-1', token, 404],
  ['/tiles/3/1/2%2F..%2F', token, 404],
])('%s is not passed on (case %#)', async (path, bearer, status) => {
  expect((await serverWith().get(path, bearer)).status).toBe(status);
  expect(service.requests).toEqual([]);
});

test('the service is asked once for a tile, unless storing is forbidden', async () => {
  const { get } = serverWith();
  await Promise.all([get('/tiles/3/1/2'), get('/tiles/3/1/2')]);
  await get('/tiles/3/1/2');
  expect(service.requests).toHaveLength(1);

  const strict = serverWith({ TILE_STORE: 'no' });
  await strict.get('/tiles/3/1/2');
  await strict.get('/tiles/3/1/2');
  expect(service.requests).toHaveLength(3);
  expect((await (await strict.get('/config')).json()).tiles.storeAs).toBeNull();
});

test.each([
  ['an error', down],
  ['XML under status 200', () => new Response('<ServiceException/>')],
  ['a redirect', ({ url }) => Response.redirect(url.replace('/3/', '/4/'))],
  ['a huge picture', () => new Response(Buffer.alloc(2e6, '\xff\xd8\xff', 'latin1'))],
])('%s is a 502 that is not remembered, and is logged without the key', async (_, answer) => {
  const { get, logged } = serverWith();
  service.answer = answer;
  expect((await get('/tiles/3/1/2')).status).toBe(502);
  expect(service.requests).toHaveLength(1);
  expect(logged.join()).toContain('TILE_URL failed');
  expect(logged.join()).not.toContain('secret');
  service.answer = undefined;
  expect((await get('/tiles/3/1/2')).status).toBe(200);
});

test('the service gets four requests at a time, and one account cannot fill the queue', async () => {
  const { get } = serverWith();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  service.answer = () => held;
  const statuses = [];
  const asking = Array.from({ length: 30 }, async (_, x) =>
    statuses.push((await get(`/tiles/9/${x}/0`)).status),
  );
  await expect.poll(() => statuses, { timeout: 8000 }).toEqual(Array(6).fill(429));
  await expect.poll(() => service.requests).toHaveLength(4);
  release();
  await Promise.all(asking);
  expect(statuses.filter((status) => status === 200)).toHaveLength(24);
});

test('no second holds more requests than TILE_RATE, wherever it starts', async () => {
  vi.useFakeTimers({ now: 0, toFake: ['Date', 'setTimeout', 'setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const askedAt = [];
  service.answer = () => void askedAt.push(Date.now());
  const tile = createTileProxy(service.template, { settings: readSettings({ TILE_RATE: '3' }) });
  const ask = (x) => tile('someone', { z: 9, x, y: 0 });

  await ask(0);
  await vi.advanceTimersByTimeAsync(900);
  const asking = [1, 2, 3, 4, 5].map(ask);
  await Promise.all(asking.slice(0, 2));
  await vi.advanceTimersByTimeAsync(100);
  await asking[2];
  await vi.advanceTimersByTimeAsync(900);
  await Promise.all(asking);
  expect(askedAt).toEqual([0, 900, 900, 1000, 1900, 1900]);
});
