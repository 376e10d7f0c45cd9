import { useEffect } from 'react';

import { ask } from '@/components/Dialog';
import { i18n } from '@/core/i18n';
import { createSerial } from '@/core/serial';
import { storage } from '@/db/storage';
import { RESET_KEY, type StorageReset } from '@/db/storageReset';

const inTurn = createSerial();

async function tellOfReset() {
  const [reset] = (await storage.read([RESET_KEY])) as [StorageReset | null];
  if (!reset) return;
  await ask({
    title: i18n.t('phone.storage.resetTitle'),
    message: i18n.t(`phone.storage.${reset}`),
    answers: [{ label: i18n.t('common.close'), value: true }],
  });
  await storage.remove([RESET_KEY]);
}

/** Says so, once, when the phone has erased the app's storage. */
export function useResetNotice(): void {
  useEffect(() => {
    // The mark stays after a failure, so the next start says it.
    const check = () => void inTurn(tellOfReset).catch(() => undefined);
    check();
    return storage.onOutsideChange((keys) => keys.includes(RESET_KEY) && check());
  }, []);
}
