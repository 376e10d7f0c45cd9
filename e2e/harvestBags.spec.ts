import { readFileSync } from 'node:fs';

import { button, doubleTap, expect, field, openTab, test, text } from './support/fixtures';
import {
  addPlotA,
  fromMenu,
  harvestsOf,
  inDetails,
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
const label = (page, name) => page.getByRole('img', { name: `Bag ${name}` });
const inDialog = (page, name) => button(page.getByRole('dialog'), name);
const hole = (step) => ({ lat: spot(step).latitude, lng: spot(step).longitude, accuracyM: 5 });
const addBags = (farm, labels, member = farm.owner) =>
  farm.add(
    'digs',
    labels.map((name, step) => ({
      ...{ label: name, species: 'Tuber melanosporum', ...hole(step) },
      occurredAt: Date.now() - 60_000 + step,
    })),
    member,
  );

async function openForm(farm, openApp, member = farm.owner) {
  const page = await openApp(farm, member, WITH_GPS);
  await button(page, '+ Harvest').click();
  await walkTo(page, spot());
  return page;
}

test('bags dug offline are weighed by someone else, and keep their holes', async ({
  farm,
  openApp,
}) => {
  const plotId = await addPlotA(farm);
  const [digger, weigher] = [await farm.join('worker'), await farm.join('worker')];
  await digger.api('PATCH', '/me', { displayName: 'Ana' });
  await weigher.api('PATCH', '/me', { displayName: 'Ben' });
  const inField = await openForm(farm, openApp, digger);
  await stored(inField, '"series":"A"');
  await inField.context().setOffline(true);
  for (const number of [1, 2, 3]) {
    await walkTo(inField, spot(number, 5 + number));
    await doubleTap(button(inField, 'Weigh later'));
    await expect(label(inField, `A${number}`)).toBeVisible();
  }
  const baggedAt = Date.now();
  await inField.context().setOffline(false);

  const shed = await openApp(farm, weigher, { ...WITH_GPS, geolocation: SHED });
  await button(shed, /^3 to weigh/).click();
  await expect(title(shed, 'Ana · Today')).toBeVisible();
  await button(shed, 'Weigh in order').click();
  await expect(title(shed, 'Bag A1')).toBeVisible();
  await expect(button(shed, /^(Capture location|Discard|Tree)$/)).toHaveCount(0);
  await button(shed, 'Skip').click();
  await expect(title(shed, 'Bag A2')).toBeVisible();
  await radio(shed, 'Extra').click();
  await logFind(shed, 2);
  await button(shed, 'Undo').click();
  await expect(title(shed, 'Bag A2')).toBeVisible();
  await tapDigits(shed, 0);
  await doubleTap(button(shed, 'Save and next'));
  await expect(title(shed, 'Bag A3')).toBeVisible();
  await tapDigits(shed, 60);
  await button(shed, 'Another grade').click();
  await radio(shed, 'Broken').click();
  await tapDigits(shed, 12);
  await stored(shed, '"weight":"12"');
  await shed.reload();
  await expect(field(shed, 'Weight')).toHaveValue('12');
  await button(shed, 'Save and next').click();
  await expect(title(shed, 'Bag A1')).toBeVisible();
  await logFind(shed, 10);
  await expect(text(shed, 'Every bag is weighed.')).toBeVisible();
  await button(shed, 'Done').click();

  await harvestsOf(farm).toMatchObject([
    { weightG: 20, grade: 'extra', lat: spot(2).latitude, accuracyM: 7, plotId },
    { weightG: 60, grade: 'first', lat: spot(3).latitude },
    { weightG: 12, grade: 'broken', lat: spot(3).latitude },
    { weightG: 10, grade: 'first', lat: spot(1).latitude, accuracyM: 6, plotId },
  ]);
  for (const { occurredAt } of await farm.rows('harvests'))
    expect(Date.parse(occurredAt)).toBeLessThan(baggedAt);
  await button(shed, /^20 g/).click();
  await expect(shed.getByText(/Dug byAnaWeighed byBen/)).toBeVisible();

  await expect(text(inField, /^Today: 4 finds/)).toBeVisible();
  await expect(button(inField, 'Undo')).toHaveCount(0);
  await button(inField, 'Weigh later').click();
  await expect(label(inField, 'A4')).toBeVisible();
});

test('in the shed, moving a bag asks first, and only Save moves it', async ({ farm, openApp }) => {
  await addBags(farm, ['K1', 'K2', 'K3']);
  const page = await openApp(farm, farm.owner, { ...WITH_GPS, geolocation: SHED });
  await button(page, /^3 to weigh/).click();
  await button(page, 'Weigh in order').click();
  async function moveHere() {
    await button(page, 'Capture location').click();
    await inDialog(page, 'Move it here').click();
    await expect(button(page, /^Position, ±4 m/)).toBeVisible();
  }
  await moveHere();
  await button(page, 'Skip').click();
  await expect(title(page, 'Bag K2')).toBeVisible();
  await moveHere();
  await logFind(page, 2);
  await button(page, 'Discard').click();
  await inDialog(page, 'Delete').click();
  await expect(title(page, 'Bag K1')).toBeVisible();
  await logFind(page, 1);
  await harvestsOf(farm).toMatchObject([
    { weightG: 2, lat: SHED.latitude },
    { weightG: 1, ...hole(0) },
  ]);
});

test('bags are found by label and weighed together, and one weighed twice counts once', async ({
  farm,
  openApp,
}) => {
  const [, , digId] = await addBags(farm, ['K7', 'K17', 'K70']);
  const page = await openApp(farm, await farm.join('worker'));
  await button(page, /^3 to weigh/).click();
  await button(page, 'Several together').click();
  for (const typed of ['7', 'k 17']) {
    await field(page, 'Find a bag by its label').fill(typed);
    await field(page, 'Find a bag by its label').press('Enter');
  }
  await button(page, 'Weigh 2 bags').click();
  await tapDigits(page, 101);
  await button(page, 'Save').click();
  await harvestsOf(farm).toMatchObject([
    { weightG: 51, isShared: true, ...hole(0) },
    { weightG: 50, isShared: true, ...hole(1) },
  ]);

  await page.context().setOffline(true);
  await button(page, /^Bag K70/).click();
  await logFind(page, 30);
  await button(page, 'Done').click();
  await farm.add('harvests', [
    { digId, occurredAt: Date.now(), weightG: 33, species: 'Tuber melanosporum' },
  ]);
  await page.context().setOffline(false);
  await expect(text(page, /^3 finds · 0.13 kg/)).toBeVisible();
  await button(page, /attention/).click();
  await expect(text(page, /^This bag has already been weighed/)).toBeVisible();
});

test('a dig holds a tree, a count and a condition, and the day’s sheet sums them', async ({
  farm,
  openApp,
}) => {
  await addPlotA(farm);
  await farm.owner.api('PATCH', '/me', { displayName: 'Ana' });
  const page = await openForm(farm, openApp);
  await page.context().grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  await button(page, 'Tree').click();
  for (const key of '12-09') await inDialog(page, key).click();
  await button(page, 'Done').click();
  await inDetails(page, async () => {
    await field(page, 'Number of truffles').fill('3');
    await page.getByRole('checkbox', { name: 'In a nest' }).click();
  });
  await logFind(page, 90);
  await logFind(page, 5);
  await walkTo(page, spot(2, 6));
  await button(page, 'Tree').click();
  await button(page, '12-9 · 4 m').click();
  await fromMenu(page, 'Log a rotten truffle');
  await expect(text(page, 'Saved as rotten')).toBeVisible();

  await fromMenu(page, 'Type my own bag labels');
  await button(page, 'Tree').click();
  await button(page, 'Next tree: 12-10').click();
  await button(page, 'Weigh later').click();
  await inDialog(page, '7').click();
  await button(page, 'Done').click();
  await expect(label(page, '7')).toBeVisible();
  await button(page, 'Weigh later').click();
  await expect(field(page, 'Bag label')).toHaveValue('8');
  await inDialog(page, '7').click();
  await button(page, 'Done').click();
  await expect(text(page, 'Bag 7 is still waiting to be weighed.')).toBeVisible();
  await page.keyboard.press('Escape');

  await fromMenu(page, 'Log a basket’s total');
  await tapDigits(page, 3400);
  await button(page, 'Save').click();
  await harvestsOf(farm).toMatchObject([
    { weightG: 90, tree: '12-09', count: 3, inNest: true },
    { weightG: 5, tree: null, count: null, inNest: null },
    { weightG: 3400, isTotal: true, grade: null, lat: null, plotId: null },
  ]);

  await openTab(page, 'Harvest');
  await page.getByRole('link', { name: /^Today/ }).click();
  await button(page, 'Share as text').click();
  await expect(text(page, /^Copied/)).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared.replaceAll('\u00a0', ' ').split('\n')).toEqual(
    expect.arrayContaining([
      '3,495 g · 2 finds · 1 basket total · 1 rotten',
      '• Plot A: 95 g · 2 finds',
      '1 bag still to weigh',
      '• Ana: 7',
    ]),
  );
  await button(page, /^Rotten/).click();
  await button(page, /^Tree/).click();
  await expect(title(page, 'Tree 12-9')).toBeVisible();
  await expect(text(page, '1 find · 1 rotten')).toBeVisible();
});

