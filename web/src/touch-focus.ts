import { findButton } from './find-button';

/**
 * Makes a finger's tap on a button leave the focus where it is, as it does in the phone app. Moving
 * it renders two buttons again before the tap is handled. Mouse and keyboard still move it.
 */
export function keepFocusOnTouch(): void {
  let isTouchInput = false;

  function recordPointerType({ pointerType }: PointerEvent): void {
    isTouchInput = pointerType === 'touch';
  }

  // A browser moves the focus in response to the `mousedown` that it emulates after a tap.
  function handleMouseDown(event: MouseEvent): void {
    if (isTouchInput && findButton(event)) event.preventDefault();
  }

  addEventListener('pointerdown', recordPointerType, { capture: true });
  addEventListener('mousedown', handleMouseDown, { capture: true });
}
