import { pino } from 'pino';

import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { down, startTileService } from '../__tests__/support/tileService';
import { createApp } from '../server/app';
import { listen } from '../server/listen';
import { WEB_DIR } from '../server/paths';
import { readSettings } from '../server/settings';
import { test as base, button, expect, openTab, signIn, text } from './support/fixtures';
import { canvas, centreOf, drag, drawn, pinch, tapOn } from './support/map';

const MARK = { lat: 40.14035, lng: -0.8196 };

const test = base.extend({
  tiles: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    async ({}, provide) => {
      const tiles = await startTileService(MARK);
      await provide(tiles);
      await tiles.stop();
    },
    { scope: 'worker' },
  ],
  serverEnv: [
    ({ tiles }, provide) =>
      provide({ TILE_URL: tiles.template, TILE_ATTRIBUTION: 'Test imagery', TILE_RATE: '1000' }),
    { scope: 'worker' },
  ],
  mapPage: async ({ farm, openApp, tiles }, provide) => {
    Object.assign(tiles, { answer: undefined, requests: [] });
    await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
    await farm.add('harvests', [aHarvest(MARK)]);
    await provide(await openApp(farm, farm.owner, { hasTouch: true }));
  },
});

/** The middle of the survey mark, from the screen's own pixels. */
async function paintedMark(page) {
  const picture = (await page.screenshot()).toString('base64');
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const [xs, ys] = [[], []];
    for (let pixel = 0; pixel < data.length / 4; pixel++) {
      const [red, green, blue] = data.subarray(pixel * 4, pixel * 4 + 3);
      if (Math.min(red, blue) - green < 100) continue;
      xs.push(pixel % image.width);
      ys.push(Math.floor(pixel / image.width));
    }
    const middle = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
    return { x: middle(xs) + 0.5, y: middle(ys) + 0.5 };
  }, picture);
}

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

// First, while the server has no tile in its cache.
test('failing tiles leave a plain map that works, says so, and tries again', async ({
  mapPage: page,
  tiles,
}) => {
  tiles.answer = down;
  await openTab(page, 'Map');
  await expect.poll(() => tiles.requests.length).toBeGreaterThan(0);
  await expect(drawn(page, 'plot-lines')).toBeVisible();
  await button(page, 'Zoom out').click();
  await expect(text(page, '50 m')).toBeVisible();
  expect(await paintedMark(page)).toEqual({ x: NaN, y: NaN });
  await expect(text(page, 'Imagery is missing here')).toBeVisible();
  tiles.answer = undefined;
  await expect(text(page, 'Imagery is missing here')).toBeHidden({ timeout: 40_000 });
  await tapOn(page, drawn(page, 'first-pins'));
  await expect(page.getByRole('img', { name: 'Where it was found' })).toBeVisible();
});

test('a pin stays on its spot of the imagery through pan, pinch and wheel', async ({
  mapPage: page,
  tiles,
}) => {
  await openTab(page, 'Map');
  await expect(text(page, 'Test imagery')).toBeVisible();
  const pin = () => centreOf(drawn(page, 'first-pins'));
  const plotWidth = async () => (await drawn(page, 'plot-lines').boundingBox()).width;
  const expectAligned = () =>
    expect.poll(async () => gap(await paintedMark(page), await pin())).toBeLessThan(1.5);
  await expectAligned();

  const fitted = await pin();
  await drag(page, canvas(page), 30, -40);
  await expect.poll(async () => gap(await pin(), fitted)).toBeGreaterThan(35);
  await expectAligned();

  // Both kinds of zoom keep the ground under the fingers, or the pointer, where it is.
  const held = await pin();
  const before = await plotWidth();
  await pinch(page, held, 60, 200);
  await expect.poll(plotWidth).toBeGreaterThan(before * 1.8);
  await expectAligned();
  expect(gap(await pin(), held)).toBeLessThan(12);

  const pinched = { at: await pin(), width: await plotWidth() };
  await page.mouse.move(pinched.at.x, pinched.at.y);
  await page.mouse.wheel(0, -200);
  await expect.poll(plotWidth).toBeGreaterThan(pinched.width * 1.9);
  await expectAligned();
  expect(gap(await pin(), pinched.at)).toBeLessThan(3);
  expect(Math.max(...tiles.requests.map(({ zoom }) => zoom))).toBe(19);

  await button(page, 'Back to the farm').click();
  await expect.poll(async () => gap(await pin(), fitted)).toBeLessThan(1);
  await expectAligned();
});

test('a kept map opens without signal, and can be removed', async ({ mapPage: page, server }) => {
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).host));
  await page.evaluate(() => navigator.serviceWorker.ready);
  await openTab(page, 'More');
  await button(page, 'Map without signal').click();
  await expect(text(page, /^about [\d.]+ MB$/)).toBeVisible();
  server.misbehave({ offline: true, when: ({ url }) => url.includes('/tiles/18/') });
  await button(page, 'Keep this farm’s map on the phone').click();
  await expect(button(page, 'Download the rest')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('alert')).toBeVisible();

  // Only the coarser tiles are there, and they are enlarged.
  await page.context().setOffline(true);
  await page.goto(`${server.url}/map`);
  await button(page, 'Zoom in').click();
  await expect
    .poll(async () => gap(await paintedMark(page), await centreOf(drawn(page, 'first-pins'))))
    .toBeLessThan(12);

  server.behave();
  await page.context().setOffline(false);
  await button(page, 'Map without signal').click();
  await button(page, 'Download the rest').click();
  await expect(text(page, 'This farm’s map works without signal.')).toBeVisible({
    timeout: 60_000,
  });
  await page.context().setOffline(true);
  await button(page, 'Remove the imagery').click();
  await button(page.getByRole('dialog'), 'Remove the imagery').click();
  await expect(button(page, 'Keep this farm’s map on the phone')).toBeVisible();
  await page.goto(`${server.url}/map`);
  await expect(text(page, 'Imagery is missing here')).toBeVisible();
  expect([...hosts].filter(Boolean)).toEqual([new URL(server.url).host]);
});

test('imagery reaches a browser that installed the app before it was set', async ({
  farm,
  page,
  server,
  tiles,
}) => {
  await farm.add('harvests', [aHarvest(MARK)]);
  const settings = readSettings({});
  const before = createApp({ database: server.database, settings, log: pino() }, WEB_DIR);
  let isSet = false;
  const http = await listen(
    (request, bindings) =>
      (isSet || request.url.includes('/auth/') ? server.app : before).fetch(request, bindings),
    { HOST: '127.0.0.1', PORT: 0 },
  );
  await signIn(page, { ...server, url: http.url }, farm.owner.email);
  await button(page, new RegExp(farm.name)).click();
  await openTab(page, 'Map');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect(drawn(page, 'first-pins')).toBeVisible();
  await expect(text(page, 'Test imagery')).toBeHidden();

  isSet = true;
  tiles.answer = undefined;
  expect((await page.reload()).fromServiceWorker()).toBe(true);
  await expect.poll(async () => (await paintedMark(page)).x).toBeGreaterThan(0);
  await page.close();
  await http.close();
});
