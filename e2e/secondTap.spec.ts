import { daysAgo, expectLog, RAINFALL } from './support/activities';
import { button, doubleTap, expect, secondTapAt, test } from './support/fixtures';
import { WITH_GPS } from './support/harvest';
import { SCREENS } from './support/screens';
import { enterFilledFarm, goTo, pathOf, settled } from './support/tour';

test.use({ ...WITH_GPS, contextOptions: { reducedMotion: 'reduce' } });

/** Runs in the page. Notes every change that is queued, and every other request that changes data. */
function noteWrites() {
  const writes = (window.writes = new Set());
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value, key) {
    if (String(key).includes('queue/')) writes.add(key);
    return put.call(this, value, key);
  };
  const { fetch } = window;
  window.fetch = (url, options) => {
    const changes = (options?.method ?? 'GET') !== 'GET' && !String(url).includes('/changes');
    if (changes) writes.add(`${writes.size} ${url}`);
    return fetch(url, options);
  };
}

const outcome = (page) =>
  page.evaluate(() => {
    const dialogs = document.querySelectorAll('[aria-modal]').length;
    return `${window.writes.size} writes, ${dialogs} dialogs, at ${location.pathname}`;
  });

/**
 * Runs in the page. Scrolls to a control of the screen that is not among those `tapped`, and says
 * where it is. Of those that look alike, such as a list's rows, two stand for the rest.
 */
function nextControl(tapped) {
  const controls = [...document.querySelectorAll('[role=main] button:enabled')].filter(
    (control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'),
  );
  for (const control of controls) {
    const name = (control.ariaLabel ?? control.textContent).replace(/\d/g, '');
    const isRow = control.querySelector('div div') !== null || name === '';
    const look = control.className;
    if (tapped.some((other) => other.name === name)) continue;
    if (isRow && tapped.filter((other) => other.look === look).length >= 2) continue;
    control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    return { name, look, x: x + width / 2, y: y + height / 2 };
  }
  return null;
}

async function returnTo(page, path) {
  const dialog = page.getByRole('dialog').last();
  const isThere = () => new URL(page.url()).pathname === path.split('?')[0];
  for (let tries = 0; tries < 8; tries++) {
    if (await dialog.isVisible()) {
      const discard = button(dialog, 'Discard');
      await ((await discard.isVisible()) ? discard.click() : page.keyboard.press('Escape'));
    } else if (isThere()) return;
    else await goTo(page, path);
    await settled(page);
  }
  throw new Error(`Cannot get back to ${path} from ${page.url()}`);
}

test('on every screen, a second tap stores and opens nothing more than one tap', async ({
  page,
  server,
}) => {
  test.setTimeout(900_000);
  await page.addInitScript(noteWrites);
  const farm = await enterFilledFarm(page, server, 'en');
  const faults = [];
  let taps = 0;
  for (const screen of SCREENS) {
    const path = pathOf(screen, farm);
    const tapped = [];
    for (;;) {
      await returnTo(page, path);
      const control = await page.evaluate(nextControl, tapped);
      if (!control) break;
      tapped.push(control);
      await page.mouse.click(control.x, control.y);
      await settled(page);
      const afterOne = await outcome(page);
      await secondTapAt(page, control);
      await settled(page);
      const afterTwo = await outcome(page);
      if (afterTwo !== afterOne)
        faults.push(`${screen.route} ${control.name}: ${afterOne} became ${afterTwo}`);
    }
    taps += tapped.length;
  }
  expect(faults).toEqual([]);
  expect(taps).toBeGreaterThan(2 * SCREENS.length);
});

test('a bounce saves no copy, while the keypad takes a digit twice', async ({ farm, openApp }) => {
  await farm.add('activities', [{ typeId: RAINFALL, occurredAt: daysAgo(2), values: { mm: 14 } }]);
  const page = await openApp(farm);
  await button(page, /14 mm/).click();
  await doubleTap(button(page, 'Log again'));
  await doubleTap(button(page, 'Yesterday'));
  await doubleTap(button(page, 'Save'));
  await expectLog(page);
  await expect.poll(() => farm.rows('activities')).toHaveLength(2);

  await page.getByRole('tab', { name: 'Home' }).click();
  await doubleTap(button(page, '+ Harvest'));
  await doubleTap(button(page, '1'));
  await button(page, 'Save').click();
  await expect.poll(() => farm.rows('harvests')).toMatchObject([{ weightG: 11 }]);
});
