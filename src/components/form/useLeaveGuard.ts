import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';

import { confirm } from '../Dialog';
import { interceptBrowserBack } from './browserBack';

/** Asks before a changed form is left, by any way back. Call the result to leave after a save. */
export function useLeaveGuard(changed: boolean, onDiscard?: () => unknown): () => void {
  const t = useT();
  const navigation = useNavigation();
  const released = useRef(false);

  const stopIntercepting = useRef<() => void>(undefined);

  function release() {
    released.current = true;
    stopIntercepting.current?.();
  }

  async function mayLeave() {
    const discard = await confirm({
      title: t('common.discardTitle'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
      destructive: true,
    });
    if (!discard) return false;
    release();
    onDiscard?.();
    return true;
  }

  usePreventRemove(changed, ({ data: { action } }) => {
    if (released.current) return navigation.dispatch(action);
    void mayLeave().then((leave) => leave && navigation.dispatch(action));
  });

  const guarding = useIsFocused() && changed;
  useEffect(() => {
    if (guarding) return (stopIntercepting.current = interceptBrowserBack(goBack));
    return undefined;
  }, [guarding]);

  return release;
}
