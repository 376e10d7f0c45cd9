import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { aHarvest } from '../__tests__/support/farm';
import { createApi } from '../src/services/api';
import { button, expect, field, openTab, signIn, test, text } from './support/fixtures';
import { confirmWith, openFromMore, roleOf, storedKeys } from './support/team';

const loseNextReply = (server, method) =>
  server.misbehave({ dropReply: true, times: 1, when: (request) => request.method === method });

test('handing over asks first, shows progress, and survives lost replies', async ({
  farm,
  openApp,
  server,
}) => {
  const heir = await farm.join('manager', 'heir@example.com');
  const page = await openApp(farm);
  await openFromMore(page, 'Members');
  await button(page, /heir@example\.com/).click();
  await confirmWith(page, 'Make Owner');
  await expect(text(page, /can delete the farm/)).toBeVisible();
  loseNextReply(server, 'PATCH');
  await confirmWith(page, 'Make Owner');
  await expect(button(page, /Heir.*Owner/)).toBeVisible();

  await button(page, /\(you\)/).click();
  await confirmWith(page, 'Make Viewer');
  await expect(text(page, /Open invites pass/)).toBeVisible();
  server.misbehave({
    slowMs: 1500,
    dropReply: true,
    times: 1,
    when: ({ method }) => method === 'PATCH',
  });
  await confirmWith(page, 'Make Viewer');
  await expect(text(page, 'Waiting for the server…')).toBeVisible();
  await expect(text(page, /^Viewer$/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await roleOf(farm, heir)).toBe('owner');

  await button(page, 'Back').click();
  await button(page, 'Delete my data').click();
  loseNextReply(server, 'DELETE');
  await confirmWith(page, 'Delete');
  await expect(text(page, /^Your account was deleted/)).toBeVisible();
  expect(await storedKeys(page)).not.toContain(farm.owner.user.id);
});

test('joining asks for a name, and a second invite is left unused', async ({
  farm,
  page,
  server,
}) => {
  const invite = (role) => farm.owner.api('POST', `${farm.path}/invites`, { role });
  await signIn(page, server, 'info@a.example');
  await expect(text(page, 'info@a.example')).toBeVisible();
  await button(page, 'Accept invite').click();
  await field(page, 'Invite code').fill((await invite('viewer')).code);
  await field(page, 'Invite code').press('Enter');
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await field(page, 'Your name').fill('Ana');
  loseNextReply(server, 'POST');
  await field(page, 'Your name').press('Enter');
  await openFromMore(page, /^Switch farm/);
  await button(page, 'Accept invite').click();
  await expect(field(page, 'Your name')).toHaveValue('Ana');
  await field(page, 'Invite code').fill((await invite('worker')).code);
  await field(page, 'Invite code').press('Enter');
  await expect(text(page, 'Already a member')).toBeVisible();
});

test('a lost device is signed out, and a sign-out without signal is revoked later', async ({
  farm,
  openApp,
  server,
}) => {
  const page = await openApp(farm);
  await openFromMore(page, 'Signed-in devices');
  await expect(text(page, 'This device')).toBeVisible();
  await button(page, /Last used/).click();
  await confirmWith(page, 'Sign out');
  await expect(button(page, /Last used/)).toBeHidden();
  await expect(farm.owner.api('GET', '/me')).rejects.toMatchObject({ status: 401 });

  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(text(page, /nobody can sign in/)).toBeVisible();
  await confirmWith(page, 'Sign out');
  await expect(field(page, 'Email')).toBeVisible();
  const revoked = page.waitForResponse(/auth\/sign-out/);
  await page.context().setOffline(false);
  await revoked;
  const again = await server.signIn(farm.owner.email);
  expect((await again.api('GET', '/me/sessions')).sessions).toHaveLength(1);
});

test('a member who loses the farm, then the account, is told and keeps their find', async ({
  farm,
  openApp,
}) => {
  const worker = await farm.join('worker');
  await farm.add('harvests', [aHarvest()]);
  const page = await openApp(farm, worker);
  await button(page, '+ Harvest').click();
  await page.keyboard.type('137');
  await farm.owner.api('DELETE', `${farm.path}/members/${worker.user.id}`);
  await expect(text(page, 'You are no longer a member of this farm.')).toBeVisible({
    timeout: 30_000,
  });
  await expect(text(page, 'North Oaks')).toBeVisible();
  await button(page, 'See unsent entries').click();
  await expect(text(page, /137|half-filled|unfinished/i)).toBeVisible();

  await worker.api('DELETE', '/me');
  await page.reload();
  await expect(text(page, /^Your account was deleted/)).toBeVisible();
  expect(await storedKeys(page)).not.toContain('cache/');
  const download = page.waitForEvent('download');
  await button(page, 'Save them as a file').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('"137"');
  await button(page, 'Discard').click();
  await confirmWith(page, 'Discard');
  await expect.poll(() => storedKeys(page)).not.toContain(`user/${worker.user.id}`);
});

test('the Owner hides positions from a Worker, who sees a new member’s find by name', async ({
  farm,
  openApp,
}) => {
  const worker = await farm.join('worker', 'picker@example.com');
  const [owners, workers] = [await openApp(farm), await openApp(farm, worker)];
  await openTab(workers, 'Harvest');
  await openFromMore(owners, 'Members');
  await button(owners, /Picker/).click();
  await confirmWith(owners, 'Hide others’ positions');
  await expect(button(owners, /Picker.*positions are hidden/)).toBeVisible();

  const newcomer = await farm.join('worker', 'pau.roig@example.com');
  await farm.add('harvests', [aHarvest({ lat: 40.14, lng: -0.82, tree: 'R7-7' })], newcomer);
  await button(workers, /^85 g/).click();
  await expect(text(workers, 'Pau Roig')).toBeVisible();
  await expect(text(workers, 'Not shown to you')).toBeVisible({ timeout: 20_000 });
  await expect(text(workers, /R7-7/)).toBeHidden();
});

test('after five wrong codes, the right one asks for a new code', async ({ page, server }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto(server.url);
  await field(page, 'Email').fill(email);
  await field(page, 'Email').press('Enter');
  await field(page, 'Code').waitFor();
  for (const code of 'abcde')
    await createApi(server)('POST', '/auth/verify', { email, code }).catch(() => undefined);
  await field(page, 'Code').fill(server.codeFor(email));
  await button(page, 'Sign in').click();
  await expect(text(page, /Send a new code\.$/)).toBeVisible();
});
