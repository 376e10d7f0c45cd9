import { AuthRequest } from 'expo-auth-session';

import type { Session } from '@/domain/account';
import { ApiError, createApi } from '@/services/api';
import { signIn } from '@/stores/session';

import { returnAddress, visitProvider } from './providerPage';
import type { Arrival } from './providerPageTypes';

const notConfirmed = () => new ApiError(401, 'signInFailed');

/** The server adds the provider's real client id; only it knows the client. */
const authRequest = (provider: string, state?: string) =>
  new AuthRequest({ clientId: provider, redirectUri: returnAddress(), ...(state && { state }) });

export async function finishSocialSignIn(server: string, { attempt, url }: Arrival): Promise<void> {
  const { provider, state, codeVerifier } = attempt;
  const result = authRequest(provider, state).parseReturnUrl(url);
  if (result.type !== 'success') throw notConfirmed();
  const { code, iss, provider: answeredBy } = result.params;
  // One provider's code must never be handed to another.
  if (!code || answeredBy !== provider) throw notConfirmed();
  const api = createApi({ baseUrl: server });
  const session = await api<Session>('POST', '/auth/social', { provider, code, codeVerifier, iss });
  await signIn({ ...session, server });
}

export async function startSocialSignIn(server: string, provider: string): Promise<void> {
  const api = createApi({ baseUrl: server });
  const request = authRequest(provider);
  const { state, codeChallenge, redirectUri } = await request.getAuthRequestConfigAsync();
  const { url } = await api<{ url: string }>('POST', '/auth/social/start', {
    provider,
    redirectUri,
    state,
    codeChallenge,
  });
  const attempt = { provider, state: request.state, codeVerifier: request.codeVerifier ?? '' };
  const arrival = await visitProvider(url, attempt).catch(() => {
    throw new ApiError(0, 'providerDown');
  });
  if (arrival) await finishSocialSignIn(server, arrival);
}
