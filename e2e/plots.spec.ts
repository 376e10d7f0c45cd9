import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { at, box } from '../__tests__/support/ground';
import { IRRIGATION, RAINFALL } from './support/activities';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { setVisibility, stored } from './support/harvest';
import { CENTRE, drag, drawn, standingAt, tapMap, tapOn } from './support/map';
import { storedKeys } from './support/team';

const point = (page, number) => page.getByRole('img', { name: `Point ${number}` });

test('Acceptance 2: Draw a plot', async ({ farm, openApp }) => {
  const page = await openApp(farm, farm.owner, standingAt(CENTRE));
  await openTab(page, 'Map');
  await button(page, 'Draw a plot').click();
  await expect(text(page, 'GPS ±5 m')).toBeVisible();
  await tapMap(page, -60, -60);
  await tapMap(page, 60, -60);
  await button(page, 'Next').click();
  await expect(text(page, 'A plot needs at least 3 different corners.')).toBeVisible();
  await tapMap(page, -60, 60);
  await tapMap(page, 60, 60);
  await expect(text(page, 'The boundary crosses itself.')).toBeVisible();
  await expect(drawn(page, 'halo')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await tapMap(page, 60, 60);
  await tapMap(page, -60, 60);
  await expect(text(page, '4 points · 1.20 ha')).toBeVisible();

  await drag(page, point(page, 1), -40, 0);
  await expect(text(page, '4 points · 1.40 ha')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Next').click();
  await field(page, 'Name').fill('Plot A');
  await field(page, 'Tree count').fill('320');
  await field(page, 'Planting year').fill('2015');
  await button(page, 'Save').click();

  await expect(drawn(page, 'plot-lines')).toBeVisible();
  await tapMap(page, 0, 0);
  await expect(page.getByRole('heading', { name: 'Plot A' })).toBeVisible();
  await expect(text(page, '1.20 ha')).toBeVisible();
  await expect
    .poll(() => farm.rows('plots'))
    .toMatchObject([{ polygon: { length: 4 }, treeCount: 320, plantingYear: 2015 }]);
});

test('a walked plot takes in its finds, which keep its name once it is deleted', async ({
  farm,
  openApp,
}) => {
  const [overlapped] = await farm.add('plots', [{ name: 'Zone', polygon: PLOT_A }]);
  await farm.add('harvests', [
    aHarvest({ ...CENTRE, weightG: 120, occurredAt: Date.now() + 1000 }),
    aHarvest({ ...CENTRE, plotId: overlapped }),
    aHarvest({ ...CENTRE, accuracyM: 2000 }),
    aHarvest({ lat: 40.15, lng: -0.83 }),
  ]);
  const page = await openApp(farm, await farm.join('manager'), standingAt(CENTRE));
  await openTab(page, 'Map');
  await button(page, 'Draw a plot').click();
  for (const [index, corner] of PLOT_A.entries()) {
    await page.context().setGeolocation(standingAt(corner, index + 6).geolocation);
    await expect(text(page, `GPS ±${index + 6} m`)).toBeVisible();
    await button(page, 'Add point here').click();
    await expect(point(page, index + 1)).toBeInViewport();
  }
  await page.context().setGeolocation(standingAt(at(2, -2), 4).geolocation);
  await expect(text(page, 'GPS ±4 m')).toBeVisible();
  await button(page, 'Add point here').click();
  await expect(text(page, /the boundary is closed/)).toBeVisible();
  await button(page, 'Next').click();
  await field(page, 'Name').fill('zone ');
  await field(page, 'Planting year').fill('2105');
  await button(page, 'Save').click();
  await expect(text(page, /2105[^]*already a plot called Zone/)).toBeVisible();
  await button(page, 'Correct it').click();
  await field(page, 'Name').fill('Peña');
  await field(page, 'Planting year').fill('2015');
  await button(page, 'Save').click();
  await expect(text(page, /that have no plot/)).toBeVisible();
  await expect(text(page, 'Assign 1 find to Peña?')).toBeVisible();
  await button(page, 'Assign').click();
  await expect(text(page, /filed under Zone/)).toBeVisible();
  await button(page, 'Not now').click();

  // Where plots overlap, the first by name opens.
  await expect(drawn(page, 'plot-lines')).toBeVisible();
  await expect(text(page, '4 finds on the map')).toBeVisible();
  await tapMap(page, -60, 40);
  await expect(page.getByRole('heading', { name: 'Peña' })).toBeVisible();
  await expect(text(page, '1 find · 0.12 kg')).toBeVisible();
  await button(page, 'Assign what is filed elsewhere').click();
  await button(page, 'Assign').click();
  await expect(text(page, /^2 finds/)).toBeVisible();
  await expect(button(page, 'Assign what is filed elsewhere')).toBeHidden();
  await button(page, 'Delete plot').click();
  await button(page, 'Delete').click();
  await expect(text(page, /^Assign 2 finds to Zone/)).toBeVisible();
  await button(page, 'Not now').click();
  await openTab(page, 'Harvest');
  await expect(button(page, /^120 g.*Peña/)).toBeVisible();
  await expect
    .poll(() => farm.rows('plots'))
    .toMatchObject([{ deletedAt: null }, { polygon: PLOT_A, deletedAt: expect.anything() }]);
});

test('a walked corner is never the place where the phone was pocketed', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm, farm.owner, standingAt(CENTRE, 6));
  await openTab(page, 'Map');
  await button(page, 'Draw a plot').click();
  await expect(text(page, 'GPS ±6 m')).toBeVisible();
  await setVisibility(page, 'hidden');
  await button(page, 'Add point here').click();
  await expect(text(page, 'Your position is not known well enough yet.')).toBeVisible();
  await expect(point(page, 1)).toBeHidden();

  await page.context().setGeolocation(standingAt(PLOT_A[0], 7).geolocation);
  await setVisibility(page, 'visible');
  await expect(text(page, 'GPS ±7 m')).toBeVisible();
  await button(page, 'Add point here').click();
  await expect(point(page, 1)).toBeInViewport();
});

