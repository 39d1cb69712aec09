import type { Locator, Page } from '@playwright/test';

/** This long after its start, each of the app's animations is away from its resting position. */
export const MID_ANIMATION_MS = 100;

/** Matches the elements in `scope` that an animation has moved or scaled. */
export function getAnimatedElements(scope: Page | Locator): Locator {
  return scope.locator(
    '[style*="translateX("]:not([style*="translateX(0px)"]), [style*="scale("]:not([style*="scale(1)"])',
  );
}
