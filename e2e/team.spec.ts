import { aHarvest } from '../__tests__/support/farm';
import { addDays, dayOf } from '../src/domain/calendar';
import { button, expect, field, openTab, test, text } from './support/fixtures';

async function openFromMore(page, name) {
  await openTab(page, 'More');
  await button(page, name).click();
}

test('Acceptance 7: Dog care due', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await openTab(page, 'Dogs');
  await button(page, 'Add dog').click();
  await field(page, 'Name').fill('Luna');
  await button(page, 'Save').click();
  await button(page, /Luna/).click();
  await button(page, 'Add care').click();
  await page.getByLabel('Next due date').fill(addDays(dayOf(Date.now(), farm.timeZone), 10));
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(button(page, /Luna · Vaccination.*Due in 10 days/)).toBeVisible();
});

test('Acceptance 8: Profitability', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await openFromMore(page, 'Accounting');
  for (const [kind, amount, category] of [
    ['Income', '1,200.00', 'Truffle sales'],
    ['Expense', '300.00', 'Fencing'],
  ]) {
    await button(page, 'Add transaction').click();
    await page.getByRole('radio', { name: kind }).click();
    await field(page, 'Amount').fill(amount);
    await field(page, 'Category').fill(category);
    await button(page, 'Save').click();
  }
  await expect(text(page, '€900.00')).toBeVisible();
});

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

test('a Worker is kept out of Accounting, and can delete their data', async ({
  farm,
  openApp,
  server,
}) => {
  const page = await openApp(farm, await farm.join('worker'));
  await page.goto(`${server.url}/accounting`);
  await expect(text(page, /does not open this screen/)).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'More');
  await expect(button(page, 'Members')).toBeVisible();
  await expect(button(page, 'Accounting')).toBeHidden();
  await button(page, 'Delete my data').click();
  await button(page, 'Delete').click();
  await expect(field(page, 'Email')).toBeVisible();
});

test('the Owner deletes a farm by typing its name', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await openFromMore(page, 'Farm settings');
  await button(page, 'Delete farm').click();
  await field(page, 'Type the farm’s name').fill(farm.name);
  await button(page, 'Delete farm').click();
  await expect(text(page, /Start a notebook/)).toBeVisible();
});

test('signing out first says how many changes are unsent', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await openTab(page, 'Dogs');
  await button(page, 'Add dog').click();
  await field(page, 'Name').fill('Luna');
  await button(page, 'Save').click();
  await openFromMore(page, 'Sign out');
  await expect(text(page, /^1 change has not been sent/)).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();
});
