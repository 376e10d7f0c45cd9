import { readFileSync } from 'node:fs';

import { randomUUID } from 'node:crypto';

import { button, expect, field, openTab, test, text } from './support/fixtures';
import {
  addPlotA,
  harvestsOf,
  logFind,
  radio,
  SHED,
  spot,
  stored,
  tapDigits,
  walkTo,
  WITH_GPS,
} from './support/harvest';

const title = (page, name) => page.getByRole('heading', { name, exact: true });

async function openForm(farm, openApp) {
  await farm.owner.api('PATCH', '/me', { displayName: 'Ana Marín' });
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await button(page, '+ Harvest').click();
  await walkTo(page, spot());
  return page;
}

test('bags keep their time and place until weighed, and their numbers then restart', async ({
  farm,
  openApp,
}) => {
  const plotId = await addPlotA(farm);
  const page = await openForm(farm, openApp);
  for (const number of [1, 2, 3]) {
    await walkTo(page, spot(number, 5 + number));
    await radio(page, 'First').click();
    await button(page, 'Weigh later').dblclick();
    await expect(text(page, `Bag AM-${number}`)).toBeVisible();
  }
  await expect(text(page, 'Stays on this device until weighed')).toBeVisible();
  const baggedAt = Date.now();
  await walkTo(page, SHED);
  await button(page, 'Close').click();
  await page.reload();
  await expect(text(page, '0 g · 0 finds')).toBeVisible();
  await button(page, /^3 to weigh/).click();

  await button(page, 'Skip').click();
  await expect(title(page, 'Bag AM-2')).toBeVisible();
  await radio(page, 'Extra').click();
  await logFind(page, 2);
  await button(page, 'Undo').click();
  await expect(title(page, 'Bag AM-2')).toBeVisible();
  await tapDigits(page, 0);
  await button(page, 'Save and next').dblclick();
  await expect(title(page, 'Bag AM-3')).toBeVisible();
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(title(page, 'Bag AM-1')).toBeVisible();
  await tapDigits(page, 10);
  await stored(page, '"weight":"10"');
  await page.reload();
  await expect(field(page, 'Weight')).toHaveValue('10');
  await button(page, 'Save and next').click();
  await expect(text(page, 'Every bag is weighed.')).toBeVisible();
  await button(page, 'Done').click();

  await harvestsOf(farm).toMatchObject([
    { weightG: 20, grade: 'extra', lat: spot(2).latitude, accuracyM: 7, plotId },
    { weightG: 10, grade: 'first', lat: spot(1).latitude, accuracyM: 6, plotId },
  ]);
  for (const { occurredAt } of await farm.rows('harvests'))
    expect(Date.parse(occurredAt)).toBeLessThan(baggedAt);
  await button(page, '+ Harvest').click();
  await button(page, 'Weigh later').click();
  await expect(text(page, 'Bag AM-1')).toBeVisible();
});

test('an undone bag survives a kill, "Start new" keeps it, and so does switching farm', async ({
  farm,
  openApp,
}) => {
  await farm.owner.api('POST', '/farms', { id: randomUUID(), name: 'Lowland', timeZone: 'UTC' });
  const page = await openForm(farm, openApp);
  await tapDigits(page, 62);
  await button(page, 'Weigh later').click();
  await button(page, 'Undo').click();
  await expect(field(page, 'Weight')).toHaveValue('62');
  await page.reload();
  await button(page, 'Start new').click();
  await expect(text(page, 'Bag AM-1')).toBeVisible();
  await button(page, 'Close').click();

  for (const [name, rows] of [
    ['Lowland', 0],
    [farm.name, 1],
  ]) {
    await openTab(page, 'More');
    await button(page, /^Switch farm/).click();
    await button(page, new RegExp(`^${name}`)).click();
    await expect(title(page, name)).toBeVisible();
    await expect(button(page, /^1 to weigh/)).toHaveCount(rows);
  }
  await button(page, /^1 to weigh/).click();
  await button(page, 'Save and next').click();
  await harvestsOf(farm).toMatchObject([{ weightG: 62, lat: 40.1401 }]);
});

test('a find that is open in two tabs is neither lost nor doubled', async ({ farm, openApp }) => {
  const page = await openForm(farm, openApp);
  await tapDigits(page, 10);
  await stored(page, '"weight":"10"');
  const other = await page.context().newPage();
  await other.goto(page.url());
  await button(other, 'Resume').click();
  await button(page, 'Save and next').click();
  await expect(text(other, 'Stored in another tab')).toBeVisible();
  await logFind(other, 20);

  await tapDigits(page, 6);
  await stored(page, '"weight":"6"');
  await other.reload();
  await button(other, 'Start new').click();
  await expect(text(page, 'Stored in another tab')).toBeVisible();
  await logFind(page, 40);

  for (const tab of [page, other]) {
    await button(tab, 'Close').click();
    await button(tab, /^1 to weigh/).click();
  }
  await tapDigits(other, 2);
  await button(other, 'Save and next').click();
  await expect(text(page, 'Every bag is weighed.')).toBeVisible();
  await harvestsOf(farm).toMatchObject([10, 20, 40, 62].map((weightG) => ({ weightG })));
});

test('a removed member can still save their unweighed bags as a file', async ({
  farm,
  openApp,
}) => {
  const worker = await farm.join('worker');
  const page = await openApp(farm, worker, WITH_GPS);
  await button(page, '+ Harvest').click();
  await walkTo(page, spot(3, 7));
  await button(page, 'Weigh later').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await farm.owner.api('DELETE', `${farm.path}/members/${worker.user.id}`);
  await expect(button(page, 'Create farm')).toBeVisible();

  await button(page, 'All sent').click();
  await expect(text(page, '1 to weigh')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Save unsent entries as a file').click();
  const { drafts } = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  expect(drafts.filter(({ kind }) => kind === 'bag')).toMatchObject([
    { value: { position: { lat: spot(3).latitude, accuracyM: 7 } } },
  ]);
});
