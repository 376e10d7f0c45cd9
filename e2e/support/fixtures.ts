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

  /** Opens a browser of its own, signed in to a farm's Home. Any uncaught error fails the test. */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (farm, member = farm.owner, options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error()));
      const page = await context.newPage();
      await signIn(page, server, member.email);
      await button(page, new RegExp(farm.name)).click();
      await page.getByRole('tab').first().waitFor();
      return page;
    });
    server.behave();
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
});
