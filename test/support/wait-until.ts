import { setTimeout as delay } from 'node:timers/promises';

const DEFAULT_POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 20_000;

/** `description` completes the sentence "Timed out waiting until …". */
export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
  pollIntervalMs = DEFAULT_POLL_INTERVAL_MS,
): Promise<void> {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isMet())) {
    if (timeout.aborted) throw new Error(`Timed out waiting until ${description}`);
    await delay(pollIntervalMs);
  }
}
