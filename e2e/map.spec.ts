import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { at, box } from '../__tests__/support/ground';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { canvas, CENTRE, centreOf, drag, drawn, standingAt, tapMap, tapOn } from './support/map';

const EARLIER = Date.parse('2020-01-10T10:00Z');

async function chooseSeason(page, name) {
  await button(page, /^Season:/).click();
  await page.getByRole('radio', { name }).click();
}

const layer = (page, name) => page.getByRole('checkbox', { name });

test('Acceptance 3: a find inside a plot becomes a pin that opens it', async ({
  farm,
  openApp,
}) => {
  await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const page = await openApp(farm, farm.owner, standingAt(CENTRE));
  await openTab(page, 'Map');
  await expect(drawn(page, 'plot-lines')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, '+ Harvest').click();
  await expect(text(page, '±5 m · Plot A')).toBeVisible();
  await field(page, 'Weight').fill('85');
  await button(page, 'Save').click();

  await expect(text(page, '1 find on the map')).toBeVisible();
  await expect(drawn(page, 'first-pins')).toBeVisible();
  await tapMap(page, 0, 0);
  await expect(page).toHaveURL(/\/finds\/[\da-f-]{36}/);
  await expect(text(page, '85 g')).toBeVisible();
  await expect(text(page, 'Plot A')).toBeVisible();
});

test('the map shows one season, in the layers that are on', async ({ farm, openApp }) => {
  const [plotId] = await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  await farm.add('hoses', [{ plotId, label: 'Row 1', path: [PLOT_A[0], CENTRE] }]);
  await farm.add('harvests', [
    aHarvest(CENTRE),
    aHarvest(),
    aHarvest({ ...CENTRE, grade: 'extra', occurredAt: EARLIER }),
  ]);
  const page = await openApp(farm, farm.owner, standingAt({ lat: 40.2, lng: -0.9 }));
  await openTab(page, 'Map');
  await expect(text(page, '1 find on the map')).toBeVisible();
  await expect(drawn(page, 'extra-pins')).toHaveCount(0);
  for (const [name, id] of [
    ['Plots', 'plot-lines'],
    ['Hoses', 'hose-lines'],
    ['Harvests', 'first-pins'],
  ]) {
    await expect(drawn(page, id)).toBeVisible();
    await layer(page, name).click();
    await expect(drawn(page, id)).toHaveCount(0);
  }
  await layer(page, 'Density').click();
  await expect(drawn(page, 'heat')).toBeVisible();
  await layer(page, 'Harvests').click();
  await chooseSeason(page, '2019/20');
  await expect(drawn(page, 'extra-pins')).toBeVisible();
  await expect(drawn(page, 'first-pins')).toHaveCount(0);

  await button(page, 'My position').click();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await expect(drawn(page, 'extra-pins')).toHaveCount(0);
  await button(page, 'Back to the farm').click();
  await expect(drawn(page, 'extra-pins')).toBeInViewport();
});

test('5,000 finds are a few counts, and their plot opens by its name', async ({
  farm,
  openApp,
}) => {
  await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const finds = Array.from({ length: 5000 }, (_, index) =>
    aHarvest({
      lat: 40.14 + (index % 71) * 0.0000127,
      lng: -0.82 + Math.floor(index / 71) * 0.000017,
      grade: ['extra', 'first', 'second', 'broken'][index % 4],
    }),
  );
  await farm.add('harvests', finds);
  const page = await openApp(farm);
  await openTab(page, 'Map');
  await expect(text(page, '5,000 finds on the map')).toBeVisible();
  await layer(page, 'Density').click();
  await expect(drawn(page, 'heat')).toBeVisible();
  await expect(text(page, 'kg a hectare')).toBeVisible();
  const counts = await drawn(page, 'counts').locator('text').allTextContents();
  expect(counts.length).toBeLessThan(60);
  expect(counts.reduce((sum, count) => sum + Number(count), 0)).toBe(5000);

  const name = text(page, 'Plot A');
  const before = await centreOf(name);
  await drag(page, canvas(page), 0, 150);
  await expect.poll(async () => (await centreOf(name)).y).toBeGreaterThan(before.y + 130);
  await tapOn(page, name);
  await expect(page.getByRole('heading', { name: 'Plot A' })).toBeVisible();
});

