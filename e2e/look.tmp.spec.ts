import { aHarvest, PLOT_A } from '../__tests__/support/farm';
import { BUILT_IN_TYPES } from '../src/domain/builtInTypes';
import { button, expect, field, openTab, test, text } from './support/fixtures';
const [IR, RA, PL, NE, PR, TR] = BUILT_IN_TYPES.map((t) => t.id);
const ago = (d, h = 0) => Date.now() - d * 864e5 - h * 36e5;
for (const [name, viewport, colorScheme] of [['s', { width: 360, height: 640 }, 'light'], ['l', { width: 390, height: 844 }, 'dark']])
test('look ' + name, async ({ farm, openApp, server }) => {
  const [a, b, c] = await farm.add('plots', ['La Peña', 'El Barranco', 'Carrascal viejo'].map((name) => ({ name, polygon: PLOT_A })));
  const [soil] = await farm.add('activityTypes', [{ name: 'Soil check', icon: 'flask-conical', fields: [{ key: 'ph', label: 'pH', kind: 'number' }, { key: 't', label: 'Temperature', kind: 'number', unit: '°C' }, { key: 'm', label: 'Moisture', kind: 'choice', options: ['Dry', 'Fresh', 'Wet'] }] }]);
  await farm.add('harvests', [0, 2, 5].flatMap((d) => Array.from({ length: 12 }, (_, i) => aHarvest({ occurredAt: ago(d, 1 + i / 10), plotId: i % 3 ? a : b, weightG: 20 + i * 7 }))));
  await farm.add('activities', [
    { typeId: IR, plotId: a, occurredAt: ago(0, 0.5), values: { litres: 12000, minutes: 90 }, notes: 'Dripper line 4 leaks near the gate' },
    { typeId: TR, plotId: b, occurredAt: ago(1), values: { product: 'Bacillus thuringiensis', dose: 1.5, unit: 'kg/ha', target: 'Oak moth', authorisationNumber: 'ES-00412', areaHa: 2.4 } },
    { typeId: RA, occurredAt: ago(1, 2), values: { mm: 12.5 } },
    { typeId: PL, plotId: c, occurredAt: ago(2), values: { treeCount: 40, species: 'Holm oak' } },
    { typeId: PR, plotId: c, occurredAt: ago(3), values: { treeCount: 120 } },
    { typeId: NE, plotId: a, occurredAt: ago(4), values: { count: 80 } },
    { typeId: soil, plotId: a, occurredAt: ago(1, 3), values: { ph: 7.8, t: 4, m: 'Fresh' } },
  ]);
  const page = await openApp(farm, farm.owner, { viewport, colorScheme });
  let n = 10;
  const shot = async () => { await page.waitForTimeout(500); await page.screenshot({ path: `/tmp/nb/${name}${n++}.png` }); };
  await openTab(page, 'Log'); await button(page, /Irrigation/).waitFor(); await shot();
  await button(page, /^Treatment/).click(); await shot();
  await button(page, 'Delete').click(); await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await button(page, 'Calendar').click(); await shot();
  await button(page, 'Back to the list').click();
  await button(page, /^Plot:/).click(); await page.getByRole('radio', { name: 'La Peña' }).click();
  await button(page, 'Search').click(); await field(page, 'Search').fill('r'); await shot();
  await button(page, 'Export and restore').click(); await shot();
  await button(page, 'Recently deleted').click(); await shot();
  await button(page, 'Restore').click();
  await button(page, 'Back').click();
  for (const type of ['Treatment', 'Soil check', 'Irrigation']) {
    await button(page, '+ Activity').click(); if (type === 'Treatment') await shot();
    await button(page, type).click(); await shot();
    if (type !== 'Irrigation') await button(page, 'Close').click();
  }
  await field(page, 'Litres').fill('800'); await button(page, 'Yesterday').click(); await button(page, 'Save').click(); await shot();
  await page.goto(server.url + '/types'); await button(page, 'Soil check').waitFor(); await shot();
  await button(page, 'Soil check').click(); await shot();
});
