/** Returns the button that contains the event's target. */
export function findButton({ target }: Event): Element | null {
  return target instanceof Element ? target.closest('[role=button]') : null;
}
