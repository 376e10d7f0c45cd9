/* A date input's own button takes the focus from it. */
:focus-visible,
input:is([type='date'], [type='time']):focus-within {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}

/* A title takes the focus only so that it is read out, and cannot be pressed. */
h1:focus-visible,
:focus-visible:has(> h2) {
  outline: none;
}

/* Inside the control and above its content, so that no card or scroll view cuts the ring off.
   Its two colours show on filled and on plain controls. */
:is(button, [role='radio'], [role='checkbox'], [role='tab']):focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  border: 2px solid var(--ink);
  border-radius: inherit;
  box-shadow: inset 0 0 0 2px var(--page);
  pointer-events: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
