import { appendFile, cp, readFile, rm, writeFile } from 'node:fs/promises';

import { startStandIn } from '../__tests__/support/standIn';
import { createFarm } from '../__tests__/support/farm';
import { WEB_DIR } from '../server/paths';
import { writeServiceWorker } from '../scripts/web/finish';
import { button, expect, field, signIn, test, text } from './support/fixtures';
import {
  addPlotA,
  harvestsOf,
  logFind,
  spot,
  tapDigits,
  walkTo,
  WITH_GPS,
} from './support/harvest';

const untilCached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('30 finds along a track survive an offline reload', async ({ farm, openApp }) => {
  const plotId = await addPlotA(farm);
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await button(page, '+ Harvest').click();
  await expect(text(page, '±5 m · Plot A')).toBeVisible();
  await untilCached(page);
  await page.context().setOffline(true);
  const steps = Array.from({ length: 30 }, (_, step) => step);
  for (const step of steps) {
    await walkTo(page, spot(step, 6 + (step % 2)));
    await logFind(page, step + 1);
  }
  await page.reload();
  await expect(text(page, 'Today: 30 finds · 465 g')).toBeVisible();
  const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(fonts).toEqual(['loaded', 'loaded', 'loaded']);
  await page.context().setOffline(false);
  await harvestsOf(farm).toMatchObject(
    steps.map((step) => ({ weightG: step + 1, lat: spot(step).latitude, plotId })),
  );
});

test('a new version waits for the next start, and no API reply or portal is ever cached', async ({
  page,
}, { outputDir }) => {
  const webRoot = `${outputDir}/web`;
  await cp(WEB_DIR, webRoot, { recursive: true });
  const server = await startStandIn({ webRoot });
  try {
    const farm = await createFarm(server);
    await signIn(page, { ...server, url: await server.listen() }, farm.owner.email);
    await untilCached(page);
    await button(page, new RegExp(farm.name)).click();
    await button(page, '+ Harvest').click();
    await tapDigits(page, 6);

    await appendFile(`${webRoot}/index.html`, '<template id="newer"></template>');
    await writeServiceWorker(webRoot);
    for (const name of ['index.html', 'service-worker.js']) await rm(`${webRoot}/${name}.br`);
    const update = () =>
      page.evaluate(async () => {
        const { installing } = await (await navigator.serviceWorker.ready).update();
        return new Promise((resolve) => {
          installing.onstatechange = ({ target: { state } }) =>
            ['activated', 'redundant'].includes(state) && resolve(state);
        });
      });
    const newer = await readFile(`${webRoot}/index.html`);
    await writeFile(`${webRoot}/index.html`, '<h1>Log in to the hotel Wi-Fi</h1>');
    expect(await update()).toBe('redundant');
    await writeFile(`${webRoot}/index.html`, newer);
    expect(await update()).toBe('activated');

    await tapDigits(page, 2);
    await expect(field(page, 'Weight')).toHaveValue('62');
    await button(page, 'Save').click();
    await harvestsOf(farm).toMatchObject([{ weightG: 62 }]);
    await expect(page.locator('#newer')).toHaveCount(0);
    await page.reload();
    await expect(page.locator('#newer')).toHaveCount(1);

    const cached = await page.evaluate(async () => {
      const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const requests = await Promise.all(opened.map((cache) => cache.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(cached).toContain('/index.html');
    expect(cached.filter((path) => !/\.(html|js|woff2|ttf|png)$/.test(path))).toEqual([]);
  } finally {
    await page.close();
    await server.stop();
  }
});
