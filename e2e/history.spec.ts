import { fillEveryTable, pushAs } from '../__tests__/support/everyTable';
import { aHarvest, createFarm, PLOT_A } from '../__tests__/support/farm';
import { openPhone } from '../__tests__/support/phone';
import { IRRIGATION } from './support/activities';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { inDetails, logFind, radio } from './support/harvest';

const named = async (member, displayName) => (
  await member.api('PATCH', '/me', { displayName }),
  member
);
const chooseDog = (page, name) =>
  inDetails(page, async () => {
    await button(page, /^Dog/).click();
    await radio(page.getByRole('dialog').last(), name).click();
  });
const card = (page, name) => page.getByRole('group', { name });

test("an entry's page shows who changed it, and puts the earlier value back", async ({
  farm,
  openApp,
}) => {
  const worker = await named(await farm.join('worker'), 'Picker');
  const [id] = await farm.add('harvests', [aHarvest({ weightG: 75 })], worker);
  await pushAs(worker, farm, [['harvests', 'update', { id, weightG: 25 }]]);
  await farm.owner.api('DELETE', `${farm.path}/members/${worker.user.id}`);
  const page = await openApp(farm);
  await openTab(page, 'Harvest');
  await button(page, /^25\sg.*Edited/).click();
  await expect(page.getByRole('listitem').first()).toContainText(/Picker.*Weight 75\sg → 25\sg/);
  await button(page, 'Put back what it was').click();
  await expect(text(page, /Weight 25\sg → 75\sg/)).toBeVisible();
  expect(await farm.rows('harvests')).toMatchObject([{ weightG: 75 }]);
});

test('whoever synced first and lost sees both versions, and can have theirs back', async ({
  server,
  farm,
  openApp,
}) => {
  const values = { litres: 1500, minutes: 60 };
  const [id] = await farm.add('activities', [
    { typeId: IRRIGATION, occurredAt: Date.now(), values },
  ]);
  const [plotId] = await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const other = await openPhone(server, farm, await named(await farm.join('manager'), 'Foreman'));
  await other.sync();
  const page = await openApp(farm);
  // A sender that names no device is told on every device of its user.
  await pushAs(farm.owner, farm, [
    ['activities', 'update', { id, values: { ...values, litres: 150 } }, { values }],
    ['plots', 'update', { id: plotId, polygon: PLOT_A.slice(1) }, { polygon: PLOT_A }],
  ]);
  await button(page, '+ Harvest').click();
  await other
    .write('activities')
    .update(other.row('activities', id), { values: { litres: 300, minutes: 75 } });
  await other.write('plots').update(other.row('plots', plotId), { polygon: PLOT_A.slice(0, 3) });
  await other.sync();
  for (const grams of [11, 12]) await logFind(page, grams);
  await button(page, 'Close').click();

  await expect(button(page, '2 entries were changed in two places')).toBeVisible();
  await button(page, '2 entries were changed in two places').click();
  const watering = card(page, /^Activity · Irrigation/);
  await expect(watering).toContainText(/North Oaks.*Foreman changed this after you/);
  await expect(watering).toContainText(/Now300\sLYours150\sL/);
  await expect(card(page, 'Plot · Plot A').getByRole('img', { name: '3 points' })).toHaveCount(2);
  await page.reload();
  await button(watering, 'Use the other version').click();
  await button(card(page, 'Plot · Plot A'), 'Leave as it is').click();
  await expect(text(page, /has reached the server/)).toBeVisible();
  expect((await farm.rows('activities'))[0].values).toEqual({ litres: 150, minutes: 75 });
});

test('Recently deleted holds every kind of entry, with who deleted it', async ({
  farm,
  openApp,
}) => {
  const rows = await fillEveryTable(farm);
  const manager = await named(await farm.join('manager'), 'Foreman');
  const tables = ['transactions', 'careEvents', 'harvests', 'hoses', 'plots'];
  await pushAs(
    manager,
    farm,
    tables.map((table) => [table, 'delete', { id: rows[table].id }]),
  );
  const page = await openApp(farm, farm.owner, { viewport: { width: 390, height: 1400 } });
  await button(page, '+ Harvest').click();
  await logFind(page, 99);
  await button(page, 'Undo').click();
  await expect.poll(async () => (await farm.rows('harvests'))[1]?.undone).toBe(true);
  await page.goto(new URL('/more', page.url()).href);
  await button(page, 'Recently deleted').click();
  await expect(page.getByText(/^Deleted by Foreman/)).toHaveCount(tables.length);
  await expect(button(page, 'Restore')).toHaveCount(tables.length);
  const hose = page
    .locator('div', { has: page.getByText(/^Hose · Row 1/) })
    .filter({ has: button(page, 'Restore') });
  await button(hose.last(), 'Restore').click();
  await expect(button(page, 'Restore')).toHaveCount(tables.length - 2);
  const deletedAt = async (table) => (await farm.rows(table))[0].deletedAt;
  await expect.poll(() => Promise.all(['plots', 'hoses'].map(deletedAt))).toEqual([null, null]);
});

test('a find whose dog was refused is one card, and its form points at the dog', async ({
  farm,
  openApp,
}) => {
  const manager = await farm.join('manager');
  const page = await openApp(farm, manager);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await openTab(page, 'Dogs');
  await button(page, 'Add dog').click();
  await field(page, 'Name').fill('Luna');
  await button(page, 'Save').click();
  await expect(text(page, 'Luna')).toBeVisible();
  await page.goto(new URL('/finds/new', page.url()).href);
  await chooseDog(page, 'Luna');
  await logFind(page, 88);
  await button(page, 'Undo').click();
  await expect(field(page, 'Weight')).toHaveValue('88');
  await field(page, 'Weight').fill('86');
  await button(page, 'Save').click();
  await farm.owner.api('PATCH', `${farm.path}/members/${manager.user.id}`, { role: 'worker' });
  await page.context().setOffline(false);

  await button(page, '2 need attention').click();
  await expect(card(page, /^Harvest · 86\sg/)).toContainText('Dog: Luna');
  await button(card(page, 'Dog · Luna'), 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText(/1 unsent entry names it.*Harvest · 86\sg/s);
  await button(page.getByRole('dialog'), 'Discard').click();
  await button(page, 'Correct').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/dog/i);
  await chooseDog(page, /^No/);
  await button(page, 'Save').click();
  await expect(text(page, /has reached the server/)).toBeVisible();
  expect(await farm.rows('harvests')).toMatchObject([{ weightG: 86, dogId: null }]);
});

test("a lost farm's entry reads in that farm's currency and time zone", async ({
  server,
  openApp,
}) => {
  const farm = await createFarm(server, {
    name: 'South Hazels',
    currency: 'AUD',
    timeZone: 'Australia/Perth',
  });
  const manager = await farm.join('manager');
  const page = await openApp(farm, manager);
  await page.clock.setFixedTime('2027-01-07T17:00:00Z');
  await page.goto(new URL('/accounting/new', page.url()).href);
  await field(page, /^Amount/).fill('250');
  await page.context().setOffline(true);
  await field(page, 'Category').fill('Diesel');
  await button(page, 'Save').click();
  await expect(field(page, 'Category')).toBeHidden();
  await farm.owner.api('DELETE', `${farm.path}/members/${manager.user.id}`);
  await page.context().setOffline(false);
  await button(page, '1 needs attention').last().click();
  await page.reload();
  await expect(card(page, /Diesel · A\$250\.00 · 8 Jan 2027/)).toContainText('South Hazels');
});
