/** The last one is on top: a dialog over a sheet over a changed form. */
let guards: { pathname: string; onBack: () => void }[] = [];
let returning = false;

// Added as the app loads, because listeners on the window run in the order they were added.
window.addEventListener('popstate', (event) => {
  const guard = guards.at(-1);
  // The router's own step back to the guard's screen may land after the guard was set.
  if (!returning && (!guard || guard.pathname === location.pathname)) return;
  event.stopImmediatePropagation();
  returning = !returning;
  if (returning) history.forward();
  else guard?.onBack();
});

/** The router answers the browser's Back by resetting its state, without asking any screen. */
export function interceptBrowserBack(pathname: string, onBack: () => void): () => void {
  const guard = { pathname, onBack };
  guards.push(guard);
  return () => {
    guards = guards.filter((other) => other !== guard);
    returning = false;
  };
}

/** For a reload, a closed tab, or Back to another page. The browser words the question. */
export function warnBeforeUnload(): () => void {
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
