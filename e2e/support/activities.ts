import { PLOT_A } from '../../__tests__/support/farm';
import { BUILT_IN_TYPES } from '../../src/domain/builtInTypes';
import { button, expect } from './fixtures';

export const [IRRIGATION, RAINFALL, , , PRUNING, TREATMENT] = BUILT_IN_TYPES.map(({ id }) => id);

export const daysAgo = (days) => Date.now() - days * 86_400_000;

export const addPlots = (farm, ...names) =>
  farm.add(
    'plots',
    names.map((name) => ({ name, polygon: PLOT_A })),
  );

export async function startEntry(page, type) {
  await button(page, /^\+ Activity/).click();
  await button(page, type).click();
}

/** A save passes through the tab that it started from, which may show the same entry. */
export const expectLog = (page) =>
  expect(page.getByRole('tab', { name: 'Log', selected: true })).toBeVisible();

export const pick = (page, name) =>
  page.getByRole('radio', { name, exact: typeof name === 'string' }).click();

/** Opens a filter, or any other list of options, and picks one. */
export async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}`)).click();
  await pick(page.getByRole('dialog'), option);
}

export async function deleteOpenEntry(page) {
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
}
