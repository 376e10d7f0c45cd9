import { test as base, expect } from '@playwright/test';

import { createFarm } from '../../__tests__/support/farm';
import { startStandIn } from '../../__tests__/support/standIn';
import { WEB_DIR } from '../../server/paths';

export { expect };

/** Visible only: screens out of view stay in the page. */
export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const text = (page, content) =>
  page
    .getByText(content, { exact: typeof content === 'string' })
    .filter({ visible: true })
    .first();
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function signIn(page, server, email) {
  await page.goto(server.url);
  await field(page, 'Email').fill(email);
  await field(page, 'Email').press('Enter');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.codeFor(email));
  await button(page, 'Sign in').click();
}

/** Runs in the page. A script clicks faster than any hand, so its clicks are dated a second apart. */
function spaceOutClicks() {
  let time = 0;
  function date(event) {
    time += window.nextClickAfterMs ?? 1000;
    delete window.nextClickAfterMs;
    Object.defineProperty(event, 'timeStamp', { value: time });
  }
  addEventListener('click', date, true);
}

/** Dated a quarter of a second after the last click, however slow the machine is. */
export async function secondTapAt(page, { x, y }) {
  await page.evaluate(() => (window.nextClickAfterMs = 250));
  await page.mouse.click(x, y);
  await page.evaluate(() => delete window.nextClickAfterMs);
}

/** Taps twice on one spot, as a glove does. The second tap lands on whatever is there by then. */
export async function doubleTap(control) {
  const page = control.page();
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  await control.click();
  await page.waitForTimeout(150);
  await secondTapAt(page, { x: x + width / 2, y: y + height / 2 });
}

/** Returns the page's uncaught errors, as they come. */
async function watch(context) {
  const errors = [];
  context.on('weberror', (event) => errors.push(event.error()));
  await context.addInitScript(spaceOutClicks);
  return errors;
}

export const test = base.extend({
  /** Settings for the server, as in `test.use({ serverEnv: { TILE_URL } })`. */
  serverEnv: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnv }, provide) => {
      const server = await startStandIn({ env: serverEnv, webRoot: WEB_DIR });
      await provide({ ...server, url: await server.listen() });
      await server.stop();
    },
    { scope: 'worker' },
  ],

  farm: async ({ server }, provide) => provide(await createFarm(server)),

  /** Any uncaught error fails the test, here and in `openApp`. */
  context: async ({ context }, provide) => {
    const errors = await watch(context);
    await provide(context);
    expect(errors).toEqual([]);
  },

  /** Opens a browser of its own, signed in to a farm's Home. */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (farm, member = farm.owner, options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      errors.push(await watch(context));
      const page = await context.newPage();
      await signIn(page, server, member.email);
      await button(page, new RegExp(farm.name)).click();
      await page.getByRole('tab').first().waitFor();
      return page;
    });
    server.behave();
    for (const context of contexts) await context.close();
    expect(errors.flat()).toEqual([]);
  },
});
