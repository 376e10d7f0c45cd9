import { create } from 'zustand';

import type { Session, User } from '@/domain/account';
import { createApi } from '@/services/api';
import { keychain } from '@/services/keychain';
import { serverUrl } from '@/services/serverUrl';

import { selectFarm, useSettings } from './settings';
import { openWorkspace, type Workspace } from './workspace';

const REVOKE_TIMEOUT_MS = 5000;

type SessionState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; expired: boolean }
  | { status: 'signedIn'; user: User; workspace: Workspace };

export const useSession = create<SessionState>(() => ({ status: 'starting' }));

const become = (state: SessionState) => useSession.setState(state, true);

async function enter(session: Session) {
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

/** Opens what the device holds, without asking the server. */
export async function resumeSession(): Promise<void> {
  // The root layout mounts again after a crash, and a second workspace would never be closed.
  if (useSession.getState().status === 'signedIn') return;
  try {
    const [stored] = await Promise.all([keychain.read(), useSettings.persist.rehydrate()]);
    if (stored) await enter(JSON.parse(stored) as Session);
    else become({ status: 'signedOut', expired: false });
  } catch (error) {
    become({ status: 'failed', error });
  }
}

export async function signIn(session: Session): Promise<void> {
  await keychain.write(JSON.stringify(session));
  await enter(session);
}

export const signOut = (): Promise<void> =>
  leave({ expired: false }, async (workspace) => {
    const { token, userId } = workspace;
    const api = createApi({ baseUrl: serverUrl(), token, timeoutMs: REVOKE_TIMEOUT_MS });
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
  return keychain.write(JSON.stringify({ token: state.workspace.token, user } satisfies Session));
}

/** The device is cleared only once the server has agreed. */
export async function deleteAccount({ api, userId }: Workspace): Promise<void> {
  await api('DELETE', '/me');
  await leave({ expired: false }, async ({ local }) => {
    selectFarm(userId, undefined);
    await local.erase();
  });
}
