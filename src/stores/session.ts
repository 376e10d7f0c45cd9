import { create } from 'zustand';

import { createSerial } from '@/core/serial';
import type { Session, User } from '@/domain/account';
import { createApi } from '@/services/api';
import { keychain } from '@/services/keychain';
import { presetServer } from '@/services/serverUrl';

import { selectFarm, useSettings } from './settings';
import { openWorkspace, type ServerSession, type Workspace } from './workspace';

const REVOKE_TIMEOUT_MS = 5000;

type SessionState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; expired: boolean }
  | { status: 'signedIn'; user: User; workspace: Workspace };

export const useSession = create<SessionState>(() => ({ status: 'starting' }));

const become = (state: SessionState) => useSession.setState(state, true);

async function enter(session: ServerSession) {
  const workspace = await openWorkspace(session, () => void leave({ expired: true }));
  become({ status: 'signedIn', user: session.user, workspace });
}

/** The queue and the drafts stay for this user's next sign-in, unless `tidy` removes them. */
async function leave({ expired }: { expired: boolean }, tidy?: (left: Workspace) => Promise<void>) {
  const state = useSession.getState();
  if (state.status !== 'signedIn') return;
  become({ status: 'starting' });
  try {
    // A failure to close must not leave the token for the next person to hold the phone.
    await state.workspace.close().finally(keychain.clear);
    await tidy?.(state.workspace);
  } finally {
    become({ status: 'signedOut', expired });
  }
}

async function enterStored(stored: Session & { server?: string }) {
  if (stored.server) return enter({ ...stored, server: stored.server });
  // Release 0.1.0 kept no address: its token is for the build's own server.
  const server = presetServer();
  return server ? signIn({ ...stored, server }) : become({ status: 'signedOut', expired: true });
}

const inTurn = createSerial();

/** Opens what the device holds, without asking the server. */
export const resumeSession = (): Promise<void> =>
  inTurn(async () => {
    // The background task and each mount of the root layout ask, and there must be one workspace.
    if (useSession.getState().status === 'signedIn') return;
    try {
      const [stored] = await Promise.all([keychain.read(), useSettings.persist.rehydrate()]);
      if (stored) await enterStored(JSON.parse(stored) as Session);
      else become({ status: 'signedOut', expired: false });
    } catch (error) {
      become({ status: 'failed', error });
    }
  });

export async function signIn(session: ServerSession): Promise<void> {
  await keychain.write(JSON.stringify(session));
  await enter(session);
}

export const signOut = (): Promise<void> =>
  leave({ expired: false }, async (workspace) => {
    const { server, token, userId } = workspace;
    const api = createApi({ baseUrl: server, token, timeoutMs: REVOKE_TIMEOUT_MS });
    selectFarm(userId, undefined);
    // Signing out works offline too; the device no longer holds the token either way.
    const revoking = api('POST', '/auth/sign-out').catch(() => undefined);
    await workspace.clearCaches();
    await revoking;
  });

export function rememberUser(user: User): Promise<void> {
  const state = useSession.getState();
  if (state.status !== 'signedIn') return Promise.resolve();
  become({ ...state, user });
  const { server, token } = state.workspace;
  return keychain.write(JSON.stringify({ server, token, user } satisfies ServerSession));
}

/** The device is cleared only once the server has agreed. */
export async function deleteAccount({ api, userId }: Workspace): Promise<void> {
  await api('DELETE', '/me');
  await leave({ expired: false }, async ({ local }) => {
    selectFarm(userId, undefined);
    await local.erase();
  });
}
