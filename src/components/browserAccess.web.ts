import './access.css';

const CHOICE = '[role=radio], [role=checkbox], [role=tab]';
const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

// react-native-web gives Space to buttons alone, and the arrows to nothing.
document.addEventListener('keydown', (event) => {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || !target.matches(CHOICE)) return;
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  const step = STEPS[key];
  const group = target.closest('[role=radiogroup], [role=tablist]');
  if (key === ' ') {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (step && group) {
    event.preventDefault();
    const choices = [...group.querySelectorAll<HTMLElement>(CHOICE)];
    choices.at((choices.indexOf(target) + step) % choices.length)?.focus();
  }
});
