import { Hono, type Context } from 'hono';

import { PHONE_RETURN, socialAnswer, socialRequest, WEB_RETURN } from '@/domain/account';

import { userFor } from '../auth/identities';
import { connectProvider, isOutage } from '../auth/provider';
import { digest } from '../auth/secrets';
import { openSession } from '../auth/sessions';
import type { Services } from '../http/context';
import { readBody } from '../http/input';
import { spendTry } from '../http/rateLimit';
import { Refusal } from '../http/refusal';

/** The only two places where a code is ever sent. The choice travels as a prefix of `state`. */
const RETURNS = new Map([
  ['web', WEB_RETURN],
  ['phone', PHONE_RETURN],
]);

/**
 * Providers answer to this server and not to the app, because most refuse a phone's URL scheme as
 * the redirect address of a client with a secret. The app still holds the PKCE verifier and state.
 */
export function socialRoutes(services: Services) {
  const { database, settings, log } = services;
  const providers = new Map(settings.providers.map((one) => [one.id, connectProvider(one)]));

  function providerNamed(id: string) {
    const provider = providers.get(id);
    if (!provider) throw new Refusal(404, 'notFound');
    return provider;
  }

  const ownUrl = (c: Context, path: string) => new URL(path, settings.PUBLIC_URL ?? c.req.url);
  const callbackUrl = (c: Context, id: string) => ownUrl(c, `/auth/social/${id}/callback`);

  /** Only these fields: a whole error can hold the provider's tokens. */
  function report(provider: string, failure: Error & { error?: string }) {
    const reason = failure.error ?? (failure.cause instanceof Error && failure.cause.message);
    log.warn({ provider, message: failure.message, reason }, 'Social sign-in failed');
  }

  return new Hono()
    .post('/start', async (c) => {
      const { provider: id, redirectUri, state, codeChallenge } = await readBody(c, socialRequest);
      const provider = providerNamed(id);
      const [client] = [...RETURNS].find(([, to]) => ownUrl(c, to).href === redirectUri) ?? [];
      if (!client) throw new Refusal(422, 'wrongReturn');
      await spendTry(services, c, 'tryCode', codeChallenge);
      const url = await provider
        .authorizationUrl(callbackUrl(c, id), `${client}.${state}`, codeChallenge)
        .catch((error: Error) => {
          report(id, error);
          throw new Refusal(503, 'providerDown');
        });
      return c.json({ url });
    })
    .on(['GET', 'POST'], '/:provider/callback', async (c) => {
      const reply = new URLSearchParams(
        c.req.method === 'POST' ? await c.req.text() : new URL(c.req.url).search,
      );
      const [client = '', state = ''] = reply.get('state')?.split('.') ?? [];
      // The provider is named so that the app can tell when another than the one it asked answers.
      const onward = new URLSearchParams({ provider: c.req.param('provider'), state });
      for (const name of ['code', 'iss', 'error']) {
        const value = reply.get(name);
        if (value) onward.set(name, value);
      }
      return c.redirect(`${RETURNS.get(client) ?? WEB_RETURN}?${onward}`, 303);
    })
    .post('/', async (c) => {
      const { provider: id, code, codeVerifier, iss } = await readBody(c, socialAnswer);
      const provider = providerNamed(id);
      await spendTry(services, c, 'tryCode', digest(codeVerifier));
      const answer = callbackUrl(c, id);
      answer.search = String(new URLSearchParams({ code, ...(iss && { iss }) }));
      const { proven, name } = await provider
        .identify(answer, codeVerifier)
        .catch((error: Error) => {
          report(id, error);
          throw isOutage(error)
            ? new Refusal(503, 'providerDown')
            : new Refusal(401, 'signInFailed');
        });
      return c.json(
        await database.asGate(async (tx) => openSession(tx, await userFor(tx, proven, name))),
      );
    });
}
