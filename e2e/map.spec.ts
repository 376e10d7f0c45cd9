import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { canvas, CENTRE, centreOf, drag, drawn, standingAt, tapMap, tapOn } from './support/map';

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
    aHarvest({ ...CENTRE, grade: 'extra', occurredAt: Date.parse('2020-01-10T10:00Z') }),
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
  await button(page, 'Earlier season').click();
  await expect(drawn(page, 'extra-pins')).toBeVisible();
  await expect(drawn(page, 'first-pins')).toHaveCount(0);

  await button(page, 'My position').click();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await expect(drawn(page, 'extra-pins')).toHaveCount(0);
  await button(page, 'Back to the farm').click();
  await expect(drawn(page, 'extra-pins')).toBeInViewport();
});

test('5,000 pins are a few paths, and their plot opens by its name', async ({ farm, openApp }) => {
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
  expect(await canvas(page).locator('svg *').count()).toBeLessThan(20);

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
    await tapMap(page, 0, 0);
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