test('a touch opens a plot without also clicking on its screen', async ({ farm, openApp }) => {
  await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const page = await openApp(farm, farm.owner, { hasTouch: true, isMobile: true });
  await openTab(page, 'Map');
  const { x, y } = await centreOf(drawn(page, 'plot-lines'));
  const clicks = await page.evaluateHandle(() => {
    const seen = [];
    window.addEventListener('click', ({ type }) => seen.push(type), true);
    return seen;
  });
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole('heading', { name: 'Plot A' })).toBeVisible();
  expect(await clicks.jsonValue()).toEqual([]);
});

for (const role of ['worker', 'viewer']) {
  test(`a ${role} only looks at plots and hoses`, async ({ farm, openApp, server }) => {
    const [plotId] = await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
    const [hoseId] = await farm.add('hoses', [{ plotId, label: 'Row 1', path: PLOT_A }]);
    const page = await openApp(farm, await farm.join(role));
    await openTab(page, 'Map');
    await expect(drawn(page, 'hose-lines')).toBeVisible();
    await expect(button(page, 'Draw a plot')).toHaveCount(0);
    await expect(button(page, '+ Harvest')).toHaveCount(role === 'worker' ? 1 : 0);
    await expect(text(page, 'Row 1')).toBeVisible();
    await tapMap(page, 0, 0);
    await expect(page.getByRole('heading', { name: 'Hoses' })).toBeVisible();
    await expect(text(page, 'Row 1')).toBeVisible();
    await expect(button(page, /Edit|Delete|Add hose|Row 1/)).toHaveCount(0);
    for (const path of [
      '/plots/new',
      `/plots/${plotId}/edit`,
      `/hoses/new?plot=${plotId}`,
      `/hoses/${hoseId}/edit`,
    ]) {
      await page.goto(server.url + path);
      await expect(text(page, /does not open this screen/)).toBeVisible();
    }
  });
}

