import type { CancelTimer } from '@snackbox/core/runtime';
import type { Clock } from '@snackbox/server/scheduling/clock';
import { TODAY } from '../builders/records';

/** Local time. Not near a quarter hour, where some time zone has a rate limit's window end. */
export const START_TIME = new Date(`${TODAY}T07:16:00`).getTime();

interface Timer {
  readonly dueAt: number;
  readonly callback: () => void;
}

/** Runs at normal speed from its start time, and can jump. */
export interface TestClock extends Clock {
  /** Fires the timers that become due. A negative `durationMs` sets the clock back. */
  readonly advanceTime: (durationMs: number) => void;
}

export function createTestClock(startTime = Date.now()): TestClock {
  const timeoutsByTimer = new Map<Timer, ReturnType<typeof setTimeout>>();
  let offsetMs = startTime - Date.now();

  function getTime(): number {
    return Date.now() + offsetMs;
  }

  function cancelTimer(timer: Timer): void {
    clearTimeout(timeoutsByTimer.get(timer));
    timeoutsByTimer.delete(timer);
  }

  function fireTimer(timer: Timer): void {
    cancelTimer(timer);
    timer.callback();
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timeoutsByTimer.get(timer));
    timeoutsByTimer.set(timer, setTimeout(fireTimer, timer.dueAt - getTime(), timer));
  }

  function startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { dueAt: getTime() + delayMs, callback };
    scheduleTimer(timer);
    return () => cancelTimer(timer);
  }

  function advanceTime(durationMs: number): void {
    offsetMs += durationMs;
    for (const timer of timeoutsByTimer.keys()) {
      if (timer.dueAt <= getTime()) fireTimer(timer);
      else scheduleTimer(timer);
    }
  }

  return { getTime, startTimer, advanceTime };
}
