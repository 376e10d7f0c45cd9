import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useT } from '@/core/i18n';

import { confirm } from '../Dialog';

/** Asks before a changed form is left, by any way back. Call the result to leave after a save. */
export function useLeaveGuard(changed: boolean, onDiscard?: () => unknown): () => void {
  const t = useT();
  const navigation = useNavigation();
  const released = useRef(false);

  async function mayLeave() {
    const discard = await confirm({
      title: t('common.discardTitle'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
      destructive: true,
    });
    if (discard) onDiscard?.();
    return discard;
  }

  usePreventRemove(changed, ({ data: { action } }) => {
    if (released.current) return navigation.dispatch(action);
    void mayLeave().then((leave) => leave && navigation.dispatch(action));
  });

  return () => {
    released.current = true;
  };
}
