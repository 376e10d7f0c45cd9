import { readdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';

import { i18n } from '../src/core/i18n';
import { LONG_NAMES } from './support/filledFarm';
import { expect, test } from './support/fixtures';
import { WITH_GPS } from './support/harvest';
import { SCREENS } from './support/screens';
import { scaleText, textFaults } from './support/textFit';
import { settled, tour } from './support/tour';

const LOCALES = ['en-GB', 'es-ES', 'fr-FR', 'it-IT'];

test.use({ ...WITH_GPS, contextOptions: { reducedMotion: 'reduce' } });
test.setTimeout(400_000);

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for every run, to gather frames that the app lacks.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} at ${nodes[0].html.replace(/ class=".*?"/g, '').slice(0, 160)}`);
}

test('the tour holds every route', () => {
  const routes = readdirSync('app', { recursive: true })
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+native-intent/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);
  expect(['/sign-in', ...SCREENS.map(({ route }) => route)].sort()).toEqual(routes.sort());
});

test('axe finds nothing serious on any screen, light or dark', async ({ page, server }) => {
  const faults = await tour(page, server, 'en', async () => {
    const found = [];
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await settled(page);
      found.push(...(await seriousFaults(page)).map((fault) => `${colorScheme}, ${fault}`));
    }
    return found;
  });
  expect(faults).toEqual([]);
});

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale });

    test('text fits every screen at 360 wide, at 100% and 130%', async ({ page, server }) => {
      const language = locale.slice(0, 2);
      const exempt = { names: LONG_NAMES, mapLabel: i18n.t('map.canvas', { lng: language }) };
      const scales = [1, 1.3];
      const faults = await tour(page, server, language, async (place) => {
        const found = [];
        for (const scale of scales) {
          await scaleText(page, scale);
          await settled(page);
          found.push(...(await textFaults(page, exempt)).map((fault) => `×${scale}, ${fault}`));
        }
        return found;
      });
      expect(faults).toEqual([]);
    });
  });
}

test('each check reports a page that is wrong', async ({ page }) => {
  await page.setContent(`
    <style>p { font: 16px/30px monospace; margin: 0; width: 100px }</style>
    <p style="white-space: nowrap; overflow: hidden; text-overflow: ellipsis">far too long a line</p>
    <p style="height: 30px; overflow: hidden">one line and a second</p>
    <p style="overflow-wrap: anywhere">Precipitaciones</p>
    <p style="margin-left: 340px">aside</p>
    <p>under</p><p style="margin-top: -30px">over</p>
    <p style="overflow: hidden">justright</p>`);
  expect(await textFaults(page)).toEqual([
    'cut off: far too long a line',
    'cut off: one line and a second',
    'broken: Precipitaciones',
    'cut off: aside',
    'overlapping: under and over',
  ]);
  await scaleText(page, 1.3);
  expect(await textFaults(page)).toContain('cut off: justright');

  await page.setContent('<button></button><p style="color: #ccc">Pale</p>');
  expect((await seriousFaults(page)).join()).toMatch(/button-name.*color-contrast/);
});
