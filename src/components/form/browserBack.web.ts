/** The router answers the browser's Back by resetting its state, without asking any screen. */
export function interceptBrowserBack(onBack: () => void): () => void {
  let returning = false;
  function intercept(event: PopStateEvent) {
    event.stopImmediatePropagation();
    returning = !returning;
    if (returning) history.forward();
    else onBack();
  }
  window.addEventListener('popstate', intercept, { capture: true });
  return () => window.removeEventListener('popstate', intercept, { capture: true });
}
