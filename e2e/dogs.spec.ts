import { aHarvest } from '../__tests__/support/farm';
import { addDays, dayOf } from '../src/domain/calendar';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { confirmWith } from './support/team';

const inDays = (farm, days) => addDays(dayOf(Date.now(), farm.timeZone), days);

test('Acceptance 7: Dog care due', async ({ farm, openApp }) => {
  const page = await openApp(farm);
  await openTab(page, 'Dogs');
  await button(page, 'Add dog').click();
  await field(page, 'Name').fill('Luna');
  await button(page, 'Save').click();
  await button(page, /Luna/).click();
  await button(page, 'Add care').click();
  await page.getByLabel('Next due date').fill(inDays(farm, 10));
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(button(page, /Luna · Vaccination.*Due in 10 days/)).toBeVisible();
});

test('Done, Dismiss and new care each settle one reminder', async ({ farm, openApp }) => {
  const [dogId] = await farm.add('dogs', [{ name: 'Luna' }]);
  const given = { dogId, kind: 'treatment', date: inDays(farm, -90) };
  await farm.add('careEvents', [
    { ...given, product: 'Wormer', nextDueDate: inDays(farm, -3) },
    { ...given, product: 'Tick collar', nextDueDate: inDays(farm, 14) },
    { ...given, product: 'Ear drops', nextDueDate: inDays(farm, 15) },
  ]);
  const page = await openApp(farm);
  const overdue = text(page, 'Overdue by 3 days');
  await expect(overdue).toHaveCSS('color', 'rgb(139, 46, 46)');
  await expect(button(page, /Tick collar.*Due in 14 days/)).toBeVisible();
  await expect(button(page, /Ear drops/)).toBeHidden();

  await page.context().setOffline(true);
  await button(page, 'Done').first().click();
  await expect(field(page, 'Product')).toHaveValue('Wormer');
  await expect(page.getByLabel('Next due date')).toHaveValue(inDays(farm, 87));
  await field(page, 'Product').fill('Milbemax');
  await page.getByLabel('Next due date').fill(inDays(farm, -1));
  await button(page, 'Save').click();
  await expect(text(page, /cannot be before the date/)).toBeVisible();
  await page.getByLabel('Next due date').fill(inDays(farm, 90));
  await button(page, 'Save').click();
  await expect(button(page, /Tick collar/)).toBeVisible();
  await expect(overdue).toBeHidden();

  await button(page, 'Dismiss').click();
  await expect(text(page, 'Dog care due')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, /Tick collar/).click();
  await button(page, 'Add care').click();
  await page.getByRole('radio', { name: 'Treatment' }).click();
  await button(page, 'Save').click();
  await confirmWith(page, /^Tick collar/);
  await expect(button(page, 'Done')).toHaveCount(2);
  await expect(text(page, 'Due in 14 days')).toBeHidden();

  await button(page, /Today.*Milbemax/).click();
  await button(page, 'Delete').click();
  await confirmWith(page, 'Delete');
  await expect(overdue).toBeVisible();
});

test('a dog is edited and deleted, but one with harvests is set inactive', async ({
  farm,
  openApp,
}) => {
  const [dogId] = await farm.add('dogs', [{ name: 'Luna' }, { name: 'Trufa' }]);
  await farm.add('harvests', [aHarvest({ dogId })]);
  const page = await openApp(farm);
  await openTab(page, 'Dogs');
  await button(page, /^Trufa/).click();
  await button(page, 'Edit dog').click();
  await field(page, 'Breed').fill('Lagotto');
  await button(page, 'Save').click();
  await expect(text(page, 'Lagotto')).toBeVisible();
  await button(page, 'Delete').click();
  await confirmWith(page, 'Delete');
  await button(page, /^Luna/).click();
  await button(page, 'Delete').click();
  await expect(text(page, /This dog has harvests/)).toBeVisible();
  await confirmWith(page, 'Set inactive');
  await expect
    .poll(() => farm.rows('dogs'))
    .toMatchObject([
      { name: 'Luna', active: false, deletedAt: null },
      { name: 'Trufa', breed: 'Lagotto', deletedAt: expect.any(String) },
    ]);
});

test('a Worker reads the whole of a note', async ({ farm, openApp }) => {
  const [dogId] = await farm.add('dogs', [{ name: 'Luna' }]);
  const notes = 'Give half a tablet with her food, and wait two hours before hunting. '
    .repeat(3)
    .trim();
  await farm.add('careEvents', [{ dogId, kind: 'treatment', date: inDays(farm, 0), notes }]);
  const page = await openApp(farm, await farm.join('worker'), {
    viewport: { width: 360, height: 640 },
  });
  await openTab(page, 'Dogs');
  await button(page, /^Luna/).click();
  expect(await text(page, notes).evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
});
