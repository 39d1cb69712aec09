import { setImmediate as flushPromises } from 'node:timers/promises';
import type { CancelTimer } from '@snackbox/core/runtime';

interface Timer {
  readonly dueAt: number;
  readonly callback: () => void | Promise<void>;
}

/** Virtual time. Callbacks run one at a time, so real I/O cannot change the order of events. */
export interface Scheduler {
  readonly getTime: () => number;
  /** Time stands still until the promise that `callback` returns has resolved. */
  readonly startTimer: (delayMs: number, callback: Timer['callback']) => CancelTimer;
  readonly advanceTime: (durationMs: number) => Promise<void>;
  /** Passes time without running timers, as for a suspended app. They fire late afterwards. */
  readonly skipTime: (durationMs: number) => void;
}

export function createScheduler(startTime: number): Scheduler {
  const timers = new Set<Timer>();
  let time = startTime;

  function startTimer(delayMs: number, callback: Timer['callback']): CancelTimer {
    const timer = { dueAt: time + Math.ceil(delayMs), callback };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function findNextTimer(endTime: number): Timer | undefined {
    const dueTimers = [...timers].filter((timer) => timer.dueAt <= endTime);
    return dueTimers.sort((first, second) => first.dueAt - second.dueAt)[0];
  }

  async function advanceTime(durationMs: number): Promise<void> {
    const endTime = time + durationMs;
    await flushPromises();
    for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
      timers.delete(timer);
      time = Math.max(time, timer.dueAt);
      await timer.callback();
      await flushPromises();
    }
    time = endTime;
  }

  function skipTime(durationMs: number): void {
    time += durationMs;
  }

  return { getTime: () => time, startTimer, advanceTime, skipTime };
}
