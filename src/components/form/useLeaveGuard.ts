import { useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';

import { confirm } from '../Dialog';
import { interceptBrowserBack, warnBeforeUnload } from '../browserBack';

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
  const pathname = usePathname();
  useEffect(() => {
    if (!guarding) return undefined;
    const stops = [interceptBrowserBack(pathname, goBack), warnBeforeUnload()];
    return (stopIntercepting.current = () => stops.forEach((stop) => stop()));
  }, [guarding, pathname]);

  return release;
}
