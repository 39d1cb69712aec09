import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Calls `callback` once after `delayMs`. Null cancels the timer. */
export function useTimeout(delayMs: number | null, callback: () => void): void {
  const latestCallback = useLatestCallback(callback);
  useEffect(() => {
    if (delayMs === null) return undefined;
    const timer = setTimeout(latestCallback, delayMs);
    return (): void => clearTimeout(timer);
  }, [delayMs, latestCallback]);
}

/** Whether `durationMs` has passed since the component mounted. */
export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useTimeout(durationMs, () => setHasElapsed(true));
  return hasElapsed;
}

/** For buttons that send a text or mail, whose request can finish within a burst of taps. */
const SEND_COOLDOWN_MS = 3000;

interface Cooldown {
  readonly isCoolingDown: boolean;
  readonly startCooldown: () => void;
}

export function useCooldown(durationMs = SEND_COOLDOWN_MS): Cooldown {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  useTimeout(isCoolingDown ? durationMs : null, () => setIsCoolingDown(false));
  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
