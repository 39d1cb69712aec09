import type { Page } from '@playwright/test';

/** Runs in the page, so it cannot refer to anything outside its own body. */
function collectLayoutFaults(): string[] {
  const TOLERANCE_PX = 2;
  const root =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.querySelector('#root');
  const texts = [...(root?.querySelectorAll<HTMLElement>('[dir=auto]:not(input)') ?? [])].filter(
    (element) => element.checkVisibility(),
  );

  function findScroller(element: Element): Element | null {
    const parent = element.parentElement;
    if (!parent) return null;
    return getComputedStyle(parent).overflowY === 'auto' ? parent : findScroller(parent);
  }

  function isInside(inner: DOMRect, outer: DOMRect): boolean {
    const overflows = [
      outer.left - inner.left,
      inner.right - outer.right,
      outer.top - inner.top,
      inner.bottom - outer.bottom,
    ];
    return Math.max(...overflows) <= TOLERANCE_PX;
  }

  function isClipped(text: HTMLElement): boolean {
    const overflows = [text.scrollWidth - text.clientWidth, text.scrollHeight - text.clientHeight];
    if (Math.max(...overflows) > TOLERANCE_PX) return true;
    const reachableArea = findScroller(text)?.firstElementChild ?? document.body;
    const containers = [reachableArea, text.parentElement, text.closest('[tabindex], button')];
    const bounds = text.getBoundingClientRect();
    return containers.some(
      (container) => container && !isInside(bounds, container.getBoundingClientRect()),
    );
  }

  function areOverlapping(first: Element, second: Element): boolean {
    if (findScroller(first) !== findScroller(second)) return false;
    const [a, b] = [first.getBoundingClientRect(), second.getBoundingClientRect()];
    const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return Math.min(width, height) > TOLERANCE_PX;
  }

  if (texts.length === 0) return ['The screen has no text'];
  return texts.flatMap((text, index) => {
    const overlapped = texts.slice(index + 1).filter((other) => areOverlapping(text, other));
    const faults = overlapped.map(
      (other) => `"${text.textContent}" overlaps "${other.textContent}"`,
    );
    return isClipped(text) ? [`"${text.textContent}" is clipped`, ...faults] : faults;
  });
}

/** Lists the texts that are clipped, overlap each other or cannot be scrolled into view. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(collectLayoutFaults);
}
