import type { Runtime } from '@snackbox/core/runtime';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Clock = Pick<Runtime, 'getTime' | 'startTimer'>;

export const systemClock: Clock = {
  getTime: Date.now,
  startTimer: (delayMs, callback) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
