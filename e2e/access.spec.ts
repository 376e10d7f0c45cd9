import { readdirSync } from 'node:fs';

import { i18n } from '../src/core/i18n';
import { violationsOn } from './support/axe';
import { LONG_NAMES } from './support/filledFarm';
import { expect, test } from './support/fixtures';
import { WITH_GPS } from './support/harvest';
import { SCREENS } from './support/screens';
import { scaleText, textFaults } from './support/textFit';
import { settled, tour } from './support/tour';

const UPRIGHT = { width: 360, height: 640 };
const SIDEWAYS = { width: 740, height: 300 };

/** A tour is slow, so the languages share the text sizes between them. */
const TOURS = [
  { locale: 'en-GB', viewport: UPRIGHT, scales: [1.3, 1], withAxe: true },
  { locale: 'es-ES', viewport: UPRIGHT, scales: [2, 1.3] },
  { locale: 'fr-FR', viewport: UPRIGHT, scales: [1.3] },
  { locale: 'it-IT', viewport: UPRIGHT, scales: [1.3] },
  { locale: 'es-ES', viewport: SIDEWAYS, scales: [1] },
];

test.use({ ...WITH_GPS, contextOptions: { reducedMotion: 'reduce' } });
// Each step has a limit of its own. This one only has to outlast a busy machine.
test.setTimeout(1_500_000);

const seriousFaults = async (page, options = {}) =>
  (await violationsOn(page, options))
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, html }) => `${id} at ${html.replace(/ class=".*?"/g, '').slice(0, 160)}`);

test('the tour holds every route', () => {
  const routes = readdirSync('app', { recursive: true })
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+native-intent/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);
  expect(['/sign-in', ...SCREENS.map(({ route }) => route)].sort()).toEqual(routes.sort());
});

async function faultsInBothThemes(page) {
  const found = [];
  // A theme changes only colours.
  const themes = { dark: { runOnly: ['color-contrast'] }, light: {} };
  for (const [colorScheme, options] of Object.entries(themes)) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    found.push(...(await seriousFaults(page, options)).map((fault) => `${colorScheme}, ${fault}`));
  }
  return found;
}

async function faultsAtScale(page, scale, language) {
  await scaleText(page, scale);
  await settled(page);
  const exempt = { names: LONG_NAMES, mapLabel: i18n.t('map.canvas', { lng: language }) };
  return (
    (await textFaults(page, exempt))
      // At twice the size a long word is wider than a button, and has to break.
      .filter((fault) => scale < 2 || !fault.startsWith('broken'))
      .map((fault) => `×${scale}, ${fault}`)
  );
}

for (const { locale, viewport, scales, withAxe } of TOURS) {
  const language = locale.slice(0, 2);
  const title = `every screen fits with text ×${scales.join(' and ×')}`;

  test.describe(`${locale} at ${viewport.width}×${viewport.height}`, () => {
    test.use({ locale, viewport });

    test(withAxe ? `${title}, and passes axe` : title, async ({ page, server }) => {
      const faults = await tour(page, server, language, async () => {
        const found = [];
        for (const scale of scales) found.push(...(await faultsAtScale(page, scale, language)));
        return withAxe ? [...found, ...(await faultsInBothThemes(page))] : found;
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
    <p style="overflow: hidden">justright</p>
    <div style="height: 40px; overflow: auto"><p style="height: 200px">squeezed</p></div>`);
  expect(await textFaults(page)).toEqual([
    'cut off: far too long a line',
    'cut off: one line and a second',
    'broken: Precipitaciones',
    'cut off: aside',
    'overlapping: under and over',
    'no room for: squeezed',
  ]);
  await scaleText(page, 1.3);
  expect(await textFaults(page)).toContain('cut off: justright');

  await page.setContent('<button></button><p style="color: #ccc">Pale</p>');
  expect((await seriousFaults(page)).join()).toMatch(/button-name.*color-contrast/);
});
