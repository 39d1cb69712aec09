import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { getLocalDate } from '@snackbox/core/rules/box-date';
import type { CancelTimer, Runtime } from '@snackbox/core/runtime';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

const MINUTE_MS = 60_000;

interface ClockState {
  readonly now: number;
  readonly today: CalendarDate;
}

export interface ClockService {
  readonly store: StoreApi<ClockState>;
  readonly close: () => void;
}

function createClockState(now: number): ClockState {
  return { now, today: getLocalDate(now) };
}

/** Publishes the time on every full minute, and on waking because timers pause during sleep. */
export function startClock({ getTime, startTimer }: Runtime): ClockService {
  const store = createStore(() => createClockState(getTime()));
  let cancelTimer: CancelTimer | undefined;

  function updateTime(): void {
    const now = getTime();
    store.setState(createClockState(now));
    cancelTimer?.();
    cancelTimer = startTimer(MINUTE_MS - (now % MINUTE_MS), updateTime);
  }

  const appStateSubscription = AppState.addEventListener('change', updateTime);
  updateTime();

  function close(): void {
    cancelTimer?.();
    appStateSubscription.remove();
  }

  return { store, close };
}
