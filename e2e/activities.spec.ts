import {
  addPlots,
  choose,
  daysAgo,
  deleteOpenEntry,
  expectLog,
  IRRIGATION,
  pick,
  startEntry,
  TREATMENT,
} from './support/activities';
import { button, expect, field, openTab, test, text } from './support/fixtures';

async function openTypes(page) {
  await openTab(page, 'More');
  await button(page, /activity types/i).click();
}

async function backToLog(page) {
  await button(page, 'Back').click();
  await openTab(page, 'Log');
}

test('Acceptance 6: Custom activity type', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await openTypes(page);
  await button(page, 'New type').click();
  await field(page, 'Name').fill('rainfall');
  await button(page, 'Add field').click();
  await field(page, 'Label').fill('pH');
  await button(page, 'Save').click();
  await expect(text(page, 'Another type has this name.')).toBeVisible();
  await field(page, 'Name').fill('Soil pH');
  await button(page, 'Save').click();
  await backToLog(page);
  await startEntry(page, 'Soil pH');
  await field(page, 'pH').fill('7,8');
  await button(page, 'Save').click();
  await expectLog(page);
  await expect(button(page, /Soil pH.*pH: 7\.8/)).toBeVisible();

  await openTypes(page);
  await button(page, 'Delete Soil pH').click();
  await button(page, 'Archive').click();
  await expect
    .poll(() => farm.rows('activityTypes'))
    .toMatchObject([{ archived: true, deletedAt: null }]);
  await backToLog(page);
  await expect(button(page, /Soil pH.*pH: 7\.8/)).toBeVisible();
  await button(page, '+ Activity').click();
  await button(page, 'Rainfall').waitFor();
  await expect(button(page, 'Soil pH')).toHaveCount(0);

  await button(page, 'Custom types').click();
  await button(page, 'Bring back Soil pH').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Soil pH')).toBeVisible();
});

test('changing a type leaves what its old entries hold', async ({ farm, openApp }) => {
  const fields = [
    { key: 'depth', label: 'Depth', kind: 'number', unit: 'cm' },
    { key: 'soil', label: 'Soil', kind: 'choice', options: ['Dry', 'Wet'] },
    { key: 'tool', label: 'Tool', kind: 'text' },
  ];
  await farm.add('activityTypes', [{ name: 'Tilling', icon: 'tractor', fields }]);
  const page = await openApp(farm);
  await startEntry(page, 'Tilling');
  await field(page, 'Depth').fill('15');
  await pick(page, 'Wet');
  await field(page, 'Tool').fill('Harrow');
  await button(page, 'Save').click();
  await expectLog(page);

  await openTypes(page);
  await button(page, 'Tilling').click();
  await field(page, 'Unit').fill('m');
  await field(page, 'Label').nth(1).fill('Ground');
  await field(page, 'Options').fill('Dry\nMuddy');
  await button(page, 'Remove field').last().click();
  await button(page, 'Save').click();
  await button(page, 'It is a new unit').click();
  await backToLog(page);

  await button(page, /Tilling.*15 cm.*Wet.*Harrow/).click();
  await expect(text(page, 'Ground')).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Notes').fill('North half');
  await button(page, 'Save').click();
  await expect
    .poll(() => farm.rows('activities'))
    .toMatchObject([{ notes: 'North half', values: { depth: 15, soil: 'Wet', tool: 'Harrow' } }]);

  await button(page, 'Log again').click();
  await expect(field(page, 'Depth')).toHaveValue('');
  await expect(page.getByRole('radio')).toHaveText(['Dry', 'Muddy', 'None']);
  await expect(field(page, 'Tool')).toHaveCount(0);
});

test('Acceptance 10: Offline entry', async ({ farm, openApp }) => {
  const worker = await farm.join('worker');
  const page = await openApp(farm);
  await page.context().setOffline(true);
  await startEntry(page, 'Irrigation');
  await field(page, 'Litres').fill('500');
  await button(page, 'Save').click();
  await expect(button(page, /Irrigation.*Not sent yet.*500 L/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'All sent')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Not sent yet' })).toHaveCount(0);

  const other = await openApp(farm, worker);
  await openTab(other, 'Log');
  await expect(button(other, /Irrigation.*500 L/)).toBeVisible();
});

test('a Worker changes only their own entries', async ({ farm, openApp, server }) => {
  const worker = await farm.join('worker');
  const watering = (litres) => [{ typeId: IRRIGATION, occurredAt: Date.now(), values: { litres } }];
  const [ownersId] = await farm.add('activities', watering(500));
  await farm.add('activities', watering(70), worker);
  const page = await openApp(farm, worker);

  await button(page, /500 L/).click();
  await expect(button(page, 'Log again')).toBeVisible();
  await expect(button(page, /^(Edit|Delete)$/)).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, /70 L/).click();
  await button(page, 'Edit').click();
  await field(page, 'Litres').fill('75');
  await button(page, 'Save').click();
  await expect.poll(async () => (await farm.rows('activities'))[1].values).toEqual({ litres: 75 });

  await page.goto(`${server.url}/activities/${ownersId}/edit`);
  await expect(text(page, /Your role in this farm does not open/)).toBeVisible();
});

