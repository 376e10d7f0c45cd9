import { TREATMENT } from './activities';

// A step leads to another state of its screen, such as a sheet or a dialog.
const press = (key) => ({
  name: key,
  take: ({ control }) => control(key).click(),
});
const escape = { name: 'escape', passing: true, take: ({ page }) => page.keyboard.press('Escape') };
const passing = (step) => ({ ...step, passing: true });
const typeDigits = { name: 'digits', passing: true, take: ({ page }) => page.keyboard.type('125') };
const openAndClose = (key) => [press(key), escape];
const pick = (key) => ({ name: key, take: ({ control }) => control(key, 'radio').click() });
const pressNamed = (name) => ({
  name: String(name),
  take: ({ page }) => page.getByRole('button', { name }).first().click(),
});
const chooseFile = (content) => ({
  name: 'preview',
  async take({ page, control }) {
    const chooser = page.waitForEvent('filechooser');
    await control('importing.chooseFile').click();
    await (
      await chooser
    ).setFiles({ name: 'cosecha.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
    await control('importing.moreFields').waitFor();
  },
});
const connection = (online) => ({
  name: online ? 'online' : 'offline',
  passing: true,
  take: ({ page }) => page.context().setOffline(!online),
});

/**
 * Every route under app/, in the order of the tour. `id` names the table whose first row fills
 * `[id]`, and `query` is given those first rows' ids.
 */
export const SCREENS = [
  {
    route: '/finds/new',
    steps: [
      press('harvest.saveAndNext'),
      press('harvest.details'),
      ...openAndClose('harvest.species'),
      escape,
      press('harvest.position'),
      press('map.dropPin'),
      escape,
      ...openAndClose('harvest.tree'),
      press('harvest.weighLater'),
      press('finds.more'),
      press('finds.paper'),
      press('finds.startPaper'),
      passing(press('finds.stopPaper')),
      connection(false),
      typeDigits,
      press('harvest.saveAndNext'),
      typeDigits,
      press('common.close'),
      passing(press('common.discard')),
    ],
  },
  { route: '/' },
  { route: '/sync', steps: [connection(true)] },
  { route: '/finds/weigh', steps: [press('bags.several')] },
  { route: '/finds/scale', query: ({ digs }) => ({ bags: digs }) },
  { route: '/digs/[id]', id: 'digs' },
  { route: '/finds/day' },
  { route: '/trees', query: ({ plots }) => ({ plot: plots, tree: '12-34' }) },
  { route: '/harvest' },
  { route: '/finds/[id]/edit', id: 'harvests' },
  {
    route: '/finds/[id]',
    id: 'harvests',
    steps: [press('common.delete'), escape],
  },
  {
    route: '/log',
    steps: [
      ...openAndClose('notebook.menu'),
      press('notebook.type'),
      pick('activities.builtIn.irrigation'),
      press('notebook.dates.label'),
      pick('notebook.dates.custom'),
      escape,
      passing(press('notebook.clear')),
      press('common.search'),
      passing(press('notebook.closeSearch')),
      pick('notebook.modes.summary'),
      pick('summary.by.week'),
      pick('notebook.modes.calendar'),
      press('notebook.calendar.earlier'),
    ],
  },
  { route: '/activities/choose' },
  { route: '/activities/new', query: () => ({ type: TREATMENT }), steps: [press('common.save')] },
  { route: '/activities/[id]/edit', id: 'activities' },
  {
    route: '/activities/[id]',
    id: 'activities',
    steps: [passing(press('common.delete')), press('common.delete')],
  },
  { route: '/recently-deleted' },
  { route: '/history', query: ({ harvests }) => ({ table: 'harvests', id: harvests }) },
  { route: '/charts' },
  { route: '/water', steps: [pressNamed(/^Barranco/)] },
  {
    route: '/export',
    steps: [
      press('exporting.subjects.register.name'),
      pick('notebook.dates.custom'),
      escape,
      ...openAndClose('exporting.subjects.report.name'),
    ],
  },
  {
    route: '/map',
    steps: [...openAndClose('map.filter.title'), ...openAndClose('map.goTo')],
  },
  { route: '/nearby' },
  { route: '/offline-map' },
  { route: '/plots' },
  { route: '/plots/new' },
  { route: '/plots/[id]', id: 'plots' },
  { route: '/plots/[id]/edit', id: 'plots', steps: [press('plots.redraw')] },
  { route: '/hoses/new', query: ({ plots }) => ({ plot: plots }) },
  { route: '/hoses/[id]/edit', id: 'hoses' },
  { route: '/dogs' },
  { route: '/dogs/new', steps: [press('common.save')] },
  { route: '/dogs/[id]', id: 'dogs' },
  { route: '/dogs/[id]/edit', id: 'dogs' },
  { route: '/care/new', query: ({ dogs }) => ({ dogId: dogs }) },
  { route: '/care/[id]/edit', id: 'careEvents' },
  { route: '/more', steps: [...openAndClose('more.theme'), ...openAndClose('account.deleteData')] },
  { route: '/accounting' },
  { route: '/accounting/new' },
  { route: '/accounting/[id]/edit', id: 'transactions', steps: openAndClose('accounting.linked') },
  { route: '/types' },
  { route: '/types/new' },
  { route: '/types/[id]/edit', id: 'activityTypes' },
  {
    route: '/members',
    steps: [...openAndClose('members.invite'), pressNamed(/^[A-Z\d]{8}/), escape],
  },
  { route: '/profile/edit' },
  { route: '/farm/edit' },
  { route: '/import' },
  {
    route: '/import/new',
    steps: [
      chooseFile('Fecha;Peso (g);Parcela;Precio\n13/01/24;40,5;Umbría;9\n14/01/24;0;Umbría;0'),
    ],
  },
  { route: '/farm/delete' },
  { route: '/choose-farm' },
  { route: '/new-farm' },
  { route: '/invite', query: () => ({ code: 'ABCD2345' }) },
  { route: '/join' },
  { route: '/join-farm' },
  { route: '/devices' },
  { route: '/+not-found' },
];
