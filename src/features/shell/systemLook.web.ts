import type { applySystemLook as onPhones } from './systemLook';

/** Brings the theme to what the browser draws: its toolbar, scroll bars and date pickers. */
export const applySystemLook: typeof onPhones = (chosen, pageColour) => {
  document.documentElement.style.colorScheme = chosen === 'system' ? 'light dark' : chosen;
  document.body.style.background = pageColour;
  for (const meta of document.querySelectorAll('meta[name=theme-color]')) {
    meta.setAttribute('content', pageColour);
  }
};