test('rainfall takes three taps from Home, and can be corrected, repeated and deleted', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await button(page, '+ Activity').click();
  await button(page, 'Rainfall').click();
  await expect(field(page, 'Rain')).toBeFocused();
  await page.keyboard.type('12.5');
  await button(page, 'Save').click();
  await expectLog(page);

  await button(page, /Rainfall.*12\.5 mm/).click();
  await button(page, 'Edit').click();
  await field(page, 'Rain').fill('501');
  await button(page, 'Save').click();
  await expect(text(page, 'Type a number from 0 to 500.')).toBeVisible();
  await field(page, 'Rain').fill('14');
  await button(page, 'Yesterday').click();
  await button(page, 'Save').click();
  await button(page, 'Log again').click();
  await button(page, 'Save').click();
  await expectLog(page);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Today', 'Yesterday']);

  const rows = button(page, /Rainfall.*14 mm/);
  await rows.first().click();
  await deleteOpenEntry(page);
  await expect(rows).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(rows).toHaveCount(2);

  await rows.first().click();
  await deleteOpenEntry(page);
  await startEntry(page, 'Rainfall');
  await expect(field(page, 'Rain')).toBeFocused();
  expect(await button(page, 'Undo').count(), 'the Log’s toast lies over the form').toBe(0);
});

test('a date that does not exist is refused, and no other is saved in its place', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await startEntry(page, 'Rainfall');
  await field(page, 'Rain').fill('9');
  const date = page.getByLabel('Date', { exact: true });
  await date.fill('2024-02-29');
  // The year is the third part in any order of day and month.
  for (const key of ['Tab', 'Tab', 'ArrowUp']) await date.press(key);
  await button(page, 'Save').click();
  await expect(text(page, 'This is not a valid date.')).toBeVisible();
  await expect(date).toBeFocused();

  await button(page, 'Yesterday').click();
  await button(page, 'Save').click();
  await expectLog(page);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Yesterday']);
});

test('a treatment offers earlier values, and keeps its notes through a change of type', async ({
  farm,
  openApp,
}) => {
  await farm.add(
    'activities',
    ['Azufre mojable', 'azufre  mojable', 'Cobre'].map((product, age) => ({
      typeId: TREATMENT,
      occurredAt: daysAgo(age + 1),
      values: { product },
    })),
  );
  const page = await openApp(farm, farm.owner, { locale: 'de-DE' });
  await startEntry(page, 'Irrigation');
  await field(page, 'Notes').fill('Windy');
  await button(page, 'Save').click();
  await expect(text(page, 'Give the water, the minutes or both.')).toBeInViewport();
  await field(page, 'Minutes').fill('30');
  await expect(text(page, 'Give the water, the minutes or both.')).toHaveCount(0);

  await choose(page, 'Change type', 'Treatment');
  await field(page, 'Product').fill('AZU');
  await expect(button(page, /^(azufre|cobre)/i)).toHaveText(['Azufre mojable']);
  await button(page, 'Azufre mojable').click();
  await button(page, 'kg/ha').click();
  await field(page, 'Dose').fill('1.250');
  await button(page, 'Today').click();
  await field(page, 'Notes').click();
  await button(page, 'Save').click();
  await expect(text(page, /Type 1250 or 1,25\./)).toBeInViewport();
  await button(page, '1,25').click();
  await button(page, 'Save').click();
  await expect(button(page, /Treatment.*Azufre mojable 1,25 kg\/ha Windy/)).toBeInViewport();
});

test('a half-filled form survives a restart, and saves one entry for each plot', async ({
  farm,
  openApp,
  server,
}) => {
  await addPlots(farm, 'Plot A', 'Plot B');
  const page = await openApp(farm);
  await startEntry(page, 'Pruning');
  await field(page, 'Trees').fill('7');
  await page.reload();
  await expect(field(page, 'Trees')).toHaveValue('7');
  await button(page, 'Discard it and start again').click();
  await expect(field(page, 'Trees')).toHaveValue('');

  await choose(page, 'Change type', 'Planting');
  await field(page, 'Trees').fill('40');
  await button(page, 'Holm oak').click();
  await page.getByRole('checkbox', { name: 'Plot A' }).click();
  await page.getByRole('checkbox', { name: 'Plot B' }).click();
  await button(page, 'Yesterday').click();
  await expect(text(page, 'Plot B: 40 trees')).toBeVisible();

  await page.goto(server.url);
  await startEntry(page, /Planting.*Unfinished/);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Yesterday']);
  await expect(button(page, /Planting.*40 trees.*Holm oak.*Plot [AB]/)).toHaveCount(2);
  await expect(text(page, '2 entries · 80 trees planted')).toBeVisible();
  await button(page, '+ Activity').click();
  await button(page, 'Planting').waitFor();
  await expect(button(page, /Unfinished/)).toHaveCount(0);
});

test('two tabs on one unfinished form save two entries', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await startEntry(page, 'Pruning');
  await field(page, 'Trees').fill('10');
  const second = await page.context().newPage();
  await second.goto(page.url());
  await expect(field(second, 'Trees')).toHaveValue('10');
  await field(second, 'Trees').fill('20');

  await button(page, 'Save').click();
  await expectLog(page);
  await button(second, 'Save').click();
  await expect(text(second, /^2.entries · 30.trees/)).toBeVisible();
});
