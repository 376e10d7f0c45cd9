import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Scheme } from '@/core/theme';
import { storage } from '@/db/storage';
import type { Language } from '@/domain/account';

interface Settings {
  theme: Scheme | 'system';
  language: Language | 'system';
  /** The farm that each user last had open. */
  farmOf: Partial<Record<string, string>>;
  /** Kept, because a phone may close the app while its user reads the mail. */
  awaitedCode: { email: string; sentAt: number } | null;
}

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({ theme: 'system', language: 'system', farmOf: {}, awaitedCode: null }),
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
