import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { button, expect, field, openTab, test, text } from './support/fixtures';

const CENTRE = { lat: 40.14045, lng: -0.8194 };
const AT_THE_FARM = {
  permissions: ['geolocation'],
  geolocation: { latitude: CENTRE.lat, longitude: CENTRE.lng, accuracy: 5 },
};

const canvas = (page) => page.getByRole('group', { name: 'Farm map' });
const drawn = (page, id) => canvas(page).getByTestId(id);

/** Offsets are from the middle of the map. */
async function tapMap(page, dx, dy) {
  const { width, height } = await canvas(page).boundingBox();
  await canvas(page).click({ position: { x: width / 2 + dx, y: height / 2 + dy } });
}

async function drag(page, target, dx, dy) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 20 });
  await page.mouse.up();
}

test('Acceptance 2: Draw a plot', async ({ farm, openApp }) => {
  const page = await openApp(farm, farm.owner, AT_THE_FARM);
  await openTab(page, 'Map');
  await button(page, 'Draw a plot').click();
  await field(page, 'Name').fill('Plot A');
  await expect(text(page, /known to ±5 m/)).toBeVisible();
  await tapMap(page, -60, -60);
  await tapMap(page, 60, -60);
  await button(page, 'Save').click();
  await expect(text(page, 'A plot needs at least 3 different corners.')).toBeVisible();
  await tapMap(page, 60, 60);
  await tapMap(page, -60, 60);
  await expect(text(page, '4 points · 1.20 ha')).toBeVisible();

  await drag(page, page.getByRole('img', { name: 'Point 1' }), -40, 0);
  await expect(text(page, '4 points · 1.40 ha')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Save').click();

  await expect(text(page, 'Plot A')).toBeVisible();
  await expect(drawn(page, 'plot-lines')).toBeVisible();
  await tapMap(page, 0, 0);
  await expect(text(page, '1.20 ha')).toBeVisible();
  await expect.poll(async () => (await farm.rows('plots'))[0]?.polygon.length).toBe(4);
});

test('a saved plot takes in its finds, and gets a hose', async ({ farm, openApp }) => {
  await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  await farm.add('harvests', [aHarvest({ ...CENTRE, weightG: 120 })]);
  const page = await openApp(farm, farm.owner, AT_THE_FARM);
  await openTab(page, 'Map');
  await button(page, 'All plots').click();
  await button(page, /Plot A/).click();
  await button(page, 'Edit plot').click();
  await button(page, 'Save').click();
  await button(page, 'Assign').click();
  await expect(text(page, '1 find · 0.12 kg')).toBeVisible();

  await button(page, 'Add hose').click();
  await field(page, 'Label').fill('Row 1');
  await tapMap(page, -60, 0);
  await button(page, 'Add point here').click();
  await field(page, 'Dripper spacing').fill('50');
  await button(page, 'Save').click();
  await expect(button(page, /Row 1.*\d+ m.*every 50 cm/)).toBeVisible();
  await button(page, /Row 1/).click();
  await button(page, 'Delete hose').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No hoses drawn.')).toBeVisible();
  await button(page, 'Notebook entries').click();
  await expect(page).toHaveURL(/\/log\?plot=/);
});

test('a pin follows a pan, hides with its layer and opens its find', async ({ farm, openApp }) => {
  await farm.add('plots', [{ name: 'Plot A', polygon: PLOT_A }]);
  const [id] = await farm.add('harvests', [aHarvest(CENTRE)]);
  const page = await openApp(farm);
  await openTab(page, 'Map');
  const pin = drawn(page, 'first-pins');
  const before = await pin.boundingBox();
  await drag(page, canvas(page), -60, 0);
  await expect.poll(async () => (await pin.boundingBox()).x).toBeLessThan(before.x - 40);
  await page.getByRole('checkbox', { name: 'Harvests' }).click();
  await expect(pin).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Harvests' }).click();
  await page.getByRole('checkbox', { name: 'Density' }).click();
  const { x, y, width, height } = await pin.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(page).toHaveURL(new RegExp(`/finds/${id}`));
});
