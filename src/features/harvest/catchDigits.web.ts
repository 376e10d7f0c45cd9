/** Sends a keyboard's digits to the field even after a click has taken the focus elsewhere. */
export function catchDigits(field: HTMLInputElement): () => void {
  const toEnd = () => field.setSelectionRange(field.value.length, field.value.length);
  function redirect({ key, ctrlKey, metaKey }: KeyboardEvent) {
    if (!/^(\d|Backspace)$/.test(key) || ctrlKey || metaKey) return;
    if (document.activeElement === field || document.querySelector('[aria-modal]')) return;
    field.focus();
    toEnd();
  }
  toEnd();
  document.addEventListener('keydown', redirect, true);
  return () => document.removeEventListener('keydown', redirect, true);
}
