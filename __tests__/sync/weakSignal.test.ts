import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { createApi } from '@/services/api';
import { watchServer } from '@/sync/watch';

import { pushAs } from '../support/everyTable';
import { aHarvest, createFarm, PLOT_A } from '../support/farm';
import { openPhone } from '../support/phone';
import { expectRefusal, serverForFile } from '../support/server';
import { ONE_BAR, slowLine } from '../support/slowLine';

const server = serverForFile();
let url;
beforeAll(async () => void (url = await server.listen()));

const finds = (count, values = {}) => Array.from({ length: count }, () => aHarvest(values));
const PATIENT = { timeout: 60_000, interval: 20 };

/** One bar of signal, with the line and the phone's clock both running this much faster. */
const HASTE = 20;

async function phoneOnOneBar(farm, onRequest = () => {}) {
  const line = await slowLine(url, {
    bitsPerSecond: ONE_BAR.bitsPerSecond * HASTE,
    roundTripMs: ONE_BAR.roundTripMs / HASTE,
  });
  onTestFinished(line.close);
  const started = Date.now();
  const now = () => started + (Date.now() - started) * HASTE;
  const through = async (address, init) => {
    await onRequest(line, init);
    return fetch(address, init);
  };
  const phone = await openPhone({ baseUrl: line.url, fetch: through }, farm, farm.owner, { now });
  return { phone, line };
}

test('a backlog and a first pull both get through a line that keeps being cut', async () => {
  const farm = await createFarm(server);
  let requests = 0;
  const cutEveryFourth = (line) => void (++requests % 4 === 0 && setTimeout(line.cut, 60));
  const { phone } = await phoneOnOneBar(farm, cutEveryFourth);
  await phone.sync();
  await phone.write('harvests').create(...finds(2000));
  const failures = [];
  while (!(await phone.sync())) failures.push(phone.queue.summary().attention);
  expect(failures).toContain(0);
  expect(failures.filter(Boolean)).toEqual([]);
  expect(phone.queue.list()).toEqual([]);
  expect(await farm.rows('harvests')).toHaveLength(2000);

  const { phone: second } = await phoneOnOneBar(farm, cutEveryFourth);
  while (!(await second.sync()));
  expect(second.rows('harvests')).toHaveLength(2000);
});

test('a day’s finds cost under 200 bytes each, there and back', async () => {
  const farm = await createFarm(server);
  const { phone, line } = await phoneOnOneBar(farm);
  await phone.sync();
  await phone.write('harvests').create(...finds(150));
  const before = line.bytes();
  expect(await phone.sync()).toBe(true);
  expect(line.bytes() - before).toBeLessThan(150 * 200);
});

test('a new phone has the plots early, shows progress, and sends a find meanwhile', async () => {
  const farm = await createFarm(server);
  await farm.add('harvests', finds(4000));
  await farm.add('plots', [{ name: 'Drawn last', polygon: PLOT_A }]);
  const find = aHarvest();
  const seen = [];
  const { phone } = await phoneOnOneBar(farm, async (_, { method }) => {
    const [plots, harvests] = [phone.rows('plots').length, phone.rows('harvests').length];
    seen.push({ method, plots, harvests, progress: phone.local.holdings.all()[farm.id]?.progress });
    if (seen.length === 2) await phone.write('harvests').create(find);
  });
  expect(await phone.sync()).toBe(true);

  const push = seen.find(({ method }) => method === 'POST');
  expect(push.plots).toBe(1);
  expect(push.progress).toBeCloseTo(push.harvests / 4000, 2);
  expect(push.progress).toBeLessThan(0.25);
  expect(phone.rows('harvests')).toHaveLength(4001);
  expect([
    phone.local.holdings.all()[farm.id]?.progress,
    phone.view.status(),
    phone.queue.list(),
  ]).toEqual([null, 'complete', []]);
});

test('pages of long notes are bounded in bytes, and pages asked for ahead leave no gap', async () => {
  const farm = await createFarm(server);
  const notes = 'é'.repeat(LIMITS.notes - 10);
  await farm.add('harvests', finds(1000));
  await farm.add(
    'harvests',
    finds(1000).map((find, count) => ({ ...find, notes: notes + count })),
  );
  await farm.add('harvests', finds(10_000));
  const sizes = [];
  async function measured(address, init) {
    const reply = await server.fetch(address, init);
    sizes.push((await reply.clone().arrayBuffer()).byteLength);
    return reply;
  }
  const phone = await openPhone({ ...server, fetch: measured }, farm, farm.owner, { now: () => 0 });
  await phone.sync();
  expect(phone.rows('harvests')).toHaveLength(12_000);
  expect(Math.max(...sizes)).toBeLessThan(LIMITS.pageBytes * 1.2);
  expect((await farm.owner.api('GET', `${farm.path}/changes`)).later).toEqual([]);
});

test('a reply may take any time while it keeps coming, and no time once it is silent', async () => {
  const dripping = createServer((request, response) => {
    let drops = request.url === '/silent' ? 2 : 30;
    const timer = setInterval(() => {
      if (drops-- > 0) return response.write(' ');
      clearInterval(timer);
      if (request.url !== '/silent') response.end('{"whole":true}');
    }, 100);
  });
  await once(dripping.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => dripping.close().closeAllConnections());
  const api = createApi({
    baseUrl: `http://127.0.0.1:${dripping.address().port}`,
    timeoutMs: 2000,
  });
  const silent = expectRefusal(api('GET', '/silent'), 0, 'unreachable');
  expect(await api('GET', '/slow')).toEqual({ whole: true });
  await silent;
});

test('a portal’s own JSON is not taken for the server’s word that a push arrived', async () => {
  const farm = await createFarm(server);
  const portal = async () => Response.json({ results: [], login: 'required' });
  const phone = await openPhone({ ...server, fetch: portal }, farm, farm.owner);
  await phone.write('harvests').create(aHarvest());
  expect(await phone.sync()).toBe(false);
  expect(phone.queue.summary().waiting).toBe(1);
});

test('a compressed body has the same limit as a plain one', async () => {
  const farm = await createFarm(server);
  const reply = await server.fetch(`${server.baseUrl}${farm.path}/changes`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${farm.owner.token}`, 'Content-Encoding': 'gzip' },
    body: gzipSync(`${' '.repeat(LIMITS.bodyBytes)}{"changes":[]}`),
  });
  expect(reply.status).toBe(413);
});

test('an idle app keeps one request open, and hears of its own farms only', async () => {
  const [farm, other] = [await createFarm(server), await createFarm(server)];
  const member = await farm.join('worker');
  const news = [];
  let requests = 0;
  const counted = (address, init) => (requests++, fetch(address, init));
  const listener = { onNews: (what) => news.push(what), onWatching: () => {} };
  onTestFinished(watchServer({ baseUrl: url, token: member.token, fetch: counted }, listener));
  const heard = (count) => vi.waitFor(() => expect(news).toHaveLength(count), PATIENT);
  await heard(1);

  await pushAs(other.owner, other, [['dogs', 'insert', { id: other.id, name: 'Luna' }]]);
  await new Promise((resolve) => setTimeout(resolve, 1500));
  expect([news.length, requests]).toEqual([1, 2]);
  await farm.add('harvests', finds(1));
  await heard(2);
  await farm.owner.api('PATCH', `${farm.path}/members/${member.user.id}`, { role: 'viewer' });
  await heard(3);
  expect(news.slice(1)).toEqual([{ team: false }, { team: true }]);
});