test('finds from one hole are listed, filtered, and lead to their plot in their season', async ({
  farm,
  openApp,
}) => {
  const [plotId] = await farm.add('plots', [
    { name: 'Plot A', polygon: PLOT_A },
    { name: 'Far parcel', polygon: box(6000, 3000, 6080, 3080) },
  ]);
  const [dogId] = await farm.add('dogs', [{ name: 'Luna' }]);
  const hole = { ...CENTRE, plotId, occurredAt: EARLIER };
  await farm.add('harvests', [
    aHarvest({ ...hole, weightG: 480, grade: 'extra', dogId }),
    aHarvest({ ...hole, weightG: 12, grade: 'broken', species: 'Tuber brumale' }),
    aHarvest({ ...at(10, 10), plotId }),
  ]);
  await farm.add('digs', [{ ...hole, species: 'Tuber melanosporum', condition: 'rotten' }]);
  const page = await openApp(farm);
  await openTab(page, 'Map');
  await expect(text(page, 'Far parcel')).toBeInViewport();
  await button(page, 'Go to plot').click();
  await page.getByRole('radio', { name: 'Plot A' }).click();
  await expect(text(page, 'Far parcel')).toBeHidden();
  await chooseSeason(page, 'All seasons');
  await expect(text(page, '3 finds on the map')).toBeVisible();

  await chooseSeason(page, '2019/20');
  await tapOn(page, drawn(page, 'counts'));
  const rows = button(page.getByRole('dialog'), /Jan/);
  await expect(rows).toHaveText([/^480 g · Extra/, /^12 g · Broken/, /^Rotten/]);
  await rows.first().click();
  await expect(page).toHaveURL(/\/finds\//);
  await button(page, 'Back').click();
  await button(page, 'Plot A').click();
  await expect(text(page, 'Harvest 2019/20')).toBeVisible();
  await expect(text(page, '2 finds · 0.49 kg')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Close').click();

  const pick = async (name, option) => {
    await button(page, name).click();
    await page.getByRole('radio', { name: option }).click();
  };
  for (const [choose, mark] of [
    [() => layer(page, 'Rotten or unripe').click(), 'spoiled'],
    [() => field(page, 'At least').fill('100'), 'extra'],
    [() => field(page, 'At most').fill('12'), 'broken'],
    [() => pick(/^Dog:/, 'Luna'), 'extra'],
    [() => pick(/^Species:/, 'Muscat truffle'), 'broken'],
  ]) {
    await button(page, 'Filter').click();
    await choose();
    await button(page, 'Done').click();
    await expect(drawn(page, `${mark}-pins`)).toBeVisible();
    await button(page, 'Filter · 1').click();
    await button(page, 'Clear').click();
  }
});

test('the harvest form leads to last year’s finds, and keeps its weight', async ({
  farm,
  openApp,
}) => {
  await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  await farm.add('harvests', [
    aHarvest({ ...at(80, 80), weightG: 310, occurredAt: EARLIER }),
    aHarvest({ ...at(50, 38), weightG: 55, occurredAt: EARLIER }),
    aHarvest(at(50, 51)),
  ]);
  const page = await openApp(farm, farm.owner, standingAt(at(50, 50)));
  await page.context().setOffline(true);
  await button(page, '+ Harvest').click();
  await field(page, 'Weight').fill('85');
  await button(page, 'Earlier finds nearby').click();
  await expect(button(page, /Jan/)).toHaveText([/^55 g.*12 m south/, /^310 g.*42 m north-east/]);
  await button(page, /^310 g/).click();
  await page.context().setGeolocation(standingAt(at(80, 75)).geolocation);
  await expect(text(page, '5 m north')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Weight')).toHaveValue('85');
});

async function dropAPin(page) {
  await button(page, '+ Harvest').click();
  await button(page, /^Position/).click();
  await button(page, 'Drop a pin').click();
}

test('with no plot and no location, a pin needs the farm’s coordinates', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await dropAPin(page);
  await expect(text(page, /does not know where the farm is/)).toBeVisible();
  await expect(canvas(page)).toHaveCount(0);
  await field(page, 'Or type its coordinates').fill('Teruel');
  await button(page, 'Go there').click();
  await expect(text(page, /^Type the latitude/)).toBeVisible();
  await field(page, 'Or type its coordinates').fill('40,1404 N 0,8194 O');
  await button(page, 'Go there').click();
  await tapMap(page, 0, 0);
  await button(page, 'Use this spot').click();
  await field(page, 'Weight').fill('40');
  await button(page, 'Save').click();
  await expect
    .poll(() => farm.rows('harvests'))
    .toMatchObject([{ lat: expect.closeTo(40.1404, 4), lng: expect.closeTo(-0.8194, 4) }]);
});

test('at ±700 m the farm is in view, and there is no pin until one is placed', async ({
  farm,
  openApp,
}) => {
  await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const page = await openApp(farm, farm.owner, standingAt(at(600, 0), 700));
  await dropAPin(page);
  await expect(drawn(page, 'plot-lines')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Use this spot')).toBeDisabled();
  await tapMap(page, 0, 0);
  await button(page, 'Use this spot').click();
  await expect(button(page, /^Position.*Plot A/)).toBeVisible();
});

test('a phone on its side still has a map', async ({ farm, openApp }) => {
  await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const page = await openApp(farm, farm.owner, { viewport: { width: 740, height: 300 } });
  await openTab(page, 'Map');
  await expect(drawn(page, 'plot-lines')).toBeInViewport({ ratio: 1 });
  expect((await canvas(page).boundingBox()).height).toBeGreaterThan(200);
  await expect(button(page, 'My position')).toBeInViewport({ ratio: 1 });
});
