import { pushAs } from '../__tests__/support/everyTable';
import { aHarvest, createFarm } from '../__tests__/support/farm';
import { violationsOn } from './support/axe';
import { button, doubleTap, expect, field, openTab, test, text } from './support/fixtures';
import {
  addPlotA,
  backdate,
  fromMenu,
  harvestsOf,
  inDetails,
  logFind,
  radio,
  SHED,
  spot,
  tapDigits,
  walkTo,
  WITH_GPS,
} from './support/harvest';

test('Acceptance 3: Harvest inside a plot, offline, seen on a second device', async ({
  farm,
  openApp,
}) => {
  const plotId = await addPlotA(farm);
  const colleague = await openApp(farm, await farm.join('worker'));
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await button(page, '+ Harvest').click();
  await expect(text(page, '±5 m · Plot A')).toBeVisible();
  await page.context().setOffline(true);
  await tapDigits(page, 85);
  await button(page, 'Save').click();
  await expect(button(page, '1 waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(colleague, '85 g · 1 find')).toBeVisible();
  await harvestsOf(farm).toMatchObject([{ weightG: 85, grade: 'first', plotId, lat: 40.1401 }]);
  await openTab(page, 'Harvest');
  await button(page, /^85 g/).click();
  await expect(page.getByRole('img', { name: 'Where it was found' })).toBeVisible();
  await expect(text(page, 'Sent')).toBeVisible();
});

test('Acceptance 4: Harvest without location', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await button(page, '+ Harvest').click();
  await expect(text(page, 'Location is not allowed')).toBeVisible();
  for (const [typed, message] of [
    ['', 'Type the weight in grams.'],
    ['0', 'Weight must be from 1 to 2,000 g.'],
    ['35,5', 'Weight is in whole grams.'],
    ['2001', 'Weight must be from 1 to 2,000 g.'],
  ]) {
    await field(page, 'Weight').fill(typed);
    await button(page, 'Save').click();
    await expect(text(page, message)).toBeVisible();
  }
  await field(page, 'Weight').fill('40');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved 40 g · Without a position')).toBeVisible();
  await harvestsOf(farm).toMatchObject([{ weightG: 40, lat: null }]);
  await openTab(page, 'Harvest');
  await button(page, /^40 g/).click();
  await expect(text(page, 'No location')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Where it was found' })).toHaveCount(0);
});

test('a date is for one find, and ✕ takes it back; December and February share a season', async ({
  farm,
  openApp,
}) => {
  await addPlotA(farm);
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await button(page, '+ Harvest').click();
  await expect(text(page, '±5 m · Plot A')).toBeVisible();
  await tapDigits(page, 80);
  await backdate(page, '2125-12-03');
  await expect(text(page, 'This date and time are in the future.')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('1926-12-03');
  await button(page, 'Done').click();
  await expect(text(page, /1926.*years/)).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(text(page, '±5 m · Plot A')).toBeVisible();

  await backdate(page, '2025-12-03');
  await expect(text(page, 'Left out: the find is of another time')).toBeVisible();
  await button(page, 'Save and next').click();
  await expect(text(page, /^3 Dec 2025, .* · Without a position$/)).toBeVisible();
  await expect(text(page, '±5 m · Plot A')).toBeVisible();
  await backdate(page, '2026-02-10');
  await logFind(page, 90);
  await button(page, 'Save and next').click();
  await expect(text(page, 'Type the weight in grams.')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Save').click();

  await openTab(page, 'Harvest');
  await button(page, 'Earlier season').click();
  await expect(text(page, '2025/26')).toBeVisible();
  await expect(text(page, '2 finds · 0.17 kg')).toBeVisible();
  await harvestsOf(farm).toMatchObject(
    [80, 90].map((weightG) => ({ weightG, lat: null, plotId: null })),
  );
});

test('a Perth find at 07:00 on 1 June opens the season, on a phone in Madrid', async ({
  server,
  openApp,
}) => {
  const farm = await createFarm(server, { timeZone: 'Australia/Perth', seasonStartMonth: 6 });
  const page = await openApp(farm);
  await page.clock.install({ time: '2026-05-31T23:00:00Z' });
  await page.reload();
  await button(page, '+ Harvest').click();
  await logFind(page, 85);
  await button(page, 'Close').click();
  await page.clock.fastForward(3 * 86_400_000);
  await openTab(page, 'Harvest');
  await expect(text(page, '2026/27')).toBeVisible();
  await expect(text(page, /\b1 June 2026$/)).toBeVisible();
});

test('grade, species and dog carry over within a day, Broken never, and only the species overnight', async ({
  farm,
  openApp,
}) => {
  await farm.add('dogs', [{ name: 'Luna' }, { name: 'Old Rex', active: false }]);
  const page = await openApp(farm);
  await page.clock.install({ time: '2026-01-15T09:00:00Z' });
  await page.reload();
  const starts = async (grade, details) => {
    await expect(radio(page, grade)).toBeChecked();
    await expect(button(page, new RegExp(`^Details, ${details}, Count`))).toBeVisible();
  };
  const reopen = async () => {
    await button(page, 'Close').click();
    await button(page, '+ Harvest').click();
  };

  await button(page, '+ Harvest').click();
  await radio(page, 'Extra').click();
  await inDetails(page, async () => {
    await button(page, /^Species/).click();
    await radio(page, 'Other').click();
    await field(page, 'Species name').fill('Bagnoli');
    await button(page, /^Dog/).click();
    await expect(radio(page, 'Luna')).toBeVisible();
    await expect(radio(page, 'Old Rex')).toHaveCount(0);
    await radio(page, 'Luna').click();
  });
  await logFind(page, 50);
  await starts('Extra', 'Bagnoli, Luna');
  await radio(page, 'Broken').click();
  await logFind(page, 7);
  await starts('Extra', 'Bagnoli, Luna');
  await reopen();
  await starts('Extra', 'Bagnoli, Luna');

  await page.clock.fastForward(86_400_000);
  await starts('First', 'Bagnoli');
  await reopen();
  await starts('First', 'Bagnoli');
});

test('a double tap saves once, and Undo brings the find back with its place', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await button(page, '+ Harvest').click();
  await walkTo(page, spot());
  await tapDigits(page, 50);
  await doubleTap(button(page, 'Save and next'));
  await logFind(page, 58);
  await expect(text(page, 'Today: 2 finds · 108 g')).toBeVisible();
  await walkTo(page, SHED);
  await button(page, 'Undo').click();
  await expect(text(page, 'Today: 1 find · 50 g')).toBeVisible();
  await expect(field(page, 'Weight')).toHaveValue('58');
  await doubleTap(button(page, 'Erase'));
  await logFind(page, 85);

  await logFind(page, 9);
  await button(page, 'Undo').click();
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(field(page, 'Weight')).toHaveValue('');
  await harvestsOf(farm).toMatchObject([{ weightG: 50 }, { weightG: 85, lat: 40.1401 }]);
});

test('a hardware keyboard logs and corrects finds, wherever the focus was left', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  const enter = async (digits) => {
    await page.keyboard.type(digits);
    await page.keyboard.press('Enter');
  };
  await button(page, '+ Harvest').press('Enter');
  await expect(field(page, 'Weight')).toBeFocused();
  await enter('85');
  await expect(text(page, 'Saved 85 g')).toBeVisible();
  await radio(page, 'Second').click();
  await enter('620');
  await expect(text(page, 'Is 620 g right?')).toBeVisible();
  await button(page, 'Correct the weight').press('Enter');
  await page.keyboard.press('Backspace');
  await enter('5');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Tab');
  await expect(button(page.getByRole('dialog'), 'Save')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(text(page, 'Saved 625 g')).toBeVisible();

  await button(page, 'Close').click();
  await openTab(page, 'Harvest');
  await button(page, /^85 g/).click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Weight')).toBeFocused();
  await page.keyboard.press('Backspace');
  await enter('7');
  await harvestsOf(farm).toMatchObject([{ weightG: 87 }, { weightG: 625, grade: 'second' }]);
});

test('a Viewer sees no way to write a harvest', async ({ server, farm, openApp }) => {
  const [id] = await farm.add('harvests', [aHarvest()]);
  const page = await openApp(farm, await farm.join('viewer'));
  const writing = button(page, /^(\+ .*|Edit|Delete|Save.*)$/);
  for (const tab of ['Home', 'Map', 'Harvest']) {
    await openTab(page, tab);
    await expect(page.getByRole('tab', { name: tab })).toHaveAttribute('aria-selected', 'true');
    await expect(writing).toHaveCount(0);
  }
  await button(page, /^85 g/).click();
  await expect(text(page, 'Logged by')).toBeVisible();
  await expect(writing).toHaveCount(0);
  for (const route of ['new', 'scale', `${id}/edit`]) {
    await page.goto(`${server.url}/finds/${route}`);
    await expect(text(page, /does not open this screen/)).toBeVisible();
  }
});

/** Lengthens every label by 30%, as a translation might, and measures the form. */
const measureForm = (page) =>
  field(page, 'Weight').evaluate((weight) => {
    const screen = weight.closest('[role=main]');
    const walker = document.createTreeWalker(screen, NodeFilter.SHOW_TEXT);
    const originals = new Map();
    while (walker.nextNode()) originals.set(walker.currentNode, walker.currentNode.data);
    for (const [node, label] of originals)
      if (label.length > 1) node.data += label.slice(0, Math.ceil(label.length * 0.3));
    const all = [...screen.querySelectorAll('*')];
    const measured = {
      scrolls: all.some(
        (box) => getComputedStyle(box).overflowY === 'auto' && box.scrollHeight > box.clientHeight,
      ),
      tooWide: all.some((box) => box.getBoundingClientRect().right > innerWidth),
      keyHeight: all.find((box) => box.role === 'button' && box.textContent === '5').offsetHeight,
    };
    for (const [node, label] of originals) node.data = label;
    return measured;
  });

test('every state of the form fits 360×640 with longer labels, and passes axe', async ({
  farm,
  openApp,
}) => {
  await addPlotA(farm);
  const page = await openApp(farm, farm.owner, { geolocation: spot(0, 2000) });
  const fitsWith = async (shown) => {
    await expect(text(page, shown)).toBeVisible();
    const { keyHeight, ...overflow } = await measureForm(page);
    expect(overflow, String(shown)).toEqual({ scrolls: false, tooWide: false });
    expect(keyHeight, String(shown)).toBeGreaterThanOrEqual(48);
  };
  await button(page, '+ Harvest').click();
  await fitsWith('Location is not allowed');
  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Capture location').click();
  await fitsWith(/^Allow precise location/);
  await button(page, 'Weigh later').click();
  await fitsWith(/^Weak GPS, ±2,000/);
  await walkTo(page, spot(0, 40));
  await logFind(page, 85);
  await fitsWith(/^Weak GPS/);
  expect(await violationsOn(page)).toEqual([]);
  await button(page, 'Undo').click();
  await backdate(page, '2025-12-03');
  await inDetails(page, async () => {
    await field(page, 'Tree').fill('Row 12, the third holm oak from the gate');
    await field(page, 'Notes').fill('Deep, under stones.\n'.repeat(10));
  });
  await fitsWith('Not saved yet');
  await tapDigits(page, 999);
  await button(page, 'Save').click();
  await fitsWith(/^Weight must be/);
});

test('the weight and every key stay in sight on a phone held sideways', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await button(page, '+ Harvest').click();
  await page.setViewportSize({ width: 740, height: 300 });
  await logFind(page, 85);
  const keys = ['1', '0', 'Erase', 'Weigh later', 'Save and next', 'Undo'].map((key) =>
    button(page, key),
  );
  for (const control of [field(page, 'Weight'), ...keys])
    await expect(control).toBeInViewport({ ratio: 0.99 });

  await inDetails(page, async () => {
    await field(page, 'Notes').fill('Deep');
    await page.setViewportSize({ width: 360, height: 640 });
    await expect(field(page, 'Notes')).toHaveValue('Deep');
  });
});

test('copying from paper ends with the night, and a retired dog gets no more finds', async ({
  farm,
  openApp,
}) => {
  await addPlotA(farm);
  const [dogId] = await farm.add('dogs', [{ name: 'Luna' }]);
  const page = await openApp(farm, farm.owner, WITH_GPS);
  await page.clock.install();
  const withLuna = () =>
    inDetails(page, async () => {
      await button(page, /^Dog/).click();
      await radio(page, 'Luna').click();
    });
  await button(page, '+ Harvest').click();
  await fromMenu(page, 'Copy from paper');
  await page.getByLabel('Date', { exact: true }).fill('2026-02-11');
  await button(page, 'Start copying').click();
  await withLuna();
  await logFind(page, 1);
  await logFind(page, 2);
  await expect(text(page, 'From paper: 11 Feb 2026')).toBeVisible();
  await page.clock.fastForward(12 * 3_600_000);
  await expect(text(page, 'Copying from paper has stopped')).toBeVisible();
  await walkTo(page, spot(1, 6));
  await logFind(page, 3);

  await withLuna();
  await pushAs(farm.owner, farm, [['dogs', 'update', { id: dogId, active: false }]]);
  await page.clock.fastForward(60_000);
  await expect(text(page, 'Luna is no longer active')).toBeVisible();
  await logFind(page, 4);
  await harvestsOf(farm).toMatchObject([
    { occurredAt: '2026-02-11T11:00:00.000Z', dogId, lat: null },
    { occurredAt: '2026-02-11T11:00:00.001Z', dogId, lat: null },
    { occurredAt: expect.not.stringMatching('2026-02-11'), dogId: null, lat: spot(1).latitude },
    { dogId: null },
  ]);
});
