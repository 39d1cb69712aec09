import type { Runtime } from '@snackbox/core/runtime';
import { vi } from 'vitest';

/** Follows `vi.useFakeTimers`. Retry delays are at the lower bound of their jitter. */
export const TEST_RUNTIME: Runtime = {
  getTime: () => Date.now(),
  createId: () => crypto.randomUUID(),
  getRandomFraction: () => 0,
  startTimer: (delayMs, callback) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Runs all pending promise callbacks without advancing the fake clock. */
export async function flushPromises(): Promise<void> {
  await vi.advanceTimersByTimeAsync(0);
}
