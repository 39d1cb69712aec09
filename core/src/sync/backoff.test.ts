import { expect, test } from 'vitest';
import { getRetryDelayMs } from './backoff';

test.each([
  [1, 250, 500],
  [2, 500, 1000],
  [5, 4000, 8000],
  [5000, 4000, 8000],
])('after %i failures the delay is from %i to %i ms', (failureCount, minimum, maximum) => {
  expect(getRetryDelayMs(failureCount, 0)).toBe(minimum);
  expect(getRetryDelayMs(failureCount, 1)).toBe(maximum);
});
