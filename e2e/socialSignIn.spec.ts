import { createFarm } from '../__tests__/support/farm';
import { refusal, startProvider } from '../__tests__/support/provider';
import { test as base, button, expect, field, text } from './support/fixtures';

const test = base.extend({
  provider: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, provide) => {
      const provider = await startProvider();
      await provide(provider);
      await provider.stop();
    },
    { scope: 'worker' },
  ],
  serverEnv: [({ provider }, provide) => provide(provider.settings('OAK')), { scope: 'worker' }],
});

test('a provider signs the owner of an email account in, past the service worker', async ({
  page,
  server,
  provider,
}) => {
  const farm = await createFarm(server);
  provider.signsIn({ sub: 'owner', email: farm.owner.email, email_verified: true });
  await page.goto(server.url);
  // As an earlier sign-in would have left it.
  await page.evaluate(
    async () => void (await navigator.serviceWorker.register('/service-worker.js')),
  );
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  for (const change of [refusal, (url) => url.searchParams.set('state', 'web.notthisone')]) {
    provider.answersOnce(change);
    await Promise.all([page.waitForEvent('load'), button(page, 'Continue with Oak').click()]);
    await expect(text(page, 'The provider did not confirm the sign-in.')).toBeVisible();
  }

  await button(page, 'Continue with Oak').click();
  await button(page, new RegExp(farm.name)).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(page.url()).not.toContain('code=');
});

test('a provider that is down says so and leaves email sign-in at hand', async ({
  page,
  server,
  provider,
}) => {
  await page.goto(server.url);
  await field(page, 'Email').fill('ana@example.com');
  await provider.whileDown(async () => {
    await button(page, 'Continue with Oak').click();
    await expect(text(page, /provider cannot be reached/)).toBeVisible();
  });
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
});
