import { isPush } from '../__tests__/support/standIn';
import { button, expect, field, openTab, signIn, test, text } from './support/fixtures';

async function secondTab(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await button(tab, '+ Harvest').waitFor();
  return tab;
}

async function logFind(page, grams) {
  await button(page, '+ Harvest').click();
  await field(page, 'Weight').fill(String(grams));
  await button(page, 'Save').click();
  await button(page, '+ Harvest').waitFor();
}

const weightsOn = (farm) => async () =>
  (await farm.rows('harvests')).map(({ weightG }) => weightG).sort();

test('two tabs show each other’s finds, and one finishes the sync that the other left', async ({
  server,
  farm,
  openApp,
}) => {
  const first = await openApp(farm);
  const second = await secondTab(first);
  await logFind(first, 10);
  await expect(text(second, '10 g · 1 find')).toBeVisible();
  await expect(button(second, 'All sent')).toBeVisible();

  await first.context().setOffline(true);
  await logFind(second, 20);
  await logFind(first, 30);
  for (const tab of [first, second]) {
    await expect(text(tab, '60 g · 3 finds')).toBeVisible();
    await expect(button(tab, '2 waiting')).toBeVisible();
  }

  // Whichever tab sends first is closed once the server has stored its finds, before the reply.
  const sender = first.context().waitForEvent('request', (request) => {
    return isPush({ method: request.method(), url: request.url() });
  });
  let closed;
  server.misbehave({
    times: 1,
    dropReply: true,
    async when(request) {
      if (!isPush(request)) return false;
      await server.app.fetch(request);
      closed = (await sender).frame().page();
      await closed.close();
      return true;
    },
  });
  await first.context().setOffline(false);
  await expect.poll(() => closed?.isClosed()).toBe(true);
  const left = closed === first ? second : first;
  await expect(button(left, 'All sent')).toBeVisible();
  await expect(text(left, '60 g · 3 finds')).toBeVisible();
  expect(await weightsOn(farm)()).toEqual([10, 20, 30]);
});

test('signing out offline in one tab signs out both, and keeps the other’s find', async ({
  server,
  farm,
  openApp,
}) => {
  const first = await openApp(farm);
  const second = await secondTab(first);
  await first.context().setOffline(true);
  await logFind(second, 10);
  await openTab(first, 'More');
  await button(first, 'Sign out').click();
  await expect(text(first, /^1 change has not been sent/)).toBeVisible();
  await button(first.getByRole('dialog'), 'Sign out').click();
  for (const tab of [first, second]) await expect(field(tab, 'Email')).toBeVisible();

  await first.context().setOffline(false);
  await signIn(first, server, farm.owner.email);
  await button(second, new RegExp(farm.name)).click();
  await expect(text(second, '10 g · 1 find')).toBeVisible();
  await expect.poll(weightsOn(farm)).toEqual([10]);
});
