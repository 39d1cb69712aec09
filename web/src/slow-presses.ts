import { findButton } from './find-button';

/** Below the long-press timeout of Android and iOS, after which a browser sends no click. */
const SLOW_PRESS_MS = 350;
const MAX_MOVEMENT_PX = 15;

/** Makes a touch count as a tap however long it is held, as it does in the phone app. */
export function enableSlowPresses(): void {
  let pressStart: { readonly time: number; readonly touch: Touch } | undefined;

  function handleTouchStart({ timeStamp, changedTouches: [touch] }: TouchEvent): void {
    pressStart = touch && { time: timeStamp, touch };
  }

  function handleTouchMove({ changedTouches: [touch] }: TouchEvent): void {
    if (!pressStart || !touch) return;
    const distance = Math.hypot(
      touch.clientX - pressStart.touch.clientX,
      touch.clientY - pressStart.touch.clientY,
    );
    if (distance > MAX_MOVEMENT_PX) pressStart = undefined;
  }

  function handleTouchEnd(event: TouchEvent): void {
    const isSlowPress =
      pressStart?.touch.target === event.target &&
      event.timeStamp - pressStart.time >= SLOW_PRESS_MS;
    const button = findButton(event);
    pressStart = undefined;
    if (!isSlowPress || !button || !event.cancelable) return;
    // Suppresses the browser's own click, in case its long-press timeout has not passed yet.
    event.preventDefault();
    button.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1 }));
  }

  function handleContextMenu(event: MouseEvent): void {
    if (pressStart && findButton(event)) event.preventDefault();
  }

  addEventListener('touchstart', handleTouchStart, { capture: true });
  addEventListener('touchmove', handleTouchMove, { capture: true });
  addEventListener('touchend', handleTouchEnd, { capture: true });
  addEventListener('contextmenu', handleContextMenu, { capture: true });
}
