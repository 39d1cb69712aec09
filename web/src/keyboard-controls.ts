// react-native-web activates only buttons with Space, and has no arrow keys for groups.
// This adds the keys that the WAI-ARIA patterns define for the other roles.

const TOGGLE_SELECTOR = '[role=checkbox], [role=switch], [role=radio], [role=tab]';
const GROUP_SELECTOR = '[role=radiogroup], [role=tablist]';

const STEPS_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Moves the focus only. Selecting as well would answer an allergy question by accident. */
function focusSibling(control: HTMLElement, group: Element, step: number): void {
  const controls = [...group.querySelectorAll<HTMLElement>(TOGGLE_SELECTOR)];
  controls.at((controls.indexOf(control) + step) % controls.length)?.focus();
}

function handleKeyDown(event: KeyboardEvent): void {
  const { target: control, key } = event;
  if (!(control instanceof HTMLElement) || !control.matches(TOGGLE_SELECTOR)) return;

  const group = control.closest(GROUP_SELECTOR);
  const step = STEPS_BY_KEY[key];
  if (key === ' ') {
    event.preventDefault();
    if (!event.repeat) control.click();
  } else if (group && step) {
    event.preventDefault();
    focusSibling(control, group, step);
  }
}

export function enableKeyboardControls(): void {
  addEventListener('keydown', handleKeyDown, { capture: true });
}
