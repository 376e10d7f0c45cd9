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
const goTo = (page, path) =>
  page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/**
 * Signs in to a filled farm and shows every screen, sheet and dialog of the list.
 * Returns what `inspect` found on each, one fault to a line.
 */
export async function tour(page, server, language, inspect) {
  const t = i18n.getFixedT(language);
  const farm = await createFilledFarm(server);
  const faults = [];
  const sheet = page.getByRole('dialog').last();
  const control = (key, role = 'button') => {
    const name = new RegExp(`^${literally(t(key))}($|,|\\s?:| \\p{Lu}| \\d)`, 'u');
    return page.getByRole(role, { name }).last();
  };
  async function look(place) {
    await settled(page);
    for (const fault of await inspect(place)) faults.push(`${place}: ${fault}`);
  }

  await page.goto(server.url);
  await page.getByRole('textbox').fill(farm.owner.email);
  await look('/sign-in');
  await control('signIn.sendCode').click();
  await control('signIn.signIn').waitFor();
  await page.getByRole('textbox').fill(server.codeFor(farm.owner.email));
  await look('/sign-in code');
  await control('signIn.signIn').click();
  await page.getByRole('button', { name: farm.name }).click();
  await page.getByRole('heading', { name: t('home.latest') }).waitFor();
  await page.getByText(t('common.incomplete')).waitFor({ state: 'hidden' });

  for (const { route, id, query, steps = [] } of SCREENS) {
    const path = route.replace('[id]', farm.ids[id]).replace('+', '');
    await goTo(page, `${path}?${new URLSearchParams(query?.(farm.ids))}`);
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
