const INITIAL_DELAY_MS = 500;

// Low, because a queued box waits this long at most after the network returns.
export const MAX_RETRY_DELAY_MS = 8000;

/** Exponential backoff. `randomFraction` adds jitter, so devices do not retry all at once. */
export function getRetryDelayMs(
  failureCount: number,
  randomFraction: number,
  maxDelayMs: number = MAX_RETRY_DELAY_MS,
): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return (delayMs * (1 + randomFraction)) / 2;
}
