import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';

import { createApi } from '@/services/api';

import { usePresence } from './presence';
import { useSettings } from './settings';

const RETRY_MS = 10_000;

/** The token's hash, as the server stores it. It can end the session, but not use it. */
async function sessionIdOf(token: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function sendRevocations() {
  for (const { baseUrl, sessionId } of useSettings.getState().toRevoke) {
    createApi({ baseUrl })('POST', `/auth/sign-out?session=${sessionId}`).then(
      () =>
        useSettings.setState(({ toRevoke }) => ({
          toRevoke: toRevoke.filter((other) => other.sessionId !== sessionId),
        })),
      // It stays on the list for the next try.
      () => undefined,
    );
  }
}

/** Ends a session on its server, now or when the signal returns. */
export async function revoke(baseUrl: string, token: string): Promise<void> {
  const sessionId = await sessionIdOf(token);
  useSettings.setState(({ toRevoke }) => ({ toRevoke: [...toRevoke, { baseUrl, sessionId }] }));
  sendRevocations();
}

export function keepRevoking(): () => void {
  const timer = setInterval(sendRevocations, RETRY_MS);
  const stops = [
    usePresence.subscribe(sendRevocations),
    useSettings.persist.onFinishHydration(sendRevocations),
    () => clearInterval(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
