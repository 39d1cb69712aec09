const INITIAL_DELAY_MS = 500;

// Low, because a queued box waits this long at most after the network returns.
const MAX_DELAY_MS = 8000;

/** Exponential backoff. `randomFraction` adds jitter, so devices do not retry all at once. */
export function getRetryDelayMs(failureCount: number, randomFraction: number): number {
  const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (maxDelayMs * (1 + randomFraction)) / 2;
}