test('a boundary survives the app being closed, until it is saved or discarded', async ({
  farm,
  openApp,
  server,
}) => {
  let page = await openApp(farm, farm.owner, standingAt(CENTRE));
  async function drawAfterRestart() {
    await page.close();
    page = await page.context().newPage();
    await page.goto(`${server.url}/map`);
    await button(page, 'Draw a plot').click();
    await expect(text(page, 'GPS ±5 m')).toBeVisible();
  }

  await openTab(page, 'Map');
  await button(page, 'Draw a plot').click();
  await tapMap(page, 0, 0);
  await stored(page, '"polygon":[{');
  await drawAfterRestart();
  await expect(text(page, /^1 point/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedKeys(page)).not.toContain('drafts/');

  await drawAfterRestart();
  await tapMap(page, -60, -60);
  await tapMap(page, 60, -60);
  await tapMap(page, 60, 60);
  await button(page, 'Next').click();
  await field(page, 'Name').fill('Plot A');
  await stored(page, '"name":"Plot A"');
  await drawAfterRestart();
  await expect(text(page, /^You had not saved this drawing/)).toBeVisible();
  await expect(text(page, '3 points · 0.60 ha')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Save').click();
  await expect.poll(() => farm.rows('plots')).toMatchObject([{ name: 'Plot A' }]);
  await drawAfterRestart();
  await expect(text(page, /^0 points/)).toBeVisible();
});

test('a hose is drawn within its plot, changed and deleted', async ({ farm, openApp }) => {
  const [plotId] = await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  await farm.add('harvests', [aHarvest({ plotId }), aHarvest()]);
  const page = await openApp(farm, farm.owner, standingAt(CENTRE));
  await openTab(page, 'Map');
  await button(page, 'All plots').click();
  await button(page, /Plot A/).click();
  await button(page, 'Add hose').click();
  await expect(text(page, 'GPS ±5 m')).toBeVisible();
  await tapOn(page, page.getByRole('img', { name: 'You are here' }), -76);
  await tapMap(page, 0, 185);
  await button(page, 'Next').click();
  await expect(text(page, /This hose runs outside Plot A/)).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Add point here').click();
  await expect(text(page, '2 points · 30 m')).toBeVisible();
  await button(page, 'Next').click();
  await field(page, 'Label').fill('Row 1');
  await field(page, 'Dripper spacing').fill('50');
  await button(page, 'Save').click();

  await button(page, /Row 1.*30 m.*every 50 cm/).click();
  await field(page, 'Label').fill('Row 2');
  await button(page, 'Edit points').click();
  await drag(page, point(page, 2), 76, 0);
  await button(page, 'Next').click();
  await button(page, 'Save').click();
  await button(page, /Row 2.*60 m/).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'No hoses drawn.')).toBeVisible();
  await button(page, 'Notebook entries').click();
  await expect(text(page, /^1\sentry/)).toBeVisible();
});

