import { PLOT_A } from '../__tests__/support/farm';
import { button, expect, field, test, text } from './support/fixtures';

async function startEntry(page, type) {
  await button(page, '+ Activity').click();
  await button(page, type).click();
}

test('Acceptance 6: Custom activity type', async ({ farm, openApp, server }) => {
  const page = await openApp(farm);
  await page.goto(`${server.url}/types`);
  await button(page, 'New type').click();
  await field(page, 'Name').fill('Soil pH');
  await button(page, 'Add field').click();
  await field(page, 'Label').fill('pH');
  await button(page, 'Save').click();
  await button(page, 'Soil pH').waitFor();
  await button(page, 'Back').click();
  await startEntry(page, 'Soil pH');
  await field(page, 'pH').fill('7,8');
  await button(page, 'Save').click();
  await expect(button(page, /Soil pH.*pH 7\.8/)).toBeVisible();

  await page.goto(`${server.url}/types`);
  await button(page, 'Soil pH').click();
  await field(page, 'Unit').fill('points');
  await button(page, 'Save').click();
  await button(page, 'Delete Soil pH').click();
  await button(page, 'Archive').click();
  await expect(button(page, 'Bring back Soil pH')).toBeVisible();
  await expect
    .poll(() => farm.rows('activityTypes'))
    .toMatchObject([
      { archived: true, deletedAt: null, fields: [{ unit: 'points' }, { retired: true }] },
    ]);
  await button(page, 'Back').click();
  await expect(button(page, /Soil pH.*pH 7\.8/)).toBeVisible();
  await button(page, '+ Activity').click();
  await button(page, 'Rainfall').waitFor();
  await expect(button(page, 'Soil pH')).toHaveCount(0);
});

test('Acceptance 10: Offline entry', async ({ farm, openApp }) => {
  const worker = await farm.join('worker');
  const page = await openApp(farm);
  await page.context().setOffline(true);
  await startEntry(page, 'Irrigation');
  await field(page, 'Litres').fill('500');
  await button(page, 'Save').click();
  await expect(button(page, '1 waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'All sent')).toBeVisible();

  const other = await openApp(farm, worker);
  await button(other, /Irrigation.*500 L/).click();
  await expect(button(other, 'Log again')).toBeVisible();
  await expect(button(other, 'Edit')).toHaveCount(0);
});

test('rainfall takes three taps, and can be corrected, repeated and deleted', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await startEntry(page, 'Rainfall');
  await expect(field(page, 'Rain')).toBeFocused();
  await page.keyboard.type('12.5');
  await button(page, 'Save').click();

  await button(page, /Rainfall.*12\.5 mm/).click();
  await button(page, 'Edit').click();
  await field(page, 'Rain').fill('501');
  await button(page, 'Save').click();
  await expect(text(page, 'Type a number from 0 to 500.')).toBeVisible();
  await field(page, 'Rain').fill('14');
  await button(page, 'Save').click();
  await button(page, 'Log again').waitFor();
  await button(page, 'Log again').click();
  await button(page, 'Save').click();
  const rows = button(page, /Rainfall.*14 mm/);
  await expect(rows).toHaveCount(2);
  await rows.first().click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(rows).toHaveCount(1);
});

test('a half-filled form survives a restart, and saves one entry for each plot', async ({
  farm,
  openApp,
  server,
}) => {
  await farm.add(
    'plots',
    ['Plot A', 'Plot B'].map((name) => ({ name, polygon: PLOT_A })),
  );
  const page = await openApp(farm);
  await startEntry(page, 'Planting');
  await field(page, 'Trees').fill('40');
  await button(page, 'Holm oak').click();
  await page.getByRole('checkbox', { name: 'Plot A' }).click();
  await page.getByRole('checkbox', { name: 'Plot B' }).click();
  await button(page, 'Yesterday').click();
  await expect(text(page, /Amounts are per plot/)).toBeVisible();

  await page.goto(server.url);
  await startEntry(page, /Planting.*Unfinished/);
  await button(page, 'Save').click();
  await expect(button(page, /Planting.*Yesterday.*40.*Holm oak.*Plot [AB]/)).toHaveCount(2);
  await startEntry(page, 'Planting');
  await expect(field(page, 'Trees')).toHaveValue('');
});
