import { button, expect, field, openTab, test, text } from './support/fixtures';
import {
  addPlotA,
  harvestsOf,
  inDetails,
  logFind,
  setVisibility,
  SHED,
  spot,
  stored,
  tapDigits,
  walkTo,
  WITH_GPS,
} from './support/harvest';

const HOLE = { lat: spot().latitude, lng: spot().longitude };

async function openForm(farm, openApp, place = spot()) {
  const plotId = await addPlotA(farm);
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await page.context().setGeolocation(place);
  await button(page, '+ Harvest').click();
  await expect(button(page, place ? /^Position, ±/ : /^Position, Searching/)).toBeVisible();
  return { page, plotId };
}

test('a correction in the shed moves nothing until a new position is asked for', async ({
  farm,
  openApp,
}) => {
  const { page, plotId } = await openForm(farm, openApp, spot(0, 12));
  await logFind(page, 8);
  await harvestsOf(farm).toHaveLength(1);
  const [{ occurredAt }] = await farm.rows('harvests');
  await walkTo(page, SHED);
  await button(page, 'Close').click();
  await openTab(page, 'Harvest');
  await button(page, /^8 g/).click();
  await button(page, 'Edit').click();
  await tapDigits(page, 5);
  await button(page, 'Save').click();
  await harvestsOf(farm).toMatchObject([
    { weightG: 85, ...HOLE, accuracyM: 12, plotId, occurredAt },
  ]);

  await button(page, 'Edit').click();
  await button(page, 'Capture location').click();
  await button(page, 'Move it here').click();
  await expect(button(page, /^Position, ±4 m/)).toBeVisible();
  await button(page, 'Save').click();
  await harvestsOf(farm).toMatchObject([{ lat: SHED.latitude, plotId: null, occurredAt }]);
});

test('the fix from before the phone was pocketed is not attached', async ({ farm, openApp }) => {
  const { page } = await openForm(farm, openApp);
  await logFind(page, 7);
  await setVisibility(page, 'hidden');
  await expect(text(page, 'Searching for GPS…')).toBeVisible();
  await page.context().setGeolocation(null);
  await setVisibility(page, 'visible');
  await logFind(page, 8);
  await expect(text(page, 'Searching for GPS…')).toBeVisible();
  await harvestsOf(farm).toMatchObject([HOLE, { lat: null }]);
});

test('a silent GPS holds up no save, and a fix that comes just after is added', async ({
  farm,
  openApp,
}) => {
  const { page, plotId } = await openForm(farm, openApp, null);
  await page.clock.setFixedTime(Date.now());
  await logFind(page, 7);
  await expect(text(page, 'Without a position')).toBeVisible();
  await harvestsOf(farm).toMatchObject([{ weightG: 7, lat: null }]);
  await walkTo(page, spot());
  await expect(text(page, 'First · ±5 m')).toBeVisible();
  await harvestsOf(farm).toMatchObject([{ weightG: 7, ...HOLE, plotId }]);
});

test('an approximate position saves with its warning, and fills in no plot', async ({
  farm,
  openApp,
}) => {
  const { page } = await openForm(farm, openApp, spot(0, 2000));
  await expect(text(page, 'Allow precise location in settings')).toBeVisible();
  await logFind(page, 7);
  await harvestsOf(farm).toMatchObject([{ ...HOLE, accuracyM: 2000, plotId: null }]);
});

test('"No location" and a pin are for one find each', async ({ farm, openApp }) => {
  const { page, plotId } = await openForm(farm, openApp, SHED);
  async function noLocation() {
    await button(page, /^Position, ±4 m/).click();
    await button(page, 'No location').click();
  }
  await noLocation();
  await logFind(page, 1);
  await noLocation();
  await button(page, /^Position/).click();
  await button(page, 'Drop a pin').click();
  await expect(async () => {
    await page.mouse.click(180, 300);
    await expect(button(page, 'Use this spot')).toBeEnabled({ timeout: 1000 });
  }).toPass();
  await button(page, 'Use this spot').click();
  await expect(text(page, 'Pin on the map · Plot A')).toBeVisible();
  await logFind(page, 2);
  await logFind(page, 3);
  await harvestsOf(farm).toMatchObject([
    { lat: null },
    { lat: expect.any(Number), accuracyM: null, plotId },
    { lat: SHED.latitude, plotId: null },
  ]);
});

test('a killed form comes back with its note, time and position', async ({ farm, openApp }) => {
  const { page, plotId } = await openForm(farm, openApp);
  await tapDigits(page, 62);
  await inDetails(page, () => field(page, 'Notes').fill('Deep'));
  await stored(page, '"notes":"Deep"');
  const killedAt = Date.now();
  await page.goto(new URL('/', page.url()).href);
  await page.context().setGeolocation(SHED);
  await button(page, 'Find').click();
  await expect(text(page, /^Today, \d\d?:\d\d · 62 g · Deep/)).toBeVisible();
  await button(page, 'Resume').click();
  await button(page, 'Save').click();
  await harvestsOf(farm).toMatchObject([{ weightG: 62, notes: 'Deep', ...HOLE, plotId }]);
  const [{ occurredAt }] = await farm.rows('harvests');
  expect(Date.parse(occurredAt)).toBeLessThan(killedAt);
});

test('a digit that was erased does not pin the next find to where it slipped', async ({
  farm,
  openApp,
}) => {
  const { page } = await openForm(farm, openApp);
  await page.clock.install();
  await tapDigits(page, 1);
  await button(page, 'Erase').click();
  await expect(text(page, 'Held for this find')).toBeVisible();
  await page.clock.fastForward(60_000);
  await walkTo(page, spot(20, 9));
  await logFind(page, 7);
  await harvestsOf(farm).toMatchObject([{ lat: spot(20).latitude }]);
});
