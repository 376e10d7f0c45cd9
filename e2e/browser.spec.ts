import { button, expect, field, openTab, signIn, test, text } from './support/fixtures';

// What a browser does to an app, and the invite link that opens in one.

async function logFind(page, digit) {
  await button(page, '+ Harvest').click();
  await button(page, digit).click();
  await button(page, 'Save').click();
}

test('a signal that returns without an event only delays the sync', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await page.context().setOffline(true);
  await logFind(page, '7');
  await expect(text(page, /add the notebook to your Home Screen/)).toBeVisible();
  // netinfo listens to `navigator.connection`, whose event Chromium can leave out.
  await page.evaluate(() =>
    navigator.connection.addEventListener(
      'change',
      (event) => event.stopImmediatePropagation(),
      true,
    ),
  );
  await page.context().setOffline(false);
  await expect.poll(() => farm.rows('harvests'), { timeout: 30_000 }).toHaveLength(1);
  await expect(text(page, /add the notebook to your Home Screen/)).toBeHidden();
});

test('a database connection closed without an event is opened again', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await page.addInitScript(() => {
    const { open } = IDBFactory.prototype;
    window.connections = [];
    IDBFactory.prototype.open = function (...names) {
      const request = open.apply(this, names);
      request.addEventListener('success', () => window.connections.push(request.result));
      return request;
    };
  });
  await page.reload();
  await button(page, '+ Harvest').click();
  await button(page, '7').click();
  await page.evaluate(() => window.connections.forEach((connection) => connection.close()));
  await button(page, 'Save').click();
  await expect.poll(() => farm.rows('harvests')).toMatchObject([{ weightG: 7 }]);
});

test('an invite link outlasts the sign-in, and joins the farm', async ({
  farm,
  openApp,
  page,
  server,
}) => {
  const { code } = await farm.owner.api('POST', `${farm.path}/invites`, { role: 'worker' });
  const owner = await openApp(farm);
  await openTab(owner, 'More');
  await button(owner, /^Members/).click();
  await button(owner, new RegExp(code)).click();
  await button(owner, 'Link and QR code').click();
  await expect(owner.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();

  await page.goto(await text(owner, /\/join\?code=/).textContent());
  await expect(text(page, /^You are invited to a farm on/)).toBeVisible();
  await signIn(page, server, `ana.soler.${code.toLowerCase()}@example.com`);
  await expect(field(page, 'Invite code')).toHaveValue(code);
  await button(page, 'Accept invite').click();
  await expect(page.getByRole('heading', { name: farm.name })).toBeVisible();
  await page.reload();
  await expect(button(page, '+ Harvest')).toBeVisible();
});
