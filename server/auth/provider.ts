import * as oidc from 'openid-client';
import * as v from 'valibot';

import { emailAddress, nameFromEmail } from '@/domain/account';
import { storableText } from '@/domain/values';

import type { ProviderSettings } from '../settings';
import { emailIdentity, type Identity } from './identities';
import { digest } from './secrets';

const TIMEOUT_S = 8;

const ignoredIfBad = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.optional(schema), undefined);

const personClaims = v.object({
  name: ignoredIfBad(v.pipe(v.string(), v.transform(storableText), v.nonEmpty())),
  // Checked before it is lower-cased, which turns some foreign letters into ASCII ones.
  email: ignoredIfBad(v.pipe(v.string(), v.rfcEmail(), emailAddress)),
  // Apple sends it as text.
  email_verified: ignoredIfBad(v.union([v.literal(true), v.literal('true')])),
});

/**
 * Only the holder of the PKCE verifier can lead to this nonce. So an intercepted code is useless
 * even at a provider that ignores PKCE, and the server keeps nothing between the two steps.
 */
const nonceFor = (codeChallenge: string) => digest(`nonce ${codeChallenge}`);

function clientAuth(secret: string | undefined): oidc.ClientAuth {
  if (!secret) return oidc.None();
  return (server, ...request) => {
    const inBody = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    (inBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(server, ...request);
  };
}

/** One OpenID Connect provider. It is first contacted when someone signs in with it. */
export function connectProvider(settings: ProviderSettings) {
  const { ISSUER, CLIENT_ID, CLIENT_SECRET, NAME, RESPONSE_MODE } = settings;
  const issuer = new URL(ISSUER);
  let known: oidc.Configuration | undefined;

  async function discover() {
    known = await oidc.discovery(issuer, CLIENT_ID, undefined, clientAuth(CLIENT_SECRET), {
      timeout: TIMEOUT_S,
      execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
    });
    return known;
  }

  return {
    /** Asks the provider afresh, so that nobody is sent to a page that is down. */
    async authorizationUrl(callback: URL, state: string, codeChallenge: string): Promise<string> {
      const config = await discover();
      // Some providers, Apple among them, have no `profile` scope.
      const hasProfile = config.serverMetadata().scopes_supported?.includes('profile') ?? true;
      return oidc.buildAuthorizationUrl(config, {
        redirect_uri: callback.href,
        scope: hasProfile ? 'openid email profile' : 'openid email',
        state,
        nonce: nonceFor(codeChallenge),
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        ...(RESPONSE_MODE && { response_mode: RESPONSE_MODE }),
      }).href;
    },

    /** Redeems the code in `answer`, which is the callback address with the provider's reply. */
    async identify(answer: URL, codeVerifier: string) {
      const config = known ?? (await discover());
      const tokens = await oidc.authorizationCodeGrant(config, answer, {
        pkceCodeVerifier: codeVerifier,
        expectedNonce: nonceFor(digest(codeVerifier)),
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The provider sent no ID token');
      // Some providers keep the address out of the ID token.
      const asksMore = !claims.email && config.serverMetadata().userinfo_endpoint;
      const more = asksMore && (await oidc.fetchUserInfo(config, tokens.access_token, claims.sub));
      // An address and the verdict on it come from the same answer.
      const { name, email, email_verified } = v.parse(
        personClaims,
        more ? { name: claims.name, ...more } : claims,
      );
      const proven: Identity[] = [{ issuer: claims.iss, subject: claims.sub }];
      if (email && email_verified) proven.push(emailIdentity(email));
      return { proven, name: name ?? (email ? nameFromEmail(email) : NAME) };
    },
  };
}

/** Whether the provider failed to answer, as opposed to answering no. */
export function isOutage(error: unknown): boolean {
  if (error instanceof oidc.ResponseBodyError) return error.status >= 500;
  if (!(error instanceof oidc.ClientError)) return error instanceof TypeError;
  return error.cause instanceof Response
    ? error.cause.status >= 500
    : error.code === 'OAUTH_TIMEOUT';
}