test('an edit undoes only its own steps, keeps the holes, and asks about a hose left outside', async ({
  farm,
  openApp,
  server,
}) => {
  const holes = [box(70, 10, 90, 30)];
  const [id] = await farm.add('plots', [{ name: 'Plot A', polygon: box(0, 0, 100, 100), holes }]);
  await farm.add('hoses', [{ plotId: id, label: 'North row', path: [at(5, 90), at(95, 90)] }]);
  const page = await openApp(farm, farm.owner, standingAt(at(50, -20)));
  await page.goto(`${server.url}/plots/${id}`);
  await button(page, 'Edit plot').click();
  await button(page, 'Edit points').click();
  await expect(text(page, 'GPS ±5 m')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Add point here').click();
  await expect(text(page, '5 points · 1.06 ha')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Edit points').click();
  await button(page, 'Undo').click();
  await expect(text(page, '4 points · 0.96 ha')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Redo').click();

  await tapOn(page, point(page, 5));
  await button(page, 'Remove point 5').click();
  await button(page, 'Next').click();
  await field(page, 'Flow rate').fill('1200');
  await field(page, 'Host species').fill('Quercus ilex');
  await field(page, 'Parcel reference').fill('44:222:0:0:12:34');
  await button(page, 'Save').click();
  await expect(text(page, 'The hose North row runs outside this boundary.')).toBeVisible();
  await button(page, 'Yes, save it').click();
  await expect(text(page, 'Quercus ilex')).toBeVisible();
  await expect
    .poll(() => farm.rows('plots'))
    .toMatchObject([{ holes, areaM2: expect.closeTo(5600, -1), flowLitresPerHour: 1200 }]);

  await button(page, 'Delete plot').click();
  await expect(text(page, /Its hose North row goes with it/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect.poll(() => farm.rows('plots')).toMatchObject([{ deletedAt: expect.anything() }]);
  await farm.add('hoses', [{ plotId: id, label: 'Drawn offline', path: [at(9, 5), at(95, 5)] }]);
  await page.goto(`${server.url}/plots`);
  await button(page, /Plot A.*Drawn offline/).click();
  await button(page, 'Restore plot').click();
  await page.goto(`${server.url}/map`);
  await expect(text(page, 'North row')).toBeVisible();
  await expect(text(page, 'Drawn offline')).toBeVisible();
});

test('a plot that is split hands over its hose and drops its hole, once asked', async ({
  farm,
  openApp,
  server,
}) => {
  const [whole, north] = await farm.add('plots', [
    { name: 'Whole', polygon: box(0, 0, 100, 100), holes: [box(10, 70, 30, 90)] },
    { name: 'North', polygon: [at(0, 0), at(100, 100), at(0, 100)] },
  ]);
  await farm.add('hoses', [
    { plotId: whole, label: 'North row', path: [at(5, 95), at(60, 95)] },
    { plotId: whole, label: 'South row', path: [at(40, 5), at(95, 5)] },
  ]);
  const page = await openApp(farm);
  await page.goto(`${server.url}/plots/${whole}/edit?draw=first`);
  await tapOn(page, point(page, 4));
  await button(page, 'Remove point 4').click();
  await button(page, 'Next').click();
  await button(page, 'Save').click();
  await expect(text(page, /North row runs outside[^]*excluded area .* dropped/)).toBeVisible();
  await button(page, 'Yes, save it').click();
  await expect
    .poll(() => farm.rows('plots'))
    .toMatchObject([{ holes: null, areaM2: expect.closeTo(5000, -1) }, {}]);
  await expect(text(page, 'Assign 1 hose to North?')).toBeVisible();
  await button(page, 'Assign').click();
  await expect.poll(() => farm.rows('hoses')).toMatchObject([{ plotId: north }, { plotId: whole }]);
});

test('a plot without a boundary is edited, then drawn over a deleted plot’s hose and work', async ({
  farm,
  openApp,
  server,
}) => {
  const [id, old] = await farm.add('plots', [
    { name: 'Norte', polygon: [] },
    { name: 'Old', polygon: PLOT_A, flowLitresPerHour: 1800 },
  ]);
  await farm.add('transactions', [
    { plotId: old, date: '2026-01-15', kind: 'income', category: 'Sales', amountCents: 900 },
  ]);
  await farm.add('hoses', [{ plotId: old, label: 'Row 1', path: [at(45, 50), at(55, 50)] }]);
  await farm.add('activities', [
    { typeId: IRRIGATION, plotId: old, occurredAt: Date.now(), values: { minutes: 30 } },
  ]);
  const changes = [{ id: crypto.randomUUID(), table: 'plots', op: 'delete', payload: { id: old } }];
  await farm.owner.api('POST', `${farm.path}/changes`, { changes });
  const page = await openApp(farm, farm.owner, standingAt(CENTRE));
  await page.goto(`${server.url}/plots/${id}`);
  await button(page, 'Edit plot').click();
  await field(page, 'Tree count').fill('80');
  await button(page, 'Save').click();
  await expect.poll(() => farm.rows('plots')).toMatchObject([{ polygon: [], treeCount: 80 }, {}]);

  await expect(text(page, 'No boundary yet')).toBeVisible();
  await button(page, 'Draw the boundary').click();
  await expect(text(page, 'GPS ±5 m')).toBeVisible();
  await tapMap(page, 0, -90);
  await tapMap(page, 90, 60);
  await tapMap(page, -90, 60);
  await button(page, 'Next').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Assign 1 hose to Norte?')).toBeVisible();
  await button(page, 'Assign').click();
  await expect(text(page, /filed under Old \(deleted\)/)).toBeVisible();
  await button(page, 'Assign').click();
  await expect(text(page, 'Assign 1 transaction to Norte?')).toBeVisible();
  await button(page, 'Assign').click();
  await expect(button(page, /Row 1.*10 m/)).toBeVisible();
  await expect.poll(() => farm.rows('transactions')).toMatchObject([{ plotId: id }]);
  expect(await farm.rows('activities')).toMatchObject([
    { plotId: id, values: { minutes: 30, litres: 900 } },
  ]);
  expect(await farm.rows('hoses')).toMatchObject([{ plotId: id }]);
  expect(await farm.rows('plots')).toMatchObject([{ polygon: { length: 3 }, treeCount: 80 }, {}]);
});

test('a new pump leaves earlier irrigations their water, and a second reading of rain is asked about', async ({
  farm,
  openApp,
  server,
}) => {
  const [plotId] = await farm.add('plots', [
    { name: 'Norte', polygon: PLOT_A, flowLitresPerHour: 500 },
  ]);
  await farm.add('activities', [
    { typeId: IRRIGATION, plotId, occurredAt: Date.now(), values: { minutes: 240 } },
    { typeId: RAINFALL, occurredAt: Date.now(), values: { mm: 12 } },
  ]);
  const page = await openApp(farm);
  await page.goto(`${server.url}/plots/${plotId}/edit`);
  await page.getByRole('textbox', { name: /^Flow rate/ }).fill('1000');
  await button(page, 'Save').click();
  await button(page, 'No, only from now on').click();
  await expect.poll(() => farm.rows('plots')).toMatchObject([{ flowLitresPerHour: 1000 }]);
  expect((await farm.rows('activities'))[0].values).toEqual({ minutes: 240, litres: 2000 });

  await page.goto(`${server.url}/activities/new?type=${RAINFALL}`);
  await page.getByRole('textbox').first().fill('12');
  await button(page, 'Save').click();
  await expect(text(page, /^12 mm of rain is already logged/)).toBeVisible();
});
