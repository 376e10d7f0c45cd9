import { useEffect, useRef } from 'react';

import { useT } from '@/core/i18n';

/** Names the page after the screen in view, and gives that screen the focus, where it was left. */
export function useArrival(title: string, inView: boolean) {
  const appName = useT()('common.appName');
  const screen = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (inView) document.title = title === appName ? title : `${title} · ${appName}`;
  }, [title, appName, inView]);

  useEffect(() => {
    const root = screen.current;
    if (!inView || !root) return undefined;
    function remember({ target }: FocusEvent) {
      // Returning to a text field would raise a touch screen's keyboard.
      lastFocused.current = target instanceof HTMLButtonElement ? target : null;
    }
    // A frame later, the screen that was left is hidden and a field may have taken the focus.
    const frame = requestAnimationFrame(() => {
      const holder = document.activeElement;
      if (holder !== document.body && !holder?.closest('[aria-hidden=true]')) return;
      const heading = root.querySelector('h1');
      heading?.setAttribute('tabindex', '-1');
      const target = lastFocused.current?.isConnected ? lastFocused.current : heading;
      // A page that has only just loaded starts from its top anyway.
      if (navigator.userActivation?.hasBeenActive) target?.focus({ preventScroll: true });
    });
    root.addEventListener('focusin', remember);
    return () => {
      cancelAnimationFrame(frame);
      root.removeEventListener('focusin', remember);
    };
  }, [inView]);

  return screen;
}