test('an undone bag survives a kill with its label, and "Start new" keeps it', async ({
  farm,
  openApp,
}) => {
  const page = await openForm(farm, openApp);
  await stored(page, '"series":"A"');
  await tapDigits(page, 62);
  await button(page, 'Weigh later').click();
  await button(page, 'Undo').click();
  await expect(field(page, 'Weight')).toHaveValue('62');
  await stored(page, '"returned":true');
  await page.reload();
  await button(page, 'Start new').click();
  await expect(label(page, 'A1')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, /^1 to weigh/).click();
  await button(page, /^Bag A1/).click();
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
    await button(tab, 'Weigh in order').click();
  }
  await tapDigits(other, 2);
  await button(other, 'Save and next').click();
  await expect(text(page, 'It has been weighed already')).toBeVisible();
  await expect(button(page, /^Save/)).toHaveCount(0);
  await harvestsOf(farm).toMatchObject([10, 20, 40, 62].map((weightG) => ({ weightG })));
});

test('a member who is removed leaves their bags to the farm, and can save an unsent one', async ({
  farm,
  openApp,
}) => {
  const worker = await farm.join('worker');
  const page = await openForm(farm, openApp, worker);
  await button(page, 'Weigh later').click();
  await expect.poll(() => farm.rows('digs')).toHaveLength(1);
  await page.context().setOffline(true);
  await walkTo(page, spot(3, 7));
  await button(page, 'Weigh later').click();
  await stored(page, '"accuracyM":7');
  await farm.owner.api('DELETE', `${farm.path}/members/${worker.user.id}`);
  await page.context().setOffline(false);
  await expect(button(page, 'Create farm')).toBeVisible();

  await button(page, /attention/).click();
  const download = page.waitForEvent('download');
  await button(page, 'Save unsent entries as a file').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(String(spot(3).latitude));
  expect(await farm.rows('digs')).toMatchObject([{ deletedAt: null, ...hole(0) }]);
});
