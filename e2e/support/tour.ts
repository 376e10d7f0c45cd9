import { i18n } from '../../src/core/i18n';
import { createFilledFarm } from './filledFarm';
import { expect } from './fixtures';
import { SCREENS } from './screens';

const literally = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Waits for the page to be drawn and to stop changing. */
export const settled = (page) =>
  page.evaluate(async () => {
    for (let before; before !== document.body.innerHTML;) {
      before = document.body.innerHTML;
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    }
  });

/** As the browser's Forward does: the app moves there without being loaded again. */
export const goTo = (page, path) =>
  page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

export const pathOf = ({ route, id, query }, { ids }) =>
  `${route.replace('[id]', ids[id]).replace('+', '')}?${new URLSearchParams(query?.(ids))}`;

/** Finds a control by the key of its name. */
const controlsOf =
  (page, t) =>
  (key, role = 'button') => {
    const name = new RegExp(`^${literally(t(key))}($|,|\\s?:| \\p{Lu}| \\d)`, 'u');
    return page.getByRole(role, { name }).last();
  };

/** Signs in to a filled farm, and calls `look` at each step of that. */
export async function enterFilledFarm(page, server, language, look = undefined) {
  const t = i18n.getFixedT(language);
  const control = controlsOf(page, t);
  const farm = await createFilledFarm(server);
  await page.goto(server.url);
  await page.getByRole('textbox').fill(farm.owner.email);
  await look?.('/sign-in');
  await control('signIn.sendCode').click();
  await control('signIn.signIn').waitFor();
  await page.getByRole('textbox').fill(server.codeFor(farm.owner.email));
  await look?.('/sign-in code');
  await control('signIn.signIn').click();
  await page.getByRole('button', { name: farm.name }).click();
  await page.getByRole('heading', { name: t('home.latest') }).waitFor();
  await page.getByText(t('common.incomplete')).waitFor({ state: 'hidden' });
  return farm;
}

/**
 * Shows every screen, sheet and dialog of the list.
 * Returns what `inspect` found on each, one fault to a line.
 */
export async function tour(page, server, language, inspect) {
  const t = i18n.getFixedT(language);
  const control = controlsOf(page, t);
  const faults = [];
  const sheet = page.getByRole('dialog').last();
  async function look(place) {
    await settled(page);
    for (const fault of await inspect(place)) faults.push(`${place}: ${fault}`);
  }

  const farm = await enterFilledFarm(page, server, language, look);
  for (const screen of SCREENS) {
    const { route, steps = [] } = screen;
    await goTo(page, pathOf(screen, farm));
    await page.getByRole('main').waitFor();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await look(route);
    // A screen that says "not here" would pass every check.
    const absent = page.getByText(t('common.notHere')).filter({ visible: true });
    await expect(absent, route).toHaveCount(route === '/+not-found' ? 1 : 0);
    for (const [index, { name, take, passing }] of steps.entries()) {
      await take({ page, control });
      await (passing ? settled(page) : look(`${route} ${index + 1} ${name}`));
    }
    await expect(sheet, route).toBeHidden();
  }
  return faults;
}
