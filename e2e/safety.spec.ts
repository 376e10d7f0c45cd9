import { oneOfEach } from '../__tests__/support/everyTable';
import { createFarm } from '../__tests__/support/farm';
import { pick } from '../src/domain/edits';
import { writableColumns } from '../src/domain/rows';
import { button, expect, field, signIn, test, text } from './support/fixtures';

const MARKUP = `"'><img id=planted src=x onerror=alert(1)>`;
const TEXTS = ['name', 'label', 'species', 'tree', 'notes', 'breed', 'product', 'category'];

async function fillWithMarkup(farm) {
  const rows = oneOfEach();
  const texts = Object.fromEntries(TEXTS.map((column) => [column, MARKUP]));
  const today = { occurredAt: Date.now(), date: new Date().toISOString().slice(0, 10) };
  for (const [table, row] of Object.entries(rows)) {
    await farm.add(table, [
      pick({ ...row, ...texts, ...today }, ['id', ...writableColumns(table)]),
    ]);
  }
  await farm.owner.api('PATCH', '/me', { displayName: MARKUP });
  return rows;
}

test('no screen runs a farm’s text as markup, breaks the policy or contacts another host', async ({
  server,
  context,
  page,
}) => {
  const farm = await createFarm(server, { name: MARKUP });
  const { plots, dogs, harvests, activities } = await fillWithMarkup(farm);
  const [origins, troubles] = [new Set(), []];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  context.on('weberror', (event) => troubles.push(event.error().message));
  page.on('websocket', (socket) => origins.add(socket.url()));
  // The policy stops a request before it is made, so what it stopped counts too.
  await context.exposeFunction('reportViolation', (blocked) => troubles.push(blocked));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      window.reportViolation(`${event.violatedDirective} ${event.blockedURI}`),
    ),
  );
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.1404, longitude: -0.8194 });

  await signIn(page, server, farm.owner.email);
  await button(page, /planted/).click();
  await expect(text(page, /85 g/)).toBeVisible();
  for (const route of [
    ...['/log', '/map', '/harvest', '/dogs', '/more', '/charts', '/accounting', '/members'],
    ...['/types', '/sync', '/finds/new', `/finds/${harvests.id}`, `/plots/${plots.id}`],
    ...[`/dogs/${dogs.id}`, `/activities/${activities.id}`],
  ]) {
    await page.goto(server.url + route);
    const shown = ['/charts', '/sync', '/finds/new'].includes(route) ? /./ : /planted/;
    await expect(page.getByRole('main').getByText(shown).filter({ visible: true })).not.toHaveCount(
      0,
    );
    await expect(page.locator('#planted')).toHaveCount(0);
  }

  await page.goto(`${server.url}/dogs/new`);
  // Put together in the page: half a surrogate pair may not survive the way there.
  await field(page, 'Name').evaluate((input, markup) => {
    input.focus();
    document.execCommand('insertText', false, `\0${String.fromCharCode(0xd800)}${markup}`);
  }, MARKUP);
  await button(page, 'Save').click();
  await expect.poll(() => farm.rows('dogs')).toMatchObject([{}, { name: `\ufffd${MARKUP}` }]);

  expect(troubles).toEqual([]);
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([server.url]);
});

test('a screen that crashes shows the way back, and the queue is untouched', async ({
  farm,
  openApp,
}) => {
  const page = await openApp(farm);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await button(page, '+ Harvest').click();
  await field(page, 'Weight').fill('85');
  await button(page, 'Save').click();
  await expect(button(page, '1 waiting')).toBeVisible();

  // A browser that cannot make a text field: the form fails every time, and Home never does.
  await page.evaluate(() => {
    const create = document.createElement.bind(document);
    document.createElement = (tag, options) => {
      if (tag === 'input') throw new Error('No text fields');
      return create(tag, options);
    };
  });
  await button(page, '+ Harvest').click();
  await expect(text(page, /Your entries are safe/)).toBeVisible();
  await button(page, 'Go to Home').click();
  await expect(button(page, '1 waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'All sent')).toBeVisible();
  expect(await farm.rows('harvests')).toMatchObject([{ weightG: 85 }]);
});
