import { aHarvest } from '../__tests__/support/farm';
import { isPush } from '../__tests__/support/standIn';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { confirmWith, openFromMore, roleOf } from './support/team';

test('Acceptance 11: Last Owner', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await openFromMore(page, 'Members');
  await button(page, 'Invite').click();
  await button(page, 'Worker').click();
  await expect(text(page, /Admits one Worker/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, /\(you\)/).click();
  await button(page, 'Make Manager').click();
  await expect(text(page, /A farm needs an Owner/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, /\(you\).*Owner/)).toBeVisible();
});

test('Acceptance 5: Season label', async ({ farm, openApp }) => {
  await farm.add('harvests', [
    aHarvest({ occurredAt: Date.parse('2025-12-03T10:00Z'), weightG: 100 }),
    aHarvest({ occurredAt: Date.parse('2026-02-10T10:00Z'), weightG: 250 }),
  ]);
  const page = await openApp(farm);
  await button(page, 'Charts').click();
  await expect(page.getByRole('img', { name: '2025/26, 0.35 kg' })).toBeVisible();
  await button(page, 'Earlier season').click();
  await expect(page.getByRole('img', { name: 'No plot, 0.35 kg' })).toBeVisible();
});

test('signing out first says how many changes are unsent', async ({ farm, openApp, server }) => {
  const page = await openApp(farm);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await button(page, '+ Harvest').click();
  await button(page, 'Weigh later').click();
  await expect(text(page, 'Undo')).toBeVisible();
  await page.goto(server.url);
  await openTab(page, 'Dogs');
  await button(page, 'Add dog').click();
  await field(page, 'Name').fill('Luna');
  await button(page, 'Save').click();
  await openFromMore(page, 'Sign out');
  await expect(text(page, /^2 changes have not been sent/)).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();
});

test('the Owner copies and revokes an invite, changes a role and removes a member', async ({
  farm,
  openApp,
}) => {
  const worker = await farm.join('worker');
  await worker.api('PATCH', '/me', { displayName: 'Picker' });
  await farm.add('harvests', [aHarvest()], worker);
  const page = await openApp(farm, farm.owner, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openFromMore(page, 'Members');
  await button(page, 'Invite').click();
  await confirmWith(page, 'Viewer');
  await confirmWith(page, 'Copy code');
  await expect(text(page, 'Code copied')).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  await button(page, new RegExp(code)).click();
  await confirmWith(page, 'Revoke');
  await expect(text(page, 'Open invites')).toBeHidden();

  await button(page, /Picker/).click();
  await confirmWith(page, 'Make Manager');
  await button(page, /Picker.*Manager/).click();
  await confirmWith(page, 'Remove from farm');
  await confirmWith(page, 'Remove from farm');
  await expect(button(page, /Picker/)).toBeHidden();
  await button(page, 'Back').click();
  await openTab(page, 'Harvest');
  await button(page, /^85 g/).click();
  await expect(text(page, 'Picker')).toBeVisible();
  await worker.api('DELETE', '/me');
  await page.reload();
  await expect(text(page, 'Former member')).toBeVisible();
});

test('a member is warned of unsent changes, then leaves', async ({ farm, openApp, server }) => {
  const manager = await farm.join('manager');
  const page = await openApp(farm, manager);
  server.misbehave({ status: 503, when: isPush });
  await openTab(page, 'Dogs');
  await button(page, 'Add dog').click();
  await field(page, 'Name').fill('Luna');
  await button(page, 'Save').click();
  await openFromMore(page, 'Members');
  await expect(button(page, 'Invite')).toBeHidden();
  await button(page, 'Leave farm').click();
  await expect(text(page, /^1 change has not been sent/)).toBeVisible();
  await confirmWith(page, 'Cancel');

  server.behave();
  await button(page, 'Leave farm').click();
  await confirmWith(page, 'Leave farm');
  await expect(text(page, /Start a notebook/)).toBeVisible();
  expect(await roleOf(farm, manager)).toBeUndefined();
  expect(await farm.rows('dogs')).toMatchObject([{ name: 'Luna' }]);
});

test('what needs the network says so', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await page.context().setOffline(true);
  await openTab(page, 'More');
  for (const [entry, exit] of [
    ['Members', 'Back'],
    ['Farm settings', 'Close'],
    [/^Your name/, 'Close'],
    ['Delete my data', 'Close'],
    [/^Switch farm/, null],
    ['Create farm', 'Close'],
    ['Accept invite', 'Close'],
  ]) {
    await button(page, entry).click();
    if (!exit) continue;
    await expect(text(page, 'This needs a connection.')).toBeVisible();
    await button(page, exit).click();
    await expect(text(page, 'This needs a connection.')).toBeHidden();
  }
});
