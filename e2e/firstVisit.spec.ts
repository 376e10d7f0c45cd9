import { button, expect, field, test, text } from './support/fixtures';

test('a first visit has words at once, is under 1 MB at Sign in, and fetches nothing twice', async ({
  page,
  server,
}) => {
  const served = [];
  let releaseScript;
  const scriptHeld = new Promise((resolve) => (releaseScript = resolve));
  async function when({ url }) {
    const { pathname } = new URL(url);
    served.push(pathname);
    if (pathname.startsWith('/_expo/')) await scriptHeld;
    return false;
  }
  server.misbehave({ when });
  await page.goto(server.url, { waitUntil: 'commit' });
  await expect(text(page, /The first time takes a few minutes/)).toBeVisible();
  releaseScript();

  await field(page, 'Email').waitFor();
  await expect(button(page, 'Send code')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  const bytes = await page.evaluate(() =>
    performance.getEntries().reduce((sum, { transferSize = 0 }) => sum + transferSize, 0),
  );
  expect(bytes).toBeGreaterThan(300_000);
  expect(bytes).toBeLessThan(1_000_000);

  await field(page, 'Email').fill('first@example.com');
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.codeFor('first@example.com'));
  await button(page, 'Sign in').click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  server.behave();
  const files = served.filter((path) => path.includes('.'));
  expect(files).toEqual([...new Set(files)]);
});
