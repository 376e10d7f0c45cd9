import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Scheme } from '@/core/theme';
import { storage } from '@/db/storage';
import type { Language } from '@/domain/account';
import { presetServer } from '@/services/serverUrl';

interface Settings {
  theme: Scheme | 'system';
  language: Language | 'system';
  /** The unit in which the last irrigation was typed. */
  waterInput: 'litres' | 'cubicMetres' | 'mm';
  /** The farm that each user last had open. */
  farmOf: Partial<Record<string, string>>;
  /** The farms whose list of things to set up was put away. */
  setUpHidden: string[];
  /** Kept, because a phone may close the app while its user reads the mail. */
  awaitedCode: { email: string; sentAt: number } | null;
  /** Sessions that were signed out here, and that their server has not yet heard of. */
  toRevoke: { baseUrl: string; sessionId: string }[];
  /** Deleted accounts whose unsent entries are still on this device. */
  deletedAccounts: { server: string; userId: string }[];
  /** The server to sign in to, where it is not the build's own. */
  server: string | null;
  /** From a link that was opened before signing in. */
  invite: { server: string; code: string } | null;
}

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      theme: 'system',
      language: 'system',
      waterInput: 'litres',
      farmOf: {},
      setUpHidden: [],
      awaitedCode: null,
      toRevoke: [],
      deletedAccounts: [],
      server: null,
      invite: null,
    }),
    {
      name: 'settings',
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: async (key) => (await storage.read([key]))[0] ?? null,
        // On a full device a setting lasts until the app closes, which is no reason to stop.
        setItem: (key, value) => storage.write([[key, value]]).catch(() => undefined),
        removeItem: (key) => storage.remove([key]),
      })),
    },
  ),
);

export const selectFarm = (userId: string, farmId: string | undefined): void =>
  void useSettings.setState(({ farmOf }) => ({ farmOf: { ...farmOf, [userId]: farmId } }));

/** Sets where the next sign-in goes, and the invite to accept after it. Resolves once stored. */
export async function chooseServer(server: string, code: string | null): Promise<void> {
  await useSettings.setState((before) => ({
    server: server === presetServer() ? null : server,
    invite: code ? { server, code } : before.invite,
    awaitedCode: server === (before.server ?? presetServer()) ? before.awaitedCode : null,
  }));
}

export const useAwaitedInvite = (server: string): string | null =>
  useSettings(({ invite }) => (invite?.server === server ? invite.code : null));

export const forgetInvite = (): void => void useSettings.setState({ invite: null });
