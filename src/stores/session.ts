import { create } from 'zustand';

import { createSerial } from '@/core/serial';
import type { Session, SessionEnding, User } from '@/domain/account';
import { keychain } from '@/services/keychain';
import { presetServer } from '@/services/serverUrl';

import { revoke } from './revocations';
import { selectFarm, useSettings } from './settings';
import { openWorkspace, type ServerSession, type Workspace } from './workspace';

/** Null when the user signed out, or never signed in. */
type Ending = SessionEnding | 'expired' | null;

type SessionState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; ending: Ending }
  | { status: 'signedIn'; user: User; workspace: Workspace };

export const useSession = create<SessionState>(() => ({ status: 'starting' }));

const become = (state: SessionState) => useSession.setState(state, true);

async function enter(session: ServerSession) {
  const workspace = await openWorkspace(session, (ending) => void beSignedOut(ending));
  become({ status: 'signedIn', user: session.user, workspace });
}

/** The queue and the drafts stay for this user's next sign-in, unless `tidy` removes them. */
async function leave(ending: Ending, tidy?: (left: Workspace) => Promise<void>) {
  const state = useSession.getState();
  if (state.status !== 'signedIn') return;
  become({ status: 'starting' });
  try {
    // A failure to close must not leave the token for the next person to hold the phone.
    await state.workspace.close().finally(keychain.clear);
    await tidy?.(state.workspace);
  } finally {
    become({ status: 'signedOut', ending });
  }
}

async function enterStored(stored: Session & { server?: string }) {
  if (stored.server) return enter({ ...stored, server: stored.server });
  // Release 0.1.0 kept no address: its token is for the build's own server.
  const server = presetServer();
  return server
    ? signIn({ ...stored, server })
    : become({ status: 'signedOut', ending: 'expired' });
}

/** A server that merely does not know the token may be an old backup, so then the copy stays. */
function beSignedOut(ending: SessionEnding | undefined) {
  if (!ending) return leave('expired');
  return leave(ending, async (workspace) => {
    const { local, server, userId } = workspace;
    selectFarm(userId, undefined);
    await workspace.clearCaches();
    if (ending !== 'accountDeleted') return;
    if (local.queue.list().length + local.drafts.list().length === 0) return local.erase();
    useSettings.setState(({ deletedAccounts }) => ({
      deletedAccounts: [...deletedAccounts, { server, userId }],
    }));
  });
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
      else become({ status: 'signedOut', ending: null });
    } catch (error) {
      become({ status: 'failed', error });
    }
  });

export async function signIn(session: ServerSession): Promise<void> {
  await keychain.write(JSON.stringify(session));
  await enter(session);
}

export const signOut = (): Promise<void> =>
  leave(null, async (workspace) => {
    selectFarm(workspace.userId, undefined);
    await Promise.all([revoke(workspace.server, workspace.token), workspace.clearCaches()]);
  });

/** Clears the device of an account that its user has just deleted here. */
export const forgetAccount = (): Promise<void> =>
  leave('accountDeleted', async (workspace) => {
    selectFarm(workspace.userId, undefined);
    await workspace.clearCaches();
    await workspace.local.erase();
  });
