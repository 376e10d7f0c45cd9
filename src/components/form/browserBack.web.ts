let guard: (() => void) | null = null;
let returning = false;

// Added as the app loads, because listeners on the window run in the order they were added.
window.addEventListener('popstate', (event) => {
  if (!guard) return;
  event.stopImmediatePropagation();
  returning = !returning;
  if (returning) history.forward();
  else guard();
});

/** The router answers the browser's Back by resetting its state, without asking any screen. */
export function interceptBrowserBack(onBack: () => void): () => void {
  guard = onBack;
  returning = false;
  return () => {
    guard = null;
  };
}
