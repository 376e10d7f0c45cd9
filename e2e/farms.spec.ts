import { aHarvest } from '../__tests__/support/farm';
import { button, expect, field, openTab, signIn, test, text } from './support/fixtures';
import { confirmWith, openFromMore, storedKeys } from './support/team';

test('Acceptance 1: Create a farm', async ({ page, server }) => {
  await signIn(page, server, 'new.grower@example.com');
  await expect(text(page, /Start a notebook/)).toBeVisible();
  await button(page, 'Create farm').click();
  await field(page, 'Farm name').fill('North Oaks');
  await expect(button(page, 'Season starts in: November')).toBeVisible();
  await button(page, 'Create farm').click();
  await expect(page.getByRole('heading', { name: 'North Oaks' })).toBeVisible();
  await expect(text(page, '0.00 kg')).toBeVisible();
  await expect(text(page, /Nothing logged yet/)).toBeVisible();
});

test('the app reopens in the last farm with no network', async ({ farm, openApp }) => {
  await farm.add('harvests', [aHarvest({ weightG: 1005 })]);
  const page = await openApp(farm);
  await expect(text(page, '1.01 kg')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, '1.01 kg')).toBeVisible();
});

test('a changed form asks before the browser’s Back leaves it', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await openTab(page, 'More');
  await button(page, /^Switch farm/).click();
  await button(page, 'Create farm').click();
  await field(page, 'Farm name').fill('South Hazels');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Farm name')).toHaveValue('South Hazels');
  await button(page, 'Create farm').click();
  await expect(page.getByRole('heading', { name: 'South Hazels' })).toBeVisible();
  await expect(text(page, '0.00 kg')).toBeVisible();

  await openTab(page, 'More');
  await button(page, /^Switch farm/).click();
  await button(page, /North Oaks/).click();
  await expect(page.getByRole('heading', { name: 'North Oaks' })).toBeVisible();
});

test('an invite is accepted as typed, and a wrong one is refused', async ({
  page,
  server,
  farm,
}) => {
  const { code } = await farm.owner.api('POST', `${farm.path}/invites`, { role: 'worker' });
  await signIn(page, server, 'new.worker@example.com');
  await button(page, 'Accept invite').click();
  await field(page, 'Invite code').fill('NOSUCH22');
  await field(page, 'Invite code').press('Enter');
  await expect(text(page, 'Invite not valid')).toBeVisible();
  await field(page, 'Invite code').fill(` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
  await field(page, 'Invite code').press('Enter');
  await expect(page.getByRole('heading', { name: 'North Oaks' })).toBeVisible();
});

test('settings, name and theme change, leaving what another Manager set', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await openFromMore(page, 'Farm settings');
  await button(page, /^Time zone/).click();
  await field(page, 'Search').fill('Mars Olympus');
  await expect(text(page, /^Nothing matches/)).toBeVisible();
  await field(page, 'Search').fill('perth');
  await page.getByRole('radio', { name: /^Australia\/Perth/ }).click();
  await button(page, /^Currency/).click();
  await field(page, 'Search').fill('dollar australian');
  await page.getByRole('radio', { name: 'AUD · Australian dollars' }).click();
  await farm.owner.api('PATCH', farm.path, { name: 'Karri Hill' });
  await button(page, 'Save').click();
  await openTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'Karri Hill' })).toBeVisible();
  expect((await farm.owner.api('GET', '/farms')).farms).toMatchObject([
    { name: 'Karri Hill', currency: 'AUD', timeZone: 'Australia/Perth' },
  ]);

  await openFromMore(page, /^Your name/);
  await field(page, 'Your name').fill('Grower');
  await button(page, 'Save').click();
  await button(page, /^Theme/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main').last()).toHaveCSS('background-color', 'rgb(22, 20, 15)');
  await page.reload();
  await expect(button(page, /^Theme.*Dark/)).toBeVisible();
  await expect(button(page, /^Your name.*Grower/)).toBeVisible();
});

test('a sole Owner deletes their farm by its name, and only then their data', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await openFromMore(page, 'Delete my data');
  await confirmWith(page, 'Delete');
  await expect(text(page, /You are the only Owner of North Oaks/)).toBeVisible();
  await confirmWith(page, 'Close');

  await button(page, 'Farm settings').click();
  await button(page, 'Delete farm').click();
  await field(page, 'Type the farm’s name').fill('North');
  await button(page, 'Delete farm').click();
  await expect(text(page, 'This is not the farm’s name.')).toBeVisible();
  await field(page, 'Type the farm’s name').fill(farm.name);
  await button(page, 'Delete farm').click();
  await expect(text(page, /Start a notebook/)).toBeVisible();
  await expect(button(page, 'Back')).toBeHidden();

  expect(await storedKeys(page)).toContain(farm.owner.user.id);
  await button(page, 'Delete my data').click();
  await confirmWith(page, 'Delete');
  await expect(field(page, 'Email')).toBeVisible();
  expect(await storedKeys(page)).not.toContain(farm.owner.user.id);
  await expect(farm.owner.api('GET', '/farms')).rejects.toMatchObject({ status: 401 });
});
