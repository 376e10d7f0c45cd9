import { addPlots } from './support/activities';
import { button, expect, field, test, text } from './support/fixtures';
import { harvestsOf, radio, WITH_GPS } from './support/harvest';

const MAX_STOPS = 60;

test.use(WITH_GPS);

/** Runs in the page. Says what is wrong with where the focus is, if anything. */
function focusFault() {
  const holder = document.activeElement;
  // Past the last control, the focus is with the browser.
  if (holder === document.body) return document.querySelector('[aria-modal]') && 'left the dialog';
  const name = holder.ariaLabel ?? holder.textContent;
  const { left, top, width, height } = holder.getBoundingClientRect();
  const onTop = document.elementFromPoint(left + width / 2, top + height / 2);
  if (!holder.contains(onTop) && !onTop?.closest('[role=status]')) return `${name} is covered`;
  const { outlineStyle, outlineColor } = getComputedStyle(holder);
  const outlined = outlineStyle !== 'none' && outlineColor !== 'rgba(0, 0, 0, 0)';
  const ringed = getComputedStyle(holder.parentElement).boxShadow.includes('2px');
  return outlined || ringed ? null : `${name} shows no ring`;
}

const isFocused = (control) => control.evaluate((element) => element === document.activeElement);

/** Tabs to a control, checking every stop on the way, and presses a key there. */
async function pressOn(control, key = 'Enter') {
  const page = control.page();
  for (let stop = 0; stop < MAX_STOPS && !(await isFocused(control)); stop++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(focusFault)).toBeNull();
  }
  await expect(control).toBeFocused();
  await page.keyboard.press(key);
}

async function typeInto(input, typed) {
  await pressOn(input, 'ControlOrMeta+a');
  await input.page().keyboard.type(typed);
}

test('the core flows work by keyboard alone', async ({ page, server, farm }) => {
  await addPlots(farm, 'Plot A');
  const { keyboard } = page;
  const dialog = page.getByRole('dialog');
  const tab = (name) => page.getByRole('tab', { name });

  await test.step('sign in', async () => {
    await page.goto(server.url);
    await expect(page).toHaveTitle('Truffle Notebook');
    await typeInto(field(page, 'Email'), `${farm.owner.email}\n`);
    await expect(field(page, 'Code')).toBeFocused();
    await keyboard.type(`${server.codeFor(farm.owner.email)}\n`);
    await pressOn(button(page, /North Oaks/));
    await expect(page).toHaveTitle('North Oaks · Truffle Notebook');
  });

  await test.step('log a find', async () => {
    await pressOn(button(page, '+ Harvest'));
    await expect(field(page, 'Weight')).toBeFocused();
    await keyboard.type('85');
    await pressOn(radio(page, 'Extra'), 'ArrowLeft');
    await keyboard.press('Space');
    await expect(radio(page, 'Broken')).toBeChecked();
    await pressOn(button(page, /^Details/));
    await expect(button(dialog, 'Close')).toBeFocused();
    await pressOn(button(dialog, /^Species/));
    await expect(radio(page, /^Summer truffle/)).toBeVisible();
    await keyboard.press('Escape');
    await expect(button(dialog, /^Species/)).toBeFocused();
    await keyboard.press('Escape');
    await expect(button(page, /^Details/)).toBeFocused();
    await pressOn(button(page, 'Save'));
    await expect(button(page, '+ Harvest')).toBeFocused();
    await harvestsOf(farm).toMatchObject([{ weightG: 85, grade: 'broken' }]);
  });

  await test.step('log an activity', async () => {
    await pressOn(tab('Log'), 'Space');
    await expect(page).toHaveTitle('Log · Truffle Notebook');
    await pressOn(button(page, '+ Activity'));
    await expect(page.getByRole('heading', { name: 'Log an activity' })).toBeFocused();
    await pressOn(button(page, 'Irrigation'));
    await typeInto(field(page, 'Litres'), '400');
    await pressOn(page.getByRole('checkbox', { name: 'Plot A' }), 'Space');
    await pressOn(button(page, 'Save'));
    await expect(button(page, /^Irrigation.*Plot A/)).toBeVisible();
  });

  await test.step('filter the Log', async () => {
    await pressOn(button(page, /^Type/));
    await pressOn(radio(dialog, 'Irrigation'));
    await expect(button(page, 'Type: Irrigation')).toBeFocused();
    await expect(text(page, /85 g/)).toBeHidden();
  });

  await test.step('open the entry, edit it and delete it', async () => {
    await pressOn(button(page, /^Irrigation/));
    await pressOn(button(page, 'Edit'));
    await typeInto(field(page, 'Litres'), '650');
    await pressOn(button(page, 'Save'));
    await expect(button(page, 'Edit')).toBeFocused();
    await pressOn(button(page, 'Delete'));
    // The focus is on the question, so a second Enter answers nothing.
    await expect(dialog.locator(':focus')).toHaveText('Delete this entry?');
    await keyboard.press('Enter');
    await keyboard.press('Escape');
    await expect(button(page, 'Delete')).toBeFocused();
    await keyboard.press('Enter');
    await pressOn(button(dialog, 'Delete'));
    await pressOn(tab('Home'));
    await expect
      .poll(() => farm.rows('activities'))
      .toMatchObject([{ values: { litres: 650 }, deletedAt: expect.anything() }]);
  });
});

test('keys pressed the moment a field takes the focus keep their order', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await field(page, 'Email').fill('quick@example.com');
  await page.evaluate(() =>
    addEventListener('focusin', async ({ target }) => {
      if (target.ariaLabel !== 'Code') return;
      for (const key of '123') {
        await Promise.resolve();
        target.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
        document.execCommand('insertText', false, key);
      }
    }),
  );
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toHaveValue('123');
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a toast fades in unless motion is reduced: ${reducedMotion}`, async ({ farm, openApp }) => {
    const page = await openApp(farm, farm.owner, { reducedMotion });
    await page.evaluate(() => {
      window.moved = false;
      addEventListener('animationstart', () => (window.moved = true), true);
    });
    await button(page, '+ Harvest').click();
    await field(page, 'Weight').fill('40');
    await button(page, 'Save').click();
    await expect(text(page, /^Saved 40 g/)).toBeVisible();
    await expect(text(page, /^Saved 40 g/)).toBeHidden();
    expect(await page.evaluate(() => window.moved)).toBe(moves);
  });
}
